/** Sample live items of every kind, severity and direction. */
import { MINUTE_MS } from '@lajur/core/formats';
import type { LiveItem, Road } from '@lajur/core/schemas';

const HALF_HOUR_MS = 30 * MINUTE_MS;

interface LiveTemplate extends Omit<LiveItem, 'id' | 'postedAt' | 'expiresAt'> {
  ageMinutes: number;
  /** Null for an item with no end time. */
  remainingMinutes: number | null;
}

const TEMPLATES: LiveTemplate[] = [
  {
    roadId: 'japek',
    kind: 'accident',
    severity: 'warning',
    direction: 'A',
    kmFrom: 57,
    kmTo: 57,
    text: 'Lajur kanan ditutup, antrean sekitar 2 km.',
    ageMinutes: 4,
    remainingMinutes: null,
  },
  {
    roadId: 'sedyatmo',
    kind: 'flooding',
    severity: 'closure',
    direction: 'B',
    kmFrom: 25,
    kmTo: 24,
    text: 'Genangan 40 cm, semua lajur ditutup. Lalu lintas dialihkan lewat JORR W1.',
    ageMinutes: 38,
    remainingMinutes: 240,
  },
  {
    roadId: 'jagorawi',
    kind: 'congestion',
    severity: 'warning',
    direction: 'A',
    kmFrom: 40,
    kmTo: 45,
    text: 'Padat menjelang Ciawi, kecepatan sekitar 20 km/jam.',
    ageMinutes: 17,
    remainingMinutes: 120,
  },
  {
    roadId: 'japek',
    kind: 'contraflow',
    severity: 'info',
    direction: 'A',
    kmFrom: 47,
    kmTo: 70,
    text: 'Satu lajur tambahan dibuka. Pengguna contraflow tidak bisa masuk rest area.',
    ageMinutes: 70,
    remainingMinutes: 360,
  },
  {
    roadId: 'cipularang',
    kind: 'roadworks',
    severity: 'info',
    direction: 'B',
    kmFrom: 92.4,
    kmTo: 92.4,
    text: 'Pekerjaan di bahu jalan.',
    ageMinutes: 130,
    remainingMinutes: 2880,
  },
  {
    roadId: 'cipali',
    kind: 'closure',
    severity: 'closure',
    direction: 'B',
    kmFrom: 188,
    kmTo: 72,
    text: 'One way arah Cirebon. Kendaraan arah Jakarta keluar di Palimanan.',
    ageMinutes: 190,
    remainingMinutes: 600,
  },
  {
    roadId: 'bali-mandara',
    kind: 'roadworks',
    severity: 'info',
    direction: 'both',
    kmFrom: 3,
    kmTo: 4,
    text: 'Pengecatan marka di lajur kiri.',
    ageMinutes: 300,
    remainingMinutes: 480,
  },
];

export function createSampleLiveItems(roads: readonly Road[], nowMs: number): LiveItem[] {
  const nextHalfHourMs = Math.ceil(nowMs / HALF_HOUR_MS) * HALF_HOUR_MS;
  return TEMPLATES.filter(({ roadId }) => roads.some((road) => road.id === roadId)).map(
    ({ ageMinutes, remainingMinutes, ...item }) => ({
      ...item,
      id: `sample.${item.roadId}.${item.kind}`,
      text: `[Contoh] ${item.text}`,
      postedAt: new Date(nowMs - ageMinutes * MINUTE_MS).toISOString(),
      expiresAt:
        remainingMinutes === null
          ? null
          : new Date(nextHalfHourMs + remainingMinutes * MINUTE_MS).toISOString(),
    }),
  );
}
