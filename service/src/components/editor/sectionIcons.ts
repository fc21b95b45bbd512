/** The icon of each content kind. */
import { CloudSun, Coffee, Building2, Fence, LayoutGrid, Newspaper, Phone, Radio, Route } from 'lucide-react';
import type { LucideIcon } from 'lucide-react';
import type { EditorKind } from '@/lib/editor/sections';

export const SECTION_ICONS: Record<EditorKind, LucideIcon> = {
  roads: Route,
  gates: Fence,
  restAreas: Coffee,
  operators: Building2,
  callCentres: Phone,
  relatedApps: LayoutGrid,
  liveItems: Radio,
  news: Newspaper,
  forecasts: CloudSun,
};
