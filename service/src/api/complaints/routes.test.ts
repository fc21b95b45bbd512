import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildSubmission, createImage, postComplaint } from '../../../../dev/testing/complaintRequests';
import { MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { startTestService } from '../../../../dev/testing/testService';
import { transitionComplaint } from '../../lib/db/complaintTransitions';
import { publishContent } from '../../lib/db/publish';
import { purgeExpiredData } from '../../lib/db/retention';

const service = await startTestService({ content: MINIMAL_CONTENT });
const { url, pool } = service;
const photo = await createImage().jpeg().toBuffer();
afterAll(service.stop);

async function sendComplaint(submission = buildSubmission(), photos = []) {
  const response = await postComplaint(url, submission, photos);
  return { statusCode: response.status, ...(await response.json()) };
}

const getComplaint = (id) => fetch(`${url}/complaints/${id}`);
const deleteComplaint = (id) => fetch(`${url}/complaints/${id}`, { method: 'DELETE' });
const selectRows = async (table, { localId }) =>
  (await pool.query(`SELECT * FROM ${table} WHERE local_id = $1`, [localId])).rows;

async function disableComplaints() {
  const [operator] = MINIMAL_CONTENT.operators;
  await service.publish({ operators: { upserts: [{ ...operator, complaintsEnabled: false }] } });
  onTestFinished(() => service.publish({ operators: { upserts: [operator] } }));
}

describe('POST', () => {
  test('a new complaint gets 201, a remoteId and a short reference', async () => {
    expect(await sendComplaint()).toEqual({
      statusCode: 201,
      status: 'sent',
      remoteId: expect.stringMatching(/^[\da-f-]{36}$/),
      reference: expect.stringMatching(/^\w{4}-\w{4}$/),
    });
  });

  test('a repeat gets 200 and the same receipt', async () => {
    const submission = buildSubmission();
    const first = await sendComplaint(submission);
    expect(await sendComplaint(submission)).toEqual({ ...first, statusCode: 200 });
  });

  test('50 simultaneous POSTs of one localId store one complaint', async () => {
    const submission = buildSubmission();
    const results = await Promise.all(Array.from({ length: 50 }, () => sendComplaint(submission, [photo])));
    expect(results.map(({ statusCode }) => statusCode).sort()).toEqual([...Array(49).fill(200), 201]);
    expect(new Set(results.map(({ remoteId }) => remoteId)).size).toBe(1);
    expect(await selectRows('complaint_photos', submission)).toHaveLength(1);
  });

  test('a higher revision keeps the remoteId and is marked as amended', async () => {
    const submission = buildSubmission();
    const { remoteId } = await sendComplaint(submission);
    await sendComplaint({ ...submission, category: 'safety', revision: 1 });
    expect(await selectRows('complaints', submission)).toMatchObject([
      { remote_id: remoteId, category: 'safety', amended_at: expect.any(Date) },
    ]);
  });

  test('an amendment replaces the photos', async () => {
    const submission = buildSubmission();
    await sendComplaint(submission, [photo, photo, photo]);
    await sendComplaint({ ...submission, revision: 1 }, [photo]);
    expect(await selectRows('complaint_photos', submission)).toHaveLength(1);
  });

  test('the highest revision is kept when revisions race', async () => {
    const submission = buildSubmission();
    await Promise.all(
      [3, 9, 0, 5, 1].map((revision) => sendComplaint({ ...submission, revision, kmMarker: revision })),
    );
    expect(await selectRows('complaints', submission)).toMatchObject([{ revision: 9, km_marker: 9 }]);
  });

  test.each([
    ['1000 emoji', { description: '🚗'.repeat(1000) }, { description: '🚗'.repeat(1000) }],
    [
      'NUL and a lone surrogate',
      { description: `\0${'a'.repeat(18)}\ud83d` },
      { description: `\uFFFD${'a'.repeat(18)}\uFFFD` },
    ],
    ['a formatted phone number', { contactPhone: '+62 812-0000-1234' }, { contact_phone: '+6281200001234' }],
    ['km 0', { kmMarker: 0 }, { km_marker: 0 }],
  ])('stores %s', async (_name, overrides, expected) => {
    const submission = buildSubmission(overrides);
    await sendComplaint(submission);
    expect(await selectRows('complaints', submission)).toMatchObject([expected]);
  });

  test.each([
    [{ description: 'Too short.' }, { description: 'too_short' }],
    [{ description: 'a'.repeat(1001) }, { description: 'too_long' }],
    [{ contactPhone: '14080' }, { contactPhone: 'invalid_phone' }],
    [{ roadId: 'west' }, { roadId: 'unknown_road' }],
    [{ localId: '1' }, { localId: 'invalid' }],
  ])('refusal %# names the field', async (overrides, fields) => {
    expect(await sendComplaint(buildSubmission(overrides))).toMatchObject({ statusCode: 422, fields });
  });

  test('an operator with complaints off refuses a new one', async () => {
    await disableComplaints();
    expect(await sendComplaint()).toMatchObject({ statusCode: 422, code: 'complaints_disabled' });
  });

  test('an operator with complaints off still acknowledges a stored one', async () => {
    const submission = buildSubmission();
    await sendComplaint(submission);
    await disableComplaints();
    expect(await sendComplaint(submission)).toMatchObject({ statusCode: 200 });
  });
});

describe('GET', () => {
  test('returns the status, history and reply, and nothing personal', async () => {
    const { remoteId, reference } = await sendComplaint(buildSubmission(), [photo]);
    await transitionComplaint(pool, {
      reference,
      status: 'answered',
      reply: 'Sudah ditambal.',
      actor: 'sari',
    });
    expect(await (await getComplaint(remoteId)).json()).toEqual({
      remoteId,
      reference,
      status: 'answered',
      reply: 'Sudah ditambal.',
      history: ['sent', 'in_review', 'answered'].map((status) => ({ status, at: expect.any(String) })),
    });
  });

  test('is never cached', async () => {
    const { remoteId } = await sendComplaint();
    expect((await getComplaint(remoteId)).headers.get('cache-control')).toBe('no-store');
  });

  test('the short reference and the localId give no access', async () => {
    const submission = buildSubmission();
    const { reference } = await sendComplaint(submission);
    for (const id of [reference, submission.localId]) expect((await getComplaint(id)).status).toBe(404);
  });
});

describe('DELETE', () => {
  test.each(['remoteId', 'localId'])('by %s erases the text, number and photos', async (idField) => {
    const submission = buildSubmission();
    const ids = { ...submission, ...(await sendComplaint(submission, [photo])) };
    expect((await deleteComplaint(ids[idField])).status).toBe(204);
    expect(await selectRows('complaints', submission)).toEqual([]);
    expect(await selectRows('complaint_photos', submission)).toEqual([]);
  });

  test('a late repeat of the POST gets 410, even with a higher revision', async () => {
    const submission = buildSubmission();
    await deleteComplaint((await sendComplaint(submission)).remoteId);
    expect(await sendComplaint({ ...submission, revision: 1 })).toMatchObject({
      statusCode: 410,
      code: 'withdrawn',
    });
  });

  test('a withdrawal that arrives before its POST still takes effect', async () => {
    const submission = buildSubmission();
    await deleteComplaint(submission.localId);
    expect(await sendComplaint(submission)).toMatchObject({ statusCode: 410 });
  });

  test('a withdrawal that races its POST leaves no complaint', async () => {
    for (const submission of Array.from({ length: 20 }, () => buildSubmission())) {
      await Promise.all([sendComplaint(submission), deleteComplaint(submission.localId.toUpperCase())]);
      expect(await selectRows('complaints', submission)).toEqual([]);
    }
  });
});

test.each([
  ['closed', 181, 404],
  ['closed', 179, 200],
  ['answered', 400, 200],
])('after a purge, a complaint %s %i days ago returns %i', async (status, ageDays, expectedStatus) => {
  const submission = buildSubmission();
  const { remoteId, reference } = await sendComplaint(submission);
  await transitionComplaint(pool, { reference, status, reply: 'Selesai.', actor: 'sari' });
  await pool.query('UPDATE complaint_history SET at = at - make_interval(days => $2) WHERE local_id = $1', [
    submission.localId,
    ageDays,
  ]);
  await purgeExpiredData(pool);
  expect((await getComplaint(remoteId)).status).toBe(expectedStatus);
});

test('removing a road names its complaints', async () => {
  const { reference } = await sendComplaint(buildSubmission({ roadId: 'south' }));
  const { errors } = await publishContent(pool, { actor: 'sari' }, () => ({ roads: { deletes: ['south'] } }));
  expect(errors[0].dependants).toContainEqual({ kind: 'complaints', count: 1, labels: [reference] });
});

test('logs hold no phone number, text or id, even when a query fails', async () => {
  await pool.query('ALTER TABLE complaints ADD CONSTRAINT forced_failure CHECK (km_marker <> 666)');
  const submission = buildSubmission();
  const { remoteId } = await sendComplaint(submission);
  await sendComplaint({ ...submission, localId: randomUUID(), kmMarker: 666 });
  await Promise.all([remoteId, `${remoteId}/photos`, `${remoteId}%zz`].map(getComplaint));
  await deleteComplaint(remoteId);

  const log = service.logLines.join('');
  expect(log).toContain('forced_failure');
  for (const secret of [remoteId, submission.localId, submission.contactPhone, submission.description]) {
    expect(log).not.toContain(secret);
  }
});
