/** Problems with a file, its headings or a whole row. */
export const TABLE_PROBLEM_MESSAGES = {
  too_large: {
    en: 'The import is larger than {limitMb} MB. Split it into several.',
    id: 'Impor lebih besar dari {limitMb} MB. Pecah menjadi beberapa bagian.',
  },
  too_many_files: {
    en: 'An import takes at most {limit} files.',
    id: 'Satu impor menerima paling banyak {limit} berkas.',
  },
  too_many_rows: {
    en: 'The import has more than {limit} rows. Split it into several.',
    id: 'Impor berisi lebih dari {limit} baris. Pecah menjadi beberapa bagian.',
  },
  too_many_columns: {
    en: 'The table has more than {limit} columns.',
    id: 'Tabel berisi lebih dari {limit} kolom.',
  },
  cell_too_long: {
    en: 'A cell has more than {limit} characters.',
    id: 'Ada sel yang berisi lebih dari {limit} karakter.',
  },
  workbook_too_large: {
    en: 'The workbook is larger than {limitMb} MB when unpacked. Save only the sheets to import.',
    id: 'Buku kerja lebih besar dari {limitMb} MB setelah dibuka. Simpan hanya lembar yang akan diimpor.',
  },
  no_files: {
    en: 'There is no .csv, .xlsx, .geojson or .json file to import.',
    id: 'Tidak ada berkas .csv, .xlsx, .geojson atau .json untuk diimpor.',
  },
  unsupported_file: {
    en: 'This type of file cannot be imported. Save it as .xlsx or CSV UTF-8.',
    id: 'Jenis berkas ini tidak dapat diimpor. Simpan sebagai .xlsx atau CSV UTF-8.',
  },
  not_utf8: {
    en: 'The file is not UTF-8 text. Save it as CSV UTF-8 or .xlsx.',
    id: 'Berkas bukan teks UTF-8. Simpan sebagai CSV UTF-8 atau .xlsx.',
  },
  invalid_workbook: {
    en: 'The file is damaged, has a password or is not an .xlsx workbook.',
    id: 'Berkas rusak, berkata sandi atau bukan buku kerja .xlsx.',
  },
  invalid_json: { en: 'The file is not valid JSON: {detail}', id: 'Berkas bukan JSON yang sah: {detail}' },
  invalid_quotes: {
    en: 'A quotation mark is unclosed or misplaced.',
    id: 'Ada tanda kutip yang tidak ditutup atau salah tempat.',
  },
  unknown_headings: {
    en: 'No row of known headings was found. A tariff table needs From, To and a class such as Class I.',
    id: 'Baris judul kolom tidak ditemukan. Tabel tarif memerlukan Asal, Tujuan dan golongan seperti Gol I.',
  },
  ambiguous_kind: {
    en: 'The headings fit several kinds of content ({kinds}). Add a column that only one of them has.',
    id: 'Judul kolom cocok dengan beberapa jenis konten ({kinds}). Tambahkan kolom yang khas untuk salah satunya.',
  },
  duplicate_column: {
    en: 'The columns "{column}" and "{otherColumn}" hold the same field. Remove one.',
    id: 'Kolom "{column}" dan "{otherColumn}" berisi data yang sama. Hapus salah satunya.',
  },
  no_rows: { en: 'There are no rows under the headings.', id: 'Tidak ada baris di bawah judul kolom.' },
  extra_cells: {
    en: 'The row has more cells than there are headings. Put a value that contains the separator in quotes.',
    id: 'Baris berisi lebih banyak sel daripada judul kolom. Beri tanda kutip pada nilai yang memuat pemisah.',
  },
  conflicting_row: {
    en: 'The same record has other values at {otherFile}:{otherLine}.',
    id: 'Data yang sama memiliki nilai lain di {otherFile}:{otherLine}.',
  },
  ambiguous_record: {
    en: '{column}: "{value}" fits several records ({ids}). Add an id column.',
    id: '{column}: "{value}" cocok dengan beberapa data ({ids}). Tambahkan kolom id.',
  },
  missing_column: { en: 'The table has no "{column}" column.', id: 'Tabel tidak memiliki kolom "{column}".' },
  road_required: {
    en: 'No road is named. Choose the road (--road).',
    id: 'Ruas tidak disebutkan. Pilih ruasnya (--road).',
  },
  unknown_choice: {
    en: '"{name}" was matched to "{id}", which does not exist.',
    id: '"{name}" dicocokkan dengan "{id}", yang tidak ada.',
  },
  ignored_columns: {
    en: 'Columns that were not read: {columns}.',
    id: 'Kolom yang tidak dibaca: {columns}.',
  },
  ignored_sheet: {
    en: 'The sheet has no known headings and was not read.',
    id: 'Lembar ini tidak memiliki judul kolom yang dikenal dan tidak dibaca.',
  },
  ignored_note: {
    en: '"{value}" was taken for a note and not read.',
    id: '"{value}" dianggap catatan dan tidak dibaca.',
  },
  skipped_name: {
    en: 'Everything that names "{name}" is left out.',
    id: 'Semua yang menyebut "{name}" dilewati.',
  },
  similar_name: {
    en: '"{name}" is added as new, although "{otherName}" exists. If they are the same, correct the name.',
    id: '"{name}" ditambahkan sebagai data baru, padahal "{otherName}" sudah ada. Jika sama, perbaiki namanya.',
  },
};
