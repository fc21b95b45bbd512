/** Puts the reason for not saving a tariff version into the user's words. */
import type { ActionFailure } from '@/lib/actions/actionResult';
import { rejectFields } from '@/lib/actions/rejectFields';
import { getLanguage } from '@/lib/i18n/server';
import { formatProblem } from '@/lib/import/problemMessages';
import { getCellKey } from '@/lib/tariffs/matrixCells';
import type { VersionPlan, VersionSubmission } from '@/lib/tariffs/planVersionSave';
import { tariffMessages } from './messages';
import { getVersionHref, NEW_VERSION } from './versionLinks';

export async function explainUnsavedVersion(
  plan: VersionPlan,
  submission: VersionSubmission,
): Promise<ActionFailure> {
  const language = await getLanguage();
  const text = tariffMessages[language];
  switch (plan.status) {
    case 'date_taken':
      return rejectFields({ effectiveFrom: text.dateTaken });
    case 'empty':
      return { status: 'invalid', message: text.empty };
    case 'invalid_cells':
      return {
        status: 'invalid',
        message: text.invalidCells,
        fieldErrors: Object.fromEntries(plan.cells.map((cell) => [getCellKey(cell), text.invalidCells])),
        details: plan.cells.map((cell) => {
          const trip = submission.road.fareGroup ? text.flatFare : `${cell.from.name} → ${cell.to.name}`;
          return { label: `${trip}, ${text.vehicleClass(cell.class)}: ${cell.text}` };
        }),
      };
    case 'changed':
      return {
        status: 'conflict',
        message: text.changedMeanwhile,
        details: [
          {
            label: text.viewLatest,
            href: getVersionHref(submission.road.id, submission.originalDate ?? NEW_VERSION),
          },
        ],
        override: { label: text.overwrite, name: 'latestHash', value: plan.hash },
      };
    case 'ready':
      return {
        status: 'invalid',
        message: text.implausible,
        details: plan.warnings.map((warning) => ({ label: formatProblem(warning, language) })),
        override: { label: text.publishAnyway, name: 'confirmedHash', value: submission.hash },
      };
  }
}
