/** Localizes the reason for not saving a tariff version. */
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
  const messages = tariffMessages[language];
  switch (plan.status) {
    case 'date_taken':
      return rejectFields({ effectiveFrom: messages.dateTaken });
    case 'empty':
      return { status: 'invalid', message: messages.empty };
    case 'invalid_cells':
      return {
        status: 'invalid',
        message: messages.invalidCells,
        fieldErrors: Object.fromEntries(plan.cells.map((cell) => [getCellKey(cell), messages.invalidCells])),
        details: plan.cells.map((cell) => {
          const trip = submission.road.fareGroup ? messages.flatFare : `${cell.from.name} → ${cell.to.name}`;
          return { label: `${trip}, ${messages.vehicleClass(cell.class)}: ${cell.text}` };
        }),
      };
    case 'changed':
      return {
        status: 'conflict',
        message: messages.changedMeanwhile,
        details: [
          {
            label: messages.viewLatest,
            href: getVersionHref(submission.road.id, submission.originalDate ?? NEW_VERSION),
          },
        ],
        override: { label: messages.overwrite, name: 'latestHash', value: plan.hash },
      };
    case 'ready':
      return {
        status: 'invalid',
        message: messages.implausible,
        details: plan.warnings.map((warning) => ({ label: formatProblem(warning, language) })),
        override: { label: messages.publishAnyway, name: 'confirmedHash', value: submission.hash },
      };
  }
}
