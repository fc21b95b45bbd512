/** A compact notation for the small networks of the fare and trip tests. */
import { quoteFare } from '@lajur/core/fares';
import type { FareQuote } from '@lajur/core/fares';
import { buildTollNetwork, packReference } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Gate, ReferenceData, RestArea, Road, Tariff, VehicleClass } from '@lajur/core/schemas';
import { buildGate, buildRoad } from './straightRoads';

export const TEST_NOW_MS = Date.parse('2026-06-01T12:00:00+07:00');

type GateDefinition = [id: string, kmMarker: number, fields?: Partial<Gate>];
/** A single `amountIdr` applies to all five classes. */
type TariffDefinition = [
  fromGateId: string,
  toGateId: string,
  amountIdr: number | Partial<Record<VehicleClass, number>>,
  fields?: Partial<Tariff>,
];

interface RoadDefinition extends Partial<Road> {
  id: string;
  /** The system of every gate that gives none. Defaults to closed. */
  system?: Gate['system'];
  /** A gate has no position unless its fields give one, so links have no length. */
  gates: GateDefinition[];
  tariffs?: TariffDefinition[];
}

function toTariffs(roadId: string, [fromGateId, toGateId, amounts, fields]: TariffDefinition): Tariff[] {
  return VEHICLE_CLASSES.flatMap((vehicleClass) => {
    const amountIdr = typeof amounts === 'number' ? amounts : amounts[vehicleClass];
    if (amountIdr === undefined) return [];
    return {
      roadId,
      fromGateId,
      toGateId,
      class: vehicleClass,
      amountIdr,
      effectiveFrom: '2024-01-01',
      ...fields,
    };
  });
}

export function defineReference(definitions: RoadDefinition[], restAreas: RestArea[] = []): ReferenceData {
  const reference: ReferenceData = {
    operators: [{ id: 'operator', name: 'Operator', callCentre: '14080', complaintsEnabled: true }],
    roads: [],
    gates: [],
    tariffs: [],
    restAreas,
    callCentres: [],
    relatedApps: [],
  };
  for (const { id: roadId, system = 'closed', gates, tariffs = [], ...roadFields } of definitions) {
    reference.roads.push(buildRoad(roadId, roadFields));
    for (const [id, kmMarker, fields] of gates) {
      reference.gates.push(
        buildGate(roadId, kmMarker, { id, name: id, system, lat: null, lng: null, ...fields }),
      );
    }
    reference.tariffs.push(...tariffs.flatMap((tariff) => toTariffs(roadId, tariff)));
  }
  return reference;
}

export function defineNetwork(definitions: RoadDefinition[], restAreas?: RestArea[]): TollNetwork {
  return buildTollNetwork(packReference(defineReference(definitions, restAreas)));
}

export function quoteTrip(
  network: TollNetwork,
  entryGateId: string,
  exitGateId: string,
  nowMs = TEST_NOW_MS,
): FareQuote {
  return quoteFare(network, { entryGateId, exitGateId, nowMs });
}
