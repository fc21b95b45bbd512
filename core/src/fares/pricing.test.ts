import { describe, expect, it } from 'vitest';
import { defineNetwork, quoteTrip, TEST_NOW_MS } from '../../../dev/testing/fareNetworks';
import { listFareChanges } from './fareChanges';

/** Three linked roads in a row: a1–a2, b1–b2 and c1–c2. */
function defineChain({ first = {}, second = {}, third = {} } = {}) {
  return defineNetwork([
    {
      id: 'first',
      gates: [
        ['a1', 0],
        ['a2', 10, { links: ['b1'] }],
      ],
      tariffs: [['a1', 'a2', 1000]],
      ...first,
    },
    {
      id: 'second',
      gates: [
        ['b1', 0],
        ['b2', 10, { links: ['c1'] }],
      ],
      tariffs: [['b1', 'b2', 2000]],
      ...second,
    },
    {
      id: 'third',
      gates: [
        ['c1', 0],
        ['c2', 10],
      ],
      tariffs: [['c1', 'c2', 4000]],
      ...third,
    },
  ]);
}

function listAmounts(quote) {
  return quote.sections.map((section) => section.prices.I?.amountIdr ?? null);
}

describe('a trip over several roads', () => {
  it('adds up one section per road', () => {
    const quote = quoteTrip(defineChain(), 'a1', 'c2');
    expect([listAmounts(quote), quote.totals.I]).toEqual([[1000, 2000, 4000], 7000]);
  });

  it('has no total when one section has no amount, and shows which', () => {
    const quote = quoteTrip(defineChain({ second: { tariffs: [] } }), 'a1', 'c2');
    expect([listAmounts(quote), quote.totals.I]).toEqual([[1000, null, 4000], null]);
  });

  it('does not charge a road on which no distance is driven', () => {
    const network = defineChain({ third: { fareGroup: 'Ring', tariffs: [['c1', 'c1', 9000]] } });
    expect(quoteTrip(network, 'a1', 'c1').totals.I).toBe(3000);
  });

  it.each([
    ['unknown_gate', 'a1', 'missing'],
    ['same_gate', 'a1', 'a1'],
    ['no_route', 'a2', 'b1'],
  ])('reports %s from %s to %s', (status, entryGateId, exitGateId) => {
    expect(quoteTrip(defineChain(), entryGateId, exitGateId)).toMatchObject({ status, totals: { I: null } });
  });
});

describe('a pair that spans roads', () => {
  const network = defineChain({
    first: {
      tariffs: [
        ['a1', 'a2', 1000],
        ['a1', 'b2', { I: 2500 }],
      ],
    },
  });

  it('replaces the sections that it covers inside a longer trip', () => {
    expect(listAmounts(quoteTrip(network, 'a1', 'c2'))).toEqual([2500, 0, 4000]);
  });

  it('leaves the classes that it omits to the sum of the sections', () => {
    expect(quoteTrip(network, 'a1', 'b2').totals).toMatchObject({ I: 2500, II: 3000 });
  });
});

describe('roads without links', () => {
  const network = defineNetwork([
    {
      id: 'first',
      gates: [
        ['a1', 0],
        ['a2', 10],
      ],
      tariffs: [
        ['a1', 'a2', 1000],
        ['a2', 'a1', 1000],
        ['a2', 'b1', 500],
      ],
    },
    {
      id: 'second',
      system: 'open',
      gates: [
        ['b1', 0],
        ['b2', 10],
      ],
      tariffs: [
        ['b1', 'b2', 2000],
        ['b2', 'b1', 2000],
        ['b1', 'b1', 70],
      ],
    },
  ]);

  it('are joined by a tariff between their gates', () => {
    expect(quoteTrip(network, 'a1', 'b2').totals.I).toBe(1000 + 500 + 70 + 2000);
  });

  it('price that tariff as a trip of its own, with the flat tariff of its open gate', () => {
    expect(quoteTrip(network, 'a2', 'b1').totals.I).toBe(570);
  });

  it('have no fare against the direction of that tariff', () => {
    expect(quoteTrip(network, 'b2', 'a1').status).toBe('unpriced');
  });
});

describe('a fare group', () => {
  const WITH_FLAT = { fareGroup: 'Ring', system: 'open', tariffs: [['c1', 'c1', 17_000]] };
  const WITHOUT_FLAT = { fareGroup: 'Ring', system: 'open', tariffs: [] };

  it('charges an unbroken run once, on its first section', () => {
    const network = defineChain({ first: WITHOUT_FLAT, second: WITHOUT_FLAT, third: WITH_FLAT });
    expect(listAmounts(quoteTrip(network, 'a1', 'c2'))).toEqual([17_000, 0, 0]);
  });

  it('charges again after another road breaks the run', () => {
    const network = defineChain({ first: WITHOUT_FLAT, third: WITH_FLAT });
    expect(listAmounts(quoteTrip(network, 'a1', 'c2'))).toEqual([17_000, 2000, 17_000]);
  });

  it('uses the newest flat tariff on any of its roads', () => {
    const first = { ...WITHOUT_FLAT, tariffs: [['a2', 'a2', 18_000, { effectiveFrom: '2025-01-01' }]] };
    expect(quoteTrip(defineChain({ first, third: WITH_FLAT }), 'c2', 'c1').totals.I).toBe(18_000);
  });

  it('has no fare without a flat tariff', () => {
    expect(quoteTrip(defineChain({ first: WITHOUT_FLAT }), 'a1', 'a2').status).toBe('unpriced');
  });
});

describe('a tariff change', () => {
  function defineChange(effectiveFrom, amounts = 1500, timeZone = undefined) {
    return defineChain({
      first: {
        timeZone,
        tariffs: [
          ['a1', 'a2', 1000],
          ['a1', 'a2', amounts, { effectiveFrom }],
        ],
      },
    });
  }

  function listChanges(network, entryGateId = 'a1') {
    const changes = listFareChanges(network, quoteTrip(network, entryGateId, 'c2'), TEST_NOW_MS);
    return changes.map(({ effectiveFrom, previousTotals, totals }) => [
      effectiveFrom,
      previousTotals.I,
      totals.I,
    ]);
  }

  it.each([
    ['WIB', '2026-07-01T00:00:00+07:00'],
    ['WITA', '2026-07-01T00:00:00+08:00'],
  ])('takes effect at midnight on a road in %s', (timeZone, midnight) => {
    const network = defineChange('2026-07-01', 1500, timeZone);
    const totals = [-1000, 0].map(
      (offsetMs) => quoteTrip(network, 'a1', 'a2', Date.parse(midnight) + offsetMs).totals.I,
    );
    expect(totals).toEqual([1000, 1500]);
  });

  it('keeps the older amount of a class that it omits', () => {
    expect(quoteTrip(defineChange('2025-01-01', { I: 1500 }), 'a1', 'a2').totals).toMatchObject({
      I: 1500,
      II: 1000,
    });
  });

  it('is announced with the new total 30 days ahead', () => {
    expect(listChanges(defineChange('2026-07-01'))).toEqual([['2026-07-01', 7000, 7500]]);
  });

  it.each(['2026-06-01', '2026-07-02'])(
    'is not announced on 2026-06-01 when it starts on %s',
    (effectiveFrom) => {
      expect(listChanges(defineChange(effectiveFrom))).toEqual([]);
    },
  );

  it('is not announced for a route that it does not affect', () => {
    expect(listChanges(defineChange('2026-06-10'), 'b1')).toEqual([]);
  });
});
