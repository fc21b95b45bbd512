/** The platform's map, through react-native-maps: Apple Maps on iOS and Google Maps on Android. */
import { getBoundsCentre } from '@lajur/core/geo';
import type { Bounds } from '@lajur/core/geo';
import { memo, useImperativeHandle, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { PIN_IMAGES } from '@/assets/pins';
import { PIN_SIZE_PX } from '@/constants/pins';
import type { CanvasLine, CanvasPin, MapCanvasProps } from '@/lib/map/mapCanvas';
import type { Adapters } from '@/lib/runtime/adapters';

/** Android reads the pattern in device pixels and iOS in points. */
const DASH_PATTERN = Platform.select({ android: [14, 12], default: [5, 4] });
const PIN_STYLE = { width: PIN_SIZE_PX, height: PIN_SIZE_PX };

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

/** Android restores a line's first shape when the map is attached again, so a changed line is remounted. */
function getLineKey({ id, coordinates, widthPx, color }: CanvasLine): string {
  return `${id} ${coordinates.length} ${coordinates[0]} ${coordinates.at(-1)} ${widthPx} ${color}`;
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

// Android clips or drops a marker's child views. iOS loads the `image` prop through the legacy bridge, which was removed.
const DevicePin = memo(function DevicePin({ onPress, ...pin }: CanvasPin & PressProps): ReactElement {
  const imageSource = PIN_IMAGES[`${pin.kind}${pin.count}`];
  return (
    <Marker
      testID={`map-pin-${pin.kind}`}
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      image={Platform.OS === 'android' ? imageSource : undefined}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: 0.5 - pin.offsetYPx / PIN_SIZE_PX }}
      centerOffset={{ x: 0, y: pin.offsetYPx }}
      zIndex={pin.zIndex}
      tracksViewChanges={false}
      onPress={pin.label ? () => onPress?.(pin.id) : undefined}
    >
      {Platform.OS === 'ios' && <Image source={imageSource} style={PIN_STYLE} />}
    </Marker>
  );
});

/** `MapView` gets no `onPress`: iOS also fires it after a press on a line, and the two events are indistinguishable. */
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
        <DeviceLine key={getLineKey(line)} {...line} onPress={onLinePress} />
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
