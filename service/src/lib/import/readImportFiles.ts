/** Loads a file, or the importable files of a directory, from disk. */
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import { FORMATS_BY_EXTENSION } from './limits';
import { FileError } from './problemLog';
import { checkFileSizes } from './readSources';
import type { ImportFile } from './types';

/** Hidden files, and the lock files that spreadsheet programs keep beside an open workbook. */
const TEMPORARY_NAME_PATTERN = /^(?:\.|~\$)/;

async function listFilePaths(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  return (await readdir(path))
    .filter((name) => FORMATS_BY_EXTENSION[extname(name).toLowerCase()] && !TEMPORARY_NAME_PATTERN.test(name))
    .sort()
    .map((name) => join(path, name));
}

/** Throws before reading anything if the files exceed the import limits. */
export async function readImportFiles(path: string): Promise<ImportFile[]> {
  const filePaths = await listFilePaths(path);
  if (!filePaths.length) throw new FileError({ file: path }, 'no_files');
  checkFileSizes(
    await Promise.all(
      filePaths.map(async (filePath) => ({ name: basename(filePath), size: (await stat(filePath)).size })),
    ),
  );
  return Promise.all(
    filePaths.map(async (filePath) => ({ name: basename(filePath), bytes: await readFile(filePath) })),
  );
}
