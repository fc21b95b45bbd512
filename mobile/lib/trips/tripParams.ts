/** A trip as route parameters, which screens pass on and shared links carry. */
import type { RouteFare } from '@lajur/core/fares';
import { vehicleClassSchema } from '@lajur/core/schemas';
import type { SavedTrip, VehicleClass } from '@lajur/core/schemas';
import { router } from 'expo-router';
import { z } from 'zod';

/** An empty `roadIds` selects the shortest route; a null `vehicleClass` selects all classes. */
export type Trip = Pick<SavedTrip, 'entryGateId' | 'exitGateId' | 'roadIds' | 'vehicleClass'>;

export interface PricedTrip {
  trip: Trip;
  fare: RouteFare;
}

const tripParamsSchema = z.object({
  entry: z.string().catch(''),
  exit: z.string().catch(''),
  roads: z.string().catch(''),
  class: vehicleClassSchema.nullable().catch(null),
});

/** Never throws: a missing or repeated gate parameter becomes an id that no gate has. */
export function parseTripParams(params: object): Trip {
  const { entry, exit, roads, class: vehicleClass } = tripParamsSchema.parse(params);
  return { entryGateId: entry, exitGateId: exit, roadIds: roads ? roads.split(',') : [], vehicleClass };
}

function toTripParams({ entryGateId, exitGateId, roadIds, vehicleClass }: Trip): Record<string, string> {
  return {
    entry: entryGateId,
    exit: exitGateId,
    ...(roadIds.length > 0 && { roads: roadIds.join(',') }),
    ...(vehicleClass && { class: vehicleClass }),
  };
}

export function openTripScreen(pathname: '/trip' | '/along-route' | '/route-map', trip: Trip): void {
  router.navigate({ pathname, params: toTripParams(trip) });
}

/** Commas are legal in a query, and read better than `%2C` in a chat. */
export function toTripUrl(trip: Trip): string {
  return `lajur://trip?${new URLSearchParams(toTripParams(trip))}`.replaceAll('%2C', ',');
}

/** Returns the class to show in a view that shows only one. */
export function getDisplayClass(trip: Trip): VehicleClass {
  return trip.vehicleClass ?? 'I';
}
