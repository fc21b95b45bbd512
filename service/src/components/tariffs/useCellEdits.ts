/** The cells that were typed over a tariff version. They outlive a switch of class and a refused save. */
import { useState } from 'react';
import { useLeaveWarning } from '@/components/forms/useLeaveWarning';
import { getCellKey } from '@/lib/tariffs/matrixCells';
import type { CellAddress, CellTexts } from '@/lib/tariffs/matrixCells';
import type { TariffMatrix } from '@/lib/tariffs/tariffMatrix';

interface CellEdits {
  edits: CellTexts;
  /** The version's hash at the first edit, so that a refresh of the page cannot hide a newer change. */
  hash: string;
  editCells: (addresses: CellAddress[], text: string) => void;
  clearEdits: () => void;
}

export function useCellEdits(matrix: TariffMatrix): CellEdits {
  const [state, setState] = useState<Pick<CellEdits, 'edits' | 'hash'> | null>(null);
  const { edits, hash } = state ?? { edits: {}, hash: matrix.hash };
  useLeaveWarning(state !== null);

  function editCells(addresses: CellAddress[], text: string): void {
    const newEdits = Object.fromEntries(addresses.map((address) => [getCellKey(address), text]));
    setState({ hash, edits: { ...edits, ...newEdits } });
  }

  return { edits, hash, editCells, clearEdits: () => setState(null) };
}
