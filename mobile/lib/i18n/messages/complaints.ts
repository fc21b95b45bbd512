import { ENUM_LABELS } from '@lajur/core/labels';
import { defineMessages } from '../defineMessages';

export const complaints = defineMessages({
  id: {
    title: 'Pengaduan',
    detailTitle: 'Pengaduan',
    create: 'Buat pengaduan',
    empty: 'Belum ada pengaduan',
    emptyHint:
      'Laporkan masalah langsung ke operator tol. Tanpa akun, dan bisa ditulis saat tidak ada sinyal.',
    missing: 'Pengaduan ini tidak ada di ponsel Anda',
    showList: 'Lihat semua pengaduan',
    untitled: 'Tanpa kategori',
    noRoad: 'Ruas belum dipilih',
    unknownRoad: 'Ruas tidak dikenal',
    reference: 'No. {{reference}}',
    newReply: 'Jawaban baru',
    photoCount_one: '{{count}} foto',
    photoCount_other: '{{count}} foto',
    photo: 'Foto {{number}}',
    reply: 'Jawaban operator',
    awaitingReply: 'Belum ada jawaban. Jawaban operator akan muncul di sini.',
    history: 'Riwayat',
    edit: 'Ubah',
    send: 'Kirim',
    retry: 'Kirim ulang',
    statuses: {
      draft: 'Draf',
      queued: 'Dalam antrean',
      failed: 'Gagal terkirim',
      sent: 'Terkirim',
      in_review: 'Sedang ditinjau',
      answered: 'Dijawab',
      closed: 'Selesai',
    },
    categories: ENUM_LABELS.id.complaintCategory,
    delivery: {
      draft: 'Belum dikirim. Draf ini hanya ada di ponsel Anda.',
      offline: 'Tersimpan di ponsel. Dikirim otomatis begitu ada sinyal dan Lajur terbuka.',
      sending: 'Sedang dikirim…',
      retrying: 'Percobaan {{attempt}} dari {{total}} gagal. Sebentar lagi dicoba lagi otomatis.',
    },
    failures: {
      unreachable:
        'Layanan tidak bisa dihubungi. Pengaduan Anda tetap tersimpan; kirim ulang saat sinyal lebih baik.',
      rate_limited: 'Layanan sedang sibuk. Pengaduan Anda tetap tersimpan; kirim ulang semenit lagi.',
      complaints_disabled:
        'Operator ruas ini kini hanya menerima pengaduan lewat call center. Tulisan Anda tetap tersimpan.',
      withdrawn: 'Pengaduan ini sudah ditarik atau dihapus dari layanan, jadi tidak bisa dikirim ulang.',
      refused: 'Pengaduan ini belum bisa diterima. Tulisan Anda tetap tersimpan; periksa, lalu kirim ulang.',
    },
    results: {
      sent: 'Pengaduan terkirim',
      failed: 'Ada pengaduan yang gagal terkirim. Isinya tetap tersimpan.',
      deleted: 'Pengaduan dihapus',
      withdrawn: 'Pengaduan dihapus dan ditarik dari operator',
      withdrawal_failed: 'Terhapus dari ponsel, tetapi gagal ditarik. Operator masih menyimpannya.',
      withdrawal_unconfirmed:
        'Terhapus dari ponsel, tetapi gagal ditarik. Operator mungkin sudah menerimanya.',
    },
    deletion: {
      title: 'Hapus pengaduan ini?',
      confirm: 'Hapus pengaduan',
      local: 'Tulisan dan fotonya dihapus dari ponsel ini, dan tidak bisa dikembalikan.',
      remote:
        'Pengaduan dihapus dari ponsel ini dan ditarik dari operator, beserta foto dan nomor telepon Anda.',
      offline:
        'Sedang tidak ada sinyal. Jika dihapus sekarang, salinan yang sudah diterima operator tidak ikut ditarik.',
    },
    call: {
      title: 'Hubungi langsung',
      contact: 'Hubungi {{label}}',
      now: 'Telepon sekarang: {{number}}',
      urgent:
        'Ada bahaya atau kendaraan Anda rusak? Telepon dulu. Pengaduan ini bukan panggilan darurat dan bukan klaim ganti rugi.',
      only: '{{operator}} tidak menerima pengaduan lewat aplikasi. Silakan hubungi call center.',
      noNumber: 'Belum ada nomor untuk ruas ini',
      showAll: 'Lihat semua call center',
      hint: 'Sebutkan nomor pengaduan {{reference}}.',
    },
  },
  en: {
    title: 'Complaints',
    detailTitle: 'Complaint',
    create: 'New complaint',
    empty: 'No complaints yet',
    emptyHint:
      'Report a problem straight to the road’s operator. You need no account, and can write with no signal.',
    missing: 'This complaint is not on your phone',
    showList: 'Show all complaints',
    untitled: 'No category',
    noRoad: 'No road chosen',
    unknownRoad: 'Unknown road',
    reference: 'No. {{reference}}',
    newReply: 'New reply',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    photo: 'Photo {{number}}',
    reply: 'Operator’s reply',
    awaitingReply: 'No reply yet. It will appear here.',
    history: 'History',
    edit: 'Edit',
    send: 'Send',
    retry: 'Retry',
    statuses: {
      draft: 'Draft',
      queued: 'Queued',
      failed: 'Failed',
      sent: 'Sent',
      in_review: 'In review',
      answered: 'Answered',
      closed: 'Closed',
    },
    categories: ENUM_LABELS.en.complaintCategory,
    delivery: {
      draft: 'Not sent yet. This draft is only on your phone.',
      offline: 'Saved on your phone. It is sent by itself once you have signal and Lajur is open.',
      sending: 'Sending…',
      retrying: 'Try {{attempt}} of {{total}} failed. Lajur will try again shortly.',
    },
    failures: {
      unreachable:
        'The service could not be reached. Your complaint is saved; retry when the signal is better.',
      rate_limited: 'The service is busy. Your complaint is saved; retry in a minute.',
      complaints_disabled:
        'This road’s operator now takes complaints only through its call centre. Your text is saved.',
      withdrawn: 'This complaint was withdrawn or erased from the service, so it cannot be sent again.',
      refused: 'This complaint could not be accepted. Your text is saved; check it and send it again.',
    },
    results: {
      sent: 'Complaint sent',
      failed: 'A complaint could not be sent. It is still saved.',
      deleted: 'Complaint deleted',
      withdrawn: 'Complaint deleted and withdrawn from the operator',
      withdrawal_failed: 'Deleted from your phone, but not withdrawn. The operator still has it.',
      withdrawal_unconfirmed:
        'Deleted from your phone, but not withdrawn. The operator may have received it.',
    },
    deletion: {
      title: 'Delete this complaint?',
      confirm: 'Delete complaint',
      local: 'Its text and photos are removed from this phone. This cannot be undone.',
      remote:
        'It is removed from this phone and withdrawn from the operator, with your photos and phone number.',
      offline:
        'You have no signal. If you delete it now, a copy that has reached the operator is not withdrawn.',
    },
    call: {
      title: 'Call directly',
      contact: 'Call {{label}}',
      now: 'Call now: {{number}}',
      urgent:
        'Is anyone in danger, or your vehicle damaged? Call first. A complaint is not an emergency call or a damage claim.',
      only: '{{operator}} does not take complaints through the app. Please use the call centre.',
      noNumber: 'No number is listed for this road',
      showAll: 'Show all call centres',
      hint: 'Quote complaint number {{reference}}.',
    },
  },
});
