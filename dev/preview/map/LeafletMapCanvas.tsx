/** The browser's stand-in for the platform's map. */
import 'leaflet/dist/leaflet.css';
import type { Bounds } from '@lajur/core/geo';
import { geoJSON, latLngBounds, map as createMap } from 'leaflet';
import type { LatLngBounds, Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { ReactElement } from 'react';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import { BASE_MAP_COLORS, loadCoastline } from './coastline';
import { LeafletLine, LeafletPin } from './LeafletLayers';

function toLatLngBounds({ west, south, east, north }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

export function LeafletMapCanvas({ ref, ...props }: MapCanvasProps): ReactElement {
  const { themeName, lines, pins, onBoundsChange, onLinePress, onPinPress } = props;
  const [initialBounds] = useState(props.initialBounds);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const colors = BASE_MAP_COLORS[themeName];

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const options = { zoomSnap: 0, minZoom: 3, maxZoom: 17, zoomControl: false, attributionControl: false };
      const createdMap = createMap(container, options).fitBounds(toLatLngBounds(initialBounds));
      setMap(createdMap);
      return () => void createdMap.remove();
    },
    [initialBounds],
  );

  useImperativeHandle(
    ref,
    () => ({ showBounds: (bounds) => map?.flyToBounds(toLatLngBounds(bounds), { duration: 0.4 }) }),
    [map],
  );

  const reportBounds = useEffectEvent((bounds: LatLngBounds) =>
    onBoundsChange?.({
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    }),
  );

  useEffect(() => {
    map?.on('moveend', () => reportBounds(map.getBounds()));
  }, [map]);

  useEffect(() => {
    if (!map) return undefined;
    const style = { stroke: false, fillColor: colors.land, fillOpacity: 1 };
    const land = geoJSON(null, { style, interactive: false }).addTo(map);
    void loadCoastline().then((countries) => countries.forEach((country) => land.addData(country)));
    return () => void land.remove();
  }, [map, colors]);

  return (
    <div
      ref={attachMap}
      data-testid="map-canvas"
      inert={!onBoundsChange}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.sea }}
    >
      {map && lines.map((line) => <LeafletLine key={line.id} {...line} map={map} onPress={onLinePress} />)}
      {map && pins.map((pin) => <LeafletPin key={pin.id} {...pin} map={map} onPress={onPinPress} />)}
    </div>
  );
}
