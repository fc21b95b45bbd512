/** The amounts of one class, with a row per entry gate and a column per exit gate. */
import type { VehicleClass } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Table, TableCell, TableHead } from '@/components/ui/Table';
import { mergeClasses } from '@/lib/classNames';
import { AmountInput } from './AmountInput';
import type { MatrixEditor } from './AmountInput';
import { tariffMessages } from './messages';

const ROW_HEAD_CLASSES = 'sticky left-0 min-w-28 bg-card pr-2 sm:min-w-36';

export function MatrixTable({
  editor,
  vehicleClass,
}: {
  editor: MatrixEditor;
  vehicleClass: VehicleClass;
}): ReactNode {
  const messages = useMessages(tariffMessages);
  const { gates } = editor.matrix;
  return (
    <div className="border-t *:scroll-pl-40">
      <Table label={messages.vehicleClass(vehicleClass)}>
        <thead>
          <tr>
            <TableHead className={ROW_HEAD_CLASSES}>{messages.axes}</TableHead>
            {gates.map((to) => (
              <TableHead key={to.id} className="px-2 text-right text-foreground">
                {to.name}
              </TableHead>
            ))}
          </tr>
        </thead>
        <tbody>
          {gates.map((from) => (
            <tr key={from.id}>
              <TableHead scope="row" className={mergeClasses(ROW_HEAD_CLASSES, 'py-1 text-foreground')}>
                {from.name}
              </TableHead>
              {gates.map((to) => (
                <TableCell key={to.id} className={mergeClasses('p-0.5 last:pr-2', from === to && 'bg-muted')}>
                  {(from !== to || from.hasFlatCell) && (
                    <AmountInput
                      editor={editor}
                      address={{ fromGateId: from.id, toGateId: to.id, class: vehicleClass }}
                      label={from === to ? messages.gateFlat(from.name) : `${from.name} → ${to.name}`}
                    />
                  )}
                </TableCell>
              ))}
            </tr>
          ))}
        </tbody>
      </Table>
      {gates.some(({ hasFlatCell }) => hasFlatCell) && (
        <p className="border-t px-4 py-3 text-xs text-muted-foreground">{messages.diagonalHelp}</p>
      )}
    </div>
  );
}
