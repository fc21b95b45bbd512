/** A small network for import tests: a closed road, linked to two roads that share one flat fare. */
import type { Content, Gate, Road, Tariff } from '@lajur/core/schemas';
import { buildContent, toChangedContent } from '../../service/src/lib/import/draft';
import { planImport } from '../../service/src/lib/import/planImport';
import type { ImportFile, ImportOptions, ImportPlan } from '../../service/src/lib/import/types';

function buildRoad(id: string, name: string, overrides: Partial<Road> = {}): Road {
  const geometry = { type: 'LineString' as const, coordinates: [] };
  const updatedAt = '2026-01-01T00:00:00.000Z';
  return {
    id,
    name,
    operatorId: 'alpha',
    lengthKm: 60,
    status: 'operating',
    geometry,
    updatedAt,
    ...overrides,
  };
}

function buildGate(roadId: string, name: string, kmMarker: number, overrides: Partial<Gate> = {}): Gate {
  return {
    id: `${roadId}-${kmMarker}`,
    roadId,
    name,
    kmMarker,
    lat: -6.5,
    lng: 107.5,
    system: 'closed',
    ...overrides,
  };
}

export function buildTariff(overrides: Partial<Tariff> = {}): Tariff {
  const pair = { roadId: 'coast', fromGateId: 'coast-0', toGateId: 'coast-20' };
  return { ...pair, class: 'I', amountIdr: 20_000, effectiveFrom: '2024-01-01', ...overrides };
}

export const EMPTY_CONTENT = buildContent(() => []);

export const IMPORT_CONTENT: Content = {
  ...EMPTY_CONTENT,
  operators: [
    { id: 'alpha', name: 'Alpha Tol', callCentre: '14080', complaintsEnabled: true },
    { id: 'beta', name: 'Beta Tol', callCentre: '', complaintsEnabled: true },
  ],
  roads: [
    buildRoad('coast', 'Anyer–Dadap', { aliases: ['Pesisir'] }),
    buildRoad('east', 'Lingkar Timur', { fareGroup: 'Lingkar', timeZone: 'WITA' }),
    buildRoad('west', 'Lingkar Barat', { fareGroup: 'Lingkar', operatorId: 'beta' }),
  ],
  gates: [
    buildGate('coast', 'Anyer', 0, { city: 'Serang' }),
    buildGate('coast', 'Bojong Barat', 20),
    buildGate('coast', 'Cikande', 40),
    buildGate('coast', 'Dadap', 60, { links: ['east-0'] }),
    buildGate('east', 'Elang', 0, { system: 'open' }),
    buildGate('west', 'Walet', 0, { system: 'open' }),
  ],
};

export function toImportFile(name: string, content: string | Uint8Array): ImportFile {
  return { name, bytes: typeof content === 'string' ? Buffer.from(content) : content };
}

export function planFiles(
  files: ImportFile[],
  options: ImportOptions = {},
  content: Partial<Content> = {},
): Promise<ImportPlan> {
  return planImport(files, { ...IMPORT_CONTENT, ...content }, options, Date.parse('2026-06-01T00:00:00Z'));
}

export function planCsv(
  lines: string[],
  options?: ImportOptions,
  content?: Partial<Content>,
): Promise<ImportPlan> {
  return planFiles([toImportFile('table.csv', lines.join('\n'))], options, content);
}

/** Returns each planned tariff as `from>to class amount`. */
export function listPlannedAmounts(plan: ImportPlan): string[] {
  return toChangedContent(plan.changes).tariffs.map(
    (tariff) => `${tariff.fromGateId}>${tariff.toGateId} ${tariff.class} ${tariff.amountIdr}`,
  );
}
