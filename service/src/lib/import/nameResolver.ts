/** Resolves the ids and names that a file uses. A name that fits no record, or several, is never guessed. */
import { groupBy, memoizeByObject } from '@lajur/core/network';
import type { ContentRecord, Gate } from '@lajur/core/schemas';
import { aliasesSchema } from '@lajur/core/schemas';
import { findSimilar, listNames, normalizeName } from './names';
import type { NamedRecord } from './names';
import type { ImportContext } from './staging';
import type { NamedKind, NameSuggestion, SourceLocation } from './types';

const MIN_SUGGESTION_SIMILARITY = 0.34;
const MAX_SUGGESTION_COUNT = 4;
/** An alias comes from the user, so it never conflicts with a file's own change to that record. */
const CHOICE_LOCATION: SourceLocation = { file: '--match' };

interface NameUse {
  kind: NamedKind;
  name: string;
  location: SourceLocation;
  /** The road whose gates the name is looked for in. */
  roadId?: string;
}

const indexByName = memoizeByObject((records: readonly NamedRecord[]) =>
  groupBy(
    records.flatMap((record) =>
      [...new Set([record.id, ...listNames(record)].map(normalizeName))].map((key) => ({ key, record })),
    ),
    ({ key }) => key,
  ),
);

/** A record's own name takes precedence over another record's alias. */
export function listMatches(name: string, records: readonly NamedRecord[]): NamedRecord[] {
  const key = normalizeName(name);
  const matches = (indexByName(records).get(key) ?? []).map(({ record }) => record);
  const nameMatches =
    matches.length > 1 ? matches.filter((record) => normalizeName(record.name) === key) : [];
  return nameMatches.length ? nameMatches : matches;
}

/** Caches the draft's names at first use, so each table or file gets its own instance. */
export class NameResolver {
  private readonly recordsByKind = new Map<NamedKind, NamedRecord[]>();
  private readonly adjoiningGatesByRoadId = new Map<string, Gate[]>();
  private gatesByRoadId?: Map<string, Gate[]>;

  constructor(private readonly context: ImportContext) {}

  /** Returns null after logging why: the name is unknown, or its rows are to be omitted. */
  resolveName<Kind extends NamedKind>(use: NameUse & { kind: Kind }): ContentRecord<Kind> | null {
    const { draft } = this.context;
    const record = draft.getRecord(use.kind, use.name);
    return record ?? draft.getRecord(use.kind, this.findId(use) ?? '') ?? null;
  }

  listRoadGates(roadId: string): Gate[] {
    this.gatesByRoadId ??= groupBy(this.context.draft.listRecords('gates'), (gate) => gate.roadId);
    return this.gatesByRoadId.get(roadId) ?? [];
  }

  private listCandidates({ kind, roadId }: NameUse): NamedRecord[] {
    if (roadId) return this.listRoadGates(roadId);
    const records = this.recordsByKind.get(kind) ?? this.context.draft.listRecords(kind);
    this.recordsByKind.set(kind, records);
    return records;
  }

  /** A decree may price a trip that ends on the next road. */
  private listAdjoiningGates(roadId: string): Gate[] {
    const { draft } = this.context;
    let gates = this.adjoiningGatesByRoadId.get(roadId);
    if (!gates) {
      const linkedRoadIds = draft
        .listRecords('gates')
        .flatMap((gate) =>
          (gate.links ?? []).map((id) => [gate.roadId, draft.getRecord('gates', id)?.roadId]),
        )
        .filter((roadIds) => roadIds.includes(roadId));
      gates = [...new Set(linkedRoadIds.flat())].flatMap((id) =>
        id && id !== roadId ? this.listRoadGates(id) : [],
      );
      this.adjoiningGatesByRoadId.set(roadId, gates);
    }
    return gates;
  }

  private findId(use: NameUse): string | null {
    const { log, options } = this.context;
    const { name, location, roadId } = use;
    const matches = listMatches(name, this.listCandidates(use));
    if (matches[0] && matches.length === 1) return matches[0].id;

    const choice = options.nameChoices?.find(
      (candidate) =>
        (candidate.roadId ?? roadId) === roadId && normalizeName(candidate.name) === normalizeName(name),
    );
    if (choice?.id) return this.applyChoice(use, choice.id);

    const adjoiningId = !choice && !matches.length && this.findAdjoiningId(use);
    if (adjoiningId) return adjoiningId;

    if (choice || options.skipUnknown) log.addWarning(location, 'skipped_name', { name });
    else this.logUnknownName(use);
    return null;
  }

  private findAdjoiningId({ name, location, roadId }: NameUse): string | null {
    const [gate, ...otherGates] = roadId ? listMatches(name, this.listAdjoiningGates(roadId)) : [];
    if (!gate || otherGates.length) return null;
    this.context.log.addWarning(location, 'gate_on_other_road', {
      name,
      road: this.getGateRoadName(gate.id),
    });
    return gate.id;
  }

  /** Keeps the name as an alias, so that the next file needs no choice. Operators have no aliases. */
  private applyChoice({ kind, name, location }: NameUse, id: string): string | null {
    const { draft, log } = this.context;
    if (!draft.getRecord(kind, id)) {
      log.addError(location, 'unknown_choice', { name, id });
      return null;
    }
    const record = kind !== 'operators' && draft.getRecord(kind, id);
    if (record && !listMatches(name, [record]).length) {
      const aliases = aliasesSchema.safeParse([...(record.aliases ?? []), name]).data;
      if (aliases) draft.stageRecord(kind, { ...record, aliases }, CHOICE_LOCATION);
    }
    return id;
  }

  private getGateRoadName(gateId: string): string {
    const { draft } = this.context;
    const roadId = draft.getRecord('gates', gateId)?.roadId ?? '';
    return draft.getRecord('roads', roadId)?.name ?? roadId;
  }

  private listSuggestions(use: NameUse): NameSuggestion[] {
    const candidates = [
      ...this.listCandidates(use),
      ...(use.roadId ? this.listAdjoiningGates(use.roadId) : []),
    ];
    return findSimilar(use.name, candidates, MIN_SUGGESTION_SIMILARITY)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ id, name }) => ({
        id,
        label: use.kind === 'gates' ? `${name} (${this.getGateRoadName(id)})` : name,
      }));
  }

  private logUnknownName(use: NameUse): void {
    const { kind, name, roadId, location } = use;
    this.context.log.addUnknownName(`${kind} ${roadId} ${normalizeName(name)}`, () => ({
      ...location,
      kind,
      name,
      roadId,
      suggestions: this.listSuggestions(use),
    }));
  }
}
