/** The columns of each kind's table, in export order, with the other headings that staff give them. */
import type { ContentKind } from '@lajur/core/schemas';
import * as cells from '../cells/cellTypes';
import type { CellType } from '../cells/cellTypes';
import * as choices from '../cells/choices';
import type { NamedKind } from '../types';

export interface Column {
  /** The record's field. Its snake_case form is the exported heading. */
  field: string;
  type: CellType;
  /** Other headings, separated by commas. */
  synonyms: string;
  /** The field's value for an empty cell. Without it, the field is absent. */
  emptyValue?: unknown;
  /** Set when the cell holds ids or names of another kind. */
  references?: NamedKind;
}

function defineColumn(field: string, type: CellType, synonyms = '', rest: Partial<Column> = {}): Column {
  return { field, type, synonyms, ...rest };
}

const ROAD_HEADINGS =
  'road, road name, toll road, ruas, nama ruas, ruas name, ruas tol, jalan tol, ruas jalan tol';
const OPERATOR_HEADINGS = 'operator, operator name, bujt, nama bujt, bujt name, badan usaha, pengelola';
const PHONE_HEADINGS = 'call center, phone, phone number, telepon, no telepon, nomor telepon, telp, no telp';

const ID = defineColumn('id', cells.ID);
const ROAD = defineColumn('roadId', cells.TEXT, `id ruas, ${ROAD_HEADINGS}`, { references: 'roads' });
const OPERATOR = defineColumn('operatorId', cells.TEXT, OPERATOR_HEADINGS, { references: 'operators' });
const ALIASES = defineColumn('aliases', cells.TEXT_LIST, 'alias, nama lain');
const KM_MARKER = defineColumn('kmMarker', cells.KM, 'km, kilometer, kilometre, patok km, sta');
const LATITUDE = defineColumn('lat', cells.COORDINATE, 'latitude, lintang');
const LONGITUDE = defineColumn('lng', cells.COORDINATE, 'longitude, lon, long, bujur');
const DIRECTION = defineColumn('direction', choices.DIRECTION, 'arah, jalur, side');

export const COLUMNS: Record<ContentKind, Column[]> = {
  operators: [
    ID,
    defineColumn('name', cells.TEXT, `nama, ${OPERATOR_HEADINGS}`),
    defineColumn('callCentre', cells.PHONE, PHONE_HEADINGS, { emptyValue: '' }),
    defineColumn('complaintsEnabled', cells.BOOLEAN, 'complaints, pengaduan, terima pengaduan'),
  ],
  roads: [
    ID,
    defineColumn('name', cells.TEXT, `nama, ${ROAD_HEADINGS}`),
    ALIASES,
    OPERATOR,
    defineColumn('network', cells.TEXT, 'jaringan, pulau'),
    defineColumn('status', choices.ROAD_STATUS, 'status ruas'),
    defineColumn('lengthKm', cells.KM, 'length, panjang, panjang km'),
    defineColumn('timeZone', choices.TIME_ZONE, 'zona waktu'),
    defineColumn('kmStart', cells.KM, 'start km, km awal'),
    defineColumn('kmEnd', cells.KM, 'end km, km akhir'),
    defineColumn('kmBreaks', cells.KM_BREAKS, 'lompatan km'),
    defineColumn('towardsA', cells.TEXT, 'arah a'),
    defineColumn('towardsB', cells.TEXT, 'arah b'),
    defineColumn('fareGroup', cells.TEXT, 'kelompok tarif'),
    defineColumn('geometry', cells.LINE_STRING, 'geometri', {
      emptyValue: { type: 'LineString', coordinates: [] },
    }),
    defineColumn('updatedAt', cells.DATE_TIME, 'diperbarui'),
  ],
  gates: [
    ID,
    ROAD,
    defineColumn('name', cells.TEXT, 'nama, gate, gate name, gerbang, gerbang tol, nama gerbang'),
    ALIASES,
    defineColumn('city', cells.TEXT, 'kota, kabupaten kota'),
    KM_MARKER,
    { ...LATITUDE, emptyValue: null },
    { ...LONGITUDE, emptyValue: null },
    defineColumn('system', choices.GATE_SYSTEM, 'sistem, sistem transaksi'),
    defineColumn('placement', choices.GATE_PLACEMENT, 'letak, penempatan'),
    defineColumn('links', cells.TEXT_LIST, 'sambungan', { references: 'gates' }),
  ],
  // A column per class is recognised by `parseVehicleClasses`; `class` and `amountIdr` are for a row per class.
  tariffs: [
    ROAD,
    defineColumn(
      'fromGateId',
      cells.TEXT,
      'from, from gate, entry, entry gate, origin, asal, asal perjalanan, gerbang asal, gerbang masuk, masuk, dari',
    ),
    defineColumn(
      'toGateId',
      cells.TEXT,
      'to, to gate, exit, exit gate, destination, tujuan, tujuan perjalanan, gerbang tujuan, gerbang keluar, keluar, ke',
    ),
    defineColumn(
      'effectiveFrom',
      cells.DATE,
      'effective date, effective, valid from, date, berlaku, mulai berlaku, berlaku mulai, berlaku sejak, tanggal berlaku, tgl berlaku, tanggal, tmt',
    ),
    defineColumn('decreeDate', cells.DATE, 'tanggal sk, tgl sk, tanggal kepmen'),
    defineColumn('class', cells.CLASSES, 'vehicle class, golongan, gol, golongan kendaraan, kelas'),
    defineColumn(
      'amountIdr',
      cells.AMOUNT,
      'amount, fare, tariff, tarif, tarif tol, tarif baru, besaran tarif, besarnya tarif, harga',
    ),
    defineColumn('approximate', cells.BOOLEAN, 'perkiraan'),
  ],
  restAreas: [
    ID,
    ROAD,
    defineColumn('name', cells.TEXT, 'nama, rest area, nama rest area, tempat istirahat'),
    KM_MARKER,
    DIRECTION,
    LATITUDE,
    LONGITUDE,
    defineColumn('type', choices.REST_AREA_TYPE, 'tipe', { emptyValue: 'unknown' }),
    defineColumn('facilities', choices.FACILITY_LIST, 'fasilitas', { emptyValue: [] }),
    defineColumn('facilitiesComplete', cells.BOOLEAN, 'fasilitas lengkap'),
  ],
  callCentres: [
    ID,
    OPERATOR,
    defineColumn('roadIds', cells.TEXT_LIST, `roads, ${ROAD_HEADINGS}`, {
      references: 'roads',
      emptyValue: [],
    }),
    defineColumn('label', cells.TEXT, 'layanan, nama layanan'),
    defineColumn('number', cells.PHONE, `nomor, call centre, ${PHONE_HEADINGS}`),
  ],
  relatedApps: [
    ID,
    defineColumn('name', cells.TEXT, 'nama, app, aplikasi, nama aplikasi'),
    defineColumn('description', cells.TEXT, 'deskripsi'),
    OPERATOR,
    defineColumn('storeUrlAndroid', cells.HTTPS_URL, 'android, play store, google play', { emptyValue: '' }),
    defineColumn('storeUrlIos', cells.HTTPS_URL, 'ios, app store', { emptyValue: '' }),
  ],
  liveItems: [
    ID,
    ROAD,
    defineColumn('kmFrom', cells.KM, 'from km, dari km, km awal'),
    defineColumn('kmTo', cells.KM, 'to km, sampai km, km akhir'),
    DIRECTION,
    defineColumn('kind', choices.LIVE_KIND, 'jenis, kejadian'),
    defineColumn('severity', choices.SEVERITY, 'tingkat'),
    defineColumn('text', cells.TEXT, 'teks, keterangan'),
    defineColumn('postedAt', cells.DATE_TIME, 'posted, waktu, mulai'),
    defineColumn('expiresAt', cells.DATE_TIME, 'expires, berakhir, selesai', { emptyValue: null }),
  ],
  news: [
    ID,
    defineColumn('title', cells.TEXT, 'judul'),
    defineColumn('summary', cells.TEXT, 'ringkasan', { emptyValue: '' }),
    defineColumn('imageUrl', cells.HTTPS_URL, 'image, gambar', { emptyValue: '' }),
    defineColumn('url', cells.HTTPS_URL, 'link, tautan'),
    defineColumn('publishedAt', cells.DATE_TIME, 'published, date, terbit, tanggal terbit, tanggal'),
  ],
  forecasts: [
    ROAD,
    defineColumn('segment', cells.TEXT, 'segmen'),
    KM_MARKER,
    defineColumn('time', cells.DATE_TIME, 'waktu'),
    defineColumn('condition', choices.WEATHER_CONDITION, 'weather, cuaca, kondisi'),
    defineColumn('tempC', cells.MEASUREMENT, 'temperature, suhu'),
    defineColumn('rainProb', cells.MEASUREMENT, 'rain probability, peluang hujan', { emptyValue: null }),
    defineColumn('source', cells.TEXT, 'sumber'),
  ],
};

/** Omits `geometry`, which is exported as GeoJSON because a surveyed line does not fit in a cell. */
export function listExportedColumns(kind: ContentKind): Column[] {
  return COLUMNS[kind].filter(({ field }) => field !== 'geometry');
}
