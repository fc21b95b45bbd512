import { ENUM_LABELS } from '@lajur/core/labels';
import { defineMessages } from '../defineMessages';

export const live = defineMessages({
  id: {
    title: 'Kondisi Terkini',
    kinds: ENUM_LABELS.id.liveKind,
    severities: ENUM_LABELS.id.severity,
    unknownRoad: 'Ruas belum dimuat',
    notLoaded: 'Laporan belum dimuat',
    until: 'hingga {{time}}',
    showOnMap: 'Lihat di peta',
    filter: 'Filter ruas: {{road}}',
    reportCount_one: '{{count}} laporan',
    reportCount_other: '{{count}} laporan',
    noReportsAsOf: 'Tidak ada laporan per {{time}}',
    noReportsHint: 'Belum tentu semua kejadian sudah dilaporkan. Tetap ikuti rambu dan arahan petugas.',
    showAllRoads: 'Lihat semua ruas',
  },
  en: {
    title: 'Live Conditions',
    kinds: ENUM_LABELS.en.liveKind,
    severities: ENUM_LABELS.en.severity,
    unknownRoad: 'Road not loaded yet',
    notLoaded: 'Reports not loaded yet',
    until: 'until {{time}}',
    showOnMap: 'Show on map',
    filter: 'Filter by road: {{road}}',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    noReportsAsOf: 'No reports as of {{time}}',
    noReportsHint:
      'An incident may not have been reported yet. Follow the signs and the officers on the road.',
    showAllRoads: 'Show all roads',
  },
});
