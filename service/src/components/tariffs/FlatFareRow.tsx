/** A flat fare: one amount for each class. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/frame/LanguageProvider';
import { CardContent } from '@/components/ui/Card';
import { AmountInput } from './AmountInput';
import type { MatrixEditor } from './AmountInput';
import { tariffMessages } from './messages';

export function FlatFareRow({ editor, gateId }: { editor: MatrixEditor; gateId: string }): ReactNode {
  const text = useMessages(tariffMessages);
  return (
    <CardContent className="grid-fit-28 gap-3 pt-0">
      {VEHICLE_CLASSES.map((vehicleClass) => (
        <label key={vehicleClass} className="flex flex-col gap-1.5 text-sm font-semibold">
          {text.vehicleClass(vehicleClass)}
          <AmountInput
            editor={editor}
            address={{ fromGateId: gateId, toGateId: gateId, class: vehicleClass }}
            label={text.vehicleClass(vehicleClass)}
          />
        </label>
      ))}
    </CardContent>
  );
}
