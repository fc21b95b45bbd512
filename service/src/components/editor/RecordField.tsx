/** The control for one field of a record, chosen by the field's type. */
import { formatKmRange } from '@lajur/core/formats';
import type { Road } from '@lajur/core/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { CheckboxField, ChipsField } from '@/components/forms/ChoiceFields';
import { SelectField, TextareaField, TextField } from '@/components/forms/Fields';
import { useLanguage, useMessages } from '@/components/layout/LanguageProvider';
import type { SelectOption } from '@/components/ui/Input';
import type { EditorField, FieldType } from '@/lib/editor/fields';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { getChoiceLabel } from './choiceMessages';
import { ExpiryField } from './ExpiryField';
import { fieldMessages } from './fieldMessages';
import { editorMessages } from './messages';
import { ReferenceListField } from './ReferenceListField';

export type RoadSummary = Pick<Road, 'id' | 'timeZone' | 'kmStart' | 'kmEnd' | 'towardsA' | 'towardsB'>;

// A latitude keeps the full keyboard, because the decimal keypad of iOS has no minus sign.
const INPUT_PROPS: Partial<Record<FieldType, Pick<ComponentProps<'input'>, 'type' | 'inputMode'>>> = {
  phone: { type: 'tel' },
  url: { type: 'url' },
  decimal: { inputMode: 'decimal' },
  km: { inputMode: 'decimal' },
  longitude: { inputMode: 'decimal' },
};

interface RecordFieldProps {
  field: EditorField;
  defaultValues: string[];
  referenceOptions: SelectOption[] | undefined;
  /** The road that is selected in the form. */
  road: RoadSummary | undefined;
}

export function RecordField({ field, defaultValues, referenceOptions, road }: RecordFieldProps): ReactNode {
  const language = useLanguage();
  const messages = useMessages(editorMessages);
  const { labels, hints } = useMessages(fieldMessages);
  const { choose } = useMessages(commonMessages);
  const { name, type } = field;

  function toOption(value: string): SelectOption {
    const destination = name === 'direction' ? { A: road?.towardsA, B: road?.towardsB }[value] : undefined;
    return {
      value,
      label: destination
        ? `${value} · ${messages.towards(destination)}`
        : getChoiceLabel(name, value, language),
    };
  }

  function getHint(): string | undefined {
    if (name !== 'kmFrom' || road?.kmStart === undefined || road.kmEnd === undefined) return hints[name];
    return messages.roadRange(formatKmRange(road.kmStart, road.kmEnd, language));
  }

  const [defaultValue] = defaultValues;
  const timeZone = road?.timeZone ?? 'WIB';
  const options = referenceOptions ?? field.choices?.map(toOption) ?? [];
  const isOptional = Boolean(field.getBlankValue);
  const props = { name, label: labels[name], hint: getHint() };

  switch (type) {
    case 'boolean':
      return (
        <CheckboxField
          {...props}
          value="true"
          defaultChecked={defaultValue === 'true'}
          className="col-span-full"
        />
      );
    case 'radio':
    case 'checkboxes':
      return (
        <ChipsField
          {...props}
          type={type === 'radio' ? type : 'checkbox'}
          options={options}
          defaultValues={defaultValues}
          className="col-span-full"
        />
      );
    case 'select':
      return (
        <SelectField
          {...props}
          options={options}
          defaultValue={defaultValue}
          placeholder={isOptional ? messages.byKind : undefined}
        />
      );
    case 'reference':
      return <SelectField {...props} options={options} defaultValue={defaultValue} placeholder={choose} />;
    case 'references':
      return <ReferenceListField {...props} isOptional options={options} defaultValues={defaultValues} />;
    case 'expiry':
      return <ExpiryField {...props} defaultValues={defaultValues} timeZone={timeZone} />;
    case 'dateTime':
      return (
        <TextField
          {...props}
          type="datetime-local"
          label={`${props.label} (${timeZone})`}
          defaultValue={defaultValue}
        />
      );
    case 'longText':
    case 'lines':
    case 'kmBreaks':
      return (
        <TextareaField
          {...props}
          isOptional={isOptional}
          defaultValue={defaultValue}
          className={type === 'longText' ? 'col-span-full' : undefined}
        />
      );
    default:
      return (
        <TextField {...props} {...INPUT_PROPS[type]} isOptional={isOptional} defaultValue={defaultValue} />
      );
  }
}
