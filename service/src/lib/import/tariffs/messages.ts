/** Problems that are particular to tariffs. */
export const TARIFF_PROBLEM_MESSAGES = {
  effective_date_required: {
    en: 'No effective date is given. Choose the date (--effective-from).',
    id: 'Tanggal berlaku tidak disebutkan. Pilih tanggalnya (--effective-from).',
  },
  not_a_flat_road: {
    en: '{road} has no flat fare, so each row needs its entry and exit gate.',
    id: '{road} tidak bertarif merata, jadi setiap baris memerlukan gerbang asal dan tujuan.',
  },
  road_without_gates: {
    en: '{road} has no gates yet. Add one before its tariff.',
    id: '{road} belum memiliki gerbang. Tambahkan gerbang sebelum tarifnya.',
  },
  gates_off_road: {
    en: 'Neither gate of {trip} is on {road}.',
    id: 'Kedua gerbang {trip} tidak berada di {road}.',
  },
  decree_date_used: {
    en: 'The date of the decree serves as the effective date. If the tariff starts later, choose that date (--effective-from).',
    id: 'Tanggal SK dipakai sebagai tanggal berlaku. Jika tarif berlaku kemudian, pilih tanggal itu (--effective-from).',
  },
  own_date_used: {
    en: 'Rows dated {date} in the file keep that date. The chosen date applies only to rows without one.',
    id: 'Baris bertanggal {date} dalam berkas tetap memakai tanggal itu. Tanggal pilihan hanya untuk baris tanpa tanggal.',
  },
  own_road_used: {
    en: 'Rows that name {road} stay on that road. The chosen road applies only to rows without one.',
    id: 'Baris yang menyebut {road} tetap di ruas itu. Ruas pilihan hanya untuk baris tanpa ruas.',
  },
  filled_down: {
    en: 'Empty cells of "{column}" repeat the value above them, as merged cells do.',
    id: 'Sel kosong pada "{column}" mengulang nilai di atasnya, seperti sel gabungan.',
  },
  row_without_amounts: {
    en: 'The row has no amount and was not read.',
    id: 'Baris ini tidak berisi tarif dan tidak dibaca.',
  },
  read_as_flat: {
    en: '{road} has one flat fare, so this amount applies between any of its gates.',
    id: '{road} bertarif merata, jadi tarif ini berlaku antara semua gerbangnya.',
  },
  gate_on_other_road: {
    en: '"{name}" was read as the gate on the adjoining road {road}.',
    id: '"{name}" dibaca sebagai gerbang di ruas sambungan {road}.',
  },
  longer_costs_less: {
    en: '{trip} ({amount}) is longer than {shorterTrip} ({shorterAmount}) but costs less, in class {class}.',
    id: '{trip} ({amount}) lebih jauh daripada {shorterTrip} ({shorterAmount}) tetapi lebih murah, Gol. {class}.',
  },
  directions_differ: {
    en: '{trip} costs {amount} but the opposite direction costs {reverseAmount}, in class {class}.',
    id: '{trip} bertarif {amount} tetapi arah sebaliknya {reverseAmount}, Gol. {class}.',
  },
  large_change: {
    en: '{trip} changes by more than 50%, from {previousAmount} to {amount}, in class {class}.',
    id: '{trip} berubah lebih dari 50%, dari {previousAmount} menjadi {amount}, Gol. {class}.',
  },
  heavier_costs_less: {
    en: '{trip} costs less in class {class} ({amount}) than in class {lighterClass} ({lighterAmount}).',
    id: '{trip} lebih murah untuk Gol. {class} ({amount}) daripada Gol. {lighterClass} ({lighterAmount}).',
  },
  class_omitted: {
    en: '{trip} has no new amount for class {class}, so the earlier amount still applies there.',
    id: '{trip} tidak memiliki tarif baru untuk Gol. {class}, jadi tarif sebelumnya tetap berlaku.',
  },
  pairs_omitted: {
    en: '{road}: gate pairs that are not in this version and keep their earlier tariff: {count}.',
    id: '{road}: {count} pasangan gerbang tidak ada dalam versi ini dan tetap memakai tarif sebelumnya.',
  },
  equal_pairs_omitted: {
    en: '{road}: gate pairs that are not in the file but cost the same as a pair that changes: {count}. If the road charges by zone, let them follow (--fill-omitted).',
    id: '{road}: {count} pasangan gerbang tidak ada dalam berkas, tetapi bertarif sama dengan pasangan yang berubah. Jika ruas bertarif per wilayah, ikutkan pasangan itu (--fill-omitted).',
  },
  one_direction: {
    en: '{road}: gate pairs given in one direction only: {count}. The opposite direction stays as it is, unless you choose same both ways (--same-both-ways).',
    id: '{road}: {count} pasangan gerbang hanya diberikan satu arah. Arah sebaliknya tidak berubah, kecuali Anda memilih sama dua arah (--same-both-ways).',
  },
};
