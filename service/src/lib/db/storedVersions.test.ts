import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildSubmission, postComplaint } from '../../../../dev/testing/complaintRequests';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { startTestService, TEST_SETTINGS } from '../../../../dev/testing/testService';
import { createAuth } from '../auth/createAuth';
import { listChangeLog } from './changeLog';
import { findComplaintPhoto, listComplaints } from './complaintInbox';
import expectedResponses from './fixtures/v1Responses.json';
import { migrateDatabase } from './migrate';

const { url: databaseUrl, pool, drop } = await createTestDatabase({ migrationCount: 3 });
let service;

beforeAll(async () => {
  await pool.query(await readFile(new URL('fixtures/v1.sql', import.meta.url), 'utf8'));
  await migrateDatabase(pool);
  service = await startTestService({ databaseUrl });
});

afterAll(async () => {
  await service?.stop();
  await drop();
});

describe('a database that version 1 wrote', () => {
  test.each(Object.entries(expectedResponses))('still serves %s', async (path, expected) => {
    expect(await (await fetch(service.url + path)).json()).toMatchObject(expected);
  });

  test.each([
    ['stored', '11111111-1111-4111-8111-111111111111', 200],
    ['withdrawn', '22222222-2222-4222-8222-222222222222', 410],
  ])('still recognises a repeat of a %s complaint', async (_name, localId, status) => {
    expect((await postComplaint(service.url, buildSubmission({ localId }))).status).toBe(status);
  });

  test("still has the complaint's photo", async () => {
    const scope = { operatorId: 'alpha' };
    const [{ reference }] = await listComplaints(pool, scope, { statuses: ['answered'], limit: 1 });
    const jpeg = await findComplaintPhoto(pool, scope, { reference, photoIndex: '0' });
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 8 });
  });

  test('still has its change log', async () => {
    expect(await listChangeLog(pool, { limit: 1 })).toMatchObject([
      { actor: 'sari@lajur.test', subject: 'complaints' },
    ]);
  });

  test('still signs its staff in', async () => {
    const auth = createAuth(pool, {
      publicUrl: TEST_SETTINGS.PUBLIC_URL,
      authSecret: TEST_SETTINGS.AUTH_SECRET,
    });
    const { user } = await auth.api.signInEmail({
      body: { email: 'sari@lajur.test', password: 'fixture-password' },
    });
    expect(user.name).toBe('Sari');
  });
});
