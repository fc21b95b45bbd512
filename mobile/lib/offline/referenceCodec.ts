/** The stored format of the reference data: JSON with polyline-encoded lines and tuple-encoded tariff rows. */
import { decode, encode } from '@googlemaps/polyline-codec';
import type { PackedReference, TariffRow } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import type { ReferenceSnapshot } from '@/lib/api/contentApi';

/** The first four elements are indexes into `StoredReference.strings`. */
type StoredTariffRow = [
  roadId: number,
  fromGateId: number,
  toGateId: number,
  effectiveFrom: number,
  approximateMask: number,
  amounts: TariffRow['amounts'],
];

interface StoredReference extends Omit<PackedReference, 'roads' | 'tariffRows'> {
  etags: ReferenceSnapshot['etags'];
  roads: (Omit<Road, 'geometry'> & { geometry: string })[];
  tariffRows: StoredTariffRow[];
  strings: string[];
}

export function encodeReference({ reference, etags }: ReferenceSnapshot): string {
  const indexesByString = new Map<string, number>();

  function internString(text: string): number {
    const index = indexesByString.get(text) ?? indexesByString.size;
    indexesByString.set(text, index);
    return index;
  }

  const tariffRows = reference.tariffRows.map((row): StoredTariffRow => [
    internString(row.roadId),
    internString(row.fromGateId),
    internString(row.toGateId),
    internString(row.effectiveFrom),
    row.approximateMask,
    row.amounts,
  ]);
  const roads = reference.roads.map((road) => ({ ...road, geometry: encode(road.geometry.coordinates) }));
  const stored: StoredReference = {
    ...reference,
    etags,
    roads,
    tariffRows,
    strings: [...indexesByString.keys()],
  };
  return JSON.stringify(stored);
}

/** Throws if `text` is not the output of `encodeReference`. */
export function decodeReference(text: string): ReferenceSnapshot {
  const { etags, strings, ...stored } = JSON.parse(text) as StoredReference;

  function getString(index: number): string {
    const value = strings[index];
    if (value === undefined) throw new RangeError(`String index ${index} is out of range`);
    return value;
  }

  // Indexed access, because array destructuring allocates an iterator per row on Hermes.
  const tariffRows = stored.tariffRows.map((row): TariffRow => ({
    roadId: getString(row[0]),
    fromGateId: getString(row[1]),
    toGateId: getString(row[2]),
    effectiveFrom: getString(row[3]),
    approximateMask: row[4],
    amounts: row[5],
  }));
  const roads = stored.roads.map((road): Road => ({
    ...road,
    geometry: { type: 'LineString', coordinates: decode(road.geometry) },
  }));
  return { etags, reference: { ...stored, roads, tariffRows } };
}
