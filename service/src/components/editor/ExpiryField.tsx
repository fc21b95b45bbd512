/** How long a live item is shown: some hours, until a chosen time, or until it is ended. */
import type { TimeZone } from '@lajur/core/schemas';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ChipsField } from '@/components/forms/ChoiceFields';
import { TextField } from '@/components/forms/Fields';
import type { FieldProps } from '@/components/forms/Fields';
import { useMessages } from '@/components/layout/LanguageProvider';
import { EXPIRY_HOURS } from '@/lib/editor/liveDefaults';
import { editorMessages } from './messages';

interface ExpiryFieldProps extends FieldProps {
  defaultValues: string[];
  timeZone: TimeZone;
}

export function ExpiryField({ name, label, defaultValues, timeZone }: ExpiryFieldProps): ReactNode {
  const messages = useMessages(editorMessages);
  const [defaultChoice, defaultTime] = defaultValues;
  const [choice, setChoice] = useState(defaultChoice);
  const options = [
    ...EXPIRY_HOURS.map((hours) => ({ value: String(hours), label: messages.hours(hours) })),
    { value: 'custom', label: messages.customExpiry },
    { value: 'never', label: messages.noExpiry },
  ];
  return (
    <>
      <ChipsField
        {...{ name, label, options, defaultValues }}
        type="radio"
        hidesError
        onChoose={setChoice}
        className="col-span-full"
      />
      {choice === 'custom' && (
        <TextField
          name={name}
          type="datetime-local"
          label={`${messages.endsAt} (${timeZone})`}
          defaultValue={defaultTime}
        />
      )}
    </>
  );
}
