/** `lajur migrate`. */
import type { Command } from 'commander';
import { migrateDatabase } from '../lib/db/migrate';
import { runWithPool } from './database';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('create or update the database tables')
    .action(async () => {
      const names = await runWithPool(migrateDatabase);
      console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
    });
}
