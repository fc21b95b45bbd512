/** Previews or publishes an import. The back office and `lajur import` both call this. */
import { createHash } from 'node:crypto';
import type { Content } from '@lajur/core/schemas';
import { toUpserts } from '../db/publish';
import type { ContentChanges, PublishError, PublishResult } from '../db/publishTypes';
import { getRecordKey, getRecordVersion } from '../db/records';
import { getFieldValue, toSnakeCase } from '../db/tables';
import { toChangedContent } from './draft';
import { isPublishable, planImport } from './planImport';
import type { ImportFile, ImportOptions, ImportPlan, Problem } from './types';

/** `publishContent` or `publishAsStaff`, with every argument but `planChanges` bound. */
type Publisher = (planChanges: (current: Content) => Promise<ContentChanges>) => Promise<PublishResult>;

export interface ImportRequest {
  files: readonly ImportFile[];
  options: ImportOptions;
  /** When set, nothing is published unless this returns true for the plan. */
  isApproved?: (plan: ImportPlan) => boolean;
}

export interface ImportResult {
  plan: ImportPlan;
  /** The content that `plan` was made against. */
  current: Content;
  /** True when the publisher accepted every change. */
  isAccepted: boolean;
}

/** Identifies a plan's old and new values, so that what is published is exactly what was previewed. */
export function getPlanFingerprint({ changes }: ImportPlan): string {
  const hash = createHash('sha256');
  for (const { kind, before, after } of changes) {
    hash.update(`${before && getRecordVersion(kind, before)} ${getRecordVersion(kind, after)}`);
  }
  return hash.digest('hex');
}

/** The store makes checks of its own, such as for characters that PostgreSQL cannot hold. */
function locatePublishErrors(errors: PublishError[], { changes }: ImportPlan): Problem[] {
  const errorsByKey = new Map(errors.map((error) => [`${error.kind} ${error.key}`, error]));
  return changes.flatMap(({ kind, after, location }): Problem[] => {
    const error = errorsByKey.get(`${kind} ${getRecordKey(kind, after)}`);
    if (!error) return [];
    const field = 'field' in error ? error.field : 'id';
    const values = { column: toSnakeCase(field), value: String(getFieldValue(after, field)) };
    return [{ ...location, code: 'invalid_value', values }];
  });
}

/** Plans under the publish lock, and publishes the changes only if the whole import is free of errors. */
export async function runImport(
  publishChanges: Publisher,
  { files, options, isApproved }: ImportRequest,
): Promise<ImportResult> {
  let result: ImportResult | undefined;
  const published = await publishChanges(async (current) => {
    const plan = await planImport(files, current, options, Date.now());
    result = { plan, current, isAccepted: isPublishable(plan) && (isApproved?.(plan) ?? true) };
    return result.isAccepted ? toUpserts(toChangedContent(plan.changes)) : {};
  });
  if (!result) throw new Error('The publisher did not call planChanges');
  if (published.ok) return result;
  const errors = locatePublishErrors(published.errors, result.plan);
  return { ...result, plan: { ...result.plan, errors }, isAccepted: false };
}
