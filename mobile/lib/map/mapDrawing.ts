/** Converts a scene to canvas lines and pins. Every map adapter shares this styling. */
import type { LngLat } from '@lajur/core/geo';
import type { MapLine, MapPin, PinKind } from '@lajur/core/map';
import type { Position } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
import { PIN_COUNTS, PIN_PLACEMENTS } from '@/constants/pins';
import type { PinImage } from '@/constants/pins';
import type { ColorToken, Palette } from '@/constants/theme';
import type { CanvasLine, CanvasPin } from './mapCanvas';

export type MapSelection = { kind: PinKind | 'road'; id: string } | { kind: 'driver' };

export interface MapHighlight {
  coordinates: readonly LngLat[];
  tone: ColorToken;
}

export const ROAD_STATUS_TONES = { operating: 'success', partial: 'accent', construction: 'muted' } as const;

const ROAD_WIDTH_PX = 3;
const EMPHASIS_WIDTH_PX = 6;
/** 40% opacity, for the roads around a highlight. */
const DIMMED_ALPHA_HEX = '66';

export function toCanvasLines(
  lines: readonly MapLine[],
  palette: Palette,
  selection: MapSelection | null,
  highlight?: MapHighlight,
): CanvasLine[] {
  const roadLines = lines.map(({ roadId, status, coordinates }) => ({
    id: `road-${roadId}`,
    coordinates,
    color: palette[ROAD_STATUS_TONES[status]] + (highlight ? DIMMED_ALPHA_HEX : ''),
    widthPx: selection?.kind === 'road' && selection.id === roadId ? EMPHASIS_WIDTH_PX : ROAD_WIDTH_PX,
    isDashed: status === 'construction',
    roadId,
    zIndex: 1,
  }));
  if (!highlight) return roadLines;
  const { coordinates, tone } = highlight;
  return [
    ...roadLines,
    {
      id: 'highlight',
      coordinates,
      color: palette[tone],
      widthPx: EMPHASIS_WIDTH_PX,
      isDashed: false,
      zIndex: 2,
    },
  ];
}

/** Returns a pin that ignores presses. */
export function toPlainPin(kind: PinImage['kind'], { lat, lng }: Position): CanvasPin {
  return { id: kind, kind, count: 1, lat, lng, ...PIN_PLACEMENTS[kind] };
}

function describePin({ kind, sites }: MapPin, t: TFunction): string {
  const isCluster = sites.length > 1 && kind !== 'entry' && kind !== 'exit';
  return isCluster
    ? t(`map.cluster.${kind}`, { count: sites.length })
    : t(`map.pin.${kind}`, { name: sites[0].name });
}

/** The pin that holds the selected site gets a halo behind it. */
export function toCanvasPins(
  pins: readonly MapPin[],
  selection: MapSelection | null,
  t: TFunction,
): CanvasPin[] {
  return pins.flatMap((pin) => {
    const count = Math.max(...PIN_COUNTS.filter((step) => step <= pin.sites.length));
    const canvasPin = { ...toPlainPin(pin.kind, pin), id: pin.key, count, label: describePin(pin, t) };
    const isSelected = selection?.kind === pin.kind && pin.sites.some((site) => site.id === selection.id);
    return isSelected
      ? [{ ...toPlainPin('halo', pin), offsetYPx: canvasPin.offsetYPx }, canvasPin]
      : [canvasPin];
  });
}
