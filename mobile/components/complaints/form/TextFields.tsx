/** The three typed fields of the complaint form. */
import { COMPLAINT_LIMITS, countCharacters } from '@lajur/core/complaints';
import { formatKmRange } from '@lajur/core/formats';
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { getPhoneMask } from '@/lib/complaints/phoneMask';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { TextField } from './TextField';

/** Far above the valid lengths, so that a long paste gets an error and is not truncated. They bound the stored row. */
const MAX_INPUT_LENGTHS = { singleLine: 60, multiline: 10_000 };

interface TextValueProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function KmField({ road, ...props }: TextValueProps & { road?: Road }): ReactElement {
  const { t, language } = useTranslation();
  const hint =
    road?.kmStart === undefined || road.kmEnd === undefined
      ? undefined
      : t('complaintForm.kmRange', { range: formatKmRange(road.kmStart, road.kmEnd, language) });
  return (
    <TextField
      {...props}
      name="kmMarker"
      isOptional
      hint={hint}
      placeholder={t('complaintForm.kmPlaceholder')}
      // The decimal keypads have no plus sign for `57+200`.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_INPUT_LENGTHS.singleLine}
    />
  );
}

export function DescriptionField(props: TextValueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      name="description"
      hint={t('complaintForm.descriptionHint', COMPLAINT_LIMITS)}
      counter={`${countCharacters(props.value)}/${COMPLAINT_LIMITS.maxDescriptionLength}`}
      placeholder={t('complaintForm.descriptionPlaceholder')}
      multiline
      textAlignVertical="top"
      maxLength={MAX_INPUT_LENGTHS.multiline}
    />
  );
}

export function PhoneField({ value, error, onChangeText }: TextValueProps): ReactElement {
  const { t } = useTranslation();
  const maskedProps = useMaskedInputProps({
    value,
    mask: getPhoneMask,
    onChangeText: (maskedText) => onChangeText(maskedText),
  });
  return (
    <TextField
      {...maskedProps}
      name="contactPhone"
      isOptional
      error={error}
      hint={t('complaintForm.phoneHint')}
      placeholder={t('complaintForm.phonePlaceholder')}
      keyboardType="phone-pad"
      autoComplete="tel"
      enterKeyHint="done"
      maxLength={MAX_INPUT_LENGTHS.singleLine}
    />
  );
}
