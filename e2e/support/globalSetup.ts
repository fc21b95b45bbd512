/** Builds the production service and the preview. An `E2E_*_URL` variable reuses a running one instead. */
import { execSync } from 'node:child_process';
import { ROOT_DIRECTORY } from '../../dev/runner/processes';
import { serveExportedPreview } from '../../dev/testing/exportedPreview';

export default async function buildAndServe(): Promise<(() => Promise<void>) | undefined> {
  if (!process.env.E2E_SERVICE_URL) execSync('npm run build', { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (process.env.E2E_PREVIEW_URL) return undefined;
  const preview = await serveExportedPreview();
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
}
