import { CONTENT_KINDS } from '@lajur/core/schemas';
import { describe, expect, test } from 'vitest';
import { MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { toUpserts } from '../db/publish';
import { getRecordKey } from '../db/records';
import { findForbiddenChanges, isHiddenRecord, scopeContent } from './scope';

const ALPHA = { operatorId: 'alpha' };
const BETA = { operatorId: 'beta' };
const NATIONAL = { operatorId: null };
const [NORTH_ROAD, SOUTH_ROAD] = MINIMAL_CONTENT.roads;
const [UNLINKED_GATE, LINKED_GATE, SOUTH_GATE] = MINIMAL_CONTENT.gates;
const [TARIFF] = MINIMAL_CONTENT.tariffs;
// The first record of each of these kinds belongs to alpha.
const OWNED_KINDS = CONTENT_KINDS.filter((kind) => kind !== 'news');

function isAllowed(staff, upserts, current = MINIMAL_CONTENT) {
  return findForbiddenChanges(staff, current, toUpserts(upserts)).length === 0;
}

describe('scopeContent', () => {
  test('gives national staff everything', () => {
    expect(scopeContent(NATIONAL, MINIMAL_CONTENT)).toEqual(MINIMAL_CONTENT);
  });

  test("gives an operator's staff only that operator's records", () => {
    const ids = Object.values(scopeContent(BETA, MINIMAL_CONTENT))
      .flat()
      .map(({ id }) => id);
    expect(ids).toEqual(['beta', 'south', 'south-a']);
  });
});

describe.each(OWNED_KINDS)('a record of %s', (kind) => {
  const [record] = MINIMAL_CONTENT[kind];
  const key = getRecordKey(kind, record);

  test('is hidden from another operator only', () => {
    const results = [ALPHA, NATIONAL, BETA].map((staff) =>
      isHiddenRecord(staff, MINIMAL_CONTENT, { kind, key }),
    );
    expect(results).toEqual([false, false, true]);
  });

  test('can be changed by its operator', () => {
    // The stored call centre also lists beta's road, which alpha may not change.
    const ownRecord = kind === 'callCentres' ? { ...record, roadIds: ['north'] } : record;
    expect(isAllowed(ALPHA, { [kind]: [ownRecord] }, { ...MINIMAL_CONTENT, callCentres: [] })).toBe(true);
  });

  test('cannot be changed by another operator', () => {
    expect(isAllowed(BETA, { [kind]: [record] })).toBe(false);
  });

  test('cannot be removed by another operator', () => {
    expect(findForbiddenChanges(BETA, MINIMAL_CONTENT, { [kind]: { deletes: [key] } })).toEqual([
      { kind, key },
    ]);
  });
});

describe('findForbiddenChanges', () => {
  test('lets national staff change everything', () => {
    expect(isAllowed(NATIONAL, MINIMAL_CONTENT)).toBe(true);
  });

  test('allows a gate on a road that the same publish adds', () => {
    const gate = { ...UNLINKED_GATE, id: 'east-a', roadId: 'east' };
    expect(isAllowed(ALPHA, { roads: [{ ...NORTH_ROAD, id: 'east' }], gates: [gate] })).toBe(true);
  });

  test.each([
    ['news', { news: MINIMAL_CONTENT.news }],
    ['a new operator', { operators: [{ ...MINIMAL_CONTENT.operators[0], id: 'gamma' }] }],
    ["taking over another operator's road", { roads: [{ ...SOUTH_ROAD, operatorId: 'alpha' }] }],
    ['handing a road to another operator', { roads: [{ ...NORTH_ROAD, operatorId: 'beta' }] }],
    ["moving another operator's gate to an own road", { gates: [{ ...SOUTH_GATE, roadId: 'north' }] }],
    [
      "a number for another operator's road",
      { callCentres: [{ ...MINIMAL_CONTENT.callCentres[0], id: 'new', roadIds: ['south'] }] },
    ],
    ["a tariff that ends on another operator's road", { tariffs: [{ ...TARIFF, toGateId: 'south-a' }] }],
    ["joining another operator's fare group", { roads: [{ ...NORTH_ROAD, fareGroup: 'Selatan' }] }],
    [
      'joining that fare group by a name that the store trims',
      { roads: [{ ...NORTH_ROAD, fareGroup: ' Selatan ' }] },
    ],
  ])("refuses an operator's staff %s", (_name, upserts) => {
    expect(isAllowed(ALPHA, upserts)).toBe(false);
  });

  describe('in a fare group that operators share', () => {
    const sharedRoad = { ...NORTH_ROAD, fareGroup: 'Selatan' };
    const current = { ...MINIMAL_CONTENT, roads: [sharedRoad, SOUTH_ROAD] };

    test("refuses the group's flat tariff", () => {
      expect(isAllowed(ALPHA, { tariffs: [{ ...TARIFF, toGateId: TARIFF.fromGateId }] }, current)).toBe(
        false,
      );
    });

    test('refuses leaving the group, whose tariff may be stored on the own road', () => {
      expect(isAllowed(ALPHA, { roads: [NORTH_ROAD] }, current)).toBe(false);
    });

    test('allows other changes to the own road', () => {
      expect(isAllowed(ALPHA, { roads: [{ ...sharedRoad, name: 'Utara' }] }, current)).toBe(true);
    });
  });
});

describe("a link to another operator's gate", () => {
  test.each([
    ['added', { upserts: [{ ...UNLINKED_GATE, links: [SOUTH_GATE.id] }] }],
    ['added with a new gate', { upserts: [{ ...LINKED_GATE, id: 'north-c' }] }],
    ['removed', { upserts: [{ ...LINKED_GATE, links: [] }] }],
    ['removed with its gate', { deletes: [LINKED_GATE.id] }],
  ])('cannot be %s', (_name, gates) => {
    expect(findForbiddenChanges(ALPHA, MINIMAL_CONTENT, { gates })).toHaveLength(1);
  });

  test('cannot be redirected by moving its target gate to another road', () => {
    const upserts = { roads: [{ ...SOUTH_ROAD, id: 'east' }], gates: [{ ...SOUTH_GATE, roadId: 'east' }] };
    expect(isAllowed(BETA, upserts)).toBe(false);
  });

  test('does not block other edits of its gate', () => {
    // The editor lists the original key in `deletes` on every save.
    const gates = { upserts: [{ ...LINKED_GATE, name: 'Utara Baru' }], deletes: [LINKED_GATE.id] };
    expect(findForbiddenChanges(ALPHA, MINIMAL_CONTENT, { gates })).toEqual([]);
  });
});

test("an operator's staff can link two of their own roads", () => {
  const gate = { ...UNLINKED_GATE, id: 'east-a', roadId: 'east', links: [UNLINKED_GATE.id] };
  expect(isAllowed(ALPHA, { roads: [{ ...NORTH_ROAD, id: 'east' }], gates: [gate] })).toBe(true);
});
