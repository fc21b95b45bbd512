/** One chip for each complaint category. */
import { complaintCategorySchema } from '@lajur/core/complaints';
import type { ComplaintCategory } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { RadioChipGroup } from '@/components/ui/RadioChipGroup';
import { CATEGORY_ICONS } from '@/constants/complaints';
import { useTranslation } from '@/lib/i18n/useTranslation';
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
      <RadioChipGroup
        label={t('complaintForm.labels.category')}
        options={complaintCategorySchema.options.map((category) => ({
          value: category,
          label: t(`complaints.categories.${category}`),
          icon: CATEGORY_ICONS[category],
        }))}
        selectedValue={value}
        onSelect={onChange}
        chipClasses="max-w-full grow"
      />
    </FormField>
  );
}
