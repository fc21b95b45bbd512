/** One cell of a tariff version. */
import { use } from 'react';
import type { ReactNode } from 'react';
import { SubmissionContext } from '@/components/forms/submissionContext';
import { useIsHydrated } from '@/components/forms/useIsHydrated';
import { Input } from '@/components/ui/Input';
import { mergeClasses } from '@/lib/classNames';
import { APPROXIMATE_MARK, getCellKey } from '@/lib/tariffs/matrixCells';
import type { CellAddress, CellTexts } from '@/lib/tariffs/matrixCells';
import type { TariffMatrix } from '@/lib/tariffs/tariffMatrix';

export interface MatrixEditor {
  matrix: TariffMatrix;
  edits: CellTexts;
  onEdit: (address: CellAddress, text: string) => void;
}

interface AmountInputProps {
  editor: MatrixEditor;
  address: CellAddress;
  label: string;
}

export function AmountInput({
  editor: { matrix, edits, onEdit },
  address,
  label,
}: AmountInputProps): ReactNode {
  const { fieldErrors } = use(SubmissionContext);
  const isHydrated = useIsHydrated();
  const key = getCellKey(address);
  const storedText = matrix.cells[key] ?? '';
  const text = edits[key] ?? storedText;
  return (
    <Input
      aria-label={label}
      aria-invalid={key in fieldErrors}
      inputMode="numeric"
      autoComplete="off"
      readOnly={!isHydrated}
      value={text}
      placeholder={matrix.inheritedCells[key]}
      onChange={(event) => onEdit(address, event.currentTarget.value)}
      // In a spreadsheet Enter ends a cell. Here it would publish a half-typed version.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      className={mergeClasses(
        'min-w-24 rounded-lg px-2 text-right font-semibold tabular-nums placeholder:font-normal sm:min-w-21',
        text.startsWith(APPROXIMATE_MARK) && 'text-warning',
        text !== storedText && 'border-accent bg-primary/15',
      )}
    />
  );
}
