/** Launch options for the system's Chromium. */
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // Every host name except loopback fails to resolve, so a test sends no traffic off the machine.
  const resolverRules = 'MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      '--disable-quic',
      `--host-resolver-rules=${resolverRules}`,
    ],
  };
}
