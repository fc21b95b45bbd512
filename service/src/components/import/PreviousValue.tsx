/** The value that an import replaces. Screen readers do not announce a strike-through, so it is labelled. */
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { importMessages } from './messages';

export function PreviousValue({ value }: { value: string }): ReactNode {
  const messages = useMessages(importMessages);
  return (
    <del className="block text-xs font-normal text-muted-foreground">
      <span className="sr-only">{messages.previousValue} </span>
      {value}{' '}
    </del>
  );
}
