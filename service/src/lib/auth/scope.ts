/** The rules for which records a member of staff may see and change. `access.ts` enforces them. */
import { indexById } from '@lajur/core/network';
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord, Gate } from '@lajur/core/schemas';
import type { ContentChanges } from '../db/publishTypes';
import { getRecordKey } from '../db/records';
import type { Staff } from './staff';

type StaffScope = Pick<Staff, 'operatorId'>;
type RecordPredicate = (record: ContentRecord) => boolean;

export interface RecordAddress {
  kind: ContentKind;
  key: string;
}

/** News belongs to no operator, so it is never owned. */
function createOwnershipCheck(operatorId: string, roads: Content['roads']): RecordPredicate {
  const roadsById = indexById(roads);
  return (record) => {
    if ('complaintsEnabled' in record) return record.id === operatorId;
    if ('operatorId' in record) return record.operatorId === operatorId;
    return 'roadId' in record && roadsById.get(record.roadId)?.operatorId === operatorId;
  };
}

export function canEditKind({ operatorId }: StaffScope, kind: ContentKind): boolean {
  return operatorId === null || kind !== 'news';
}

/** An operator's staff may change their operator's record, but not add or remove an operator. */
export function canAddAndRemove(staff: StaffScope, kind: ContentKind): boolean {
  return canEditKind(staff, kind) && (staff.operatorId === null || kind !== 'operators');
}

/** Returns the part of `content` that `staff` may see. */
export function scopeContent({ operatorId }: StaffScope, content: Content): Content {
  if (operatorId === null) return content;
  const isOwned = createOwnershipCheck(operatorId, content.roads);
  return {
    ...content,
    ...Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, content[kind].filter(isOwned)])),
  };
}

/** True if the record exists and `staff` may not see it. */
export function isHiddenRecord(
  { operatorId }: StaffScope,
  content: Content,
  { kind, key }: RecordAddress,
): boolean {
  if (operatorId === null) return false;
  const isOwned = createOwnershipCheck(operatorId, content.roads);
  return content[kind].some((record) => !isOwned(record) && getRecordKey(kind, record) === key);
}

/**
 * Detects an owned record that changes a fare, route or phone number of another operator's road.
 * `network` holds the roads and gates as they would be after the publish.
 */
function createSideEffectCheck(
  operatorId: string,
  current: Content,
  network: Pick<Content, 'roads' | 'gates'>,
): RecordPredicate {
  const otherRoads = network.roads.filter((road) => road.operatorId !== operatorId);
  const otherRoadIds = new Set(otherRoads.map((road) => road.id));
  const otherFareGroups = new Set(otherRoads.map((road) => road.fareGroup).filter(Boolean));
  const roadsById = indexById(network.roads);
  const gatesById = indexById(network.gates);
  const storedRoadsById = indexById(current.roads);
  const storedGatesById = indexById(current.gates);
  const otherGates = network.gates.filter((gate) => otherRoadIds.has(gate.roadId));

  /** Includes `gate.roadId`, because moving a linked gate connects a different road. */
  function serializeCrossOperatorLinks(gate: Gate | undefined): string {
    if (!gate) return '';
    return otherGates
      .filter((other) => gate.links?.includes(other.id) || other.links?.includes(gate.id))
      .map((other) => `${gate.roadId} ${other.id}`)
      .join();
  }

  return (record) => {
    if ('roadIds' in record) return record.roadIds.some((roadId) => otherRoadIds.has(roadId));
    if ('geometry' in record) {
      const isGroupChanged =
        roadsById.get(record.id)?.fareGroup !== storedRoadsById.get(record.id)?.fareGroup;
      return isGroupChanged && otherFareGroups.has(record.fareGroup?.trim());
    }
    if ('system' in record) {
      const storedLinks = serializeCrossOperatorLinks(storedGatesById.get(record.id));
      return serializeCrossOperatorLinks(gatesById.get(record.id)) !== storedLinks;
    }
    if ('fromGateId' in record) {
      const isFlat = record.fromGateId === record.toGateId;
      return [record.fromGateId, record.toGateId]
        .flatMap((gateId) => gatesById.get(gateId)?.roadId ?? [])
        .concat(record.roadId)
        .some(
          (roadId) =>
            otherRoadIds.has(roadId) || (isFlat && otherFareGroups.has(roadsById.get(roadId)?.fareGroup)),
        );
    }
    return false;
  };
}

/** Returns the records in `changes` whose stored or new version is outside the scope of `staff`. */
export function findForbiddenChanges(
  { operatorId }: StaffScope,
  current: Content,
  changes: ContentChanges,
): RecordAddress[] {
  if (operatorId === null) return [];
  // A record may refer to a road or gate that the same publish adds.
  const roads = [...current.roads, ...(changes.roads?.upserts ?? [])];
  const remainingGates = current.gates.filter(({ id }) => !changes.gates?.deletes?.includes(id));
  const gates = [...remainingGates, ...(changes.gates?.upserts ?? [])];
  const isOwned = createOwnershipCheck(operatorId, roads);
  const hasSideEffect = createSideEffectCheck(operatorId, current, { roads, gates });

  return CONTENT_KINDS.filter((kind) => changes[kind]).flatMap((kind) => {
    const getKey = (record: ContentRecord): string => getRecordKey(kind, record);
    const newRecords = changes[kind]?.upserts ?? [];
    const changedKeys = new Set([...newRecords.map(getKey), ...(changes[kind]?.deletes ?? [])]);
    const storedRecords = current[kind].filter((record) => changedKeys.has(getKey(record)));
    const forbiddenRecords = [...storedRecords, ...newRecords].filter(
      (record) => !isOwned(record) || hasSideEffect(record),
    );
    return [...new Set(forbiddenRecords.map(getKey))].map((key) => ({ kind, key }));
  });
}
