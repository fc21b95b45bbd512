import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTollNetwork, listRoadContacts, packTariffs, searchRoads, toChainageKm, toKmMarker } from '.';

const RENUMBERED_ROAD = {
  id: 'road',
  operatorId: 'operator',
  kmStart: 772,
  kmEnd: 58,
  kmBreaks: [{ lastKm: 775, nextKm: 47 }],
};

function buildNetwork(records) {
  const empty = { operators: [], gates: [], tariffRows: [], restAreas: [], callCentres: [], relatedApps: [] };
  return buildTollNetwork({ ...empty, roads: [RENUMBERED_ROAD], ...records });
}

describe('chainage', () => {
  test.each([
    [772, 0],
    [775, 3],
    [47, 3],
    [58, 14],
  ])('KM %d is %d km along a renumbered road', (kmMarker, expected) => {
    expect(toChainageKm(RENUMBERED_ROAD, kmMarker)).toBe(expected);
  });

  test('toChainageKm inverts toKmMarker', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 14, noNaN: true }), (chainageKm) => {
        expect(toChainageKm(RENUMBERED_ROAD, toKmMarker(RENUMBERED_ROAD, chainageKm))).toBeCloseTo(
          chainageKm,
        );
      }),
    );
  });

  test('gates are ordered along the road and not by marker', () => {
    const gates = [50, 773, 58].map((kmMarker) => ({ id: `gate-${kmMarker}`, roadId: 'road', kmMarker }));
    const ordered = buildNetwork({ gates }).gatesByRoadId.get('road');
    expect(ordered.map((gate) => gate.kmMarker)).toEqual([773, 50, 58]);
  });
});

describe('packTariffs', () => {
  const pair = { roadId: 'road', fromGateId: 'a', toGateId: 'b', effectiveFrom: '2026-01-01' };

  test('puts the classes of one pair and date in one row', () => {
    const rows = packTariffs([
      { ...pair, class: 'I', amountIdr: 0 },
      { ...pair, class: 'III', amountIdr: 9000, approximate: true },
    ]);
    expect(rows).toEqual([{ ...pair, amounts: [0, null, 9000, null, null], approximateMask: 0b100 }]);
  });

  test('keeps each effective date in its own row', () => {
    const tariff = { ...pair, class: 'I', amountIdr: 1000 };
    expect(packTariffs([tariff, { ...tariff, effectiveFrom: '2027-01-01' }])).toHaveLength(2);
  });
});

test('listRoadContacts lists distinct numbers, most specific first', () => {
  const network = buildNetwork({
    operators: [{ id: 'operator', name: 'Operator', callCentre: '133' }],
    callCentres: [
      { operatorId: 'operator', roadIds: [], label: 'General', number: '133' },
      { operatorId: 'operator', roadIds: ['other'], label: 'Other road', number: '222' },
      { operatorId: 'operator', roadIds: ['road'], label: 'This road', number: '111' },
    ],
  });
  expect(listRoadContacts(network, RENUMBERED_ROAD).map((contact) => contact.number)).toEqual(['111', '133']);
});

test.each(['japek', 'jakarta cikampek', 'Jakarta - Cik', 'jalan tol japek', 'cirebon'])(
  'searchRoads finds Jakarta–Cikampek by "%s"',
  (query) => {
    const roads = [
      { name: 'Jagorawi' },
      { name: 'Jakarta–Cikampek', aliases: ['Japek'], towardsA: 'Cirebon' },
    ];
    expect(searchRoads(roads, query)).toEqual([roads[1]]);
  },
);
