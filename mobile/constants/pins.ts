/** The map's pin images and where each is drawn. */
import type { PinKind } from '@lajur/core/map';

/** Every image is a square of this size, which is also its touch target. */
export const PIN_SIZE_PX = 44;
const POINTER_OFFSET_PX = PIN_SIZE_PX / 2 - 1;

/** Gates are drawn above their position and rest areas below it, so neither hides the other or the line. */
export const PIN_PLACEMENTS = {
  driver: { offsetYPx: 0, zIndex: 1 },
  halo: { offsetYPx: 0, zIndex: 1 },
  gate: { offsetYPx: -POINTER_OFFSET_PX, zIndex: 2 },
  restArea: { offsetYPx: POINTER_OFFSET_PX, zIndex: 3 },
  incident: { offsetYPx: 0, zIndex: 4 },
  entry: { offsetYPx: -POINTER_OFFSET_PX, zIndex: 5 },
  exit: { offsetYPx: -POINTER_OFFSET_PX, zIndex: 5 },
} satisfies Record<PinKind | 'halo' | 'driver', unknown>;

export const CLUSTERED_PIN_KINDS = ['gate', 'restArea', 'incident'] as const;
/** A cluster shows the largest of these that it reaches, with a plus sign from 10. */
export const PIN_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100];

export interface PinImage {
  kind: keyof typeof PIN_PLACEMENTS;
  /** One of `PIN_COUNTS`. */
  count: number;
}
