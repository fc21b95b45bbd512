/** A flat fare: one amount for each class. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { CardContent } from '@/components/ui/Card';
import { AmountInput } from './AmountInput';
import type { MatrixEditor } from './AmountInput';
import { tariffMessages } from './messages';

export function FlatFareRow({ editor, gateId }: { editor: MatrixEditor; gateId: string }): ReactNode {
  const messages = useMessages(tariffMessages);
  return (
    <CardContent className="grid-fit-28 gap-3 pt-0">
      {VEHICLE_CLASSES.map((vehicleClass) => (
        <label key={vehicleClass} className="flex flex-col gap-1.5 text-sm font-semibold">
          {messages.vehicleClass(vehicleClass)}
          <AmountInput
            editor={editor}
            address={{ fromGateId: gateId, toGateId: gateId, class: vehicleClass }}
            label={messages.vehicleClass(vehicleClass)}
          />
        </label>
      ))}
    </CardContent>
  );
}
