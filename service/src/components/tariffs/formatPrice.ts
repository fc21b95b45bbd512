/** Formats an amount, with the mark that the tariff matrix uses for an approximate one. */
import { formatRupiah } from '@lajur/core/formats';
import { APPROXIMATE_MARK } from '@/lib/tariffs/matrixCells';
import type { CellAmount } from '@/lib/tariffs/matrixCells';

export function formatPrice({ amountIdr, approximate }: CellAmount): string {
  return `${approximate ? APPROXIMATE_MARK : ''}${formatRupiah(amountIdr)}`;
}
