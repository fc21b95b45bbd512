import { packReference } from '@lajur/core/network';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeReference, encodeReference } from '@/lib/offline/referenceCodec';
import { generateNetwork } from '../testing/generateNetwork';
import { loadStarterContent } from '../testing/starterContent';

test('decodeReference inverts encodeReference', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const snapshot = {
        reference: packReference(generateNetwork({ scale: 0.05, seed })),
        etags: { roads: '"a"' },
      };
      expect(decodeReference(encodeReference(snapshot))).toEqual(snapshot);
    }),
    { numRuns: 10 },
  );
});

test('the starter content takes less than 400 KB', async () => {
  const text = encodeReference({ reference: packReference(await loadStarterContent()), etags: {} });
  expect(Buffer.byteLength(text)).toBeLessThan(400_000);
});
