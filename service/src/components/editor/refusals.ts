/** Localizes the reasons for refusing a save or a removal. */
import type { TollNetwork } from '@lajur/core/network';
import type { ActionFailure } from '@/lib/actions/actionResult';
import { rejectFields } from '@/lib/actions/rejectFields';
import type { Dependants, PublishError } from '@/lib/db/publishTypes';
import { getRecordVersion } from '@/lib/db/records';
import { TABLES } from '@/lib/db/tables';
import type { ReferencedKind } from '@/lib/db/tables';
import type { FieldErrors } from '@/lib/editor/fieldErrors';
import type { FieldName } from '@/lib/editor/fields';
import type { SavePlan } from '@/lib/editor/planSave';
import { getListHref } from '@/lib/editor/sections';
import type { EditorKind } from '@/lib/editor/sections';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { getMessages } from '@/lib/i18n/server';
import { buildHref } from '@/lib/searchParams';
import { describeValue, listDifferingFields } from './describeValue';
import { getDisplayContext } from './displayContext';
import { errorMessages } from './errorMessages';
import { fieldMessages } from './fieldMessages';
import { editorMessages } from './messages';

async function explainFieldErrors(errors: FieldErrors): Promise<ActionFailure> {
  const messages = await getMessages(errorMessages);
  const entries = Object.entries(errors).map(([name, { code, limit }]) => [
    name,
    messages[code].replace('{limit}', String(limit)),
  ]);
  return rejectFields(Object.fromEntries(entries));
}

export async function explainRefusedSave(
  kind: EditorKind,
  plan: Exclude<SavePlan, { status: 'ready' }>,
): Promise<ActionFailure> {
  if (plan.status === 'invalid') return explainFieldErrors(plan.errors);
  const messages = await getMessages(editorMessages);
  if (plan.status === 'removed') {
    return {
      status: 'conflict',
      message: messages.removedMeanwhile,
      override: { label: messages.saveAsNew, name: 'version', value: '' },
    };
  }

  const context = await getDisplayContext();
  const { labels } = await getMessages(fieldMessages);
  const storedRecord = { ...TABLES[kind].defaults, ...plan.storedRecord };
  return {
    status: 'conflict',
    message: messages.changedMeanwhile,
    details: listDifferingFields(storedRecord, plan.submittedRecord).map((name) => ({
      label: `${labels[name as FieldName]}: ${describeValue(storedRecord, name, context) || '–'}`,
    })),
    override: {
      label: messages.overwrite,
      name: 'version',
      value: getRecordVersion(kind, plan.storedRecord),
    },
  };
}

function getDependantsHref(
  { kind, key }: PublishError,
  dependantKind: Dependants['kind'],
  network: TollNetwork,
): string | undefined {
  if (dependantKind === 'staff' || dependantKind === 'complaints') return undefined;
  if (dependantKind === 'tariffs')
    return `/tariffs/${kind === 'roads' ? key : network.gatesById.get(key)?.roadId}`;
  if (kind === 'roads' && dependantKind !== 'callCentres') return getListHref(dependantKind, key);
  // These lists have no filter for the record, but their search finds its name.
  const recordsById = network[`${kind as ReferencedKind}ById`];
  return buildHref(getListHref(dependantKind), { q: recordsById.get(key)?.name });
}

export async function explainPublishErrors([error]: PublishError[]): Promise<ActionFailure> {
  if (error?.code === 'missing_reference')
    return explainFieldErrors({ [error.field]: { code: 'missingReference' } });
  if (error?.code === 'invalid_record') return explainFieldErrors({ [error.field]: { code: 'invalid' } });
  const messages = await getMessages(editorMessages);
  if (error?.code !== 'has_dependants') return { status: 'conflict', message: messages.outdated };

  const { andMore } = await getMessages(commonMessages);
  const { network } = await getDisplayContext();
  const details = error.dependants.map(({ kind, count, labels }) => {
    const names = count > labels.length ? [...labels, andMore(count - labels.length)] : labels;
    // Tariffs and forecasts have keys but no names.
    const list = kind === 'tariffs' || kind === 'forecasts' ? messages.recordCount(count) : names.join(', ');
    return {
      label: `${messages.subjects[kind]}: ${list}`,
      href: getDependantsHref(error, kind, network),
    };
  });
  return { status: 'invalid', message: messages.hasDependants, details };
}
