/** `lajur export`. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Command } from 'commander';
import { loadContent } from '../lib/db/content';
import { exportContent } from '../lib/import/exportContent';
import { runWithDatabase } from './database';

export function registerExportCommand(program: Command): void {
  program
    .command('export')
    .description('write all content as files that `lajur import` reads back')
    .argument('<directory>', 'created if missing; files of an earlier export are replaced')
    .action(async (directory: string) => {
      const files = exportContent(await runWithDatabase(loadContent));
      await mkdir(directory, { recursive: true });
      await Promise.all(files.map(({ name, text }) => writeFile(join(directory, name), text)));
      console.log(`Wrote ${files.length} files to ${directory}.`);
    });
}
