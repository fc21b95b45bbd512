/** A message in the page. Screen readers announce a `danger` one at once. */
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';
import { TONE_CLASSES } from './tones';
import type { Tone } from './tones';

const TONE_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Alert({
  tone,
  title,
  children,
}: {
  tone: Tone;
  title: string;
  children?: ReactNode;
}): ReactNode {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClasses('flex gap-3 rounded-xl p-3 text-sm', TONE_CLASSES[tone])}
    >
      <Icon className="mt-0.5 size-4 shrink-0" />
      <div className="min-w-0 flex-1">
        <p className="font-semibold">{title}</p>
        <div className="mt-1 space-y-2 text-foreground empty:hidden">{children}</div>
      </div>
    </div>
  );
}
