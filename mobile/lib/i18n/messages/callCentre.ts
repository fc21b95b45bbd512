import { defineMessages } from '../defineMessages';

export const callCentre = defineMessages({
  id: {
    search: 'Cari ruas, operator, atau nomor',
    currentRoad: 'Ruas yang Anda lalui',
    readOut: 'Sebutkan posisi Anda: {{position}}.',
    readOutLikely: 'Anda kemungkinan di {{position}}. Cocokkan dengan patok KM terdekat.',
    emergency: 'Nomor darurat',
    services: { police: 'Polisi', ambulance: 'Ambulans', rescue: 'Basarnas' },
    directory: 'Ruas dan operator',
    noMatch: 'Ruas atau operator tidak ditemukan',
    empty: 'Belum ada nomor operator',
    emptyHint: 'Lihat nomor di rambu tepi jalan atau di struk tol.',
  },
  en: {
    search: 'Search roads, operators or numbers',
    currentRoad: 'The road you are on',
    readOut: 'Tell them where you are: {{position}}.',
    readOutLikely: 'You are probably on {{position}}. Check it against the nearest KM plate.',
    emergency: 'Emergency numbers',
    services: { police: 'Police', ambulance: 'Ambulance', rescue: 'Rescue' },
    directory: 'Roads and operators',
    noMatch: 'No road or operator found',
    empty: 'No operator numbers yet',
    emptyHint: 'Look for the number on a roadside sign or your toll receipt.',
  },
});
