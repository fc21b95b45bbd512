import { CONTENT_KINDS } from '@lajur/core/schemas';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { listChangeLog } from './changeLog';
import { loadContent, loadRecords, loadRevisions } from './content';
import { publishContent, toUpserts } from './publish';
import { getRecordKey, getRecordVersion } from './records';

const { pool, drop } = await createTestDatabase();
const [operator] = MINIMAL_CONTENT.operators;
const [road] = MINIMAL_CONTENT.roads;
const [gate, linkedGate] = MINIMAL_CONTENT.gates;
const [tariff] = MINIMAL_CONTENT.tariffs;

const publishChanges = (changes, options = {}) =>
  publishContent(pool, { actor: 'sari', ...options }, () => changes);
const removeAllContent = () =>
  publishContent(pool, { actor: 'test' }, (current) =>
    Object.fromEntries(
      CONTENT_KINDS.map((kind) => [
        kind,
        { deletes: current[kind].map((record) => getRecordKey(kind, record)) },
      ]),
    ),
  );

beforeEach(async () => {
  await removeAllContent();
  await publishChanges(toUpserts(MINIMAL_CONTENT));
});
afterAll(drop);

describe('storing', () => {
  test('every kind loads as it was published', async () => {
    expect(await loadContent(pool)).toStrictEqual(MINIMAL_CONTENT);
  });

  test('publishing the same content again changes nothing', async () => {
    const revisions = await loadRevisions(pool);
    expect(await publishChanges(toUpserts(MINIMAL_CONTENT))).toEqual({ ok: true, changes: [] });
    expect(await loadRevisions(pool)).toEqual(revisions);
  });

  test.each([
    ['a default value', { gates: [{ ...gate, placement: 'mainline' }] }],
    ['an empty list', { gates: [{ ...gate, aliases: [] }] }],
    ['a sixth decimal', { gates: [{ ...gate, lat: gate.lat + 0.000001 }] }],
    [
      'a UTC offset',
      { liveItems: [buildLiveItem({ direction: 'A', postedAt: '2026-01-01T07:00:00+07:00' })] },
    ],
    ['a new updatedAt', { roads: [{ ...road, updatedAt: '2026-06-01T00:00:00Z' }] }],
  ])('%s alone is no change', async (_name, content) => {
    expect((await publishChanges(toUpserts(content))).changes).toEqual([]);
  });

  test('a changed road gets a new updatedAt', async () => {
    await publishChanges(toUpserts({ roads: [{ ...road, lengthKm: 21 }] }));
    const [stored] = await loadRecords(pool, 'roads');
    expect(Date.parse(stored.updatedAt)).toBeGreaterThan(Date.parse(road.updatedAt));
  });

  test('only the changed kind gets a new revision', async () => {
    const before = await loadRevisions(pool);
    await publishChanges(toUpserts({ liveItems: [buildLiveItem({ id: 'second' })] }));
    const after = await loadRevisions(pool);
    expect(CONTENT_KINDS.filter((kind) => before[kind] !== after[kind])).toEqual(['liveItems']);
  });

  test('a dry run reports the change and writes nothing', async () => {
    const raised = { ...tariff, amountIdr: 14_000 };
    const { changes } = await publishChanges(toUpserts({ tariffs: [raised] }), { dryRun: true });
    expect(changes).toMatchObject([{ action: 'changed', before: tariff, after: raised }]);
    expect(await loadRecords(pool, 'tariffs')).toEqual([tariff]);
  });

  test('a gate may link to a gate that is written in a later batch', async () => {
    const gates = Array.from({ length: 1500 }, (_, index) => ({
      ...gate,
      id: `g${index}`,
      links: [`g${1499 - index}`],
    }));
    await publishChanges(toUpserts({ gates }));
    expect(await loadRecords(pool, 'gates')).toContainEqual(gates[0]);
  });

  test('concurrent publishes each see the result of the previous one', async () => {
    const raiseTariff = () =>
      publishContent(pool, { actor: 'test' }, ({ tariffs: [current] }) =>
        toUpserts({ tariffs: [{ ...current, amountIdr: current.amountIdr + 500 }] }),
      );
    await Promise.all(Array.from({ length: 5 }, raiseTariff));
    expect(await loadRecords(pool, 'tariffs')).toMatchObject([{ amountIdr: 15_000 }]);
  });
});

describe('refusals', () => {
  test('one bad record leaves the valid ones unwritten', async () => {
    await publishChanges(
      toUpserts({ operators: [{ ...operator, name: 'Renamed' }], gates: [{ ...gate, roadId: 'west' }] }),
    );
    expect(await loadContent(pool)).toEqual(MINIMAL_CONTENT);
  });

  test.each([
    [{ tariffs: [{ ...tariff, amountIdr: -1 }] }, { code: 'invalid_record', field: 'amountIdr' }],
    [{ gates: [{ ...gate, name: 'A\0B' }] }, { code: 'invalid_record', field: 'name' }],
    [{ gates: [{ ...gate, aliases: ['\ud83d'] }] }, { code: 'invalid_record', field: 'aliases' }],
    [{ gates: [gate, gate] }, { code: 'duplicate_key', key: gate.id }],
    [
      { gates: [{ ...gate, links: ['west-a'] }] },
      { code: 'missing_reference', field: 'links', value: 'west-a' },
    ],
  ])('bad input %# names its cause', async (content, expected) => {
    expect(await publishChanges(toUpserts(content))).toMatchObject({ ok: false, errors: [expected] });
  });

  test('the second of two saves from one version is refused', async () => {
    const expectedVersions = { [operator.id]: getRecordVersion('operators', operator) };
    const renameOperator = (name) =>
      publishChanges({ operators: { upserts: [{ ...operator, name }], expectedVersions } });
    expect(await renameOperator('First')).toMatchObject({ ok: true });
    expect(await renameOperator('Second')).toMatchObject({ errors: [{ code: 'version_conflict' }] });
  });

  test('a new record cannot replace one with the same key', async () => {
    const result = await publishChanges({
      operators: { upserts: [operator], expectedVersions: { [operator.id]: null } },
    });
    expect(result).toMatchObject({ errors: [{ code: 'already_exists' }] });
  });
});

describe('removals', () => {
  test('removing a linked gate names the gate that links to it', async () => {
    const { errors } = await publishChanges({ gates: { deletes: ['south-a'] } });
    expect(errors).toMatchObject([{ dependants: [{ kind: 'gates', count: 1, labels: ['Utara B'] }] }]);
  });

  test('removing a road names its gates and the call centres that list it', async () => {
    const { errors } = await publishChanges({ roads: { deletes: ['south'] } });
    expect(errors[0].dependants).toEqual([
      { kind: 'gates', count: 1, labels: ['Selatan A'] },
      { kind: 'callCentres', count: 1, labels: ['Sentral Alpha'] },
    ]);
  });

  test('removing an operator names its staff', async () => {
    await publishChanges(toUpserts({ operators: [{ ...operator, id: 'gamma' }] }));
    await pool.query(
      "INSERT INTO staff (name, email, operator_id) VALUES ('Sari', 'sari@lajur.test', 'gamma')",
    );
    onTestFinished(() => pool.query('DELETE FROM staff'));
    const { errors } = await publishChanges({ operators: { deletes: ['gamma'] } });
    expect(errors[0].dependants).toEqual([{ kind: 'staff', count: 1, labels: ['Sari'] }]);
  });

  test('a gate and the link to it can be removed together', async () => {
    const result = await publishChanges({
      gates: { upserts: [{ ...linkedGate, links: [] }], deletes: ['south-a'] },
    });
    expect(result.changes.map(({ action }) => action)).toEqual(['changed', 'removed']);
  });

  test('all content can be removed in one publish', async () => {
    await removeAllContent();
    expect(Object.values(await loadContent(pool)).flat()).toEqual([]);
  });
});

describe('the change log', () => {
  test('says who changed what', async () => {
    const raised = { ...tariff, amountIdr: 14_000 };
    await publishChanges(toUpserts({ tariffs: [raised] }));
    expect(await listChangeLog(pool, { limit: 1 })).toMatchObject([
      {
        actor: 'sari',
        subject: 'tariffs',
        action: 'changed',
        operatorId: 'alpha',
        recordCount: 1,
        changes: [{ before: tariff, after: raised }],
      },
    ]);
  });

  test("an operator's view holds only its own records", async () => {
    const entries = await listChangeLog(pool, { operatorId: 'beta', limit: 1000 });
    const keys = new Set(entries.flatMap(({ changes }) => changes.map(({ key }) => key)));
    expect(keys).toEqual(new Set(['beta', 'south', 'south-a']));
  });
});
