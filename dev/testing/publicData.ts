/** Gives tests the publishers' files, which are not in the repository. See docs/sources.md. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe } from 'vitest';
import type { ImportFile } from '../../service/src/lib/import/types';

const directory = process.env.PUBLIC_DATA_DIR ?? '';

/** A skipped suite's body still runs, so call `readPublicFile` only in its tests and hooks. */
export function describeWithPublicData(title: string, defineSuite: () => void): void {
  if (!directory) console.warn(`Skipping "${title}": PUBLIC_DATA_DIR is not set.`);
  describe.skipIf(!directory)(title, defineSuite);
}

export function readPublicFile(name: string): ImportFile & { bytes: Buffer } {
  return { name, bytes: readFileSync(join(directory, name)) };
}

export function readPublicCsv(name: string): Record<string, string>[] {
  const text = readPublicFile(name).bytes.toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
