/** Collects an import's problems. */
import { IMPORT_LIMITS } from './limits';
import { formatLocation, formatProblem } from './problemMessages';
import type { ProblemCode } from './problemMessages';
import type { Problem, ProblemValues, SourceLocation, UnknownName } from './types';

const MAX_VALUE_LENGTH = 200;

/** A problem that stops a whole file, or the whole import, from being read. */
export class FileError extends Error {
  readonly problem: Problem;

  constructor(location: SourceLocation, code: ProblemCode, values: ProblemValues = {}) {
    super(`${formatLocation(location, 'en')}: ${formatProblem({ code, values }, 'en')}`);
    this.problem = { ...location, code, values };
  }
}

function truncateValues(values: ProblemValues): ProblemValues {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      String(value).length > MAX_VALUE_LENGTH ? `${String(value).slice(0, MAX_VALUE_LENGTH)}…` : value,
    ]),
  );
}

/** Problems that concern a whole table, reported only at the first row that has them. */
const ONCE_PER_TABLE: ReadonlySet<ProblemCode> = new Set([
  'ambiguous_date',
  'decree_date_used',
  'effective_date_required',
  'filled_down',
  'gate_on_other_road',
  'missing_column',
  'own_date_used',
  'own_road_used',
  'read_as_flat',
  'road_required',
  'skipped_name',
  'unknown_choice',
]);

export class ProblemLog {
  readonly errors: Problem[] = [];
  readonly warnings: Problem[] = [];
  omittedCount = 0;
  private readonly unknownNamesByKey = new Map<string, UnknownName>();
  private readonly reportedKeys = new Set<string>();

  get unknownNames(): UnknownName[] {
    return [...this.unknownNamesByKey.values()];
  }

  addError(location: SourceLocation, code: ProblemCode, values: ProblemValues = {}): void {
    this.addProblem(this.errors, { ...location, code, values });
  }

  addWarning(location: SourceLocation, code: ProblemCode, values: ProblemValues = {}): void {
    this.addProblem(this.warnings, { ...location, code, values });
  }

  /** Calls `describeName` only for the first use of `key`, because finding suggestions is slow. */
  addUnknownName(key: string, describeName: () => Omit<UnknownName, 'useCount'>): void {
    const unknownName = this.unknownNamesByKey.get(key);
    if (unknownName) unknownName.useCount += 1;
    else if (this.unknownNamesByKey.size >= IMPORT_LIMITS.maxProblemCount) this.omittedCount += 1;
    else this.unknownNamesByKey.set(key, { ...describeName(), useCount: 1 });
  }

  private addProblem(problems: Problem[], problem: Problem): void {
    // The classes of one tariff row would otherwise repeat that row's problem.
    const key = JSON.stringify(
      ONCE_PER_TABLE.has(problem.code) ? { ...problem, line: 0, itemNumber: 0 } : problem,
    );
    if (this.reportedKeys.has(key)) return;
    this.reportedKeys.add(key);
    if (problems.length >= IMPORT_LIMITS.maxProblemCount) this.omittedCount += 1;
    else problems.push({ ...problem, values: truncateValues(problem.values) });
  }
}
