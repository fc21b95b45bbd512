/** Text of the sign-in and password pages. */
import { defineMessages } from '@/lib/i18n/defineMessages';

export const signInMessages = defineMessages({
  id: {
    title: 'Masuk',
    description: 'Terbitkan tarif dan kondisi jalan tol, dan jawab pengaduan pengguna jalan.',
    email: 'Email',
    password: 'Kata sandi',
    help: 'Belum punya akun atau lupa kata sandi? Hubungi administrator Anda.',
    rejected: 'Email atau kata sandi salah, atau akun ini dinonaktifkan.',
    rateLimited: (minutes: number): string => `Terlalu banyak percobaan. Coba lagi dalam ${minutes} menit.`,
  },
  en: {
    title: 'Sign in',
    description: 'Publish toll tariffs and road conditions, and answer drivers’ complaints.',
    email: 'Email',
    password: 'Password',
    help: 'No account yet, or forgot your password? Ask your administrator.',
    rejected: 'The email or password is wrong, or this account is disabled.',
    rateLimited: (minutes) => `Too many attempts. Try again in ${minutes} minutes.`,
  },
});

export const passwordMessages = defineMessages({
  id: {
    title: 'Ganti kata sandi',
    description: 'Setelah diganti, akun Anda keluar dari semua perangkat lain.',
    currentPassword: 'Kata sandi saat ini',
    newPassword: 'Kata sandi baru',
    confirmation: 'Ulangi kata sandi baru',
    lengthHint: (min: number): string => `Minimal ${min} karakter.`,
    invalidLength: (min: number, max: number): string => `Gunakan ${min} sampai ${max} karakter.`,
    mismatch: 'Tidak sama dengan kata sandi baru.',
    rejected: 'Kata sandi salah.',
    changed: 'Kata sandi sudah diganti.',
  },
  en: {
    title: 'Change password',
    description: 'Changing it signs you out on every other device.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    confirmation: 'Repeat the new password',
    lengthHint: (min) => `At least ${min} characters.`,
    invalidLength: (min, max) => `Use ${min} to ${max} characters.`,
    mismatch: 'This differs from the new password.',
    rejected: 'The password is wrong.',
    changed: 'Password changed.',
  },
});
