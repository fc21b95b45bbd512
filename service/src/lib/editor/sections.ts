/** The content kinds that share the record editor, and their URLs. Tariffs have pages of their own. */
import { CONTENT_PATHS } from '@lajur/core/schemas';
import type { ContentKind, ContentRecord } from '@lajur/core/schemas';
import { buildHref } from '../searchParams';

export type EditorKind = Exclude<ContentKind, 'tariffs'>;
export type EditorRecord = ContentRecord<EditorKind>;

export const EDITOR_KINDS: readonly EditorKind[] = [
  'roads',
  'gates',
  'restAreas',
  'operators',
  'callCentres',
  'relatedApps',
  'liveItems',
  'news',
  'forecasts',
];

/** A section has the same name as its public endpoint. */
export function findSectionKind(section: string): EditorKind | undefined {
  return EDITOR_KINDS.find((kind) => CONTENT_PATHS[kind] === `/${section}`);
}

export function getListHref(kind: EditorKind, roadId?: string): string {
  return buildHref(CONTENT_PATHS[kind], { road: roadId });
}

/** `listRoad` is the road filter of the list to return to. */
export function getEditHref(kind: EditorKind, key: string, listRoad?: string): string {
  return buildHref(`${CONTENT_PATHS[kind]}/edit`, { key, road: listRoad });
}
