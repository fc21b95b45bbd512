import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatComplaintCsv } from './complaintCsv';

const COMPLAINT = {
  reference: '7KQ4-M2XD',
  status: 'answered',
  category: 'road_damage',
  kmMarker: 57.2,
  description: 'Lubang "besar"; lajur kiri,\ndekat jembatan',
  contactPhone: '081200001234',
  roadName: 'Jakarta–Cikampek',
  operatorName: 'Alpha Tol',
  photoCount: 2,
  createdAt: '2026-03-01T18:30:00.000Z',
  amendedAt: null,
  history: [{ status: 'answered', at: '2026-03-02T02:00:00.000Z' }],
  reply: 'Sudah ditambal.',
};

test('the Indonesian file has the delimiter, decimals and times of an Indonesian spreadsheet', () => {
  const { data } = Papa.parse(formatComplaintCsv([COMPLAINT], 'id'), { delimiter: ';', header: true });
  expect(data[0]).toMatchObject({
    Nomor: '7KQ4-M2XD',
    'Diterima (WIB)': '2026-03-02 01:30',
    'Dijawab (WIB)': '2026-03-02 09:00',
    KM: '57,2',
    'Isi pengaduan': COMPLAINT.description,
    Telepon: "'081200001234",
  });
});

test('no text becomes a formula, whichever delimiter the spreadsheet splits at', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'=+-@,;\t\r\n"\' a') });
  fc.assert(
    fc.property(texts, fc.constantFrom('id', 'en'), (text, language) => {
      const complaint = {
        ...COMPLAINT,
        description: text,
        reply: text,
        roadName: text,
        contactPhone: '+6281200001234',
      };
      const cells = formatComplaintCsv([complaint], language).split(/[,;\t\r\n]/);
      expect(cells.filter((cell) => /^"*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
