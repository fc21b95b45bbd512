/** A short status label. */
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';
import { TONE_CLASSES } from './tones';
import type { Tone } from './tones';

export function Badge({
  tone = 'neutral',
  className,
  ...props
}: ComponentProps<'span'> & { tone?: Tone }): ReactNode {
  return (
    <span
      className={mergeClasses(
        'inline-flex items-center gap-1 rounded-md px-2 py-0.5 text-xs font-semibold [&_svg]:size-3.5',
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
