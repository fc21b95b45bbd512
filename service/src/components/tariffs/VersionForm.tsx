'use client';
/** Edits one tariff version. It submits only the edited cells. */
import { VEHICLE_CLASSES, vehicleClassSchema } from '@lajur/core/schemas';
import type { VehicleClass } from '@lajur/core/schemas';
import { Send } from 'lucide-react';
import { startTransition, useState } from 'react';
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { CheckboxField, ChipsField } from '@/components/forms/ChoiceFields';
import { TextField } from '@/components/forms/Fields';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useLanguage, useMessages } from '@/components/layout/LanguageProvider';
import { Card, CardContent, CardHeader } from '@/components/ui/Card';
import { formatCalendarDate } from '@/lib/i18n/dates';
import type { CellAddress } from '@/lib/tariffs/matrixCells';
import type { TariffMatrix } from '@/lib/tariffs/tariffMatrix';
import { saveTariffVersion } from './actions';
import { FlatFareRow } from './FlatFareRow';
import { MatrixTable } from './MatrixTable';
import { tariffMessages } from './messages';
import { useCellEdits } from './useCellEdits';
import { WithdrawButton } from './WithdrawButton';

interface VersionFormProps {
  roadId: string;
  isFlat: boolean;
  /** Null for a new version. */
  effectiveFrom: string | null;
  matrix: TariffMatrix;
}

export function VersionForm({ roadId, isFlat, effectiveFrom, matrix }: VersionFormProps): ReactNode {
  const messages = useMessages(tariffMessages);
  const language = useLanguage();
  const [vehicleClass, setVehicleClass] = useState<VehicleClass>('I');
  const [fillsBothWays, setFillsBothWays] = useState(false);
  const { edits, hash, editCells, clearEdits } = useCellEdits(matrix);
  const editCount = Object.keys(edits).length;
  const flatGateId = isFlat ? matrix.gates[0]?.id : undefined;

  function editCell(address: CellAddress, cellText: string): void {
    const reverse = { ...address, fromGateId: address.toGateId, toGateId: address.fromGateId };
    editCells(fillsBothWays ? [address, reverse] : [address], cellText);
  }

  const editor = { matrix, edits, onEdit: editCell };
  return (
    <ActionForm action={saveTariffVersion} onSuccess={() => startTransition(clearEdits)}>
      <HiddenFields
        values={{
          roadId,
          hash,
          originalDate: effectiveFrom ?? '',
          edits: String(new URLSearchParams(edits)),
        }}
      />
      <Card>
        <CardHeader
          title={
            effectiveFrom
              ? messages.versionTitle(formatCalendarDate(effectiveFrom, language))
              : messages.newVersion
          }
          description={messages.matrixHelp}
        />
        <CardContent className="flex flex-wrap items-start gap-x-6 gap-y-3">
          <TextField
            type="date"
            name="effectiveFrom"
            label={messages.effectiveFrom}
            defaultValue={effectiveFrom ?? ''}
            className="w-48"
          />
          {!isFlat && (
            <>
              <ChipsField
                type="radio"
                name="vehicleClass"
                label={messages.vehicleClasses}
                options={VEHICLE_CLASSES.map((value) => ({ value, label: value }))}
                defaultValues={[vehicleClass]}
                onChoose={(value) => setVehicleClass(vehicleClassSchema.parse(value))}
              />
              <CheckboxField
                name="fillsBothWays"
                label={messages.sameBothWays}
                checked={fillsBothWays}
                onChange={(event) => setFillsBothWays(event.currentTarget.checked)}
                className="self-end"
              />
            </>
          )}
        </CardContent>
        {flatGateId ? (
          <FlatFareRow editor={editor} gateId={flatGateId} />
        ) : (
          <MatrixTable editor={editor} vehicleClass={vehicleClass} />
        )}
      </Card>
      <div className="flex flex-wrap items-center gap-3">
        <SubmitButton>
          <Send />
          {messages.publish}
        </SubmitButton>
        <span className="flex-1 text-sm text-muted-foreground">
          {editCount > 0 && messages.editCount(editCount)}
        </span>
        {effectiveFrom && <WithdrawButton roadId={roadId} effectiveFrom={effectiveFrom} matrix={matrix} />}
      </div>
    </ActionForm>
  );
}
