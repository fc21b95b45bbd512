import { defineMessages } from '../defineMessages';

export const roads = defineMessages({
  id: {
    listTitle: 'Daftar Ruas',
    detailTitle: 'Ruas Tol',
    status: { operating: 'Beroperasi', partial: 'Sebagian', construction: 'Konstruksi' },
    length: 'Panjang',
    gates: 'Gerbang',
    restAreas: 'Rest area',
    callCentre: 'Call center',
    call: 'Hubungi {{label}}, {{number}}',
    noNumber: 'Nomor call center ruas ini belum tercatat.',
    stops: 'Gerbang dan rest area',
    gate: 'Gerbang tol',
    navigateTo: 'Navigasi ke {{name}}',
    noStops: 'Gerbang dan rest area ruas ini belum tercatat.',
    approximateLine: 'Garis ruas ini di peta adalah perkiraan, ditarik melalui gerbang dan rest areanya.',
    notFound: 'Ruas ini sudah tidak terdaftar',
  },
  en: {
    listTitle: 'Road List',
    detailTitle: 'Toll Road',
    status: { operating: 'Operating', partial: 'Partly open', construction: 'Construction' },
    length: 'Length',
    gates: 'Gates',
    restAreas: 'Rest areas',
    callCentre: 'Call centre',
    call: 'Call {{label}}, {{number}}',
    noNumber: 'No call centre number is recorded for this road.',
    stops: 'Gates and rest areas',
    gate: 'Toll gate',
    navigateTo: 'Navigate to {{name}}',
    noStops: 'No gates or rest areas are recorded for this road.',
    approximateLine:
      'This road’s line on the map is approximate: it is drawn through its gates and rest areas.',
    notFound: 'This road is no longer listed',
  },
});
