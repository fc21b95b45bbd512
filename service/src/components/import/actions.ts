'use server';
/** Previews an upload or, given the fingerprint of its preview, publishes it. */
import type { ActionResult } from '@/lib/actions/actionResult';
import { readText, readTextValues } from '@/lib/actions/formData';
import { publishAsStaff, runStaffAction } from '@/lib/auth/access';
import { scopeContent } from '@/lib/auth/scope';
import { getLanguage } from '@/lib/i18n/server';
import { parseDate } from '@/lib/import/cells/dates';
import { getPlanFingerprint, runImport } from '@/lib/import/runImport';
import type { ImportFile, ImportOptions, NameChoice } from '@/lib/import/types';
import { rejectFields } from '@/lib/actions/rejectFields';
import { buildReport } from './buildReport';
import { importMessages } from './messages';
import { SKIP_CHOICE } from './report';
import type { ImportReport, TariffChoice } from './report';

function readFiles(formData: FormData): Promise<ImportFile[]> {
  // An input with no file chosen still submits an empty one.
  const files = formData
    .getAll('files')
    .filter((file): file is File => typeof file !== 'string' && file.size > 0);
  return Promise.all(
    files.map(async (file) => ({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })),
  );
}

function readNameChoices(formData: FormData): NameChoice[] {
  const roadIds = readTextValues(formData, 'choiceRoadId');
  const ids = readTextValues(formData, 'choiceId');
  return readTextValues(formData, 'choiceName').flatMap((name, index) => {
    const id = ids[index];
    return id ? { name, roadId: roadIds[index] || undefined, id: id === SKIP_CHOICE ? null : id } : [];
  });
}

function readChoice(formData: FormData, choice: TariffChoice): boolean | undefined {
  const text = readText(formData, choice);
  return text ? text === 'true' : undefined;
}

function readOptions(formData: FormData): ImportOptions {
  return {
    road: readText(formData, 'road') || undefined,
    segment: readText(formData, 'segment').trim() || undefined,
    effectiveFrom: parseDate(readText(formData, 'effectiveFrom')) ?? undefined,
    sameBothWays: readChoice(formData, 'sameBothWays'),
    fillOmitted: readChoice(formData, 'fillOmitted'),
    nameChoices: readNameChoices(formData),
  };
}

export async function submitImport(formData: FormData): Promise<ActionResult<ImportReport>> {
  return runStaffAction(async (staff) => {
    const language = await getLanguage();
    const messages = importMessages[language];
    const files = await readFiles(formData);
    const options = readOptions(formData);
    if (!files.length) return rejectFields({ files: messages.chooseFile });
    if (readText(formData, 'effectiveFrom') && !options.effectiveFrom)
      return rejectFields({ effectiveFrom: messages.invalidDate });

    const fingerprint = readText(formData, 'fingerprint');
    const result = await runImport(
      (planChanges) => publishAsStaff(staff, planChanges, { dryRun: !fingerprint }),
      {
        files,
        options,
        isApproved: (plan) => !fingerprint || getPlanFingerprint(plan) === fingerprint,
      },
    );
    if (fingerprint && result.isAccepted) return { status: 'success', message: messages.published };
    return { status: 'success', data: buildReport(result, scopeContent(staff, result.current), language) };
  });
}
