/** Text that several sections share. */
import { defineMessages } from './defineMessages';

export const commonMessages = defineMessages({
  id: {
    save: 'Simpan',
    cancel: 'Batal',
    search: 'Cari',
    choose: 'Pilih…',
    optional: 'opsional',
    yes: 'Ya',
    no: 'Tidak',
    notification: 'Pemberitahuan',
    pages: 'Halaman',
    previousPage: 'Halaman sebelumnya',
    nextPage: 'Halaman berikutnya',
    pageOf: (pageNumber: number, pageCount: number): string => `Halaman ${pageNumber} dari ${pageCount}`,
    andMore: (count: number): string => `dan ${count} lainnya`,
    checkFields: 'Belum tersimpan. Periksa isian yang ditandai.',
    forbidden: 'Akun Anda tidak punya akses ke data ini.',
    outsideScope: 'Perubahan ini menyangkut ruas operator lain. Minta petugas nasional untuk menerbitkannya.',
    signedOut: 'Sesi Anda sudah berakhir. Isian Anda masih ada: masuk lagi, lalu ulangi dari halaman ini.',
    signInAgain: 'Masuk di tab baru',
    requestFailed: 'Server tidak menjawab. Isian Anda masih ada: periksa koneksi, lalu coba lagi.',
  },
  en: {
    save: 'Save',
    cancel: 'Cancel',
    search: 'Search',
    choose: 'Choose…',
    optional: 'optional',
    yes: 'Yes',
    no: 'No',
    notification: 'Notification',
    pages: 'Pages',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    pageOf: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    andMore: (count) => `and ${count} more`,
    checkFields: 'Not saved yet. Check the marked fields.',
    forbidden: 'Your account has no access to this record.',
    outsideScope: 'This change affects another operator’s roads. Ask national staff to publish it.',
    signedOut:
      'Your session has ended. What you typed is still here: sign in again, then retry on this page.',
    signInAgain: 'Sign in in a new tab',
    requestFailed:
      'The server did not answer. What you typed is still here: check the connection and try again.',
  },
});
