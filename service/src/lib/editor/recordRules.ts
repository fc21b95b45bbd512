/** Checks that span several fields or records, which a record's schema cannot make. */
import { isExpired } from '@lajur/core/live';
import type { Content, ContentRecord, Gate, LiveItem, Road } from '@lajur/core/schemas';
import type { FieldErrors } from './fieldErrors';
import type { FieldName, FieldValues } from './fields';
import type { EditorKind } from './sections';

/** A queue can reach past a road's end, onto the next road. */
const KM_TOLERANCE = 10;

/** Two records that agree in these fields are duplicates. The error is shown at the first field. */
const IDENTITY_FIELDS: Record<EditorKind, [FieldName, ...FieldName[]]> = {
  operators: ['name'],
  roads: ['name'],
  gates: ['name', 'roadId'],
  restAreas: ['kmMarker', 'roadId', 'direction'],
  callCentres: ['label', 'operatorId', 'number'],
  relatedApps: ['name'],
  liveItems: ['kmFrom', 'kmTo', 'roadId', 'kind', 'direction', 'text'],
  news: ['title', 'url'],
  forecasts: ['time', 'roadId', 'segment'],
};

interface RuleContext {
  content: Content;
  /** The version that is being replaced. */
  storedRecord: ContentRecord | undefined;
  nowMs: number;
}

function checkDuplicate(
  kind: EditorKind,
  record: ContentRecord,
  { content, storedRecord, nowMs }: RuleContext,
): FieldErrors {
  function getIdentity(values: FieldValues): string {
    const withDefaults: FieldValues = { direction: 'both', ...values };
    return JSON.stringify(IDENTITY_FIELDS[kind].map((name) => withDefaults[name])).toLowerCase();
  }
  const identity = getIdentity(record);
  if (storedRecord && getIdentity(storedRecord) === identity) return {};
  const isDuplicate = content[kind].some(
    (other) => getIdentity(other) === identity && !('expiresAt' in other && isExpired(other, nowMs)),
  );
  return isDuplicate ? { [IDENTITY_FIELDS[kind][0]]: { code: 'duplicate' } } : {};
}

function checkRoad({ kmStart = 0, kmEnd = Infinity, kmBreaks, surveyed, geometry }: Road): FieldErrors {
  const errors: FieldErrors = {};
  if (!kmBreaks && kmEnd < kmStart) errors.kmEnd = { code: 'kmOrder' };
  if (surveyed && geometry.coordinates.length < 2) errors.surveyed = { code: 'noSurveyedLine' };
  return errors;
}

function checkGate(gate: Gate, { content }: RuleContext): FieldErrors {
  const errors: FieldErrors = {};
  if ((gate.lat === null) !== (gate.lng === null))
    errors[gate.lat === null ? 'lat' : 'lng'] = { code: 'required' };

  const linkedGates = content.gates.filter(({ id }) => gate.links?.includes(id));
  if (linkedGates.some(({ id, roadId }) => id === gate.id || roadId === gate.roadId))
    errors.links = { code: 'sameRoadLink' };

  const isMoved = content.gates.some(({ id, roadId }) => id === gate.id && roadId !== gate.roadId);
  if (
    isMoved &&
    content.tariffs.some(({ fromGateId, toGateId }) => [fromGateId, toGateId].includes(gate.id))
  ) {
    errors.roadId = { code: 'gateHasTariffs' };
  }
  return errors;
}

function checkLiveItem(item: LiveItem, { content }: RuleContext): FieldErrors {
  const road = content.roads.find(({ id }) => id === item.roadId);
  if (road?.kmStart === undefined || road.kmEnd === undefined) return {};
  const markers = [
    road.kmStart,
    road.kmEnd,
    ...(road.kmBreaks ?? []).flatMap(({ lastKm, nextKm }) => [lastKm, nextKm]),
  ];
  const errors: FieldErrors = {};
  for (const name of item.kmTo === item.kmFrom ? (['kmFrom'] as const) : (['kmFrom', 'kmTo'] as const)) {
    const gapKm = Math.max(Math.min(...markers) - item[name], item[name] - Math.max(...markers));
    if (gapKm > KM_TOLERANCE) errors[name] = { code: 'kmOffRoad' };
  }
  return errors;
}

export function checkRecordRules(kind: EditorKind, record: ContentRecord, context: RuleContext): FieldErrors {
  return {
    ...checkDuplicate(kind, record, context),
    ...('geometry' in record && checkRoad(record)),
    ...('system' in record && checkGate(record, context)),
    ...('severity' in record && checkLiveItem(record, context)),
  };
}
