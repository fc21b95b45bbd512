/** Text and select controls. The select is the browser's own, which phones show as their system picker. */
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';

const CONTROL_CLASSES =
  'min-h-11 w-full min-w-0 rounded-xl border border-input bg-card px-3 py-2 text-base placeholder:text-muted-foreground disabled:opacity-60 aria-invalid:border-danger sm:text-sm';

export function Input({ className, ...props }: ComponentProps<'input'>): ReactNode {
  return (
    <input
      className={mergeClasses(CONTROL_CLASSES, 'file:mr-3 file:font-semibold file:text-accent', className)}
      {...props}
    />
  );
}

export function Textarea({ className, ...props }: ComponentProps<'textarea'>): ReactNode {
  return <textarea rows={3} className={mergeClasses(CONTROL_CLASSES, 'block', className)} {...props} />;
}

export interface SelectOption {
  value: string;
  label: string;
}

type SelectProps = ComponentProps<'select'> & {
  options: readonly SelectOption[];
  /** The label of a first option with an empty value. */
  placeholder?: string;
};

export function Select({ options, placeholder, className, ...props }: SelectProps): ReactNode {
  return (
    <div className={mergeClasses('relative min-w-0', className)}>
      <select className={mergeClasses(CONTROL_CLASSES, 'appearance-none truncate pr-9')} {...props}>
        {placeholder && <option value="">{placeholder}</option>}
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-1/2 right-3 size-4 -translate-y-1/2 text-muted-foreground" />
    </div>
  );
}
