/** Computes what importing some files would change. It has no side effects. */
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content } from '@lajur/core/schemas';
import { ContentDraft } from './draft';
import { ProblemLog } from './problemLog';
import { readJsonSource } from './readJsonSource';
import { readSources } from './readSources';
import type { ImportContext } from './staging';
import { readRecordTable } from './tables/readRecordTable';
import type { Table } from './tables/table';
import { checkCoverage } from './tariffs/coverage';
import { handleOmittedPairs } from './tariffs/omittedPairs';
import { checkPlausibility } from './tariffs/plausibility';
import { readTariffTable } from './tariffs/readTariffTable';
import { checkReverseDirections, copyReverseDirections } from './tariffs/reverseDirections';
import type { ImportFile, ImportOptions, ImportPlan } from './types';

/** Reads in dependency order, whatever the order of the files. */
async function readTables(tables: Table[], context: ImportContext): Promise<void> {
  const declaredIds = new Set(
    tables.flatMap(({ kind, rows }) => rows.map((row) => `${kind} ${row.getText('id')}`)),
  );
  const orderedTables = CONTENT_KINDS.flatMap((kind) => tables.filter((table) => table.kind === kind));
  for (const table of orderedTables) {
    if (table.kind === 'tariffs') await readTariffTable(table, context);
    else await readRecordTable(table, context, declaredIds);
  }
}

export async function planImport(
  files: readonly ImportFile[],
  current: Content,
  options: ImportOptions,
  nowMs: number,
): Promise<ImportPlan> {
  const draft = new ContentDraft(current);
  const log = new ProblemLog();
  const context = { draft, log, options, nowMs };
  const sources = await readSources(files, log);
  if (sources) {
    await readTables(sources.tables, context);
    for (const jsonSource of sources.jsonSources) readJsonSource(jsonSource, context);
    copyReverseDirections(context);
    handleOmittedPairs(context);
    checkReverseDirections(context);
    checkCoverage(context);
    await checkPlausibility(context);
  }
  const changes = CONTENT_KINDS.flatMap((kind) => draft.listChanges(kind));
  return {
    changes,
    unchangedCount: CONTENT_KINDS.flatMap((kind) => draft.listStaged(kind)).length - changes.length,
    errors: log.errors,
    warnings: log.warnings,
    unknownNames: log.unknownNames,
    omittedProblemCount: log.omittedCount,
  };
}

export function isPublishable(plan: Pick<ImportPlan, 'errors' | 'unknownNames'>): boolean {
  return plan.errors.length === 0 && plan.unknownNames.length === 0;
}
