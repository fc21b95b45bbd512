/** Validates a record that was read from a file, and stages it unless the import contradicts itself. */
import { RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { ContentKind } from '@lajur/core/schemas';
import type { z } from 'zod';
import { isSameRecord } from '../db/records';
import { toSnakeCase } from '../db/tables';
import type { ContentDraft } from './draft';
import type { ProblemLog } from './problemLog';
import type { ImportOptions, SourceLocation } from './types';

export interface ImportContext {
  draft: ContentDraft;
  log: ProblemLog;
  options: ImportOptions;
  nowMs: number;
}

function logIssue(log: ProblemLog, issue: z.core.$ZodIssue, fields: object, location: SourceLocation): void {
  const field = String(issue.path[0]);
  const value: unknown = Reflect.get(fields, field);
  const values = { column: toSnakeCase(field), value: String(value) };
  if (!(field in fields)) {
    log.addError(location, 'missing_column', { column: values.column });
  } else if (value === undefined || value === null) {
    log.addError(location, 'missing_value', values);
  } else if (issue.code === 'too_big') {
    log.addError(location, 'above_maximum', { ...values, limit: Number(issue.maximum) });
  } else if (issue.code === 'too_small') {
    log.addError(location, 'below_minimum', { ...values, limit: Number(issue.minimum) });
  } else {
    log.addError(location, 'invalid_value', values);
  }
}

export function stageFields(
  { draft, log }: ImportContext,
  kind: ContentKind,
  fields: object,
  location: SourceLocation,
): void {
  const result = RECORD_SCHEMAS[kind].safeParse(fields);
  if (!result.success) {
    for (const issue of result.error.issues) logIssue(log, issue, fields, location);
    return;
  }
  const staged = draft.findStaged(kind, result.data);
  if (staged && !isSameRecord(kind, staged.after, result.data)) {
    const { file, sheet, line, itemNumber } = staged.location;
    // Another file may add columns to a record, as lines.geojson does to a road. A tariff has one source.
    if (kind === 'tariffs' || (file === location.file && sheet === location.sheet)) {
      log.addError(location, 'conflicting_row', {
        otherFile: sheet ?? file,
        otherLine: line ?? itemNumber ?? 1,
      });
      return;
    }
  }
  draft.stageRecord(kind, result.data, location);
}
