/** Loads the starter content, the samples and the test logins into a migrated database. */
import type { Pool } from 'pg';
import { loadContent, loadRecords } from '../../service/src/lib/db/content';
import { toUpserts } from '../../service/src/lib/db/publish';
import { planSampleChanges } from '../samples/planSampleChanges';
import { createStaffLogins } from '../staffLogins';
import { loadStarterContent } from '../testing/starterContent';
import { publishTestChanges } from '../testing/testDatabase';

/** Loads the starter content only into an empty database, so a second run keeps what staff changed. */
export async function seedDatabase(pool: Pool): Promise<void> {
  const storedRoads = await loadRecords(pool, 'roads');
  if (storedRoads.length === 0) await publishTestChanges(pool, toUpserts(await loadStarterContent()));
  await publishTestChanges(pool, planSampleChanges(await loadContent(pool), Date.now()));
  await createStaffLogins(pool);
}
