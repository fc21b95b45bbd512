import { beforeAll, describe, expect, test } from 'vitest';
import { exportBundle, PLATFORMS } from './expoCommands';
import type { PhoneBundle } from './expoCommands';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 900_000;

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let bundle: PhoneBundle;

  beforeAll(async () => {
    bundle = await exportBundle(platform);
  }, EXPORT_TIMEOUT_MS);

  test('is Hermes bytecode', () => {
    expect(bundle.bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_HEX);
  });

  test('is smaller than 7 MB', () => {
    expect(bundle.bytecode.length).toBeLessThan(7_000_000);
  });

  test('contains the real client and the routes', () => {
    expect(bundle.sourcePaths).toEqual(
      expect.arrayContaining(['/mobile/lib/api/httpContentApi.ts', '/mobile/app/_layout.tsx']),
    );
  });

  test('contains no development, test, service or browser code', () => {
    const forbiddenPattern =
      /^\/(dev|service|e2e|mobile\/test)\/|\.test\.tsx?$|node_modules\/(leaflet|react-native-web)\//;
    expect(bundle.sourcePaths.filter((sourcePath) => forbiddenPattern.test(sourcePath))).toEqual([]);
  });
});
