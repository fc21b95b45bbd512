/** `lajur import`. */
import { InvalidArgumentError } from 'commander';
import type { Command } from 'commander';
import { describeChanges, describeCounts } from '../lib/import/changeReport';
import { importPath } from '../lib/import/importPath';
import { IMPORT_LIMITS, MEGABYTE } from '../lib/import/limits';
import { buildPreview } from '../lib/import/preview';
import { describeErrors, describeWarnings } from '../lib/import/problemReport';
import type { ImportOptions, NameChoice } from '../lib/import/types';
import { runWithDatabase } from './database';
import { parseDateArgument } from './dateArgument';

interface ImportFlags extends Omit<ImportOptions, 'nameChoices'> {
  dryRun?: boolean;
  match?: NameChoice[];
}

function collectNameChoice(text: string, choices: NameChoice[] = []): NameChoice[] {
  const [, name, id] = /^(.+)=([^=]+)$/.exec(text) ?? [];
  if (!name || !id) throw new InvalidArgumentError('Expected "<name in the file>=<id>".');
  return [...choices, { name: name.trim(), id: id.trim() }];
}

/** Replaces control characters, so that a file's text cannot send escape sequences to the terminal. */
function printLines(stream: NodeJS.WriteStream, lines: string[]): void {
  stream.write(lines.map((line) => `${line.replace(/\p{Cc}/gu, ' ')}\n`).join(''));
}

async function runImportCommand(path: string, { match, ...flags }: ImportFlags): Promise<void> {
  const options = { ...flags, nameChoices: match, actor: 'lajur import' };
  const { plan, current, isAccepted } = await runWithDatabase((pool) => importPath(pool, path, options));
  const preview = buildPreview(isAccepted ? plan.changes : [], current);

  if (flags.dryRun) printLines(process.stdout, describeChanges(preview));
  printLines(process.stdout, [...describeWarnings(plan), ...describeCounts(preview)]);
  printLines(process.stderr, describeErrors(plan));
  if (plan.omittedProblemCount) console.log(`${plan.omittedProblemCount} more problems are not shown.`);

  if (!isAccepted) throw new Error('Nothing was imported.');
  if (!plan.changes.length) console.log(`No changes. Records already up to date: ${plan.unchangedCount}.`);
  else console.log(flags.dryRun ? 'Dry run: nothing was published.' : 'Published.');
}

export function registerImportCommand(program: Command): void {
  const { maxTotalBytes, maxRowCount } = IMPORT_LIMITS;
  program
    .command('import')
    .description('check CSV, xlsx, GeoJSON or BMKG files and publish them, all or nothing')
    .argument('<path>', 'a file, or a directory of files')
    .option('--dry-run', 'show what would change, old beside new, and publish nothing')
    .option('--effective-from <date>', 'effective date of tariff rows that have none', parseDateArgument)
    .option('--same-both-ways', 'copy each tariff to the opposite direction, unless the file lists it')
    .option('--fill-omitted', 'for fare zones: omitted pairs follow the listed pairs that had the same fare')
    .option('--road <road>', 'id, name or alias of the road, for rows and files that name none')
    .option('--segment <name>', 'the road segment that a BMKG forecast is for')
    .option(
      '--match <name=id>',
      'resolve an unknown name and keep it as an alias (repeatable)',
      collectNameChoice,
    )
    .option('--skip-unknown', 'leave out rows and features that use an unknown name')
    .addHelpText('after', `\nLimits: ${maxTotalBytes / MEGABYTE} MB and ${maxRowCount} rows an import.`)
    .action(runImportCommand);
}
