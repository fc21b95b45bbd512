'use client';
/** Labelled controls. Each shows the error that the surrounding `ActionForm` holds for its `name`. */
import { Label } from 'radix-ui';
import type { ComponentType, ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Input, Select, Textarea } from '@/components/ui/Input';
import { mergeClasses } from '@/lib/classNames';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { useFieldNote } from './useFieldNote';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  className?: string;
}

function createLabelledField<ControlProps>(
  Control: ComponentType<ControlProps>,
): ComponentType<FieldProps & ControlProps> {
  return function LabelledField({ label, hint, isOptional, className, ...props }): ReactNode {
    const messages = useMessages(commonMessages);
    const { controlProps, note } = useFieldNote(props.name, hint);
    return (
      <div className={mergeClasses('flex min-w-0 flex-col gap-1.5', className)}>
        <Label.Root htmlFor={controlProps.id} className="text-sm font-semibold">
          {label}
          {isOptional && <span className="font-normal text-muted-foreground"> ({messages.optional})</span>}
        </Label.Root>
        <Control {...(props as ControlProps)} {...controlProps} />
        {note}
      </div>
    );
  };
}

export const TextField = createLabelledField(Input);
export const TextareaField = createLabelledField(Textarea);
export const SelectField = createLabelledField(Select);
