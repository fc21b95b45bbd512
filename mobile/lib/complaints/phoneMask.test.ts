import { normalizeContactPhone } from '@lajur/core/complaints';
import { formatWithMask } from 'react-native-mask-input';
import { createRandom } from '../../../dev/testing/random';
import { getPhoneMask } from './phoneMask';

function applyMask(text: string) {
  return formatWithMask({ text, mask: getPhoneMask }).masked;
}

test.each([
  ['+62 812-0000-1234', '+62 812 0000 1234'],
  ['081200001234', '0812 0000 1234'],
  [' (0812) 0000 - 1234 ', '0812 0000 1234'],
  ['0812 ', '0812'],
  ['0812000012345678', '0812 0000 12345678'],
])('formats %j as %j', (text, expected) => {
  expect(applyMask(text)).toBe(expected);
});

test('never changes the number, whatever is pasted', () => {
  const random = createRandom(1);
  for (let run = 0; run < 500; run++) {
    const text = Array.from({ length: random.nextInteger(0, 24) }, () =>
      random.pickItem([...'0123456789+ -()x']),
    ).join('');
    expect(normalizeContactPhone(applyMask(text))).toBe(normalizeContactPhone(text));
  }
});
