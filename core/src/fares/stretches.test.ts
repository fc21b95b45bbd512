import { describe, expect, it } from 'vitest';
import { defineNetwork, quoteTrip } from '../../../dev/testing/fareNetworks';

const GATES = [
  ['a', 0],
  ['b', 10],
  ['c', 20],
  ['d', 30],
];

function defineRoad(system, tariffs, gateFields = {}) {
  const gates = GATES.map(([id, kmMarker]) => [id, kmMarker, gateFields[id]]);
  return defineNetwork([{ id: 'road', system, gates, tariffs }]);
}

describe('a closed road', () => {
  it('costs its one entry-to-exit pair', () => {
    const network = defineRoad('closed', [
      ['a', 'b', 1000],
      ['b', 'c', 2000],
      ['a', 'c', 2500],
    ]);
    expect(quoteTrip(network, 'a', 'c').totals.I).toBe(2500);
  });

  it('does not add up shorter pairs', () => {
    const network = defineRoad('closed', [
      ['a', 'b', 1000],
      ['b', 'c', 2000],
    ]);
    expect(quoteTrip(network, 'a', 'c').status).toBe('unpriced');
  });

  it('does not infer the reverse direction', () => {
    expect(quoteTrip(defineRoad('closed', [['a', 'b', 1000]]), 'b', 'a').status).toBe('unpriced');
  });

  it('prices only the classes that are published', () => {
    const network = defineRoad('closed', [['a', 'b', { I: 1000, IV: 3000 }]]);
    expect(quoteTrip(network, 'a', 'b').totals).toEqual({ I: 1000, II: null, III: null, IV: 3000, V: null });
  });

  it('treats Rp 0 as a fare', () => {
    const quote = quoteTrip(defineRoad('closed', [['a', 'b', 0]]), 'a', 'b');
    expect(quote).toMatchObject({ status: 'priced', totals: { I: 0 } });
  });

  it('adds the flat tariff of an open gate on the way to the pair', () => {
    const network = defineRoad(
      'closed',
      [
        ['a', 'd', 9000],
        ['b', 'b', 500],
      ],
      { b: { system: 'open' } },
    );
    expect(quoteTrip(network, 'a', 'd').totals.I).toBe(9500);
  });
});

describe('an open road', () => {
  const CONSECUTIVE_PAIRS = [
    ['a', 'b', 1000],
    ['b', 'c', 2000],
    ['c', 'd', 4000],
  ];

  it('adds up its consecutive pairs', () => {
    expect(quoteTrip(defineRoad('open', CONSECUTIVE_PAIRS), 'a', 'd').totals.I).toBe(7000);
  });

  it('prefers the published pair, for the classes that it has', () => {
    const network = defineRoad('open', [...CONSECUTIVE_PAIRS, ['a', 'd', { I: 5000 }]]);
    expect(quoteTrip(network, 'a', 'd').totals).toMatchObject({ I: 5000, II: 7000 });
  });

  it('prefers consecutive pairs to a longer pair inside the stretch', () => {
    const network = defineRoad('open', [...CONSECUTIVE_PAIRS, ['a', 'c', 100]]);
    expect(quoteTrip(network, 'a', 'd').totals.I).toBe(7000);
  });

  it('follows a pair over a junction that has no tariffs', () => {
    const network = defineRoad(
      'open',
      [
        ['a', 'c', 3000],
        ['c', 'd', 4000],
      ],
      { b: { placement: 'junction' } },
    );
    expect(quoteTrip(network, 'a', 'd').totals.I).toBe(7000);
  });

  it('does not add up pairs through a ramp that is only passed', () => {
    const network = defineRoad('open', CONSECUTIVE_PAIRS, { b: { placement: 'ramp' } });
    expect(quoteTrip(network, 'a', 'c').status).toBe('unpriced');
  });

  it('adds the flat tariff of every gate that is driven through', () => {
    const network = defineRoad('open', [
      ['a', 'a', 100],
      ['b', 'b', 200],
      ['c', 'c', 400],
      ['d', 'd', 800],
    ]);
    expect(quoteTrip(network, 'c', 'a').totals.I).toBe(700);
  });

  it('adds flat tariffs to pairs', () => {
    const network = defineRoad('open', [...CONSECUTIVE_PAIRS, ['b', 'b', 200]]);
    expect(quoteTrip(network, 'a', 'c').totals.I).toBe(3200);
  });

  it('charges a ramp only to a vehicle that uses it', () => {
    const network = defineRoad(
      'open',
      [
        ['b', 'b', 200],
        ['c', 'c', 400],
      ],
      { b: { placement: 'ramp' } },
    );
    expect([quoteTrip(network, 'a', 'd').totals.I, quoteTrip(network, 'b', 'd').totals.I]).toEqual([
      400, 600,
    ]);
  });

  it('has no total when its pairs leave a gap, even with a flat tariff', () => {
    const network = defineRoad('open', [
      ['a', 'b', 1000],
      ['c', 'd', 4000],
      ['a', 'a', 100],
    ]);
    expect(quoteTrip(network, 'a', 'd').status).toBe('unpriced');
  });

  it('has no total for a class that one flat tariff omits', () => {
    const network = defineRoad('open', [
      ['a', 'a', 100],
      ['b', 'b', { I: 200 }],
    ]);
    expect(quoteTrip(network, 'a', 'c').totals).toMatchObject({ I: 300, II: null });
  });

  it('has no total, and is not free, when nothing is published', () => {
    expect(quoteTrip(defineRoad('open', []), 'a', 'd').totals.I).toBeNull();
  });
});

describe('a road with both systems', () => {
  const network = defineNetwork([
    {
      id: 'road',
      gates: [
        ['dupak', 0, { system: 'open' }],
        ['waru', 16],
        ['sidoarjo', 27, { placement: 'ramp' }],
        ['porong', 34, { placement: 'ramp' }],
        ['kejapanan', 40, { system: 'open' }],
        ['gempol', 44, { system: 'open' }],
      ],
      tariffs: [
        ['dupak', 'waru', 6000],
        ['waru', 'sidoarjo', 6500],
        ['sidoarjo', 'porong', 6500],
        ['waru', 'porong', 10_000],
        ['porong', 'kejapanan', 6000, { approximate: true }],
        ['kejapanan', 'gempol', 3500, { effectiveFrom: '2025-02-01' }],
      ],
    },
  ]);

  it('is cut where the system changes', () => {
    expect(quoteTrip(network, 'dupak', 'gempol').totals.I).toBe(6000 + 10_000 + 6000 + 3500);
  });

  it('is one section, with the newest date and any approximate mark of its tariffs', () => {
    expect(quoteTrip(network, 'waru', 'gempol').sections.map((section) => section.prices.I)).toEqual([
      { amountIdr: 19_500, approximate: true, effectiveFrom: '2025-02-01' },
    ]);
  });
});
