import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const PHONE_BUILD_TESTS = 'dev/phoneBuild/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    exclude: ['**/node_modules', '**/.next', '**/dist'],
    setupFiles: ['dev/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,service,content,dev}/**/*.test.ts'],
          exclude: [PHONE_BUILD_TESTS],
        },
      },
      { extends: true, test: { name: 'phone-build', include: [PHONE_BUILD_TESTS], fileParallelism: false } },
    ],
  },
});
