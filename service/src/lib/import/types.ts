/** The inputs and the result of planning an import. */
import type { Content, ContentKind, ContentRecord, Road } from '@lajur/core/schemas';
import type { ProblemCode } from './problemMessages';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

/** The kinds that a file may refer to by name. */
export type NamedKind = 'operators' | 'roads' | 'gates';

export interface NameChoice {
  name: string;
  /** The record that `name` stands for, or null to omit the rows that use `name`. */
  id: string | null;
  /** Limits a gate's choice to the rows of one road. */
  roadId?: string;
}

export interface ImportOptions {
  /** `YYYY-MM-DD`, for tariff rows that have no effective date. */
  effectiveFrom?: string;
  /** Copies each tariff to the opposite direction, unless the files list that direction. */
  sameBothWays?: boolean;
  /** Gives an omitted pair the new amount of the listed pairs that had the same fare, marked approximate. */
  fillOmitted?: boolean;
  /** A road's id, name or alias, for rows and files that name no road. */
  road?: string;
  /** The segment that a BMKG forecast is for. */
  segment?: string;
  nameChoices?: NameChoice[];
  /** Omits the rows that use an unknown name, where they would otherwise block publishing. */
  skipUnknown?: boolean;
}

export interface SourceLocation {
  file: string;
  sheet?: string;
  /** 1-based line of a CSV file or row of a sheet. */
  line?: number;
  /** 1-based feature or forecast step of a JSON file. */
  itemNumber?: number;
}

export type ProblemValues = Record<string, string | number>;

export interface Problem extends SourceLocation {
  code: ProblemCode;
  values: ProblemValues;
}

export interface NameSuggestion {
  id: string;
  label: string;
}

/** Located at the first row that uses the name. */
export interface UnknownName extends SourceLocation {
  kind: NamedKind;
  name: string;
  roadId?: string;
  useCount: number;
  suggestions: NameSuggestion[];
}

export interface PlannedChange<Kind extends ContentKind = ContentKind> {
  kind: Kind;
  /** Null when the record is added. */
  before: ContentRecord<Kind> | null;
  after: ContentRecord<Kind>;
  location: SourceLocation;
}

export interface ImportPlan {
  changes: PlannedChange[];
  unchangedCount: number;
  errors: Problem[];
  warnings: Problem[];
  unknownNames: UnknownName[];
  /** Errors, warnings and unknown names past `IMPORT_LIMITS.maxProblemCount`. */
  omittedProblemCount: number;
}

/** What the reader of one JSON file may use. `itemNumber` is the 1-based number of a feature or forecast step. */
export interface JsonReadContext {
  /** The current content with this import's tables and earlier JSON files applied. */
  content: Content;
  options: ImportOptions;
  /** Finds a road by id, name or alias. Otherwise reports an unknown name and returns null. */
  resolveRoad(name: string, itemNumber?: number): Road | null;
  /** Validates a whole record and adds it, or replaces the record that has the same key. */
  stageRecord<Kind extends ContentKind>(kind: Kind, record: ContentRecord<Kind>, itemNumber?: number): void;
  addError(code: ProblemCode, values?: ProblemValues, itemNumber?: number): void;
  addWarning(code: ProblemCode, values?: ProblemValues, itemNumber?: number): void;
}
