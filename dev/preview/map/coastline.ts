/** The preview's base map: Natural Earth's outlines of Indonesia and its neighbours, with no tile server. */
import type { Feature } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const COUNTRY_NAMES = new Set([
  'Australia',
  'Brunei',
  'Cambodia',
  'China',
  'Indonesia',
  'Laos',
  'Malaysia',
  'Myanmar',
  'Papua New Guinea',
  'Philippines',
  'Singapore',
  'Taiwan',
  'Thailand',
  'Timor-Leste',
  'Vietnam',
]);

export const BASE_MAP_COLORS = {
  dark: { sea: '#101d28', land: '#2a261d' },
  light: { sea: '#cfe2ee', land: '#f3eddf' },
};

type WorldAtlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Imported on demand, because the atlas is larger than the rest of the preview. */
export async function loadCoastline(): Promise<Feature[]> {
  const atlas = (await import('world-atlas/countries-10m.json')).default as unknown as WorldAtlas;
  const { countries } = atlas.objects;
  const geometries = countries.geometries.filter(
    ({ properties }) => properties && 'name' in properties && COUNTRY_NAMES.has(properties.name),
  );
  return feature(atlas, { ...countries, geometries }).features;
}
