/** One chip for each complaint category. */
import { complaintCategorySchema } from '@lajur/core/complaints';
import type { ComplaintCategory } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { CATEGORY_ICONS } from '@/constants/complaints';
import { FormField } from './FormField';

interface CategoryFieldProps {
  value: ComplaintCategory | null;
  error?: string;
  onChange: (category: ComplaintCategory) => void;
}

export function CategoryField({ value, error, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField name="category" error={error}>
      <View
        role="radiogroup"
        aria-label={t('complaintForm.labels.category')}
        className="flex-row flex-wrap gap-2"
      >
        {complaintCategorySchema.options.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={CATEGORY_ICONS[category]}
            label={t(`complaints.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
            className="max-w-full grow"
          />
        ))}
      </View>
    </FormField>
  );
}
