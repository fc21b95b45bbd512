/** One tariff version of a road as a matrix of entry and exit gates. */
import { buildTollNetwork, memoizeByObject, packReference } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import type { Content, Gate, Road, Tariff } from '@lajur/core/schemas';
import { formatCellAmount, getCellKey } from './matrixCells';
import type { CellTexts } from './matrixCells';
import { getTariffsHash, listRoadTariffs, selectNewestTariffs } from './tariffVersions';

export interface MatrixGate {
  id: string;
  roadId: string;
  name: string;
  /** Whether the cell from the gate to itself, its flat tariff, can be filled. */
  hasFlatCell: boolean;
}

export interface TariffMatrix {
  /** A fare group has only the gate that holds its flat tariff. */
  gates: MatrixGate[];
  cells: CellTexts;
  /** The amounts of earlier versions, which apply where `cells` has none. */
  inheritedCells: CellTexts;
  hash: string;
}

export const getTollNetwork = memoizeByObject((content: Content) => buildTollNetwork(packReference(content)));

const getConnectedGateIds = memoizeByObject(
  ({ gates, tariffRows }: TollNetwork) =>
    new Set([
      ...gates.flatMap(({ id, links = [] }) => (links.length ? [id, ...links] : [])),
      ...tariffRows.flatMap(({ fromGateId, toGateId }) => [fromGateId, toGateId]),
    ]),
);

/** Omits junctions with no link and no tariff, which only mark a road's end. */
export function listTripGates(network: TollNetwork, road: Road): Gate[] {
  return (network.gatesByRoadId.get(road.id) ?? []).filter(
    ({ id, placement }) => placement !== 'junction' || getConnectedGateIds(network).has(id),
  );
}

export function buildTariffMatrix(content: Content, road: Road, effectiveFrom: string | null): TariffMatrix {
  const network = getTollNetwork(content);
  const roadTariffs = listRoadTariffs(content, road);
  const versionTariffs = roadTariffs.filter((tariff) => tariff.effectiveFrom === effectiveFrom);
  const earlierTariffs = roadTariffs.filter(
    (tariff) => !effectiveFrom || tariff.effectiveFrom < effectiveFrom,
  );
  // A pair may end on another road.
  const pricedGates = [...versionTariffs, ...roadTariffs].flatMap(({ fromGateId, toGateId }) =>
    [fromGateId, toGateId].flatMap((id) => network.gatesById.get(id) ?? []),
  );
  const roadGates = listTripGates(network, road);
  const gates = road.fareGroup
    ? [...pricedGates, ...roadGates].slice(0, 1)
    : [...new Set([...roadGates, ...pricedGates])];
  const flatGateId = road.fareGroup && gates[0]?.id;

  function toCells(tariffs: Tariff[]): CellTexts {
    const flatAddress = flatGateId ? { fromGateId: flatGateId, toGateId: flatGateId } : {};
    return Object.fromEntries(
      tariffs.map((tariff) => [getCellKey({ ...tariff, ...flatAddress }), formatCellAmount(tariff)]),
    );
  }

  function hasFlatCell({ id, roadId, system }: Gate): boolean {
    if (id === flatGateId || (system === 'open' && roadId === road.id)) return true;
    return roadTariffs.some(({ fromGateId, toGateId }) => fromGateId === id && toGateId === id);
  }

  return {
    gates: gates.map((gate) => ({
      id: gate.id,
      roadId: gate.roadId,
      name: gate.name,
      hasFlatCell: hasFlatCell(gate),
    })),
    cells: toCells(versionTariffs),
    inheritedCells: toCells(selectNewestTariffs(road, earlierTariffs)),
    hash: getTariffsHash(versionTariffs),
  };
}
