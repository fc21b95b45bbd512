/** The platform's map, through react-native-maps: Apple Maps on iOS and Google Maps on Android. */
import { getBoundsCentre } from '@lajur/core/geo';
import type { Bounds } from '@lajur/core/geo';
import { memo, useImperativeHandle, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { PIN_IMAGES } from '@/assets/pins';
import { PIN_SIZE_PX } from '@/constants/pins';
import type { CanvasLine, CanvasPin, MapCanvasProps } from '@/lib/map/mapCanvas';
import type { Adapters } from '@/lib/runtime/adapters';

/** Android reads the pattern in device pixels and iOS in points. */
const DASH_PATTERN = Platform.select({ android: [14, 12], default: [5, 4] });

function toRegion(bounds: Bounds): Region {
  const { lat, lng } = getBoundsCentre(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

interface PressProps {
  onPress?: (id: string) => void;
}

const DeviceLine = memo(function DeviceLine({
  roadId,
  onPress,
  ...line
}: CanvasLine & PressProps): ReactElement {
  return (
    <Polyline
      testID={`map-line-${line.id}`}
      coordinates={line.coordinates.map(([longitude, latitude]) => ({ latitude, longitude }))}
      strokeColor={line.color}
      strokeWidth={line.widthPx}
      // With round caps Android draws dots in place of dashes.
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
      zIndex={line.zIndex}
      tappable={roadId !== undefined}
      onPress={roadId ? () => onPress?.(roadId) : undefined}
    />
  );
});

// Markers with child views clip or vanish on Android, so every pin is an image.
const DevicePin = memo(function DevicePin({ onPress, ...pin }: CanvasPin & PressProps): ReactElement {
  return (
    <Marker
      testID={`map-pin-${pin.kind}`}
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      image={PIN_IMAGES[`${pin.kind}${pin.count}`]}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: 0.5 - pin.offsetYPx / PIN_SIZE_PX }}
      centerOffset={{ x: 0, y: pin.offsetYPx }}
      zIndex={pin.zIndex}
      tracksViewChanges={false}
      onPress={pin.label ? () => onPress?.(pin.id) : undefined}
    />
  );
});

/** `MapView` gets no `onPress`: iOS also fires it after a press on a line, with nothing to tell the two apart. */
function DeviceMapCanvas({ ref, ...props }: MapCanvasProps): ReactElement {
  const { initialBounds, themeName, lines, pins, onBoundsChange, onLinePress, onPinPress } = props;
  const [map, setMap] = useState<MapView | null>(null);
  const [region, setRegion] = useState(() => toRegion(initialBounds));
  useImperativeHandle(ref, () => ({ showBounds: (bounds) => map?.animateToRegion(toRegion(bounds)) }), [map]);

  return (
    <MapView
      // Android reads the style only when it creates the map, so a new theme creates it again at the same region.
      key={themeName}
      userInterfaceStyle={themeName}
      initialRegion={region}
      ref={setMap}
      testID="map-canvas"
      style={StyleSheet.absoluteFill}
      onRegionChangeComplete={(nextRegion) => {
        setRegion(nextRegion);
        onBoundsChange?.(toBounds(nextRegion));
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
    >
      {lines.map((line) => (
        <DeviceLine key={line.id} {...line} onPress={onLinePress} />
      ))}
      {pins.map((pin) => (
        <DevicePin key={pin.id} {...pin} onPress={onPinPress} />
      ))}
    </MapView>
  );
}

/** Google Maps crashes the app when it is mounted without a key. */
export function selectDeviceMapCanvas(hasAndroidMapsKey: boolean): Adapters['MapCanvas'] {
  return Platform.OS === 'android' && !hasAndroidMapsKey ? null : DeviceMapCanvas;
}
