/** Presents a plan's changes with the old value beside the new, for the command line and the back office. */
import { groupBy, indexById } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Content, ContentKind } from '@lajur/core/schemas';
import { getRecordLabel } from '../db/records';
import { toChangedContent } from './draft';
import { buildTariffHistory } from './tariffs/tariffHistory';
import type { PlannedChange } from './types';

export interface RecordPreview extends PlannedChange {
  isAdded: boolean;
  label: string;
}

export interface AmountPreview {
  /** The amount that would apply on the same date without this import. */
  before: number | null;
  after: number;
  approximate: boolean;
}

export interface TariffPreview {
  isAdded: boolean;
  road: string;
  /** Null for a fare group's flat tariff. */
  trip: string | null;
  effectiveFrom: string;
  /** Indexed like `VEHICLE_CLASSES`; null for a class that does not change. */
  amounts: (AmountPreview | null)[];
}

export interface ImportPreview {
  records: RecordPreview[];
  tariffs: TariffPreview[];
}

interface ChangeCount {
  kind: ContentKind;
  addedCount: number;
  changedCount: number;
}

function previewRecord(change: PlannedChange): RecordPreview {
  return { ...change, isAdded: !change.before, label: getRecordLabel(change.kind, change.after) };
}

function isTariffChange(change: PlannedChange): change is PlannedChange<'tariffs'> {
  return change.kind === 'tariffs';
}

function previewTariffs(changes: PlannedChange[], current: Content): TariffPreview[] {
  const history = buildTariffHistory(current.tariffs);
  const changed = toChangedContent(changes);
  const roadsById = indexById([...current.roads, ...changed.roads]);
  const gatesById = indexById([...current.gates, ...changed.gates]);
  const previewsByKey = new Map<string, TariffPreview>();
  for (const { before, after } of changes.filter(isTariffChange)) {
    const { roadId, fromGateId, toGateId, effectiveFrom } = after;
    const key = `${roadId} ${fromGateId} ${toGateId} ${effectiveFrom}`;
    const road = roadsById.get(roadId);
    const gateNames = [...new Set([fromGateId, toGateId])].map((id) => gatesById.get(id)?.name);
    const preview: TariffPreview = previewsByKey.get(key) ?? {
      isAdded: !before,
      road: road?.name ?? roadId,
      trip: road?.fareGroup && fromGateId === toGateId ? null : gateNames.join(' → '),
      effectiveFrom,
      amounts: VEHICLE_CLASSES.map(() => null),
    };
    preview.amounts[VEHICLE_CLASSES.indexOf(after.class)] = {
      before: history.findEffective(after)?.amountIdr ?? null,
      after: after.amountIdr,
      approximate: after.approximate ?? false,
    };
    previewsByKey.set(key, preview);
  }
  return [...previewsByKey.values()];
}

export function buildPreview(changes: PlannedChange[], current: Content): ImportPreview {
  return {
    records: changes.filter((change) => !isTariffChange(change)).map(previewRecord),
    tariffs: previewTariffs(changes, current),
  };
}

/** A tariff counts once for each gate pair and date. */
export function countChanges({ records, tariffs }: ImportPreview): ChangeCount[] {
  const previews = [...records, ...tariffs.map(({ isAdded }) => ({ kind: 'tariffs' as const, isAdded }))];
  return [...groupBy(previews, ({ kind }) => kind)].map(([kind, group]) => {
    const addedCount = group.filter(({ isAdded }) => isAdded).length;
    return { kind, addedCount, changedCount: group.length - addedCount };
  });
}
