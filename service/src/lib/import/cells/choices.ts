/** The Indonesian and English spellings of each enumerated field. */
import { defineChoice, defineChoiceList } from './cellTypes';

export const DIRECTION = defineChoice({
  A: 'jalur a',
  B: 'jalur b',
  both: 'a b, keduanya, dua arah, kedua arah',
});

export const ROAD_STATUS = defineChoice({
  operating: 'operasi, beroperasi, operasi penuh',
  partial: 'sebagian, operasi sebagian, beroperasi sebagian',
  construction: 'konstruksi, dalam konstruksi, under construction',
});

export const TIME_ZONE = defineChoice({ WIB: 'Asia/Jakarta', WITA: 'Asia/Makassar', WIT: 'Asia/Jayapura' });

export const GATE_SYSTEM = defineChoice({ open: 'terbuka', closed: 'tertutup' });

export const GATE_PLACEMENT = defineChoice({
  mainline: 'utama, jalur utama',
  ramp: 'akses',
  junction: 'persimpangan, simpang susun',
});

export const REST_AREA_TYPE = defineChoice({
  A: 'tipe a, type a',
  B: 'tipe b, type b',
  C: 'tipe c, type c',
  unknown: 'tidak diketahui',
});

export const FACILITY_LIST = defineChoiceList({
  fuel: 'spbu, bbm',
  ev_charging: 'spklu',
  mosque: 'masjid, musala, mushola, musholla',
  food: 'makanan, restoran, rumah makan, kuliner',
  toilets: 'toilet, wc',
  atm: 'atm center',
  workshop: 'bengkel',
});

export const LIVE_KIND = defineChoice({
  congestion: 'macet, kemacetan, padat, kepadatan',
  accident: 'kecelakaan',
  roadworks: 'perbaikan, perbaikan jalan, pekerjaan jalan',
  contraflow: 'lawan arus',
  flooding: 'banjir, genangan',
  closure: 'penutupan, ditutup',
});

export const SEVERITY = defineChoice({
  info: 'informasi',
  warning: 'peringatan, waspada',
  closure: 'penutupan, ditutup',
});

export const WEATHER_CONDITION = defineChoice({
  clear: 'cerah',
  cloudy: 'berawan, cerah berawan, berawan tebal',
  rain: 'hujan, hujan ringan, hujan sedang',
  heavy_rain: 'hujan lebat',
  storm: 'petir, hujan petir, badai',
  fog: 'kabut',
});
