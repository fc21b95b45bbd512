/** Decides what the edited cells of a tariff version publish, given the content at that moment. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Content, Road, Tariff } from '@lajur/core/schemas';
import type { ContentChanges } from '../db/publishTypes';
import { getRecordKey } from '../db/records';
import { ContentDraft } from '../import/draft';
import { ProblemLog } from '../import/problemLog';
import { checkPlausibility } from '../import/tariffs/plausibility';
import type { Problem } from '../import/types';
import { getCellKey, parseCellAmount } from './matrixCells';
import type { CellAddress, CellTexts } from './matrixCells';
import { buildTariffMatrix } from './tariffMatrix';
import type { MatrixGate } from './tariffMatrix';
import { listVersionTariffs } from './tariffVersions';

export interface VersionSubmission {
  road: Road;
  /** The version that the form was opened on; null for a new one. */
  originalDate: string | null;
  /** The hash of that version when editing began. */
  hash: string;
  effectiveFrom: string;
  edits: CellTexts;
}

export interface MatrixCell extends CellAddress {
  from: MatrixGate;
  to: MatrixGate;
  text: string;
}

export type VersionPlan =
  | { status: 'ready'; changes: ContentChanges; warnings: Problem[] }
  | { status: 'changed'; hash: string }
  | { status: 'invalid_cells'; cells: MatrixCell[] }
  | { status: 'date_taken' | 'empty' };

function listFilledCells(gates: MatrixGate[], texts: CellTexts): MatrixCell[] {
  const pairs = gates.flatMap((from) =>
    gates.filter((to) => to !== from || from.hasFlatCell).map((to) => ({ from, to })),
  );
  return pairs.flatMap(({ from, to }) =>
    VEHICLE_CLASSES.flatMap((vehicleClass) => {
      const address = { fromGateId: from.id, toGateId: to.id, class: vehicleClass };
      const text = texts[getCellKey(address)]?.trim();
      return text ? { ...address, from, to, text } : [];
    }),
  );
}

/** Leaves unchanged tariffs out, so that the access check and the warnings concern only the edits. */
async function planReplacement(
  content: Content,
  oldTariffs: Tariff[],
  newTariffs: Tariff[],
): Promise<VersionPlan> {
  const draft = new ContentDraft(content);
  const log = new ProblemLog();
  for (const tariff of newTariffs) draft.stageRecord('tariffs', tariff, { file: '' });
  await checkPlausibility({ draft, log });
  const upserts = draft.listChanges('tariffs').map(({ after }) => after);
  const deletes = oldTariffs
    .filter((tariff) => !draft.findStaged('tariffs', tariff))
    .map((tariff) => getRecordKey('tariffs', tariff));
  return { status: 'ready', changes: { tariffs: { upserts, deletes } }, warnings: log.warnings };
}

/** A changed `effectiveFrom` moves the whole version to that date. */
export async function planVersionSave(submission: VersionSubmission, content: Content): Promise<VersionPlan> {
  const { road, originalDate, effectiveFrom } = submission;
  const matrix = buildTariffMatrix(content, road, originalDate);
  if (matrix.hash !== submission.hash) return { status: 'changed', hash: matrix.hash };
  if (effectiveFrom !== originalDate && listVersionTariffs(content, road, effectiveFrom).length)
    return { status: 'date_taken' };

  const tariffs: Tariff[] = [];
  const invalidCells: MatrixCell[] = [];
  for (const cell of listFilledCells(matrix.gates, { ...matrix.cells, ...submission.edits })) {
    const { fromGateId, toGateId } = cell;
    const roadId = road.fareGroup ? cell.from.roadId : road.id;
    const amount = parseCellAmount(cell.text);
    if (amount) tariffs.push({ roadId, fromGateId, toGateId, class: cell.class, effectiveFrom, ...amount });
    else invalidCells.push(cell);
  }
  if (invalidCells.length) return { status: 'invalid_cells', cells: invalidCells };
  if (!tariffs.length) return { status: 'empty' };

  return planReplacement(
    content,
    originalDate ? listVersionTariffs(content, road, originalDate) : [],
    tariffs,
  );
}
