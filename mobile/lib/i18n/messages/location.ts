import { defineMessages } from '../defineMessages';

export const location = defineMessages({
  id: {
    status: {
      undetermined:
        'Izinkan lokasi untuk melihat rest area terdekat dan ruas yang sedang Anda lalui. Posisi Anda tidak dikirim ke mana pun.',
      denied: 'Lajur tidak diizinkan memakai lokasi Anda.',
      blocked: 'Izin lokasi untuk Lajur dimatikan di pengaturan ponsel.',
      disabled: 'Lokasi (GPS) di ponsel ini sedang mati.',
      searching: 'Mencari posisi Anda…',
      noFix: 'Belum ada sinyal GPS. Lajur masih terus mencari.',
    },
    action: {
      undetermined: 'Izinkan lokasi',
      denied: 'Aktifkan lokasi',
      blocked: 'Buka pengaturan',
      disabled: 'Buka pengaturan',
    },
    settingsHint: 'Aktifkan lokasi lewat pengaturan ponsel.',
    position: '{{road}}, sekitar KM {{km}}',
    likely: 'Kemungkinan di {{position}}',
    offRoad: 'Anda tidak sedang di jalan tol',
    offRoadHint: 'Ruas dan KM muncul di sini begitu Anda masuk tol.',
    whichRoad: 'Anda di ruas mana?',
    whichDirection: 'Ke arah mana?',
    swapDirection: 'Balik arah',
    side: 'jalur {{direction}}',
    bothSides: 'kedua arah',
  },
  en: {
    status: {
      undetermined:
        'Allow location to see the nearest rest areas and the road you are on. Your position never leaves your phone.',
      denied: 'Lajur is not allowed to use your location.',
      blocked: 'Location for Lajur is turned off in your phone’s settings.',
      disabled: 'Location (GPS) is turned off on this phone.',
      searching: 'Finding your position…',
      noFix: 'No GPS signal yet. Lajur is still looking.',
    },
    action: {
      undetermined: 'Allow location',
      denied: 'Turn on location',
      blocked: 'Open settings',
      disabled: 'Open settings',
    },
    settingsHint: 'Turn on location in your phone’s settings.',
    position: '{{road}}, about KM {{km}}',
    likely: 'Probably {{position}}',
    offRoad: 'You are not on a toll road',
    offRoadHint: 'The road and KM appear here once you enter one.',
    whichRoad: 'Which road are you on?',
    whichDirection: 'Which way are you going?',
    swapDirection: 'Reverse direction',
    side: 'side {{direction}}',
    bothSides: 'both directions',
  },
});
