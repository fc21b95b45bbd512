'use server';
/** Saves and withdraws a road's tariff version. Both decide under the publish lock. */
import type { Content, Road } from '@lajur/core/schemas';
import type { ActionFailure, ActionResult } from '@/lib/actions/actionResult';
import { readText } from '@/lib/actions/formData';
import { rejectFields } from '@/lib/actions/rejectFields';
import { AccessDeniedError, publishAsStaff, runStaffAction } from '@/lib/auth/access';
import { scopeContent } from '@/lib/auth/scope';
import type { Staff } from '@/lib/auth/staff';
import { getRecordKey } from '@/lib/db/records';
import { getMessages } from '@/lib/i18n/server';
import { parseDate } from '@/lib/import/cells/dates';
import { getContent } from '@/lib/runtime';
import { planVersionSave } from '@/lib/tariffs/planVersionSave';
import { getTariffsHash, listVersionTariffs } from '@/lib/tariffs/tariffVersions';
import { explainPublishErrors } from '../editor/refusals';
import { tariffMessages } from './messages';
import { explainUnsavedVersion } from './refusals';
import { getVersionHref } from './versionLinks';

function requireRoad(staff: Staff, content: Content, formData: FormData): Road {
  const roadId = readText(formData, 'roadId');
  const road = scopeContent(staff, content).roads.find(({ id }) => id === roadId);
  if (!road) throw new AccessDeniedError();
  return road;
}

export async function saveTariffVersion(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const messages = await getMessages(tariffMessages);
    const road = requireRoad(staff, await getContent(), formData);
    const effectiveFrom = parseDate(readText(formData, 'effectiveFrom'));
    if (!effectiveFrom) return rejectFields({ effectiveFrom: messages.invalidDate });

    const confirmedHash = readText(formData, 'confirmedHash');
    const submission = {
      road,
      effectiveFrom,
      originalDate: readText(formData, 'originalDate') || null,
      hash: confirmedHash || readText(formData, 'latestHash') || readText(formData, 'hash'),
      edits: Object.fromEntries(new URLSearchParams(readText(formData, 'edits'))),
    };
    let failure: ActionFailure | undefined;
    const result = await publishAsStaff(staff, async (current) => {
      const plan = await planVersionSave(submission, current);
      if (plan.status === 'ready' && (confirmedHash || !plan.warnings.length)) return plan.changes;
      failure = await explainUnsavedVersion(plan, submission);
      return {};
    });
    if (!result.ok) return explainPublishErrors(result.errors);
    return (
      failure ?? {
        status: 'success',
        message: messages.published,
        redirectTo: getVersionHref(road.id, effectiveFrom),
      }
    );
  });
}

export async function withdrawTariffVersion(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const messages = await getMessages(tariffMessages);
    const road = requireRoad(staff, await getContent(), formData);
    const result = await publishAsStaff(staff, (current) => {
      const tariffs = listVersionTariffs(current, road, readText(formData, 'originalDate'));
      if (getTariffsHash(tariffs) !== readText(formData, 'hash')) return {};
      return { tariffs: { deletes: tariffs.map((tariff) => getRecordKey('tariffs', tariff)) } };
    });
    if (!result.ok || !result.changes.length)
      return { status: 'conflict', message: messages.withdrawOutdated };
    return { status: 'success', message: messages.withdrawn, redirectTo: `/tariffs/${road.id}` };
  });
}
