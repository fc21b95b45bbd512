/** A labelled text input. */
import { clsx } from 'clsx';
import { use, useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { FormField } from './FormField';
import type { FormFieldProps } from './FormField';
import { FieldRegistryContext } from './FormScrollView';

export function TextField(props: FormFieldProps & TextInputProps): ReactElement {
  const { name, isOptional, hint, error, counter, ...inputProps } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const registry = use(FieldRegistryContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-line';

  return (
    <FormField name={name} isOptional={isOptional} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={t(`complaintForm.labels.${name}`)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setIsFocused(true);
          registry?.setFocusedField(name);
        }}
        onBlur={() => {
          setIsFocused(false);
          registry?.clearFocusedField(name);
        }}
        className={clsx(
          'rounded-card border bg-card px-3.5 py-3 font-regular text-[16px] text-foreground',
          // A multiline input scrolls inside a fixed height, so its cursor stays above the keyboard.
          inputProps.multiline ? 'h-40' : 'min-h-[52px]',
          error ? 'border-danger' : validBorderClass,
        )}
        {...inputProps}
      />
    </FormField>
  );
}
