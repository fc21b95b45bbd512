import { formatRupiah } from '@lajur/core/formats';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseAmount, parseDecimal, parseKm } from './numbers';

describe('parseAmount', () => {
  test.each([
    '12500',
    '12.500',
    '12,500',
    '12 500',
    'Rp 12.500',
    'Rp\u00a012.500',
    'Rp. 12.500,-',
    'Rp12.500,00',
    'IDR 12,500.00',
    '12500.0',
  ])('reads %s as 12500', (text) => expect(parseAmount(text)).toBe(12_500));

  test.each([
    '12.5',
    '12,50',
    '12.500,50',
    '1.2500',
    '12.500.00',
    '12.500,000',
    '-12500',
    '1e4',
    'Rp -',
    'n/a',
  ])('rejects %s', (text) => expect(parseAmount(text)).toBeNull());

  test('reads a free trip as zero', () => expect(parseAmount('Gratis')).toBe(0));

  test('reads back any amount in Indonesian or English notation', () => {
    const formats = fc.constantFrom(String, formatRupiah, (amount: number) =>
      amount.toLocaleString('en-US', { minimumFractionDigits: 2 }),
    );
    fc.assert(
      fc.property(
        fc.nat(100_000_000),
        formats,
        (amount, formatAmount) => parseAmount(formatAmount(amount)) === amount,
      ),
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['-6,501', -6.501],
    ['−6.5', -6.5],
    ['1.025,767', 1025.767],
    ['1,025.767', 1025.767],
  ])('reads %s as %d', (text, expected) => expect(parseDecimal(text)).toBe(expected));

  test('rejects a coordinate that a spreadsheet regrouped in thousands', () => {
    expect(parseDecimal('10.767.812')).toBeNull();
  });

  test('reads back any coordinate with either decimal separator', () => {
    const coordinates = fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 100_000);
    fc.assert(
      fc.property(
        coordinates,
        fc.constantFrom('.', ','),
        (value, separator) => parseDecimal(String(value).replace('.', separator)) === value,
      ),
    );
  });
});

test.each(['57,2', '57.200', 'KM 57+200', '57.2 km'])('parseKm reads %s as 57.2', (text) => {
  expect(parseKm(text)).toBe(57.2);
});
