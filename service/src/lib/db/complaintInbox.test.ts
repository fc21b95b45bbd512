import { remoteStatusSchema } from '@lajur/core/complaints';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildSubmission } from '../../../../dev/testing/complaintRequests';
import { MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { createTestDatabase, publishTestChanges } from '../../../../dev/testing/testDatabase';
import { listChangeLog } from './changeLog';
import { countComplaints, findComplaint, findComplaintPhoto, listComplaints } from './complaintInbox';
import { transitionComplaint } from './complaintTransitions';
import { storeComplaint } from './complaints';
import { toUpserts } from './publish';

const NATIONAL = { operatorId: null };
const PHOTO = Buffer.from('photo');

const { pool, drop } = await createTestDatabase();
await publishTestChanges(pool, toUpserts(MINIMAL_CONTENT));
let reference;

const addComplaint = async (overrides) =>
  (await storeComplaint(pool, buildSubmission(overrides), [PHOTO])).receipt.reference;
const applyTransition = (status, options = {}) =>
  transitionComplaint(pool, { reference, status, reply: 'Sudah ditambal.', actor: 'sari', ...options });

async function listReferences(filter = {}, scope = NATIONAL) {
  const complaints = await listComplaints(pool, scope, {
    statuses: remoteStatusSchema.options,
    limit: 10,
    ...filter,
  });
  return complaints.map((complaint) => complaint.reference);
}

beforeEach(async () => {
  await pool.query('DELETE FROM complaints');
  reference = await addComplaint();
});
afterAll(drop);

describe('listing', () => {
  test('waiting complaints come oldest first, before answered ones', async () => {
    const waiting = [await addComplaint(), await addComplaint()];
    await applyTransition('in_review', { reference: waiting[1] });
    await applyTransition('answered');
    expect(await listReferences()).toEqual([...waiting, reference]);
  });

  test('counts are by status', async () => {
    await addComplaint();
    await applyTransition('closed');
    expect(await countComplaints(pool, NATIONAL)).toEqual({ sent: 1, in_review: 0, answered: 0, closed: 1 });
  });

  test.each([
    { roadId: 'north' },
    { category: 'road_damage' },
    { searchText: 'LUBANG' },
    { searchText: '0812-0000' },
  ])('the filter %o selects one of two complaints', async (filter) => {
    await addComplaint({
      roadId: 'south',
      category: 'other',
      description: 'Lampu penerangan padam.',
      contactPhone: null,
    });
    expect(await listReferences(filter)).toEqual([reference]);
  });

  test('a search of only punctuation does not match every reference', async () => {
    expect(await listReferences({ searchText: '(-)' })).toEqual([]);
  });

  test('a reference matches in lower case and with a space for its dash', async () => {
    await addComplaint();
    expect(await listReferences({ searchText: reference.toLowerCase().replace('-', ' ') })).toEqual([
      reference,
    ]);
  });
});

describe.each([
  ['its own operator', { operatorId: 'alpha' }, true],
  ['another operator', { operatorId: 'beta' }, false],
])('access to a complaint by %s', (_name, scope, isAllowed) => {
  test.each([
    ['list', async () => (await listReferences({}, scope)).length],
    ['count', async () => (await countComplaints(pool, scope)).sent],
    ['detail', () => findComplaint(pool, scope, reference)],
    ['photo', () => findComplaintPhoto(pool, scope, { reference, photoIndex: '0' })],
    ['transition', async () => (await applyTransition('answered', scope)) === 'applied'],
  ])(`%s is ${isAllowed ? 'allowed' : 'refused'}`, async (_operation, runOperation) => {
    expect(Boolean(await runOperation())).toBe(isAllowed);
  });
});

describe('transitions', () => {
  test('closing a new complaint records every status in order', async () => {
    await applyTransition('closed');
    const { history } = await findComplaint(pool, NATIONAL, reference);
    expect(history.map(({ status }) => status)).toEqual(remoteStatusSchema.options);
  });

  test.each(['answered', 'closed'])('%s needs a reply', async (status) => {
    expect(await applyTransition(status, { reply: ' \n' })).toBe('reply_required');
  });

  test('in_review does not publish a half-written reply', async () => {
    await applyTransition('in_review');
    expect(await findComplaint(pool, NATIONAL, reference)).toMatchObject({
      status: 'in_review',
      reply: null,
    });
  });

  test.each([
    ['answered', 'in_review'],
    ['closed', 'answered'],
    ['closed', 'closed'],
  ])('%s to %s is refused', async (from, to) => {
    await applyTransition(from);
    expect(await applyTransition(to)).toBe('invalid_transition');
  });

  test('a reply can be corrected until the complaint is closed', async () => {
    await applyTransition('answered');
    await applyTransition('answered', { reply: 'Ditambal besok.' });
    expect(await findComplaint(pool, NATIONAL, reference)).toMatchObject({ reply: 'Ditambal besok.' });
  });

  test("a reply over a colleague's newer one is refused", async () => {
    await applyTransition('answered', { expectedVersion: 1 });
    expect(await applyTransition('answered', { expectedVersion: 1 })).toBe('version_conflict');
  });

  test('the change log has the transition and none of the text', async () => {
    await applyTransition('answered');
    const [{ actor, changes }] = await listChangeLog(pool, { limit: 1 });
    expect([actor, changes]).toEqual([
      'sari',
      [{ key: reference, before: { status: 'sent' }, after: { status: 'answered' } }],
    ]);
  });
});
