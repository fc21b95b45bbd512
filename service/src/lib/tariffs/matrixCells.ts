/** The key and the text of one cell of the tariff matrix, shared by the form and the server. */
import { formatRupiah } from '@lajur/core/formats';
import { tariffSchema } from '@lajur/core/schemas';
import type { Tariff } from '@lajur/core/schemas';
import { isAmountInThousands, parseAmount } from '../import/cells/numbers';

export const APPROXIMATE_MARK = '≈';
/** Keyboards have no ≈, so ~ is accepted in its place. */
const APPROXIMATE_PATTERN = /^\s*[≈~]/;

export type CellAddress = Pick<Tariff, 'fromGateId' | 'toGateId' | 'class'>;
export type CellAmount = Pick<Tariff, 'amountIdr' | 'approximate'>;
/** By cell key. An empty text means that the version has no amount there. */
export type CellTexts = Record<string, string>;

export function getCellKey(address: CellAddress): string {
  return `${address.fromGateId}|${address.toGateId}|${address.class}`;
}

export function formatCellAmount({ amountIdr, approximate }: CellAmount): string {
  return formatRupiah(amountIdr).replace('Rp ', approximate ? APPROXIMATE_MARK : '');
}

export function parseCellAmount(text: string): CellAmount | null {
  const approximate = APPROXIMATE_PATTERN.test(text);
  const amountText = text.replace(APPROXIMATE_PATTERN, '').trim();
  const amountIdr = tariffSchema.shape.amountIdr.safeParse(parseAmount(amountText)).data;
  return amountIdr === undefined || isAmountInThousands(amountIdr) ? null : { amountIdr, approximate };
}
