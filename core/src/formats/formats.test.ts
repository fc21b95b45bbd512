import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatDistance,
  formatKmMarker,
  formatKmRange,
  formatRupiah,
  formatZonedClock,
  isHttpsUrl,
  parseKmMarker,
  toDialUrl,
  toZonedDate,
} from '.';

describe('formatRupiah', () => {
  test.each([
    [0, 'Rp 0'],
    [500, 'Rp 500'],
    [12_500, 'Rp 12.500'],
    [1_850_000, 'Rp 1.850.000'],
  ])('formats %i as %s', (amountIdr, expected) => {
    expect(formatRupiah(amountIdr)).toBe(expected);
  });

  test('groups digits as the id-ID locale does', () => {
    fc.assert(
      fc.property(fc.nat(), (amountIdr) => {
        expect(formatRupiah(amountIdr)).toBe(`Rp ${amountIdr.toLocaleString('id-ID')}`);
      }),
    );
  });
});

test.each([
  [4.74, 'id', '4,7 km'],
  [4.74, 'en', '4.7 km'],
  [9.97, 'id', '10 km'],
  [23.4, 'en', '23 km'],
])('formatDistance formats %d in %s as %s', (distanceKm, language, expected) => {
  expect(formatDistance(distanceKm, language)).toBe(expected);
});

describe('parseKmMarker', () => {
  test.each([
    ['57', 57],
    ['57,2', 57.2],
    ['57.2', 57.2],
    ['KM 57+200', 57.2],
    [' km.57 + 50 ', 57.05],
    ['0', 0],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseKmMarker(text)).toBe(expected);
  });

  test.each(['', 'KM', '-5', '57+2000', '57,2,1', '1e3', '57 A'])('rejects "%s"', (text) => {
    expect(parseKmMarker(text)).toBeNull();
  });

  test('inverts formatKmMarker', () => {
    fc.assert(
      fc.property(fc.nat(30_000), fc.constantFrom('id', 'en'), (tenths, language) => {
        expect(parseKmMarker(formatKmMarker(tenths / 10, language))).toBe(tenths / 10);
      }),
    );
  });
});

test.each([
  [57, 57, 'KM 57'],
  [70, 47.5, 'KM 70–47,5'],
])('formatKmRange formats %d to %d as %s', (kmFrom, kmTo, expected) => {
  expect(formatKmRange(kmFrom, kmTo, 'id')).toBe(expected);
});

describe('time zones', () => {
  test.each([
    ['2027-01-08T16:59:59Z', 'WIB', '2027-01-08'],
    ['2027-01-08T17:00:00Z', 'WIB', '2027-01-09'],
    ['2027-01-08T16:00:00Z', 'WITA', '2027-01-09'],
    ['2027-01-08T15:00:00Z', 'WIT', '2027-01-09'],
  ])('%s in %s is on %s', (instant, timeZone, expected) => {
    expect(toZonedDate(Date.parse(instant), timeZone)).toBe(expected);
  });

  test.each([
    ['id', '08.15'],
    ['en', '08:15'],
  ])('the %s clock format is %s', (language, expected) => {
    expect(formatZonedClock(Date.parse('2027-01-08T01:15:00Z'), undefined, language)).toBe(expected);
  });
});

describe('isHttpsUrl', () => {
  test('accepts an https URL', () => {
    expect(isHttpsUrl('https://news.lajur.invalid/a?b=1')).toBe(true);
  });

  test.each([
    'http://a.invalid',
    'javascript:alert(1)',
    'intent://x#Intent;end',
    ' https://a.invalid',
    'https://',
    '',
  ])('rejects "%s"', (url) => {
    expect(isHttpsUrl(url)).toBe(false);
  });
});

test.each([
  ['(0260) 7600600', 'tel:02607600600'],
  ['(+62) 21-555', 'tel:+6221555'],
  ['*123#', 'tel:123'],
])('toDialUrl converts %s to %s', (phoneNumber, expected) => {
  expect(toDialUrl(phoneNumber)).toBe(expected);
});
