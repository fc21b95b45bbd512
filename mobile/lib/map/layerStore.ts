/** Which layers of the Map tab are switched on. */
import type { PinLayer } from '@lajur/core/map';
import { create } from 'zustand';
import type { GROUPED_PIN_KINDS } from '@/constants/pins';

type LayerKind = (typeof GROUPED_PIN_KINDS)[number];
export type SwitchableLayer = PinLayer & { kind: LayerKind };

export const useLayerStore = create<Record<LayerKind, boolean>>(() => ({
  gate: true,
  restArea: true,
  incident: true,
}));

export function toggleLayer(kind: LayerKind): void {
  useLayerStore.setState((isShown) => ({ [kind]: !isShown[kind] }));
}
