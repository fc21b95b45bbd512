/** A data table that scrolls horizontally inside its card, also by keyboard. */
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';

export function Table({
  label,
  className,
  ...props
}: ComponentProps<'table'> & { label: string }): ReactNode {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto -outline-offset-2">
      <table
        aria-label={label}
        className={mergeClasses('w-full text-sm tabular-nums [&_tbody_tr]:border-t', className)}
        {...props}
      />
    </div>
  );
}

export function TableHead({ className, ...props }: ComponentProps<'th'>): ReactNode {
  return (
    <th
      scope="col"
      className={mergeClasses('px-4 py-2.5 text-left text-xs font-semibold text-muted-foreground', className)}
      {...props}
    />
  );
}

export function TableCell({ className, ...props }: ComponentProps<'td'>): ReactNode {
  return <td className={mergeClasses('px-4 py-2.5', className)} {...props} />;
}
