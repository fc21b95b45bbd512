/** The `lajur` command. A command refuses by throwing: its message is printed and the exit code is 1. */
import { Command } from 'commander';
import { registerExportCommand } from './export';
import { registerFareCommand } from './fare';
import { registerImportCommand } from './import';
import { registerMigrateCommand } from './migrate';
import { registerStaffCommand } from './staff';

const program = new Command('lajur')
  .description('Manages the Lajur database at DATABASE_URL.')
  .showHelpAfterError('(add --help for usage)');

registerMigrateCommand(program);
registerImportCommand(program);
registerExportCommand(program);
registerFareCommand(program);
registerStaffCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
