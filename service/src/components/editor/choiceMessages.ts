/** The label of each value of a field with fixed choices. A value without one is shown as it is. */
import { ENUM_LABELS } from '@lajur/core/labels';
import { defineMessages } from '@/lib/i18n/defineMessages';
import type { Language } from '@lajur/core/formats';

const choiceMessages = defineMessages({
  id: {
    status: { operating: 'Beroperasi', partial: 'Beroperasi sebagian', construction: 'Konstruksi' },
    system: { open: 'Terbuka', closed: 'Tertutup' },
    placement: { mainline: 'Jalur utama', ramp: 'Ramp', junction: 'Simpang atau batas ruas' },
    type: { A: 'Tipe A', B: 'Tipe B', C: 'Tipe C', unknown: 'Belum diketahui' },
    direction: { A: 'Jalur A', B: 'Jalur B', both: 'Kedua arah' },
    facilities: ENUM_LABELS.id.facility,
    kind: ENUM_LABELS.id.liveKind,
    severity: ENUM_LABELS.id.severity,
    condition: ENUM_LABELS.id.weatherCondition,
  },
  en: {
    status: { operating: 'Operating', partial: 'Partly open', construction: 'Under construction' },
    system: { open: 'Open system', closed: 'Closed system' },
    placement: { mainline: 'Mainline', ramp: 'Ramp', junction: 'Junction or boundary' },
    type: { A: 'Type A', B: 'Type B', C: 'Type C', unknown: 'Not known' },
    direction: { A: 'Carriageway A', B: 'Carriageway B', both: 'Both directions' },
    facilities: ENUM_LABELS.en.facility,
    kind: ENUM_LABELS.en.liveKind,
    severity: ENUM_LABELS.en.severity,
    condition: ENUM_LABELS.en.weatherCondition,
  },
});

export function getChoiceLabel(fieldName: string, value: string, language: Language): string {
  const labels: Record<string, Record<string, string>> = choiceMessages[language];
  return labels[fieldName]?.[value] ?? value;
}
