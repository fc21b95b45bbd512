/** Which layers of the Map tab are visible. */
import type { PinLayer } from '@lajur/core/map';
import { create } from 'zustand';
import type { CLUSTERED_PIN_KINDS } from '@/constants/pins';

type LayerKind = (typeof CLUSTERED_PIN_KINDS)[number];
export type ToggleableLayer = PinLayer & { kind: LayerKind };

export const useLayerStore = create<Record<LayerKind, boolean>>(() => ({
  gate: true,
  restArea: true,
  incident: true,
}));

export function toggleLayer(kind: LayerKind): void {
  useLayerStore.setState((isShown) => ({ [kind]: !isShown[kind] }));
}
