/** Cuts a leg where its toll system changes, and lists the tariffs that each stretch is charged. */
import type { Gate } from '../schemas';
import type { TariffLookup, TariffVersions } from './tariffIndex';
import type { RouteLeg } from './types';

/** Tariffs that are added up. An empty sum is free. */
export type TariffSum = readonly TariffVersions[];

export interface Stretch {
  fromGate: Gate;
  toGate: Gate;
  /** Per class, the first sum whose tariffs all have an amount applies. With none, the class has no fare. */
  candidateSums: readonly TariffSum[];
}

type GateRun = Pick<RouteLeg, 'fromGate' | 'passedGates' | 'toGate'>;

function isClosed(gate: Gate): boolean {
  return gate.system === 'closed';
}

/** A ramp that the vehicle passes is not on its route. */
function listDrivenGates({ fromGate, passedGates, toGate }: GateRun): Gate[] {
  if (fromGate === toGate) return [fromGate];
  return [fromGate, ...passedGates.filter((gate) => gate.placement !== 'ramp'), toGate];
}

/** The road between two neighbouring gates is closed only if both are, so every cut is at a closed gate. */
function cutAtSystemChanges(leg: GateRun): GateRun[] {
  const gates = leg.passedGates.filter((gate) => isClosed(gate) || gate.placement !== 'ramp');
  const runs: GateRun[] = [];
  let fromGate = leg.fromGate;
  let startIndex = 0;
  gates.forEach((gate, index) => {
    const isSystemChange =
      isClosed(gates[index - 1] ?? leg.fromGate) !== isClosed(gates[index + 1] ?? leg.toGate);
    if (!isClosed(gate) || !isSystemChange) return;
    runs.push({ fromGate, passedGates: gates.slice(startIndex, index), toGate: gate });
    fromGate = gate;
    startIndex = index + 1;
  });
  return [...runs, { fromGate, passedGates: gates.slice(startIndex), toGate: leg.toGate }];
}

/**
 * Returns the pairs that lead from the first of `gates` to the last in the shortest hops; null when they
 * leave a gap. When no pair joins any two of `gates`, the stretch is not charged by pairs and the sum is empty.
 */
function chainPairs(gates: readonly Gate[], tariffs: TariffLookup): TariffSum | null {
  const laterGates: { gate: Gate; chain: TariffSum | null }[] = [];
  let hasAnyPair = false;
  for (const gate of [...gates].reverse()) {
    let chain: TariffSum | null = laterGates.length === 0 ? [] : null;
    for (const later of laterGates) {
      const pair = tariffs.findPair(gate, later.gate);
      if (pair.length === 0) continue;
      hasAnyPair = true;
      if (!later.chain) continue;
      chain = [pair, ...later.chain];
      break;
    }
    laterGates.unshift({ gate, chain });
  }
  return hasAnyPair ? (laterGates[0]?.chain ?? null) : [];
}

function toStretch(run: GateRun, tariffs: TariffLookup): Stretch {
  const { fromGate, toGate } = run;
  const gates = listDrivenGates(run);
  const flats = gates
    .filter((gate) => !isClosed(gate))
    .map((gate) => tariffs.findPair(gate, gate))
    .filter((flat) => flat.length > 0);
  if (fromGate === toGate) return { fromGate, toGate, candidateSums: [flats] };

  const pair = tariffs.findPair(fromGate, toGate);
  const candidateSums: TariffSum[] = pair.length > 0 ? [[pair, ...flats]] : [];
  const isOpenThroughout = gates.every(
    (gate, index) => !isClosed(gate) || gates[index + 1]?.system !== 'closed',
  );
  const chain = isOpenThroughout ? chainPairs(gates, tariffs) : null;
  if (chain && chain.length + flats.length > 0) candidateSums.push([...chain, ...flats]);
  return { fromGate, toGate, candidateSums };
}

/** A pair that is published for the whole leg is used without cutting the leg. */
export function listStretches(leg: RouteLeg, tariffs: TariffLookup): Stretch[] {
  const hasPair = tariffs.findPair(leg.fromGate, leg.toGate).length > 0;
  return (hasPair ? [leg] : cutAtSystemChanges(leg)).map((run) => toStretch(run, tariffs));
}
