'use client';
/** Checkboxes and radio buttons, with targets large enough for a thumb. */
import type { ComponentProps, ReactNode } from 'react';
import type { SelectOption } from '@/components/ui/Input';
import { mergeClasses } from '@/lib/classNames';
import type { FieldProps } from './Fields';
import { useFieldNote } from './useFieldNote';

type ChoiceProps = Omit<FieldProps, 'isOptional'>;

export function CheckboxField({
  name,
  label,
  hint,
  className,
  ...props
}: ChoiceProps & ComponentProps<'input'>): ReactNode {
  const { controlProps, note } = useFieldNote(name, hint);
  return (
    <div className={className}>
      <label className="flex min-h-11 w-fit cursor-pointer items-center gap-3 text-sm font-semibold">
        <input
          type="checkbox"
          name={name}
          className="size-5 shrink-0 accent-primary"
          {...props}
          {...controlProps}
        />
        {label}
      </label>
      {note}
    </div>
  );
}

interface ChipsFieldProps extends ChoiceProps {
  type: 'radio' | 'checkbox';
  options: readonly SelectOption[];
  defaultValues: readonly string[];
  onChoose?: (value: string) => void;
  /** For a group that shares its name with another control, which shows the error. */
  hidesError?: boolean;
}

export function ChipsField({
  name,
  label,
  hint,
  className,
  type,
  options,
  defaultValues,
  onChoose,
  hidesError,
}: ChipsFieldProps): ReactNode {
  const { controlProps, note } = useFieldNote(hidesError ? '' : name, hint);
  return (
    <fieldset
      tabIndex={-1}
      className={mergeClasses('min-w-0 space-y-1.5 outline-none', className)}
      {...controlProps}
    >
      <legend className="text-sm font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {options.map((option) => (
          <label
            key={option.value}
            className="flex min-h-11 cursor-pointer items-center gap-2 rounded-xl border px-3 py-1 text-sm font-medium transition hover:bg-muted has-checked:border-accent has-checked:bg-primary/15"
          >
            <input
              type={type}
              name={name}
              value={option.value}
              defaultChecked={defaultValues.includes(option.value)}
              onChange={() => onChoose?.(option.value)}
              className="size-4 shrink-0 accent-accent"
            />
            {option.label}
          </label>
        ))}
      </div>
      {note}
    </fieldset>
  );
}
