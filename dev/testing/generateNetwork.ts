/** Generates a seeded, connected toll network of any size, valid to publish, for benchmarks and property tests. */
import type { Gate, Operator, ReferenceData } from '@lajur/core/schemas';
import { generateName, generateRoad } from './generateRoad';
import type { GeneratedRoad, Town } from './generateRoad';
import { createRandom } from './random';
import type { Random } from './random';

const NATIONAL_TOWN_COUNT = 66;
const NATIONAL_OPERATOR_COUNT = 55;
const GRID_ASPECT_RATIO = 7;
const GRID_STEP_DEGREES = 0.36;
const CROSS_ROAD_PROBABILITY = 0.25;
const SPUR_PROBABILITY = 0.15;

interface GenerateNetworkOptions {
  /** 1 is about the national network: 85 roads, 3,300 km, 430 gates and 1,600 tariff pairs. */
  scale: number;
  seed?: number;
  /** Defaults to true: every road has a line with a point each 100 m. When false, no road has a line. */
  surveyed?: boolean;
}

/** Towns lie on a grid. Each row is a trunk route, and some columns join neighbouring rows into loops. */
function generateTownPairs(scale: number, random: Random): [Town, Town][] {
  const townCount = NATIONAL_TOWN_COUNT * scale;
  const rowCount = Math.max(2, Math.round(Math.sqrt(townCount / GRID_ASPECT_RATIO)));
  const columnCount = Math.max(2, Math.round(townCount / rowCount));
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => ({
      name: generateName(random),
      lat: -6 - (rowIndex + random.nextFloat(-0.35, 0.35)) * GRID_STEP_DEGREES,
      lng: 106 + (columnIndex + random.nextFloat(-0.35, 0.35)) * GRID_STEP_DEGREES,
    })),
  );

  const pairs: [Town, Town][] = [];
  rows.forEach((towns, rowIndex) => {
    const requiredColumnIndex = random.nextInteger(0, columnCount - 1);
    towns.forEach((town, columnIndex) => {
      const eastTown = towns[columnIndex + 1];
      const southTown = rows[rowIndex + 1]?.[columnIndex];
      if (eastTown) pairs.push(rowIndex % 2 === 0 ? [town, eastTown] : [eastTown, town]);
      if (southTown && (columnIndex === requiredColumnIndex || random.nextBoolean(CROSS_ROAD_PROBABILITY))) {
        pairs.push([town, southTown]);
      }
    });
  });
  return pairs;
}

function generateOperators(scale: number, random: Random): Operator[] {
  return Array.from({ length: Math.ceil(NATIONAL_OPERATOR_COUNT * scale) }, (_, index) => ({
    id: `operator-${index}`,
    name: `PT Tol ${generateName(random)} ${index}`,
    callCentre: `(021) 555${String(index).padStart(4, '0')}`,
    complaintsEnabled: true,
  }));
}

export function generateNetwork({ scale, seed = 1, surveyed = true }: GenerateNetworkOptions): ReferenceData {
  const random = createRandom(seed);
  const operators = generateOperators(scale, random);
  const generatedRoads: GeneratedRoad[] = [];
  const gateIdsByTown = new Map<Town, string[]>();

  function linkGateAtTown(gate: Gate | undefined, town: Town): void {
    if (!gate) return;
    const gateIds = gateIdsByTown.get(town) ?? [];
    if (gateIds.length > 0) gate.links = gateIds;
    gateIdsByTown.set(town, [...gateIds, gate.id]);
  }

  function addRoad(from: Town, to: Town): GeneratedRoad {
    const id = `road-${generatedRoads.length}`;
    const generated = generateRoad(
      { id, operatorId: random.pickItem(operators).id, from, to, surveyed },
      random,
    );
    linkGateAtTown(generated.gates[0], from);
    linkGateAtTown(generated.gates.at(-1), to);
    generatedRoads.push(generated);
    return generated;
  }

  /** A spur starts about a kilometre from `gate`, under another name, so its link has a length. */
  function addSpur(gate: Gate | undefined): void {
    if (!gate || gate.lat === null || gate.lng === null) return;
    const start = { name: generateName(random), lat: gate.lat - 0.007, lng: gate.lng + 0.007 };
    linkGateAtTown(gate, start);
    addRoad(start, { name: generateName(random), lat: gate.lat - 0.1, lng: gate.lng + 0.1 });
  }

  for (const [from, to] of generateTownPairs(scale, random)) {
    const { gates } = addRoad(from, to);
    if (random.nextBoolean(SPUR_PROBABILITY)) addSpur(gates[1]);
  }

  return {
    operators,
    roads: generatedRoads.map(({ road }) => road),
    gates: generatedRoads.flatMap(({ gates }) => gates),
    tariffs: generatedRoads.flatMap(({ tariffs }) => tariffs),
    restAreas: generatedRoads.flatMap(({ restAreas }) => restAreas),
    callCentres: operators.map(({ id, name, callCentre }) => ({
      id: `${id}-call-centre`,
      operatorId: id,
      roadIds: [],
      label: name,
      number: callCentre,
    })),
    relatedApps: operators.slice(0, Math.ceil(2 * scale)).map(({ id, name }) => ({
      id: `${id}-app`,
      name: generateName(random),
      description: `Aplikasi ${name}`,
      operatorId: id,
      storeUrlAndroid: `https://android.example/${id}`,
      storeUrlIos: `https://ios.example/${id}`,
    })),
  };
}
