import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CONTENT_PATHS } from '@lajur/core/schemas';
import { expect, onTestFinished, test } from 'vitest';
import { MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import { runLajur } from '../../../dev/testing/runLajur';
import { STARTER_CONTENT_DIRECTORY } from '../../../dev/testing/starterContent';
import { createTestDatabase, publishTestChanges } from '../../../dev/testing/testDatabase';
import { startTestService } from '../../../dev/testing/testService';
import { toUpserts } from '../lib/db/publish';

async function fetchEveryEndpoint(databaseUrl: string) {
  const service = await startTestService({ databaseUrl });
  try {
    return await Promise.all(
      Object.values(CONTENT_PATHS).map(async (path) => (await fetch(service.url + path)).text()),
    );
  } finally {
    await service.stop();
  }
}

test('an export that is imported into an empty database gives the same responses from every endpoint', async () => {
  const [source, target] = [await createTestDatabase(), await createTestDatabase()];
  const directory = await mkdtemp(join(tmpdir(), 'lajur-export-'));
  onTestFinished(async () => {
    await Promise.all([source.drop(), target.drop(), rm(directory, { recursive: true })]);
  });
  expect(await runLajur(source.url, 'import', STARTER_CONTENT_DIRECTORY)).toMatchObject({ exitCode: 0 });
  await publishTestChanges(source.pool, toUpserts(MINIMAL_CONTENT));

  await runLajur(source.url, 'export', directory);
  await runLajur(target.url, 'import', directory);

  const expectedBodies = await fetchEveryEndpoint(source.url);
  expect(expectedBodies).not.toContain('[]');
  expect(await fetchEveryEndpoint(target.url)).toEqual(expectedBodies);
});
