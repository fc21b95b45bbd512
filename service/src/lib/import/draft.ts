/** The current content with an import's records applied. */
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';
import { getRecordKey, isSameRecord, normalizeRecord } from '../db/records';
import type { PlannedChange, SourceLocation } from './types';

interface KindDraft<Kind extends ContentKind> {
  recordsByKey: Map<string, ContentRecord<Kind>>;
  stagedByKey: Map<string, PlannedChange<Kind>>;
}

export function buildContent(listRecords: (kind: ContentKind) => ContentRecord[]): Content {
  return Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, listRecords(kind)])) as unknown as Content;
}

/** Returns only the added and changed records. */
export function toChangedContent(changes: readonly PlannedChange[]): Content {
  return buildContent((kind) => changes.filter((change) => change.kind === kind).map(({ after }) => after));
}

export class ContentDraft {
  private readonly draftsByKind = new Map<ContentKind, KindDraft<ContentKind>>();

  constructor(readonly current: Content) {}

  getRecord<Kind extends ContentKind>(kind: Kind, key: string): ContentRecord<Kind> | undefined {
    return this.getKindDraft(kind).recordsByKey.get(key);
  }

  listRecords<Kind extends ContentKind>(kind: Kind): ContentRecord<Kind>[] {
    return [...this.getKindDraft(kind).recordsByKey.values()];
  }

  findStaged<Kind extends ContentKind>(
    kind: Kind,
    record: ContentRecord<Kind>,
  ): PlannedChange<Kind> | undefined {
    return this.getKindDraft(kind).stagedByKey.get(getRecordKey(kind, record));
  }

  /** Includes the records that equal the current ones. */
  listStaged<Kind extends ContentKind>(kind: Kind): PlannedChange<Kind>[] {
    return this.draftsByKind.has(kind) ? [...this.getKindDraft(kind).stagedByKey.values()] : [];
  }

  listChanges<Kind extends ContentKind>(kind: Kind): PlannedChange<Kind>[] {
    return this.listStaged(kind).filter(({ before, after }) => !before || !isSameRecord(kind, before, after));
  }

  stageRecord<Kind extends ContentKind>(
    kind: Kind,
    record: ContentRecord<Kind>,
    location: SourceLocation,
  ): void {
    const { recordsByKey, stagedByKey } = this.getKindDraft(kind);
    const key = getRecordKey(kind, record);
    const staged = stagedByKey.get(key);
    const before = staged ? staged.before : (recordsByKey.get(key) ?? null);
    const after = normalizeRecord(kind, record);
    stagedByKey.set(key, { kind, before, after, location });
    recordsByKey.set(key, after);
  }

  private getKindDraft<Kind extends ContentKind>(kind: Kind): KindDraft<Kind> {
    if (!this.draftsByKind.has(kind)) {
      const records: ContentRecord<Kind>[] = this.current[kind];
      const recordsByKey = new Map(records.map((record) => [getRecordKey(kind, record), record]));
      this.draftsByKind.set(kind, { recordsByKey, stagedByKey: new Map() });
    }
    return this.draftsByKind.get(kind) as KindDraft<Kind>;
  }
}
