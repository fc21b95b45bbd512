/** Generates one road between two towns, with its gates, tariffs and rest areas. */
import { getDistanceKm } from '@lajur/core/geo';
import { FACILITIES, VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Gate, Position, RestArea, Road, Tariff } from '@lajur/core/schemas';
import type { Random } from './random';

const NAME_PREFIXES = [
  'Ci',
  'Karang',
  'Suka',
  'Tanjung ',
  'Kali',
  'Pondok ',
  'Banyu',
  'Sido',
  'Batu',
  'Pasir ',
];
const NAME_SYLLABLES = ['ba', 'ra', 'ma', 'lu', 'ko', 'ja', 'ti', 'wu', 'se', 'ngi', 'da', 'pe', 'nu', 'ga'];
const NAME_ENDINGS = ['ng', 'n', 'r', 'rejo', 'sari', ' Barat', ' Timur', ''];
const CLASS_FACTORS = { I: 1, II: 1.5, III: 1.5, IV: 2, V: 2 };
const SURVEY_INTERVAL_KM = 0.1;
const REST_AREA_INTERVAL_KM = 40;

export interface Town extends Position {
  name: string;
}

interface RoadPlan {
  id: string;
  operatorId: string;
  from: Town;
  to: Town;
  surveyed: boolean;
}

export interface GeneratedRoad {
  road: Road;
  /** In km order. The first and last are named after the two towns. */
  gates: Gate[];
  tariffs: Tariff[];
  restAreas: RestArea[];
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

export function generateName(random: Random): string {
  return [NAME_PREFIXES, NAME_SYLLABLES, NAME_SYLLABLES, NAME_ENDINGS].map(random.pickItem).join('');
}

/** Returns a function from a fraction of the road's length to a position on a winding line. */
function generateCurve({ from, to }: RoadPlan, random: Random): (fraction: number) => Position {
  const bend = random.nextFloat(-0.08, 0.08);
  const waveCount = random.nextInteger(6, 14);
  return (fraction) => {
    const offset = bend * Math.sin(Math.PI * fraction) + 0.008 * Math.sin(waveCount * Math.PI * fraction);
    return {
      lat: roundTo(from.lat + (to.lat - from.lat) * fraction + (to.lng - from.lng) * offset, 5),
      lng: roundTo(from.lng + (to.lng - from.lng) * fraction - (to.lat - from.lat) * offset, 5),
    };
  };
}

function generateTariffs(road: Road, gates: readonly Gate[], random: Random): Tariff[] {
  const rateIdrPerKm = random.nextInteger(600, 1500);
  const effectiveFrom = `202${random.nextInteger(2, 5)}-0${random.nextInteger(1, 9)}-15`;
  const isPublished = (from: Gate, fromIndex: number, toIndex: number): boolean => {
    if (road.fareGroup) return fromIndex === 0 && toIndex === 0;
    return from.system === 'open' ? Math.abs(fromIndex - toIndex) === 1 : fromIndex !== toIndex;
  };
  return gates.flatMap((from, fromIndex) =>
    gates
      .filter((_, toIndex) => isPublished(from, fromIndex, toIndex))
      .flatMap((to) => {
        const distanceKm = from === to ? road.lengthKm / 2 : Math.abs(to.kmMarker - from.kmMarker);
        return VEHICLE_CLASSES.map((vehicleClass) => ({
          roadId: road.id,
          fromGateId: from.id,
          toGateId: to.id,
          class: vehicleClass,
          amountIdr: Math.round((distanceKm * rateIdrPerKm * CLASS_FACTORS[vehicleClass]) / 500) * 500,
          effectiveFrom,
        }));
      }),
  );
}

export function generateRoad(plan: RoadPlan, random: Random): GeneratedRoad {
  const { id, operatorId, from, to, surveyed } = plan;
  const getPosition = generateCurve(plan, random);
  const lengthKm = roundTo(getDistanceKm(from, to) * 1.03, 1);
  const kmStart = random.nextInteger(0, 700);
  const getKmMarker = (fraction: number): number => roundTo(kmStart + lengthKm * fraction, 1);
  const system = random.nextBoolean(0.7) ? 'closed' : 'open';
  const isFlat = system === 'open' && random.nextBoolean(0.6);
  const segmentCount = Math.ceil(lengthKm / SURVEY_INTERVAL_KM);

  const road: Road = {
    id,
    name: `${from.name}–${to.name}`,
    operatorId,
    lengthKm,
    status: 'operating',
    geometry: {
      type: 'LineString',
      coordinates: Array.from({ length: surveyed ? segmentCount + 1 : 0 }, (_, index) => {
        const { lat, lng } = getPosition(index / segmentCount);
        return [lng, lat];
      }),
    },
    updatedAt: '2026-01-01T00:00:00.000Z',
    network: 'Jawa',
    aliases: [generateName(random)],
    kmStart,
    kmEnd: getKmMarker(1),
    towardsA: to.name,
    towardsB: from.name,
    // Flat roads in one degree of longitude share a group, so some runs cross several roads.
    ...(isFlat && { fareGroup: `Group ${Math.floor(from.lng)}` }),
    ...(surveyed && { surveyed }),
  };

  const lastIndex = random.nextInteger(2, 6);
  const gates = Array.from({ length: lastIndex + 1 }, (_, index): Gate => {
    const town = index < lastIndex / 2 ? from : to;
    const isEnd = index === 0 || index === lastIndex;
    const fraction = (index + (isEnd ? 0 : random.nextFloat(-0.3, 0.3))) / lastIndex;
    return {
      id: `${id}-gate-${index}`,
      roadId: id,
      name: isEnd ? town.name : generateName(random),
      kmMarker: getKmMarker(fraction),
      ...getPosition(fraction),
      system,
      city: town.name,
      ...(!isEnd && (system === 'closed' || isFlat) && { placement: 'ramp' }),
    };
  });

  const siteCount = Math.floor(lengthKm / REST_AREA_INTERVAL_KM + random.nextFloat(0, 0.8));
  const restAreas = Array.from({ length: siteCount * 2 }, (_, index): RestArea => {
    const fraction = random.nextFloat(0.05, 0.95);
    const direction = index % 2 === 0 ? 'A' : 'B';
    return {
      id: `${id}-rest-area-${index}`,
      roadId: id,
      name: `Rest Area KM ${Math.floor(getKmMarker(fraction))} ${direction}`,
      kmMarker: getKmMarker(fraction),
      direction,
      ...getPosition(fraction),
      facilities: FACILITIES.filter(() => random.nextBoolean(0.6)),
      type: random.pickItem(['A', 'B']),
    };
  });

  return { road, gates, tariffs: generateTariffs(road, gates, random), restAreas };
}
