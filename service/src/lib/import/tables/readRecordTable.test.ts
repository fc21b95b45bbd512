import { expect, test } from 'vitest';
import { IMPORT_CONTENT, planCsv, planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';

const [ANYER] = IMPORT_CONTENT.gates;

test('leaves a field as it was when the table lacks its column', async () => {
  const plan = await planCsv(['id,system', 'coast-0,open']);
  expect(plan.changes.map(({ after }) => after)).toEqual([{ ...ANYER, system: 'open' }]);
});

test('clears a field whose cell is empty', async () => {
  const plan = await planCsv(['id,city', 'coast-0,']);
  expect(plan.changes.map(({ after }) => after)).toEqual([{ ...ANYER, city: undefined }]);
});

test('keeps a surveyed line when its road is imported', async () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [107, -6],
      [108, -7],
    ],
  };
  const roads = [{ ...IMPORT_CONTENT.roads[0], geometry, surveyed: true }];
  const plan = await planCsv(['id,length_km', 'coast,61'], {}, { roads });
  expect(plan.changes).toMatchObject([{ after: { lengthKm: 61, geometry, surveyed: true } }]);
});

test('finds a record by its name when the table has no ids', async () => {
  const plan = await planCsv(['Ruas;Gerbang;KM', 'Pesisir;Anyer;KM 0+400']);
  expect(plan.changes).toMatchObject([{ before: ANYER, after: { id: 'coast-0', kmMarker: 0.4 } }]);
});

test('does not rename a record that a row finds by its alias', async () => {
  const plan = await planCsv(['Ruas;Panjang', 'PESISIR;61']);
  expect(plan.changes).toMatchObject([{ after: { id: 'coast', name: 'Anyer–Dadap', lengthKm: 61 } }]);
});

test('adds a record from Indonesian values, with a generated id', async () => {
  const plan = await planCsv(
    ['Nama;KM;Jalur;Lintang;Bujur;Tipe;Fasilitas', 'KM 13 A;13,5;Jalur A;-6,2;106,7;Tipe B;SPBU, Masjid'],
    { road: 'Pesisir' },
  );
  expect(plan.changes.map(({ after }) => after)).toEqual([
    {
      id: 'coast-km-13-a',
      roadId: 'coast',
      name: 'KM 13 A',
      kmMarker: 13.5,
      direction: 'A',
      lat: -6.2,
      lng: 106.7,
      type: 'B',
      facilities: ['fuel', 'mosque'],
    },
  ]);
});

test('warns about a new record whose name is nearly an existing one', async () => {
  const plan = await planCsv(['ruas,gerbang,km,sistem', 'coast,Bojong Barta,20,tertutup']);
  expect(plan.warnings).toMatchObject([{ code: 'similar_name', values: { otherName: 'Bojong Barat' } }]);
});

test("reads a time without a zone in the road's time zone", async () => {
  const plan = await planCsv(['ruas,segmen,waktu,cuaca,suhu', 'east,Kota,20/03/2026 08.00,Hujan Lebat,27']);
  expect(plan.changes).toMatchObject([
    { after: { time: '2026-03-20T00:00:00.000Z', condition: 'heavy_rain' } },
  ]);
});

test('resolves references to later files and rows', async () => {
  const plan = await planFiles([
    toImportFile('a.csv', 'id,road,name,km,system,links\ng1,Baru,Satu,0,open,g2\ng2,coast,Dua,5,closed,'),
    toImportFile(
      'b.csv',
      'id,name,operator,status,length_km\nnew,Baru,PT Alpha Tol (Persero) Tbk,operating,5',
    ),
  ]);
  expect(plan.changes[1].after).toMatchObject({ id: 'g1', roadId: 'new', links: ['g2'] });
});

test.each([
  ['invalid_phone', ['id,call_centre,complaints_enabled', 'alpha,2607600600,true']],
  ['invalid_choice', ['id,system', 'coast-0,hybrid']],
  ['above_maximum', ['id,lat,system', 'coast-0,107.5,closed']],
  ['missing_value', ['id,km,system', 'coast-0,,closed']],
  ['missing_column', ['id,road_id,name,system', 'g1,coast,Baru,closed']],
  ['invalid_url', ['title,url,published_at', 'Berita,javascript:alert(1),2026-03-20']],
  ['conflicting_row', ['id,system', 'coast-0,open', 'coast-0,closed']],
])('reports %s', async (code, lines) => {
  expect((await planCsv(lines)).errors).toMatchObject([{ code, line: lines.length }]);
});

test("reads a geometry column as the road's surveyed line", async () => {
  const plan = await planCsv([
    'id,geometry',
    'coast,"{""type"":""LineString"",""coordinates"":[[107,-6],[107.5,-6]]}"',
  ]);
  expect(plan.changes).toMatchObject([
    {
      after: {
        surveyed: true,
        geometry: {
          coordinates: [
            [107, -6],
            [107.5, -6],
          ],
        },
      },
    },
  ]);
});

test('refuses a geometry that is not GeoJSON', async () => {
  const plan = await planCsv(['id,geometry', 'coast,LINESTRING EMPTY']);
  expect(plan.errors).toMatchObject([{ code: 'invalid_line_string', line: 2 }]);
});
