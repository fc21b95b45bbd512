/** Builds the browser preview in production mode and serves it on a loopback port. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BrowserContext } from '@playwright/test';
import sirv from 'sirv';
import { toSettingsScript } from '../runner/previewSettings';
import type { PreviewSettings } from '../runner/previewSettings';
import { spawnExpo, waitForSuccess } from '../runner/processes';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export async function serveExportedPreview(): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lajur-preview-'));
  await waitForSuccess(spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]));
  const server = createServer(sirv(outputDirectory, { single: true, ignores: false })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

export async function setPreviewSettings(context: BrowserContext, settings: PreviewSettings): Promise<void> {
  await context.route('**/settings.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: toSettingsScript(settings) }),
  );
}
