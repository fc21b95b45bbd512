import { defineMessages } from '../defineMessages';

export const more = defineMessages({
  id: {
    groups: { travel: 'Di perjalanan', help: 'Bantuan', information: 'Informasi' },
    links: {
      restAreas: { title: 'Rest Area', hint: 'SPBU, SPKLU, masjid, dan makanan' },
      weather: { title: 'Cuaca', hint: 'Prakiraan 24 jam per ruas' },
      roads: { title: 'Ruas Tol', hint: 'Operator, gerbang, dan status' },
      savedTrips: { title: 'Perjalanan Tersimpan', hint: 'Cek ulang tarif rute langganan' },
      callCentre: { title: 'Call Center', hint: 'Operator tol dan nomor darurat' },
      complaints: { title: 'Pengaduan', hint: 'Kirim dan pantau keluhan Anda' },
      news: { title: 'Berita', hint: 'Kabar terbaru jalan tol' },
      relatedApps: { title: 'Aplikasi Terkait', hint: 'Dari operator dan regulator' },
      about: { title: 'Tentang Lajur', hint: 'Versi, privasi, dan sumber data' },
    },
  },
  en: {
    groups: { travel: 'On the road', help: 'Help', information: 'Information' },
    links: {
      restAreas: { title: 'Rest Areas', hint: 'Fuel, charging, mosques and food' },
      weather: { title: 'Weather', hint: '24-hour forecast for each road' },
      roads: { title: 'Toll Roads', hint: 'Operators, gates and status' },
      savedTrips: { title: 'Saved Trips', hint: 'Check a regular trip’s fare again' },
      callCentre: { title: 'Call Centre', hint: 'Operators and emergency numbers' },
      complaints: { title: 'Complaints', hint: 'Send a complaint and follow it' },
      news: { title: 'News', hint: 'The latest on toll roads' },
      relatedApps: { title: 'Related Apps', hint: 'From operators and the regulator' },
      about: { title: 'About Lajur', hint: 'Version, privacy and data sources' },
    },
  },
});
