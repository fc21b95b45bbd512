import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  id: {
    title: 'Peta',
    routeTitle: 'Rute di Peta',
    incidentTitle: 'Lokasi Kejadian',
    layer: { gate: 'Gerbang', restArea: 'Rest area', incident: 'Kejadian' },
    cluster: {
      gate: '{{count}} gerbang tol, perbesar',
      restArea: '{{count}} rest area, perbesar',
      incident: '{{count}} kejadian, perbesar',
    },
    pin: {
      gate: 'Gerbang tol {{name}}',
      entry: 'Masuk di {{name}}',
      exit: 'Keluar di {{name}}',
      restArea: '{{name}}',
      incident: 'Kejadian di {{name}}',
    },
    locate: 'Posisi saya',
    reset: 'Tampilkan seluruhnya',
    unavailable: 'Peta tidak tersedia di versi aplikasi ini.',
    noPosition: 'Lokasinya belum tercatat, jadi belum bisa digambar di peta.',
    routeNotFound: 'Rute ini tidak ditemukan',
    incidentEnded: 'Laporan ini sudah berakhir',
  },
  en: {
    title: 'Map',
    routeTitle: 'Route Map',
    incidentTitle: 'Incident Location',
    layer: { gate: 'Gates', restArea: 'Rest areas', incident: 'Incidents' },
    cluster: {
      gate: '{{count}} toll gates, zoom in',
      restArea: '{{count}} rest areas, zoom in',
      incident: '{{count}} incidents, zoom in',
    },
    pin: {
      gate: '{{name}} toll gate',
      entry: 'Enter at {{name}}',
      exit: 'Exit at {{name}}',
      restArea: '{{name}}',
      incident: 'Incident on {{name}}',
    },
    locate: 'My position',
    reset: 'Reset to the full view',
    unavailable: 'The map is not available in this build of the app.',
    noPosition: 'Its position is not recorded yet, so it cannot be drawn on the map.',
    routeNotFound: 'This route was not found',
    incidentEnded: 'This report has ended',
  },
});
