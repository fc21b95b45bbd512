import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  id: {
    appName: 'Lajur',
    tagline: 'Info dan tarif jalan tol',
    sections: {
      fare: 'Tarif',
      restAreas: 'Rest Area',
      map: 'Peta',
      complaints: 'Pengaduan',
      live: 'Terkini',
      news: 'Berita',
      callCentre: 'Call Center',
      relatedApps: 'Aplikasi Terkait',
      weather: 'Cuaca',
    },
  },
  en: {
    appName: 'Lajur',
    tagline: 'Toll road info and fares',
    sections: {
      fare: 'Fare',
      restAreas: 'Rest Areas',
      map: 'Map',
      complaints: 'Complaints',
      live: 'Live',
      news: 'News',
      callCentre: 'Call Centre',
      relatedApps: 'Related Apps',
      weather: 'Weather',
    },
  },
});
