/** Text of the change log. */
import { defineMessages } from '@/lib/i18n/defineMessages';

export const logMessages = defineMessages({
  id: {
    title: 'Riwayat perubahan',
    description: 'Siapa mengubah apa, mulai dari yang terbaru.',
    empty: 'Belum ada perubahan',
    emptyHelp: 'Setiap penerbitan, jawaban pengaduan, dan perubahan akun akan tercatat di sini.',
    actions: { added: 'Ditambah', changed: 'Diubah', removed: 'Dihapus' },
    older: 'Lebih lama',
    newest: 'Ke yang terbaru',
    labels: {
      fromGateId: 'Gerbang masuk',
      toGateId: 'Gerbang keluar',
      class: 'Golongan',
      amountIdr: 'Tarif',
      effectiveFrom: 'Berlaku mulai',
      approximate: 'Perkiraan',
      email: 'Email',
      role: 'Peran',
      isDisabled: 'Nonaktif',
      isPasswordReset: 'Kata sandi diatur ulang',
    },
    roles: {
      administrator: 'Administrator',
      staff: 'Petugas',
    },
  },
  en: {
    title: 'Change log',
    description: 'Who changed what, newest first.',
    empty: 'No changes yet',
    emptyHelp: 'Every publish, complaint reply and account change will be recorded here.',
    actions: { added: 'Added', changed: 'Changed', removed: 'Removed' },
    older: 'Older',
    newest: 'Back to the newest',
    labels: {
      fromGateId: 'Entry gate',
      toGateId: 'Exit gate',
      class: 'Class',
      amountIdr: 'Amount',
      effectiveFrom: 'Effective from',
      approximate: 'Approximate',
      email: 'Email',
      role: 'Role',
      isDisabled: 'Disabled',
      isPasswordReset: 'Password reset',
    },
    roles: {
      administrator: 'Administrator',
      staff: 'Staff',
    },
  },
});
