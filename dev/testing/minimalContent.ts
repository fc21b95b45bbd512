/** Two operators with one road each, and at least one record of every kind, in stored form and order. */
import type { Content, LiveItem, Road } from '@lajur/core/schemas';

const ROAD: Omit<Road, 'id' | 'name' | 'operatorId'> = {
  lengthKm: 20,
  status: 'operating',
  geometry: { type: 'LineString', coordinates: [] },
  updatedAt: '2026-01-01T00:00:00.000Z',
};

export function buildLiveItem(overrides: Partial<LiveItem> = {}): LiveItem {
  return {
    id: 'north-works',
    roadId: 'north',
    kmFrom: 3,
    kmTo: 4.5,
    kind: 'roadworks',
    text: 'Perbaikan lajur 1',
    severity: 'info',
    postedAt: '2026-01-01T00:00:00.000Z',
    expiresAt: null,
    ...overrides,
  };
}

export const MINIMAL_CONTENT = {
  operators: [
    { id: 'alpha', name: 'Alpha Tol', callCentre: '14080', complaintsEnabled: true },
    { id: 'beta', name: 'Beta Tol', callCentre: '', complaintsEnabled: true },
  ],
  roads: [
    { id: 'north', name: 'Tol Utara', operatorId: 'alpha', ...ROAD },
    {
      id: 'south',
      name: 'Tol Selatan',
      operatorId: 'beta',
      ...ROAD,
      geometry: {
        type: 'LineString',
        coordinates: [
          [107.2, -6.3],
          [107.3, -6.45],
        ],
      },
      network: 'Jawa',
      aliases: ['Selatan, "lama"', 'NULL'],
      timeZone: 'WITA',
      kmStart: 0,
      kmEnd: 60,
      kmBreaks: [{ lastKm: 10, nextKm: 50 }],
      towardsA: 'Pantai',
      towardsB: 'Kota',
      fareGroup: 'Selatan',
      surveyed: true,
    },
  ],
  gates: [
    { id: 'north-a', roadId: 'north', name: 'Utara A', kmMarker: 0, lat: -6.2, lng: 107, system: 'closed' },
    {
      id: 'north-b',
      roadId: 'north',
      name: 'Utara B',
      kmMarker: 20,
      lat: -6.3,
      lng: 107.15,
      system: 'closed',
      links: ['south-a'],
    },
    {
      id: 'south-a',
      roadId: 'south',
      name: 'Selatan A',
      kmMarker: 0,
      lat: null,
      lng: null,
      system: 'open',
      placement: 'junction',
      aliases: ['JC Selatan'],
      city: 'Kota',
    },
  ],
  tariffs: [
    {
      roadId: 'north',
      fromGateId: 'north-a',
      toGateId: 'north-b',
      class: 'I',
      amountIdr: 12_500,
      effectiveFrom: '2025-01-01',
      approximate: true,
    },
  ],
  restAreas: [
    {
      id: 'north-10a',
      roadId: 'north',
      name: 'KM 10 A',
      kmMarker: 10,
      direction: 'A',
      lat: -6.25,
      lng: 107.07,
      facilities: [],
      type: 'B',
      facilitiesComplete: false,
    },
  ],
  callCentres: [
    {
      id: 'alpha-line',
      operatorId: 'alpha',
      roadIds: ['south', 'north'],
      label: 'Sentral Alpha',
      number: '133',
    },
  ],
  relatedApps: [
    {
      id: 'alpha-app',
      name: 'Alpha',
      description: 'Info tol',
      operatorId: 'alpha',
      storeUrlAndroid: 'https://store.example/alpha',
      storeUrlIos: '',
    },
  ],
  liveItems: [buildLiveItem({ direction: 'A' })],
  news: [
    {
      id: 'opening',
      title: 'Ruas baru dibuka',
      summary: '',
      imageUrl: '',
      url: 'https://news.example/opening',
      publishedAt: '2026-01-01T00:00:00.000Z',
    },
  ],
  forecasts: [
    {
      roadId: 'north',
      segment: 'Utara',
      time: '2099-01-01T00:00:00.000Z',
      condition: 'rain',
      tempC: 27.5,
      rainProb: null,
      source: 'BMKG',
      kmMarker: 10,
    },
  ],
} satisfies Content;
