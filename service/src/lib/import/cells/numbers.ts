/** Parses rupiah amounts and decimals in Indonesian and English notation. Each returns null for other text. */
import { parseKmMarker } from '@lajur/core/formats';

const AMOUNT_PATTERN =
  /^(?:(?:rp|idr)\.? ?)?(\d+|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(?:00?|-))?(?: ?(?:rp|idr))?$/i;

/** A separator before exactly three digits groups thousands, because a toll has no fraction. */
export function parseAmount(text: string): number | null {
  if (/^(?:gratis|free)$/i.test(text)) return 0;
  const match = AMOUNT_PATTERN.exec(text.replace(/\s+/g, ' '));
  if (!match) return null;
  const [, digits = '', groupSeparator, decimalSeparator] = match;
  if (groupSeparator && groupSeparator === decimalSeparator && !text.endsWith('-')) return null;
  return Number(digits.replace(/\D/g, ''));
}

/** Tolls are multiples of Rp 500, so 12 or 132 is what a spreadsheet made of `12.000` or `132.000`. */
export function isAmountInThousands(amountIdr: number): boolean {
  return amountIdr < 1000 && amountIdr % 500 !== 0;
}

/** A lone separator is the decimal one: coordinates, lengths and temperatures need no thousands. */
export function parseDecimal(text: string): number | null {
  const decimal = text
    .replace(/^[−–]/, '-')
    .replace(/^(\d)(?:\.(\d{3}),|,(\d{3})\.)/, '$1$2$3.')
    .replace(',', '.');
  return /^[+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d{1,2})?$/i.test(decimal) ? Number(decimal) : null;
}

export function parseKm(text: string): number | null {
  return parseKmMarker(text) ?? parseDecimal(text.replace(/\s?km$/i, ''));
}
