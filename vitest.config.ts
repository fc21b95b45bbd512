import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['{core,service,content,dev}/**/*.test.ts'],
    exclude: ['**/node_modules', '**/.next*', '**/dist'],
    setupFiles: ['dev/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
