/** An icon on a tinted square, for the leading edge of a row. */
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { Tone } from './Text';
import { TintedView } from './TintedView';

export function TintedIcon({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <TintedView tone={tone} className="h-10 w-10 items-center justify-center rounded-card">
      <Icon name={name} tone={tone} size={22} />
    </TintedView>
  );
}
