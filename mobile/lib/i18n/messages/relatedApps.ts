import { defineMessages } from '../defineMessages';

export const relatedApps = defineMessages({
  id: {
    view: 'Lihat di {{store}}',
    unavailable: 'Tidak tersedia di {{store}}',
    confirmTitle: 'Lihat {{app}} di {{store}}?',
    confirmMessage: 'Anda akan keluar dari Lajur. Aplikasi ini dikelola oleh penerbitnya sendiri.',
    confirm: 'Buka {{store}}',
    openFailed: '{{store}} tidak bisa dibuka di perangkat ini.',
    empty: 'Belum ada aplikasi terkait',
    emptyHint: 'Aplikasi dari operator tol muncul di sini. Buka lagi nanti.',
  },
  en: {
    view: 'View in {{store}}',
    unavailable: 'Not available in {{store}}',
    confirmTitle: 'View {{app}} in {{store}}?',
    confirmMessage: 'You will leave Lajur. This app is run by its own publisher.',
    confirm: 'Open {{store}}',
    openFailed: '{{store}} cannot be opened on this device.',
    empty: 'No related apps yet',
    emptyHint: 'Apps from toll operators appear here. Check again later.',
  },
});
