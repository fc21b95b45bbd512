/** An amount in rupiah, or the fallback label when `amountIdr` is null. */
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatTotal } from '@/lib/trips/tripText';

interface FareAmountProps {
  amountIdr: number | null;
  variant?: 'strong' | 'amount' | 'display';
}

export function FareAmount({ amountIdr, variant = 'strong' }: FareAmountProps): ReactElement {
  const { t } = useTranslation();
  const isMissing = amountIdr === null;
  return (
    <Text
      variant={isMissing ? 'body' : variant}
      tone={isMissing ? 'muted' : 'foreground'}
      // Beyond this scale, a large amount in the millions would break across two lines.
      maxFontSizeMultiplier={variant === 'strong' ? 2 : 1.25}
      tabular
    >
      {formatTotal(amountIdr, t)}
    </Text>
  );
}
