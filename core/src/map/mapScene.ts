/** Computes the lines and pins of a viewport. Map adapters only draw the result. */
import { KM_PER_DEGREE, listRoadsInBounds, sampleLine } from '../geo';
import type { Bounds, LngLat } from '../geo';
import { memoizeByObject } from '../network';
import type { Road, RoadStatus } from '../schemas';
import { listClusteredPins, listSinglePins } from './clusterPins';
import type { MapPin } from './clusterPins';
import type { PinLayer } from './pinLayers';
import { getDegreesPerPixel, getZoom, padBounds } from './viewport';
import type { Viewport } from './viewport';

export const MAX_PIN_COUNT = 150;
const CELL_SIZE_PX = 68;
const LINE_STEP_PX = 8;
/** From this zoom pins are not clustered, so that sites at one position can be reached. */
const UNCLUSTERED_ZOOM = 14;
/** Drawn beyond each edge of the viewport, so that a short pan shows no empty border. */
const MARGIN_FRACTION = 0.25;

export interface MapLine {
  roadId: string;
  status: RoadStatus;
  /** The same array for every view at one zoom level, so that adapters can skip unchanged lines. */
  coordinates: readonly LngLat[];
}

export interface MapScene {
  lines: MapLine[];
  /** In the order of the layers. */
  pins: MapPin[];
}

const getLinesByZoom = memoizeByObject<Road, Map<number, LngLat[]>>(() => new Map());

function getSampledLine(road: Road, zoom: number): readonly LngLat[] {
  const linesByZoom = getLinesByZoom(road);
  const pixelKm = getDegreesPerPixel(zoom) * KM_PER_DEGREE;
  const line = linesByZoom.get(zoom) ?? sampleLine(road.geometry.coordinates, LINE_STEP_PX * pixelKm);
  linesByZoom.set(zoom, line);
  return line;
}

function listPins(layers: readonly PinLayer[], bounds: Bounds, zoom: number): MapPin[] {
  const cellDegrees = CELL_SIZE_PX * getDegreesPerPixel(zoom);
  const pins = layers.flatMap((layer) =>
    zoom >= UNCLUSTERED_ZOOM ? listSinglePins(layer, bounds) : listClusteredPins(layer, bounds, cellDegrees),
  );
  return pins.length <= MAX_PIN_COUNT ? pins : listPins(layers, bounds, zoom - 1);
}

export function buildMapScene(
  roads: readonly Road[],
  layers: readonly PinLayer[],
  viewport: Viewport,
): MapScene {
  const zoom = getZoom(viewport);
  const bounds = padBounds(viewport.bounds, MARGIN_FRACTION);
  const lines = listRoadsInBounds(roads, bounds)
    .filter((road) => road.geometry.coordinates.length > 1)
    .map((road) => ({
      roadId: road.id,
      status: road.status,
      coordinates: getSampledLine(road, Math.ceil(zoom)),
    }));
  return { lines, pins: listPins(layers, bounds, zoom) };
}
