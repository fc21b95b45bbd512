import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { getConfiguredPort } from './processes';

afterEach(() => vi.unstubAllEnvs());

test('names the variable that moves a busy port', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  vi.stubEnv('PREVIEW_PORT', String(server.address().port));
  await expect(getConfiguredPort('PREVIEW_PORT', 0)).rejects.toThrow(/already in use[^]*set PREVIEW_PORT/);
});
