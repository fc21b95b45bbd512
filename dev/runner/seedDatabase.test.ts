import { beforeEach, expect, test } from 'vitest';
import { addStaff } from '../../service/src/lib/auth/staffStore';
import { loadRecords } from '../../service/src/lib/db/content';
import { STAFF_LOGINS } from '../staffLogins';
import { createTestDatabase, publishTestChanges } from '../testing/testDatabase';
import { seedDatabase } from './seedDatabase';

let pool;

beforeEach(async () => {
  const database = await createTestDatabase();
  pool = database.pool;
  return database.drop;
});

test('a second run keeps what staff changed', async () => {
  await seedDatabase(pool);
  const [relatedApp] = await loadRecords(pool, 'relatedApps');
  await publishTestChanges(pool, { relatedApps: { upserts: [{ ...relatedApp, name: 'Renamed' }] } });
  await seedDatabase(pool);
  expect((await loadRecords(pool, 'relatedApps'))[0].name).toBe('Renamed');
});

test('refuses a database that has staff accounts of its own', async () => {
  await addStaff(pool, 'test', { ...STAFF_LOGINS.administrator, email: 'owner@lajur.example' });
  await expect(seedDatabase(pool)).rejects.toThrow('staff accounts of its own');
});
