import { defineMessages } from '../defineMessages';

export const news = defineMessages({
  id: {
    empty: 'Belum ada berita',
    emptyHint: 'Berita baru muncul di sini. Buka lagi nanti.',
    offline: 'Artikel lengkap perlu sinyal. Yang tersimpan hanya ringkasannya.',
    loadFailed: 'Artikel lengkap gagal dimuat.',
    unsafeUrl: 'Alamat artikel ini tidak aman, jadi tidak dibuka.',
    missing: 'Berita ini sudah tidak tersedia',
    showAll: 'Lihat berita lain',
    share: 'Bagikan berita',
    shareFailed: 'Berita gagal dibagikan.',
  },
  en: {
    empty: 'No news yet',
    emptyHint: 'New articles appear here. Check again later.',
    offline: 'The full article needs a signal. Only its summary is saved.',
    loadFailed: 'The full article could not be loaded.',
    unsafeUrl: 'This article’s address is not secure, so it was not opened.',
    missing: 'This article is no longer available',
    showAll: 'See other news',
    share: 'Share article',
    shareFailed: 'The article could not be shared.',
  },
});
