/** Withdraws a tariff version, after saying whether an earlier one takes its place. */
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { ConfirmAction } from '@/components/forms/ConfirmAction';
import { useLanguage, useMessages } from '@/components/layout/LanguageProvider';
import { formatCalendarDate } from '@/lib/i18n/dates';
import type { TariffMatrix } from '@/lib/tariffs/tariffMatrix';
import { withdrawTariffVersion } from './actions';
import { tariffMessages } from './messages';

interface WithdrawButtonProps {
  roadId: string;
  effectiveFrom: string;
  matrix: TariffMatrix;
}

export function WithdrawButton({ roadId, effectiveFrom, matrix }: WithdrawButtonProps): ReactNode {
  const messages = useMessages(tariffMessages);
  const language = useLanguage();
  const hasEarlierAmounts = Object.keys(matrix.cells).every((key) => key in matrix.inheritedCells);
  return (
    <ConfirmAction
      action={withdrawTariffVersion}
      values={{ roadId, originalDate: effectiveFrom, hash: matrix.hash }}
      title={messages.withdrawQuestion(formatCalendarDate(effectiveFrom, language))}
      description={hasEarlierAmounts ? messages.withdrawHelp : messages.withdrawLeavesGaps}
    >
      <Undo2 />
      {messages.withdraw}
    </ConfirmAction>
  );
}
