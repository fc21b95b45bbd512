/** Loads the starter content, the samples and the test logins into a migrated database. */
import type { Pool } from 'pg';
import { loadContent, loadRecords } from '../../service/src/lib/db/content';
import { toUpserts } from '../../service/src/lib/db/publish';
import { planSampleChanges } from '../samples/planSampleChanges';
import { createStaffLogins, STAFF_LOGINS } from '../staffLogins';
import { loadStarterContent } from '../testing/starterContent';
import { publishTestChanges } from '../testing/testDatabase';

/** The test logins have a published password, so they must never reach a database that real staff use. */
async function assertDevelopmentDatabase(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ email: string }>('SELECT email FROM staff');
  if (rows.length > 0 && !rows.some(({ email }) => email === STAFF_LOGINS.administrator.email)) {
    throw new Error(
      'This database has staff accounts of its own, so no samples or test logins were added.\n' +
        'Unset DATABASE_URL, or name another database in it.',
    );
  }
}

/** Loads the starter content only into an empty database, so a second run keeps what staff changed. */
export async function seedDatabase(pool: Pool): Promise<void> {
  await assertDevelopmentDatabase(pool);
  const storedRoads = await loadRecords(pool, 'roads');
  if (storedRoads.length === 0) await publishTestChanges(pool, toUpserts(await loadStarterContent()));
  await publishTestChanges(pool, planSampleChanges(await loadContent(pool), Date.now()));
  await createStaffLogins(pool);
}
