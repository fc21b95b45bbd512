/** Starts the service and the Expo CLI as child processes that stay on loopback. */
import { spawn } from 'node:child_process';
import type { ChildProcess, StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  ...process.env,
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_OPTIONS: `--require ${JSON.stringify(path.join(PREVIEW_DIRECTORY, 'loopbackOnly.cjs'))}`,
};

const STDIO: StdioOptions = ['ignore', 'inherit', 'inherit'];
const POLL_INTERVAL_MS = 200;
const SERVICE_ARGUMENTS = { development: ['--import', 'tsx', 'src/main.ts'], production: ['dist/main.js'] };

export function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: STDIO,
  });
}

/** `production` needs the output of `npm run build`. */
export function spawnService(
  mode: keyof typeof SERVICE_ARGUMENTS,
  databaseUrl: string,
  port: number,
): ChildProcess {
  return spawn(process.execPath, SERVICE_ARGUMENTS[mode], {
    cwd: path.join(ROOT_DIRECTORY, 'service'),
    stdio: STDIO,
    env: {
      AUTH_SECRET: 'development-only-secret-for-loopback-use',
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      NEXT_TELEMETRY_DISABLED: '1',
      NODE_ENV: mode,
      PORT: String(port),
      PUBLIC_URL: `http://localhost:${port}`,
    },
  });
}

/** Returns `port` if nothing listens on it, and any free port for 0. Rejects with EADDRINUSE otherwise. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns the port that the environment variable `variableName` sets, or `defaultPort`, if it is free. */
export async function getConfiguredPort(variableName: string, defaultPort: number): Promise<number> {
  try {
    return await getFreePort(Number(process.env[variableName] ?? defaultPort));
  } catch (error) {
    throw new Error(`${(error as Error).message}\nFree the port, or set ${variableName} to another one.`, {
      cause: error,
    });
  }
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Rejects if `child` exits before `url` responds with a 2xx status. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The process exited before it served ${url}`);
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${child.spawnargs.join(' ')}" exited with code ${exitCode}`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}
