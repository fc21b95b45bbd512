/** Changed tariffs, grouped by road and effective date, with a column per class. */
import { groupBy } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { useLanguage, useMessages } from '@/components/layout/LanguageProvider';
import { formatPrice } from '@/components/tariffs/formatPrice';
import { tariffMessages } from '@/components/tariffs/messages';
import { Table, TableCell, TableHead } from '@/components/ui/Table';
import { formatCalendarDate } from '@/lib/i18n/dates';
import type { AmountPreview, TariffPreview } from '@/lib/import/preview';
import { importMessages } from './messages';
import { PreviousValue } from './PreviousValue';

function AmountCell({ amount }: { amount: AmountPreview | null }): ReactNode {
  if (!amount) return <TableCell className="text-right text-muted-foreground">–</TableCell>;
  return (
    <TableCell className="text-right font-semibold whitespace-nowrap">
      {amount.before !== null && <PreviousValue value={formatPrice({ amountIdr: amount.before })} />}
      {formatPrice({ amountIdr: amount.after, approximate: amount.approximate })}
    </TableCell>
  );
}

export function TariffChangesTable({ tariffs }: { tariffs: TariffPreview[] }): ReactNode {
  const messages = useMessages(importMessages);
  const tariffText = useMessages(tariffMessages);
  const language = useLanguage();
  const groups = groupBy(
    tariffs,
    ({ road, effectiveFrom }) => `${road} · ${tariffText.from(formatCalendarDate(effectiveFrom, language))}`,
  );
  return (
    <Table label={tariffText.title}>
      <thead>
        <tr>
          <TableHead>{messages.trip}</TableHead>
          {VEHICLE_CLASSES.map((vehicleClass) => (
            <TableHead key={vehicleClass} className="text-right">
              {tariffText.vehicleClass(vehicleClass)}
            </TableHead>
          ))}
        </tr>
      </thead>
      {[...groups].map(([title, rows]) => (
        <tbody key={title}>
          <tr className="bg-muted/60">
            <TableHead
              scope="rowgroup"
              colSpan={VEHICLE_CLASSES.length + 1}
              className="text-sm text-foreground"
            >
              {title}
            </TableHead>
          </tr>
          {rows.map(({ trip, amounts }, rowIndex) => (
            <tr key={rowIndex}>
              <TableCell className="min-w-44">{trip ?? tariffText.flatFare}</TableCell>
              {amounts.map((amount, classIndex) => (
                <AmountCell key={classIndex} amount={amount} />
              ))}
            </tr>
          ))}
        </tbody>
      ))}
    </Table>
  );
}
