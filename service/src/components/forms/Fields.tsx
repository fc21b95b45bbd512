'use client';
/** Labelled controls. Each shows the error that the surrounding `ActionForm` holds for its `name`. */
import { Label } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';
import { useMessages } from '@/components/frame/LanguageProvider';
import { Input, Select, Textarea } from '@/components/ui/Input';
import type { SelectProps } from '@/components/ui/Input';
import { mergeClasses } from '@/lib/classNames';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { useFieldNote } from './useFieldNote';
import type { FieldNote } from './useFieldNote';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  renderControl: (controlProps: FieldNote['controlProps'] & { name: string }) => ReactNode;
}

function FieldFrame({ name, label, hint, isOptional, className, renderControl }: FieldFrameProps): ReactNode {
  const text = useMessages(commonMessages);
  const { controlProps, note } = useFieldNote(name, hint);
  return (
    <div className={mergeClasses('flex min-w-0 flex-col gap-1.5', className)}>
      <Label.Root htmlFor={controlProps.id} className="text-sm font-semibold">
        {label}
        {isOptional && <span className="font-normal text-muted-foreground"> ({text.optional})</span>}
      </Label.Root>
      {renderControl({ ...controlProps, name })}
      {note}
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  isOptional,
  className,
  ...props
}: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <FieldFrame
      {...{ name, label, hint, isOptional, className }}
      renderControl={(controlProps) => <Input {...props} {...controlProps} />}
    />
  );
}

export function TextareaField({
  name,
  label,
  hint,
  isOptional,
  className,
  ...props
}: FieldProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <FieldFrame
      {...{ name, label, hint, isOptional, className }}
      renderControl={(controlProps) => <Textarea {...props} {...controlProps} />}
    />
  );
}

export function SelectField({
  name,
  label,
  hint,
  isOptional,
  className,
  ...props
}: FieldProps & SelectProps): ReactNode {
  return (
    <FieldFrame
      {...{ name, label, hint, isOptional, className }}
      renderControl={(controlProps) => <Select {...props} {...controlProps} />}
    />
  );
}
