/** A short status label. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text } from './Text';
import type { Tone } from './Text';
import { TintedView } from './TintedView';

export const Badge = memo(function Badge({
  label,
  tone = 'muted',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return (
    <TintedView tone={tone} className="max-w-full rounded-md px-2 py-1">
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </TintedView>
  );
});
