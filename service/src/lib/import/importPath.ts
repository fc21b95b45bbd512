/** Imports a file or directory from disk. */
import type { Pool } from 'pg';
import { publishContent } from '../db/publish';
import type { PublishOptions } from '../db/publish';
import { readImportFiles } from './readImportFiles';
import { runImport } from './runImport';
import type { ImportResult } from './runImport';
import type { ImportOptions } from './types';

export async function importPath(
  pool: Pool,
  path: string,
  options: PublishOptions & ImportOptions,
): Promise<ImportResult> {
  const files = await readImportFiles(path);
  return runImport((planChanges) => publishContent(pool, options, planChanges), { files, options });
}
