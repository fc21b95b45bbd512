'use server';
/** Saves and removes a record of any editor kind, and ends a live item. */
import { isExpired } from '@lajur/core/live';
import type { Content } from '@lajur/core/schemas';
import type { ActionResult } from '@/lib/actions/actionResult';
import { readText, readTextValues } from '@/lib/actions/formData';
import { AccessDeniedError, assertRecordVisible, publishAsStaff, runStaffAction } from '@/lib/auth/access';
import type { Staff } from '@/lib/auth/staff';
import { getRecordKey } from '@/lib/db/records';
import { EDITOR_FIELDS } from '@/lib/editor/fields';
import { planSave } from '@/lib/editor/planSave';
import { EDITOR_KINDS, getListHref } from '@/lib/editor/sections';
import type { EditorKind } from '@/lib/editor/sections';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import { editorMessages } from './messages';
import { explainPublishErrors, explainRefusedSave } from './refusals';

/** Refuses another operator's record before anything about it is validated or revealed. */
async function readRecordAddress(
  staff: Staff,
  formData: FormData,
): Promise<{ kind: EditorKind; key: string }> {
  const kind = EDITOR_KINDS.find((editorKind) => editorKind === readText(formData, 'recordKind'));
  if (!kind) throw new AccessDeniedError();
  const address = { kind, key: readText(formData, 'recordKey') };
  await assertRecordVisible(staff, address);
  return address;
}

function listSegmentKeys({ forecasts }: Content, key: string): string[] {
  const selected = forecasts.find((forecast) => getRecordKey('forecasts', forecast) === key);
  return forecasts
    .filter(({ roadId, segment }) => roadId === selected?.roadId && segment === selected.segment)
    .map((forecast) => getRecordKey('forecasts', forecast));
}

export async function saveRecord(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const { kind, key } = await readRecordAddress(staff, formData);
    // The override button of a conflict submits a second version, after the form's own.
    const version = readTextValues(formData, 'version').at(-1);
    const formValues = Object.fromEntries(
      EDITOR_FIELDS[kind].map(({ name }) => [name, readTextValues(formData, name)]),
    );

    const plan = planSave(
      { kind, formValues, original: version ? { key, version } : undefined },
      await getContent(),
      Date.now(),
    );
    if (plan.status !== 'ready') return explainRefusedSave(kind, plan);

    const result = await publishAsStaff(staff, () => plan.changes);
    if (!result.ok) return explainPublishErrors(result.errors);
    // A list that was filtered by road follows the record, so that the saved record is in it.
    const listRoad = readText(formData, 'listRoad') && readText(formData, 'roadId');
    return {
      status: 'success',
      message: (await getMessages(editorMessages)).published,
      redirectTo: getListHref(kind, listRoad),
    };
  });
}

export async function removeRecord(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const { kind, key } = await readRecordAddress(staff, formData);
    const isWholeSegment = kind === 'forecasts' && formData.has('wholeSegment');
    const result = await publishAsStaff(staff, (current) => ({
      [kind]: {
        deletes: isWholeSegment ? listSegmentKeys(current, key) : [key],
        expectedVersions: { [key]: readText(formData, 'version') },
      },
    }));
    if (!result.ok) return explainPublishErrors(result.errors);
    return {
      status: 'success',
      message: (await getMessages(editorMessages)).removed,
      redirectTo: getListHref(kind, readText(formData, 'listRoad')),
    };
  });
}

export async function endLiveItem(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const key = readText(formData, 'recordKey');
    await assertRecordVisible(staff, { kind: 'liveItems', key });
    const nowMs = Date.now();
    const result = await publishAsStaff(staff, ({ liveItems }) => {
      const item = liveItems.find(({ id }) => id === key);
      return item && !isExpired(item, nowMs)
        ? { liveItems: { upserts: [{ ...item, expiresAt: new Date(nowMs).toISOString() }] } }
        : {};
    });
    if (!result.ok) return explainPublishErrors(result.errors);
    return { status: 'success', message: (await getMessages(editorMessages)).endedNow };
  });
}
