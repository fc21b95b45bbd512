/** The input and result of a publish. Refusals are plain data, so that each caller can translate them. */
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';

export interface KindChanges<Kind extends ContentKind = ContentKind> {
  upserts?: readonly Content[Kind][number][];
  /** Record keys. A key that does not exist, or that is also upserted, is ignored. */
  deletes?: readonly string[];
  /** By record key: the version that the editor saw, or null if the record must not exist yet. */
  expectedVersions?: Record<string, string | null>;
}

export type ContentChanges = { [Kind in ContentKind]?: KindChanges<Kind> };

export type ChangeAction = 'added' | 'changed' | 'removed';

export interface RecordChange {
  kind: ContentKind;
  key: string;
  action: ChangeAction;
  before: ContentRecord | null;
  after: ContentRecord | null;
}

export interface Dependants {
  kind: ContentKind | 'complaints' | 'staff';
  count: number;
  /** The names or keys of the first few. */
  labels: string[];
}

export type PublishError = { kind: ContentKind; key: string } & (
  | { code: 'invalid_record'; field: string; message: string }
  | { code: 'duplicate_key' }
  | { code: 'version_conflict' }
  | { code: 'already_exists' }
  | { code: 'missing_reference'; field: string; value: string }
  | { code: 'has_dependants'; dependants: Dependants[] }
);

export type PublishResult = { ok: true; changes: RecordChange[] } | { ok: false; errors: PublishError[] };
