/** The visible part of the map and its zoom level. */
import { clamp, getBounds, getBoundsAround, getBoundsCentre, toLngLat } from '../geo';
import type { Bounds } from '../geo';
import { groupBy } from '../network';
import type { Position } from '../schemas';

export interface Viewport {
  bounds: Bounds;
  /** The map's width in density-independent pixels. */
  widthPx: number;
}

/** The map's size, and the top and bottom insets that controls cover. */
export interface MapFrame {
  widthPx: number;
  heightPx: number;
  topInsetPx: number;
  bottomInsetPx: number;
}

/** Keeps a pin on the edge of the framed bounds wholly visible. */
const FRAME_PADDING_PX = 36;
const MAX_FRAMING_ZOOM = 14.5;
const TILE_SIZE_PX = 256;
const MAX_ZOOM = 20;
const REGION_RADIUS_KM = 50;

/** Returns the web map zoom level, rounded down to a half so that a pan keeps the same lines and clusters. */
export function getZoom({ bounds, widthPx }: Viewport): number {
  const zoom = Math.log2((360 * widthPx) / (TILE_SIZE_PX * (bounds.east - bounds.west)));
  // The small addend keeps floating-point noise from dropping an exact level to the one below.
  return clamp(Math.floor(zoom * 2 + 0.01) / 2 || 0, 0, MAX_ZOOM);
}

export function getDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE_PX * 2 ** zoom);
}

/** Grows `bounds` on each side by `fraction` of its size. */
export function padBounds({ west, south, east, north }: Bounds, fraction: number): Bounds {
  const lngPadding = (east - west) * fraction;
  const latPadding = (north - south) * fraction;
  return {
    west: west - lngPadding,
    south: south - latPadding,
    east: east + lngPadding,
    north: north + latPadding,
  };
}

/** Returns the bounds of the whole map when `target` fills the part that the controls leave uncovered. */
export function fitBoundsToFrame(
  target: Bounds,
  { widthPx, heightPx, topInsetPx, bottomInsetPx }: MapFrame,
): Bounds {
  const freeWidthPx = Math.max(widthPx - 2 * FRAME_PADDING_PX, widthPx / 2);
  const freeHeightPx = Math.max(heightPx - topInsetPx - bottomInsetPx - 2 * FRAME_PADDING_PX, heightPx / 4);
  const degreesPerPixel = Math.max(
    (target.east - target.west) / freeWidthPx,
    (target.north - target.south) / freeHeightPx,
    getDegreesPerPixel(MAX_FRAMING_ZOOM),
  );
  const { lat, lng } = getBoundsCentre(target);
  const centreLat = lat + ((topInsetPx - bottomInsetPx) / 2) * degreesPerPixel;
  const halfWidth = (widthPx / 2) * degreesPerPixel;
  const halfHeight = (heightPx / 2) * degreesPerPixel;
  return {
    west: lng - halfWidth,
    south: centreLat - halfHeight,
    east: lng + halfWidth,
    north: centreLat + halfHeight,
  };
}

/** Returns the region around the square degree with the most `sites`, or null when there are none. */
export function getDensestBounds(sites: readonly Position[]): Bounds | null {
  const cells = [...groupBy(sites, ({ lat, lng }) => Math.round(lat) * 360 + Math.round(lng)).values()];
  const densestSites = cells.reduce((densest, cell) => (cell.length > densest.length ? cell : densest), []);
  const bounds = getBounds(densestSites.map(toLngLat));
  return bounds && getBoundsAround(getBoundsCentre(bounds), REGION_RADIUS_KM);
}
