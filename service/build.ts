/** Bundles the server and the `lajur` command into `dist/`. `next build` compiles the back office. */
import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', backOfficeWorker: 'src/backOfficeWorker.ts', lajur: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  // Keeps the import of Next out of the main thread's bundle.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@lajur/')),
});
await cp('src/lib/db/migrations', 'dist/migrations', { recursive: true });
