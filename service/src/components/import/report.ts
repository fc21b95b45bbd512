/** What the import action sends to the page: a localized plan. */
import type { SelectOption } from '@/components/ui/Input';
import type { TariffPreview } from '@/lib/import/preview';

/** The choice that omits a name's rows. No id can start with a dash. */
export const SKIP_CHOICE = '-';

export const TARIFF_CHOICES = ['sameBothWays', 'fillOmitted'] as const;
export type TariffChoice = (typeof TARIFF_CHOICES)[number];

export interface ReportedProblem {
  location: string;
  message: string;
}

export interface NameQuestion {
  key: string;
  name: string;
  roadId: string;
  hint: string;
  options: SelectOption[];
}

export interface ReportedRecord {
  title: string;
  isAdded: boolean;
  fields: { label: string; before: string; after: string }[];
}

export interface ReportedChanges {
  fingerprint: string;
  counts: string[];
  records: ReportedRecord[];
  tariffs: TariffPreview[];
  omittedCount: number;
}

export interface ImportReport {
  errors: ReportedProblem[];
  warnings: ReportedProblem[];
  omittedProblemCount: number;
  nameQuestions: NameQuestion[];
  /** The options that staff must set before publishing. */
  openChoices: TariffChoice[];
  /** Null while an error or an unknown name blocks publishing. */
  changes: ReportedChanges | null;
  /** True when publishing was refused because these changes differ from the previewed ones. */
  isOutdated: boolean;
}
