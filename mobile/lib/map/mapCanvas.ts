/** The interface of a map adapter, which only draws its props and reports events. */
import type { Bounds, LngLat } from '@lajur/core/geo';
import type { Position } from '@lajur/core/schemas';
import type { Ref } from 'react';
import type { PinImage } from '@/constants/pins';
import type { ThemeName } from '@/constants/theme';

export interface CanvasLine {
  id: string;
  coordinates: readonly LngLat[];
  color: string;
  widthPx: number;
  isDashed: boolean;
  /** A line without a road ignores presses. */
  roadId?: string;
  zIndex: number;
}

export interface CanvasPin extends Position, PinImage {
  id: string;
  /** The accessible name. A pin without one is decoration and ignores presses. */
  label?: string;
  /** How far below its position the image's centre is drawn. */
  offsetYPx: number;
  zIndex: number;
}

export interface MapCanvasHandle {
  showBounds(bounds: Bounds): void;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** The area in view when the map is created. Later moves go through `showBounds`. */
  initialBounds: Bounds;
  themeName: ThemeName;
  lines: readonly CanvasLine[];
  pins: readonly CanvasPin[];
  /** Called when a camera move ends. */
  onBoundsChange?: (bounds: Bounds) => void;
  onLinePress?: (roadId: string) => void;
  onPinPress?: (pinId: string) => void;
}
