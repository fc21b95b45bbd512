/** Lines and pins on a Leaflet map. Each component adds its layer while it is mounted. */
import { divIcon, featureGroup, marker, polyline } from 'leaflet';
import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { PIN_SIZE_PX } from '@/constants/pins';
import type { CanvasLine, CanvasPin } from '@/lib/map/mapCanvas';
import { drawPinSvg } from '../../art/pinSvg';

/** The phone maps accept a tap about 10 points from a line. */
const LINE_TOUCH_WIDTH_PX = 20;
const OVERLAY_PANE_Z_INDEX = 400;

interface LayerProps {
  map: LeafletMap;
  onPress?: (id: string) => void;
}

/** Leaflet orders lines only by pane. */
function ensurePane(map: LeafletMap, zIndex: number): string {
  const name = `lines-${zIndex}`;
  if (!map.getPane(name)) map.createPane(name).style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  return name;
}

export function LeafletLine(props: CanvasLine & LayerProps): null {
  const { map, id, coordinates, color, widthPx, isDashed, roadId, zIndex, onPress } = props;
  const handlePress = useEffectEvent(() => roadId && onPress?.(roadId));

  useEffect(() => {
    const points = coordinates.map(([lng, lat]) => ({ lat, lng }));
    const pane = ensurePane(map, zIndex);
    const stroke = polyline(points, {
      pane,
      color,
      weight: widthPx,
      dashArray: isDashed ? '3 6' : undefined,
      interactive: false,
    });
    const touchArea = polyline(points, {
      pane,
      opacity: 0,
      weight: LINE_TOUCH_WIDTH_PX,
      interactive: roadId !== undefined,
    });
    const layer = featureGroup([stroke, touchArea])
      .on('click', () => handlePress())
      .addTo(map);
    stroke.getElement()?.setAttribute('data-testid', `map-line-${id}`);
    return () => void layer.remove();
  }, [map, id, coordinates, color, widthPx, isDashed, roadId, zIndex]);

  return null;
}

export function LeafletPin(props: CanvasPin & LayerProps): null {
  const { map, id, kind, count, lat, lng, label, offsetYPx, zIndex, onPress } = props;
  const handlePress = useEffectEvent(() => onPress?.(id));

  useEffect(() => {
    const icon = divIcon({
      html: drawPinSvg({ kind, count }),
      className: '',
      iconSize: [PIN_SIZE_PX, PIN_SIZE_PX],
      iconAnchor: [PIN_SIZE_PX / 2, PIN_SIZE_PX / 2 - offsetYPx],
    });
    const isPressable = label !== undefined;
    const layer = marker(
      { lat, lng },
      { icon, interactive: isPressable, keyboard: isPressable, zIndexOffset: zIndex * 10_000 },
    )
      .on('click keypress', () => handlePress())
      .addTo(map);
    layer.getElement()?.setAttribute('data-testid', `map-pin-${kind}`);
    if (isPressable) layer.getElement()?.setAttribute('aria-label', label);
    return () => void layer.remove();
  }, [map, kind, count, lat, lng, label, offsetYPx, zIndex]);

  return null;
}
