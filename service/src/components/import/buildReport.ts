/** Builds the localized report of an import's plan. */
import type { Language } from '@lajur/core/formats';
import { buildTollNetwork } from '@lajur/core/network';
import type { Content } from '@lajur/core/schemas';
import { describeValue, listDifferingFields } from '@/components/editor/describeValue';
import type { DisplayContext } from '@/components/editor/displayContext';
import { fieldMessages } from '@/components/editor/fieldMessages';
import { editorMessages } from '@/components/editor/messages';
import { toNameOptions } from '@/components/editor/referenceOptions';
import type { FieldName } from '@/lib/editor/fields';
import { buildContent, toChangedContent } from '@/lib/import/draft';
import { isPublishable } from '@/lib/import/planImport';
import { buildPreview, countChanges } from '@/lib/import/preview';
import type { RecordPreview } from '@/lib/import/preview';
import { formatLocation, formatProblem } from '@/lib/import/problemMessages';
import { getPlanFingerprint } from '@/lib/import/runImport';
import type { ImportResult } from '@/lib/import/runImport';
import type { Problem, UnknownName } from '@/lib/import/types';
import { importMessages } from './messages';
import { SKIP_CHOICE } from './report';
import type {
  ImportReport,
  NameQuestion,
  ReportedChanges,
  ReportedProblem,
  ReportedRecord,
  TariffChoice,
} from './report';

const MAX_LISTED_CHANGE_COUNT = 500;
const COMMAND_FLAG_PATTERN = / \(--[a-z-]+\)/g;

/** The page shows these warnings as questions. */
const CHOICES_BY_WARNING: Partial<Record<Problem['code'], TariffChoice>> = {
  one_direction: 'sameBothWays',
  equal_pairs_omitted: 'fillOmitted',
};

function reportProblem(problem: Problem, language: Language): ReportedProblem {
  return {
    location: formatLocation(problem, language),
    message: formatProblem(problem, language).replace(COMMAND_FLAG_PATTERN, ''),
  };
}

function toNameQuestion(unknownName: UnknownName, visibleContent: Content, language: Language): NameQuestion {
  const messages = importMessages[language];
  const { kind, name, roadId = '', useCount, suggestions } = unknownName;
  const records = roadId
    ? visibleContent.gates.filter((gate) => gate.roadId === roadId)
    : visibleContent[kind];
  return {
    key: `${kind} ${roadId} ${name}`,
    name,
    roadId,
    hint: messages.firstUse(formatLocation(unknownName, language), useCount),
    options: [
      ...suggestions.map(({ id, label }) => ({ value: id, label: messages.suggestion(label) })),
      { value: SKIP_CHOICE, label: messages.skipName },
      ...toNameOptions(records).filter(({ value }) => !suggestions.some(({ id }) => id === value)),
    ],
  };
}

function reportRecord(
  { kind, isAdded, label, before, after }: RecordPreview,
  context: DisplayContext,
): ReportedRecord {
  return {
    title: `${editorMessages[context.language].subjects[kind]}: ${label}`,
    isAdded,
    fields: listDifferingFields(before ?? {}, after).map((name) => ({
      label: fieldMessages[context.language].labels[name as FieldName],
      before: describeValue(before ?? {}, name, context),
      after: describeValue(after, name, context),
    })),
  };
}

function reportChanges({ plan, current }: ImportResult, language: Language): ReportedChanges {
  const preview = buildPreview(plan.changes, current);
  const changed = toChangedContent(plan.changes);
  const network = buildTollNetwork({
    ...buildContent((kind) => [...current[kind], ...changed[kind]]),
    tariffRows: [],
  });
  const records = preview.records.slice(0, MAX_LISTED_CHANGE_COUNT);
  const tariffs = preview.tariffs.slice(0, MAX_LISTED_CHANGE_COUNT);
  return {
    fingerprint: getPlanFingerprint(plan),
    counts: countChanges(preview).map(
      ({ kind, addedCount, changedCount }) =>
        `${editorMessages[language].subjects[kind]}: ${importMessages[language].changeCount(addedCount, changedCount)}`,
    ),
    records: records.map((record) => reportRecord(record, { network, language, nowMs: Date.now() })),
    tariffs,
    omittedCount: preview.records.length - records.length + preview.tariffs.length - tariffs.length,
  };
}

/** `visibleContent` supplies the records that the user may choose for an unknown name. */
export function buildReport(result: ImportResult, visibleContent: Content, language: Language): ImportReport {
  const { plan, isAccepted } = result;
  const warnings = plan.warnings.filter(({ code }) => !CHOICES_BY_WARNING[code]);
  return {
    errors: plan.errors.map((problem) => reportProblem(problem, language)),
    warnings: warnings.map((problem) => reportProblem(problem, language)),
    omittedProblemCount: plan.omittedProblemCount,
    nameQuestions: plan.unknownNames.map((unknownName) =>
      toNameQuestion(unknownName, visibleContent, language),
    ),
    openChoices: [...new Set(plan.warnings.flatMap(({ code }) => CHOICES_BY_WARNING[code] ?? []))],
    changes: isPublishable(plan) ? reportChanges(result, language) : null,
    isOutdated: isPublishable(plan) && !isAccepted,
  };
}
