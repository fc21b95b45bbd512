/** Problems with one cell. */
export const CELL_PROBLEM_MESSAGES = {
  missing_value: { en: '"{column}" is empty.', id: '"{column}" kosong.' },
  invalid_value: {
    en: '{column}: "{value}" is not a valid value.',
    id: '{column}: "{value}" bukan nilai yang sah.',
  },
  above_maximum: {
    en: '{column}: "{value}" is over the limit of {limit}.',
    id: '{column}: "{value}" melebihi batas {limit}.',
  },
  below_minimum: {
    en: '{column}: "{value}" is under the minimum of {limit}.',
    id: '{column}: "{value}" kurang dari batas {limit}.',
  },
  invalid_id: {
    en: '{column}: "{value}" is not an id. Use up to 100 letters, digits, ".", "_" or "-".',
    id: '{column}: "{value}" bukan id. Gunakan maksimal 100 huruf, angka, ".", "_" atau "-".',
  },
  invalid_line_string: {
    en: '{column}: "{value}" is not a GeoJSON LineString of [longitude, latitude] positions.',
    id: '{column}: "{value}" bukan LineString GeoJSON berisi posisi [bujur, lintang].',
  },
  invalid_amount: {
    en: '{column}: "{value}" is not a whole rupiah amount such as 12500 or Rp 12.500.',
    id: '{column}: "{value}" bukan jumlah rupiah bulat seperti 12500 atau Rp 12.500.',
  },
  amount_in_thousands: {
    en: '{column}: "{value}" is too small for a toll. Write the full amount: 12000, not 12.',
    id: '{column}: "{value}" terlalu kecil untuk tarif tol. Tulis jumlah penuhnya: 12000, bukan 12.',
  },
  invalid_number: { en: '{column}: "{value}" is not a number.', id: '{column}: "{value}" bukan angka.' },
  invalid_km: {
    en: '{column}: "{value}" is not a km marker such as 57,2 or KM 57+200.',
    id: '{column}: "{value}" bukan patok km seperti 57,2 atau KM 57+200.',
  },
  invalid_km_breaks: {
    en: '{column}: "{value}" is not a list of km breaks such as 16.2>746.2.',
    id: '{column}: "{value}" bukan daftar lompatan km seperti 16.2>746.2.',
  },
  invalid_date: {
    en: '{column}: "{value}" is not a date such as 2026-03-20, 20/03/2026 (day first) or 20 March 2026.',
    id: '{column}: "{value}" bukan tanggal seperti 2026-03-20, 20/03/2026 (hari dahulu) atau 20 Maret 2026.',
  },
  invalid_date_time: {
    en: '{column}: "{value}" is not a time such as 2026-03-20 14:30 WIB or 20/03/2026 14.30 (day first).',
    id: '{column}: "{value}" bukan waktu seperti 2026-03-20 14:30 WIB atau 20/03/2026 14.30 (hari dahulu).',
  },
  ambiguous_date: {
    en: '"{value}" was read with the day first. If the month comes first, write it as YYYY-MM-DD.',
    id: '"{value}" dibaca dengan hari dahulu. Jika bulan ditulis dahulu, gunakan bentuk TTTT-BB-HH.',
  },
  invalid_choice: {
    en: '{column}: "{value}" is not one of {choices}.',
    id: '{column}: "{value}" bukan salah satu dari {choices}.',
  },
  invalid_url: {
    en: '{column}: "{value}" is not an https address.',
    id: '{column}: "{value}" bukan alamat https.',
  },
  invalid_phone: {
    en: '{column}: "{value}" is not one phone number. If its leading 0 was lost, format the column as text.',
    id: '{column}: "{value}" bukan satu nomor telepon. Jika angka 0 di depan hilang, format kolom sebagai teks.',
  },
};
