/** A measured map with its camera, its selection, the round buttons and the bottom card. */
import { getBounds, getBoundsAround, toLngLat } from '@lajur/core/geo';
import type { Bounds } from '@lajur/core/geo';
import { buildMapScene, fitBoundsToFrame } from '@lajur/core/map';
import type { MapFrame, PinLayer } from '@lajur/core/map';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { playHaptic } from '@/lib/feedback/haptics';
import { usePalette, useThemeName } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useDeviceLocation } from '@/lib/location/useDeviceLocation';
import type { MapCanvasHandle, MapCanvasProps } from '@/lib/map/mapCanvas';
import { toCanvasLines, toCanvasPins, toPlainPin } from '@/lib/map/mapDrawing';
import type { MapHighlight, MapSelection } from '@/lib/map/mapDrawing';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { MapOverlay } from './MapOverlay';
import { SelectionSummary } from './SelectionSummary';

/** Framing keeps its target above this inset, where the card appears. */
const CARD_INSET_PX = 240;
const DRIVER_VIEW_RADIUS_KM = 8;

export interface MapContent {
  layers: readonly PinLayer[];
  highlight?: MapHighlight;
  /** The first view, when it is not the one that the reset button shows. */
  openingBounds?: Bounds | null;
  /** The card's content while nothing is selected. */
  summary?: ReactNode;
  header?: ReactNode;
  extraButton?: ReactNode;
}

interface MapSurfaceProps extends MapContent {
  MapCanvas: ComponentType<MapCanvasProps>;
  homeBounds: Bounds;
  frame: Omit<MapFrame, 'bottomInsetPx'>;
}

/** A pin's card closes when its layer is hidden or its incident expires. */
function isOnMap(selection: MapSelection, layers: readonly PinLayer[]): boolean {
  if (selection.kind === 'driver' || selection.kind === 'road') return true;
  return layers.some(
    ({ kind, sites }) => kind === selection.kind && sites.some(({ id }) => id === selection.id),
  );
}

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { MapCanvas, homeBounds, openingBounds, layers, highlight, summary, header, extraButton } = props;
  const frame = { ...props.frame, bottomInsetPx: CARD_INSET_PX };
  const { widthPx } = props.frame;
  const { t } = useTranslation();
  const { roads } = useTollNetwork();
  const palette = usePalette();
  const themeName = useThemeName();
  const location = useDeviceLocation();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [bounds, setBounds] = useState(() => fitBoundsToFrame(openingBounds ?? homeBounds, frame));
  const [lastSelection, setSelection] = useState<MapSelection | null>(null);
  const selection = lastSelection && isOnMap(lastSelection, layers) ? lastSelection : null;
  const scene = useMemo(
    () => buildMapScene(roads, layers, { bounds, widthPx }),
    [roads, layers, bounds, widthPx],
  );
  const sitePins = toCanvasPins(scene.pins, selection, t);

  function showTarget(target: Bounds | null): void {
    if (target) canvasRef.current?.showBounds(fitBoundsToFrame(target, frame));
  }

  function handlePinPress(pinId: string): void {
    const pin = scene.pins.find(({ key }) => key === pinId);
    if (!pin) return;
    playHaptic('selection');
    if (pin.sites.length > 1) showTarget(getBounds(pin.sites.map(toLngLat)));
    else setSelection({ kind: pin.kind, id: pin.sites[0].id });
  }

  const handleLinePress = useCallback((roadId: string) => setSelection({ kind: 'road', id: roadId }), []);

  // The camera moves once for each press of the locate button, as soon as there is a fix.
  const locateRequest = selection?.kind === 'driver' && location.fix ? selection : null;
  const showDriver = useEffectEvent(() =>
    showTarget(location.fix && getBoundsAround(location.fix, DRIVER_VIEW_RADIUS_KM)),
  );
  useEffect(() => {
    if (locateRequest) showDriver();
  }, [locateRequest]);

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        initialBounds={bounds}
        themeName={themeName}
        lines={toCanvasLines(scene.lines, palette, selection, highlight)}
        pins={location.fix ? [...sitePins, toPlainPin('driver', location.fix)] : sitePins}
        onBoundsChange={setBounds}
        onLinePress={handleLinePress}
        onPinPress={handlePinPress}
      />
      <MapOverlay
        header={header}
        card={selection ? <SelectionSummary selection={selection} location={location} /> : summary}
        onCloseCard={selection ? () => setSelection(null) : undefined}
      >
        {extraButton}
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          label={t('map.locate')}
          onPress={() => setSelection({ kind: 'driver' })}
        />
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label={t('map.reset')}
          onPress={() => showTarget(homeBounds)}
        />
      </MapOverlay>
    </>
  );
}
