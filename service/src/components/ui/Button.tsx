/** A button, or with `asChild` a link that looks like one. */
import { cva } from 'class-variance-authority';
import type { VariantProps } from 'class-variance-authority';
import { Slot } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';

const getButtonClasses = cva(
  'inline-flex min-h-11 max-w-full items-center justify-center gap-2 rounded-xl text-sm font-semibold transition-colors active:opacity-80 disabled:opacity-60 [&_svg]:size-4 [&_svg]:shrink-0',
  {
    variants: {
      variant: {
        primary: 'bg-primary text-primary-foreground hover:bg-primary/90',
        outline: 'border bg-card hover:bg-muted',
        ghost: 'hover:bg-muted',
        destructive: 'border border-danger/40 text-danger hover:bg-danger/10',
      },
      size: { default: 'px-4 py-2', icon: 'min-w-11' },
    },
    defaultVariants: { variant: 'primary', size: 'default' },
  },
);

export type ButtonProps = ComponentProps<'button'> &
  VariantProps<typeof getButtonClasses> & { asChild?: boolean };

export function Button({ asChild, variant, size, className, ...props }: ButtonProps): ReactNode {
  const classes = mergeClasses(getButtonClasses({ variant, size }), className);
  return asChild ? (
    <Slot.Root className={classes} {...props} />
  ) : (
    <button type="button" className={classes} {...props} />
  );
}
