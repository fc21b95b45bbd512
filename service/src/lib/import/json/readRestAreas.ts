/** Reads the ministry's rest area points, and updates the records that they describe. */
import { parseKmMarker } from '@lajur/core/formats';
import { getDistanceKm, toPosition } from '@lajur/core/geo';
import { groupBy } from '@lajur/core/network';
import { carriagewaySchema, FACILITIES, restAreaTypeSchema } from '@lajur/core/schemas';
import type { Facility, RestArea } from '@lajur/core/schemas';
import type { JsonReadContext } from '../types';
import { getText } from './features';
import type { PointFeature } from './features';

/** Sites that face each other across a road can be under 100 m apart. */
const MAX_SAME_POSITION_KM = 0.03;
/** Publishers round a site's km differently. */
const MAX_KM_DIFFERENCE = 1;

/** Each is 1 or 0. The ministry does not record chargers. */
const FACILITY_PROPERTIES: Partial<Record<Facility, string>> = {
  fuel: 'spbu',
  mosque: 'mushola',
  food: 'restoran',
  toilets: 'toilet',
  atm: 'atm',
  workshop: 'bengkel',
};

type Site = Pick<RestArea, 'roadId' | 'kmMarker' | 'direction' | 'lat' | 'lng'> &
  Partial<Pick<RestArea, 'type'>>;

/** Reads the km, side and type from a name such as `TIP Tipe B KM 86+000 B`. Returns null after logging why. */
function readSite(feature: PointFeature, context: JsonReadContext): Site | null {
  const roadName = getText(feature, 'nm_ruas');
  if (!roadName) {
    context.addWarning('feature_without_road', { property: 'nm_ruas' }, feature.itemNumber);
    return null;
  }
  const name = getText(feature, 'nama');
  const compactName = name.replace(/\s/g, '').toUpperCase();
  const [, kmText = '', side] = /KM([\d+.,]{1,9})([AB])$/.exec(compactName) ?? [];
  const kmMarker = parseKmMarker(kmText);
  const direction = carriagewaySchema.safeParse(side).data;
  if (kmMarker === null || !direction) {
    context.addWarning('rest_area_without_km', { name }, feature.itemNumber);
    return null;
  }
  const type = restAreaTypeSchema.safeParse(/TIPE([ABC])/.exec(compactName)?.[1]).data;
  const road = context.resolveRoad(roadName, feature.itemNumber);
  return road && { roadId: road.id, kmMarker, direction, type, ...toPosition(feature.point) };
}

function findRecord(site: Site, records: RestArea[]): RestArea | undefined {
  const getKmDifference = (record: RestArea): number => Math.abs(record.kmMarker - site.kmMarker);
  return (
    records.find((record) => getDistanceKm(record, site) <= MAX_SAME_POSITION_KM) ??
    records
      .filter((record) => record.direction === site.direction && getKmDifference(record) < MAX_KM_DIFFERENCE)
      .sort((left, right) => getKmDifference(left) - getKmDifference(right))[0]
  );
}

function createRecord(site: Site, usedIds: Set<string>): RestArea {
  const wholeKm = Math.floor(site.kmMarker);
  const baseId = `${site.roadId}.${wholeKm}${site.direction.toLowerCase()}`;
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${baseId}-${suffix}`;
  const name = `Rest Area KM ${wholeKm} ${site.direction}`;
  return { ...site, id, name, type: 'unknown', facilities: [], facilitiesComplete: false };
}

/** A facility that `feature` has no flag for keeps its state in `record`. */
function readFacilities(
  { properties }: PointFeature,
  record: RestArea,
): Pick<RestArea, 'facilities' | 'facilitiesComplete'> {
  // A site without toilets was listed before it was finished, so its other 0 flags are not evidence either.
  const isFinished = properties.toilet === 1;
  const hasFlag = (property: string): boolean =>
    properties[property] === 1 || (isFinished && properties[property] === 0);
  return {
    facilities: FACILITIES.filter((facility) => {
      const property = FACILITY_PROPERTIES[facility];
      return property && hasFlag(property)
        ? properties[property] === 1
        : record.facilities.includes(facility);
    }),
    facilitiesComplete: Object.values(FACILITY_PROPERTIES).every(hasFlag) || record.facilitiesComplete,
  };
}

export function readRestAreas(features: PointFeature[], context: JsonReadContext): void {
  const { restAreas } = context.content;
  const recordsByRoadId = groupBy(restAreas, ({ roadId }) => roadId);
  const usedIds = new Set(restAreas.map(({ id }) => id));
  for (const feature of features) {
    const site = readSite(feature, context);
    if (!site) continue;
    const record = findRecord(site, recordsByRoadId.get(site.roadId) ?? []) ?? createRecord(site, usedIds);
    const { name, direction } = record;
    // The ministry swaps the sides of some pairs of sites, so a side that staff corrected is kept.
    if (direction !== site.direction) {
      context.addWarning(
        'rest_area_side_kept',
        { name, direction, fileDirection: site.direction },
        feature.itemNumber,
      );
    }
    const type = site.type ?? record.type;
    context.stageRecord(
      'restAreas',
      { ...record, ...site, direction, type, ...readFacilities(feature, record) },
      feature.itemNumber,
    );
  }
}
