/** A form control with its label above, and its error or hint below. */
import { use } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { complaintForm } from '@/lib/i18n/messages';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { FieldRegistryContext } from './FormScrollView';

export interface FormFieldProps {
  name: keyof typeof complaintForm.id.labels;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a character count. */
  counter?: string;
}

export function FormField(props: PropsWithChildren<FormFieldProps>): ReactElement {
  const { name, isOptional, hint, error, counter, children } = props;
  const { t } = useTranslation();
  const registry = use(FieldRegistryContext);
  return (
    <View ref={(view) => registry?.setFieldView(name, view)} collapsable={false} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t(`complaintForm.labels.${name}`)}</Text>
        <Text variant="caption" tone="muted" tabular>
          {isOptional ? t('complaintForm.optional') : counter}
        </Text>
      </View>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
