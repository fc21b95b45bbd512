/** The road that the driver is probably on, for screens that must not ask for location. */
import type { RoadLocation } from '@lajur/core/geo';
import { useDeviceLocation } from './useDeviceLocation';
import { useMatchedPosition } from './useMatchedPosition';

/** Never prompts. Returns null without permission, until the first fix, and away from every toll road. */
export function useCurrentRoad(): RoadLocation | null {
  return useMatchedPosition(useDeviceLocation().fix).roadLocation;
}
