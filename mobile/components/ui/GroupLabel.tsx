/** The small heading above a card or a group of controls. */
import type { ReactElement } from 'react';
import { Text } from './Text';

export function GroupLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="tag"
      tone="muted"
      role="heading"
      aria-level={2}
      className="pt-3 uppercase tracking-[0.6px]"
    >
      {label}
    </Text>
  );
}
