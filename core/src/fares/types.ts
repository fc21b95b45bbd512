/** The routes and fares that the fare rules produce. */
import type { Carriageway, Gate, Road, VehicleClass } from '../schemas';

/** The part of a route that is driven on one road. */
export interface RouteLeg {
  road: Road;
  direction: Carriageway;
  fromGate: Gate;
  toGate: Gate;
  /** The gates strictly between `fromGate` and `toGate` in driving order, ramps and junctions included. */
  passedGates: Gate[];
  /** Greater than `toChainageKm` in direction B. */
  fromChainageKm: number;
  toChainageKm: number;
  distanceKm: number;
  /** The distance from the route's entry to `fromGate`. */
  offsetKm: number;
}

export interface Route {
  entryGate: Gate;
  exitGate: Gate;
  legs: RouteLeg[];
  /** The road of each leg. Saved trips and links identify a route by this list. */
  roadIds: string[];
  /** Includes the links between legs. */
  distanceKm: number;
}

export interface RouteRequest {
  entryGateId: string;
  exitGateId: string;
  /** Selects a route other than the shortest. The shortest is used when no route has these roads. */
  roadIds?: readonly string[];
}

export interface FareRequest extends RouteRequest {
  nowMs: number;
}

export type ByClass<Value> = Record<VehicleClass, Value>;

/** Rupiah per class; null where a section has no amount for the class. */
export type FareTotals = ByClass<number | null>;

export interface Price {
  amountIdr: number;
  approximate: boolean;
  /** The date of the newest tariff in `amountIdr`; null when an earlier section's amount covers this one. */
  effectiveFrom: string | null;
}

export interface FareSection {
  leg: RouteLeg;
  prices: ByClass<Price | null>;
}

export interface RouteFare {
  route: Route;
  totals: FareTotals;
  /** One per leg. A tariff that covers several sections is charged on the first of them. */
  sections: FareSection[];
}

export type RouteFailure = 'unknown_gate' | 'same_gate' | 'no_route';

/** `unpriced` means that a route exists and no class has a total. */
export type FareQuote =
  | ({ status: 'priced' | 'unpriced' } & RouteFare)
  | { status: RouteFailure; route: null; totals: FareTotals; sections: FareSection[] };
