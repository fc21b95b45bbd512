import { defineMessages } from '../defineMessages';

/** `sources` summarises docs/sources.md: change them together. */
export const about = defineMessages({
  id: {
    version: 'Versi {{version}}',
    savedData: 'Data tol di ponsel ini',
    roadCount_one: '{{count}} ruas',
    roadCount_other: '{{count}} ruas',
    updatedAt: 'diperbarui {{time}}',
    privacyHeading: 'Yang disimpan dan dikirim',
    privacy: {
      account: {
        title: 'Tanpa akun, tanpa analitik',
        text: 'Lajur tidak meminta nama dan tidak melacak pemakaian Anda.',
      },
      stored: {
        title: 'Disimpan di ponsel',
        text: 'Salinan data tol, perjalanan tersimpan, ruas favorit, serta pengaduan dan fotonya.',
      },
      sent: {
        title: 'Dikirim hanya saat Anda menekan Kirim',
        text: 'Isi pengaduan, foto, dan nomor kontak bila diisi, untuk operator ruas itu. Semuanya dihapus dari server saat Anda menariknya, atau {{retentionDays}} hari setelah ditutup.',
      },
      location: {
        title: 'Lokasi tetap di ponsel',
        text: 'Dipakai hanya saat Lajur terbuka, untuk mencari ruas, KM, dan rest area terdekat.',
      },
      requests: {
        title: 'Saat memuat data',
        text: 'Server Lajur menerima alamat IP Anda dan ruas yang cuacanya dimuat. Peta dimuat dari Google atau Apple, berita dari situs penerbitnya.',
      },
    },
    sourcesHeading: 'Sumber data',
    sources: {
      roads: {
        title: 'Ruas, operator, dan call center',
        text: 'Badan Pengatur Jalan Tol (BPJT), November 2026',
      },
      javaFares: { title: 'Tarif di Jawa', text: 'BPJT, keputusan tarif November 2021–Desember 2025' },
      pressFares: {
        title: 'Tarif dari pemberitaan',
        text: 'Batang–Semarang: Republika, Maret 2026. Bakauheni–Terbanggi Besar: Suara Lampung dan Kupastuntas, November 2025. Bali Mandara: Okezone, April 2024.',
      },
      gates: {
        title: 'Gerbang tol dan KM',
        text: 'BPJT (tanpa tanggal); Kementerian Pekerjaan Umum, 2022–2023',
      },
      restAreas: { title: 'Rest area', text: 'Kementerian Pekerjaan Umum, 2022; daftar SPKLU publik, 2026' },
      feeds: {
        title: 'Kondisi terkini dan berita',
        text: 'Petugas operator tol dan Lajur. Waktunya tertera di tiap laporan.',
      },
      weather: { title: 'Cuaca', text: 'BMKG atau sumber lain yang tertera di bawah prakiraan.' },
    },
    disclaimer:
      'Petugas dapat memperbarui data setelah tanggal di atas. Tarif adalah perkiraan: yang berlaku adalah tarif di gerbang, rambu, dan arahan petugas. Jangan memakai ponsel sambil mengemudi.',
  },
  en: {
    version: 'Version {{version}}',
    savedData: 'Toll data on this phone',
    roadCount_one: '{{count}} road',
    roadCount_other: '{{count}} roads',
    updatedAt: 'updated {{time}}',
    privacyHeading: 'What is stored and sent',
    privacy: {
      account: {
        title: 'No account, no analytics',
        text: 'Lajur does not ask your name or track how you use it.',
      },
      stored: {
        title: 'Stored on your phone',
        text: 'A copy of the toll data, your saved trips and starred roads, and your complaints with their photos.',
      },
      sent: {
        title: 'Sent only when you tap Send',
        text: 'A complaint, its photos and any contact number go to that road’s operator. They are erased from the server when you withdraw it, or {{retentionDays}} days after it is closed.',
      },
      location: {
        title: 'Your location stays on your phone',
        text: 'It is used only while Lajur is open, to find your road, KM and nearest rest areas.',
      },
      requests: {
        title: 'When data loads',
        text: 'Lajur’s server receives your IP address and the roads whose weather is loaded. The map comes from Google or Apple, and articles from their publishers’ sites.',
      },
    },
    sourcesHeading: 'Data sources',
    sources: {
      roads: {
        title: 'Roads, operators and call centres',
        text: 'BPJT, the toll road regulator, November 2026',
      },
      javaFares: { title: 'Fares in Java', text: 'BPJT, decrees of November 2021 to December 2025' },
      pressFares: {
        title: 'Fares from the press',
        text: 'Batang–Semarang: Republika, March 2026. Bakauheni–Terbanggi Besar: Suara Lampung and Kupastuntas, November 2025. Bali Mandara: Okezone, April 2024.',
      },
      gates: { title: 'Toll gates and KM', text: 'BPJT (undated); Ministry of Public Works, 2022 and 2023' },
      restAreas: {
        title: 'Rest areas',
        text: 'Ministry of Public Works, 2022; a public list of chargers, 2026',
      },
      feeds: {
        title: 'Live conditions and news',
        text: 'Staff of the operators and Lajur. Each item shows its time.',
      },
      weather: {
        title: 'Weather',
        text: 'BMKG, the weather agency, or the source named under the forecast.',
      },
    },
    disclaimer:
      'Staff may have updated the data since these dates. Fares are estimates: the fare at the gate, the signs and the officers come first. Do not use your phone while driving.',
  },
});
