/** `npm run dev`: starts the service on a seeded database, and the browser preview. */
import type { ChildProcess } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { migrateDatabase } from '../../service/src/lib/db/migrate';
import { createPool } from '../../service/src/lib/db/pool';
import { createSamples } from '../samples';
import { STAFF_LOGINS } from '../staffLogins';
import { ensureDatabase, getDevelopmentDatabaseName } from '../testing/localDatabase';
import { loadStarterContent } from '../testing/starterContent';
import { toSettingsScript } from './previewSettings';
import type { PreviewSettings } from './previewSettings';
import {
  getConfiguredPort,
  PREVIEW_DIRECTORY,
  spawnExpo,
  spawnService,
  stopProcess,
  waitUntilServing,
} from './processes';
import { seedDatabase } from './seedDatabase';

const children: ChildProcess[] = [];

async function stopAll(exitCode: number): Promise<void> {
  for (const child of children) child.removeAllListeners('exit');
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

async function superviseProcess(child: ChildProcess, readinessUrl: string): Promise<void> {
  children.push(child);
  child.once('exit', (exitCode) => void stopAll(exitCode ?? 0));
  await waitUntilServing(child, readinessUrl);
}

async function startService(databaseUrl: string): Promise<string> {
  const port = await getConfiguredPort('PORT', 3000);
  const pool = createPool(databaseUrl);
  await migrateDatabase(pool);
  await seedDatabase(pool);
  await pool.end();

  const serviceUrl = `http://localhost:${port}`;
  await superviseProcess(spawnService('development', databaseUrl, port), `${serviceUrl}/health`);
  return serviceUrl;
}

async function startPreview(settings: PreviewSettings): Promise<string> {
  const port = await getConfiguredPort('PREVIEW_PORT', 8081);
  await writeFile(path.join(PREVIEW_DIRECTORY, 'public/settings.js'), toSettingsScript(settings));
  const previewUrl = `http://localhost:${port}`;
  await superviseProcess(spawnExpo(['start', '--localhost', '--port', String(port)]), previewUrl);
  return previewUrl;
}

async function runOnFake(): Promise<void> {
  const content = await loadStarterContent();
  const previewUrl = await startPreview({
    fakeContent: { ...content, ...createSamples(content, Date.now()) },
  });
  console.log(`\nLajur is running on the in-memory fake. Ctrl-C stops it.\n  App  ${previewUrl}\n`);
}

async function runOnService(): Promise<void> {
  const databaseUrl = new URL(await ensureDatabase(getDevelopmentDatabaseName()));
  const serviceUrl = await startService(databaseUrl.href);
  const previewUrl = await startPreview({ serviceUrl });
  console.log('\nLajur is running. Ctrl-C stops it.');
  console.log(`  App          ${previewUrl}`);
  console.log(`  Service      ${serviceUrl}`);
  console.log(`  Back office  ${serviceUrl}/admin`);
  databaseUrl.password = '';
  console.log(`  Database     ${databaseUrl.href}\nTest logins`);
  for (const { email, password } of Object.values(STAFF_LOGINS)) console.log(`  ${email}  ${password}`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopAll(0));

try {
  const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
  await (values.fake ? runOnFake() : runOnService());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  await stopAll(1);
}
