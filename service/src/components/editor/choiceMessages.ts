/** The label of each value of a field with fixed choices. A value without one is shown as it is. */
import { defineMessages } from '@/lib/i18n/defineMessages';
import type { Language } from '@lajur/core/formats';

const choiceMessages = defineMessages({
  id: {
    status: { operating: 'Beroperasi', partial: 'Beroperasi sebagian', construction: 'Konstruksi' },
    system: { open: 'Terbuka', closed: 'Tertutup' },
    placement: { mainline: 'Jalur utama', ramp: 'Ramp', junction: 'Simpang atau batas ruas' },
    type: { A: 'Tipe A', B: 'Tipe B', C: 'Tipe C', unknown: 'Belum diketahui' },
    direction: { A: 'Jalur A', B: 'Jalur B', both: 'Kedua arah' },
    facilities: {
      fuel: 'SPBU',
      ev_charging: 'SPKLU',
      mosque: 'Masjid',
      food: 'Makanan',
      toilets: 'Toilet',
      atm: 'ATM',
      workshop: 'Bengkel',
    },
    kind: {
      congestion: 'Kepadatan',
      accident: 'Kecelakaan',
      roadworks: 'Perbaikan jalan',
      contraflow: 'Contraflow',
      flooding: 'Banjir',
      closure: 'Penutupan',
    },
    severity: { info: 'Info', warning: 'Waspada', closure: 'Ditutup' },
    condition: {
      clear: 'Cerah',
      cloudy: 'Berawan',
      rain: 'Hujan',
      heavy_rain: 'Hujan lebat',
      storm: 'Hujan petir',
      fog: 'Kabut',
    },
  },
  en: {
    status: { operating: 'Operating', partial: 'Partly open', construction: 'Under construction' },
    system: { open: 'Open system', closed: 'Closed system' },
    placement: { mainline: 'Mainline', ramp: 'Ramp', junction: 'Junction or boundary' },
    type: { A: 'Type A', B: 'Type B', C: 'Type C', unknown: 'Not known' },
    direction: { A: 'Carriageway A', B: 'Carriageway B', both: 'Both directions' },
    facilities: {
      fuel: 'Fuel',
      ev_charging: 'EV charging',
      mosque: 'Mosque',
      food: 'Food',
      toilets: 'Toilets',
      atm: 'ATM',
      workshop: 'Workshop',
    },
    kind: {
      congestion: 'Congestion',
      accident: 'Accident',
      roadworks: 'Roadworks',
      contraflow: 'Contraflow',
      flooding: 'Flooding',
      closure: 'Closure',
    },
    severity: { info: 'Info', warning: 'Warning', closure: 'Closed' },
    condition: {
      clear: 'Clear',
      cloudy: 'Cloudy',
      rain: 'Rain',
      heavy_rain: 'Heavy rain',
      storm: 'Thunderstorm',
      fog: 'Fog',
    },
  },
});

export function getChoiceLabel(fieldName: string, value: string, language: Language): string {
  const labels: Record<string, Record<string, string>> = choiceMessages[language];
  return labels[fieldName]?.[value] ?? value;
}
