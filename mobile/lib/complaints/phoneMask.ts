/** The input mask of the contact number. */
import { normalizeContactPhone, PHONE_CHARACTER_PATTERN } from '@lajur/core/complaints';
import type { MaskArray } from 'react-native-mask-input';

/** `+62 812 0000 1234` */
const INTERNATIONAL_GROUP_STARTS = [3, 6, 10];
/** `0812 0000 1234` */
const NATIONAL_GROUP_STARTS = [4, 8];

/**
 * Returns a mask with one slot for each character of `text`, so it only regroups them. A mask with
 * a fixed prefix or length would turn a pasted number into a different one that still validates.
 */
export function getPhoneMask(text = ''): MaskArray {
  const phoneNumber = normalizeContactPhone(text);
  const groupStarts = phoneNumber.startsWith('+') ? INTERNATIONAL_GROUP_STARTS : NATIONAL_GROUP_STARTS;
  return phoneNumber
    .split('')
    .flatMap((_, index) =>
      groupStarts.includes(index) ? [' ', PHONE_CHARACTER_PATTERN] : [PHONE_CHARACTER_PATTERN],
    );
}
