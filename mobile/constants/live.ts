/** The icon of each live kind and the colour of each severity. */
import type { LiveKind, Severity } from '@lajur/core/schemas';

export const LIVE_KIND_ICONS = {
  congestion: 'car-multiple',
  accident: 'car-emergency',
  roadworks: 'traffic-cone',
  contraflow: 'swap-vertical-bold',
  flooding: 'waves',
  closure: 'minus-circle',
  other: 'information',
} as const satisfies Record<LiveKind, string>;

export const SEVERITY_TONES = {
  info: 'info',
  warning: 'warning',
  closure: 'danger',
} as const satisfies Record<Severity, string>;
