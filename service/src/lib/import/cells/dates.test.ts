import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isAmbiguousDate, parseDate, parseDateTime } from './dates';

const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });

describe('parseDate', () => {
  test.each([
    '2023-11-03',
    '2023/11/3',
    '20231103',
    '03/11/2023',
    '3-11-23',
    '03.11.2023',
    '3 Nopember 2023',
    '3 Novemeber 2023',
    '03-Nov-23',
    'Jumat, 3 November 2023',
    'November 3, 2023',
    '2023-11-03 00:00:00',
  ])('reads %s as 3 November 2023', (text) => expect(parseDate(text)).toBe('2023-11-03'));

  test.each(['31/02/2026', '3/20/2026', '3 Foo 2023', '03/11/202', '2023-11', '46101'])(
    'rejects %s',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );

  test('takes the local date of a UTC time', () => {
    expect(parseDate('2026-03-19T17:00:00Z')).toBe('2026-03-20');
  });

  test('reads back any date as Indonesian and British locales write it', () => {
    const styles = fc.constantFrom(...(['short', 'medium', 'long', 'full'] as const));
    fc.assert(
      fc.property(dates, fc.constantFrom('id-ID', 'en-GB'), styles, (date, locale, dateStyle) => {
        const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(parseDate(text)).toBe(date.toISOString().slice(0, 10));
      }),
    );
  });
});

describe('parseDateTime', () => {
  test.each([
    '2026-03-20T07:30:00Z',
    '2026-03-20T14:30+07:00',
    '20/03/2026 14.30',
    '20 Maret 2026 pukul 15.30 WITA',
    '20 Mar 2026 2:30 PM',
  ])('reads %s as 07:30 UTC', (text) => expect(parseDateTime(text)).toBe('2026-03-20T07:30:00.000Z'));

  test('rejects an hour past 23', () => expect(parseDateTime('2026-03-20 25:00')).toBeNull());

  test('reads back any ISO time', () => {
    fc.assert(fc.property(dates, (date) => parseDateTime(date.toISOString()) === date.toISOString()));
  });
});

test.each([
  ['01/02/2026', true],
  ['13/02/2026', false],
  ['02/02/2026', false],
  ['2026-02-01', false],
])('isAmbiguousDate(%s) is %s', (text, expected) => expect(isAmbiguousDate(text)).toBe(expected));
