import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toReturnPath } from './returnPath';

test.each([
  ['/complaints?road=north&q=a+b', '/complaints?road=north&q=a+b'],
  ['/content?_rsc=abc', '/content'],
  ['?entry=Cikopo', '/?entry=Cikopo'],
  ['/../health', '/health'],
])('%s returns to %s', (path, expectedPath) => {
  expect(toReturnPath(path)).toBe(expectedPath);
});

test.each([
  undefined,
  '',
  'https://other.example',
  '//other.example',
  '/\\other.example',
  '/.//other.example',
  'javascript:alert(1)',
])('%s returns to the overview', (path) => {
  expect(toReturnPath(path)).toBe('/');
});

test('no input resolves to another origin', () => {
  const origin = 'https://lajur.example';
  const paths = fc.string({ unit: fc.constantFrom(...'/\\.?#@:\t\n a', '%2e', '%2f') });
  fc.assert(
    fc.property(paths, (path) => new URL(toReturnPath(path), origin).origin === origin),
    { numRuns: 5000 },
  );
});
