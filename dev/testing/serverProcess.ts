/** Starts a server in a child process, for tests of signals and for benchmarks. */
import { spawn } from 'node:child_process';
import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { TEST_SETTINGS } from './testService';

const PUBLIC_API_ARGUMENTS = ['--import', 'tsx', path.join(import.meta.dirname, 'publicApiMain.ts')];

export interface ServerProcess {
  url: string;
  child: ChildProcessWithoutNullStreams;
  /** Sends `signal` and resolves with the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Resolves once the child logs its address, and rejects with its standard error if it exits before that. */
export function startServerProcess(
  settings: Record<string, string>,
  nodeArguments = PUBLIC_API_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...TEST_SETTINGS, NODE_ENV: 'production', ...settings },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /listening at (https?:\/\/[\d.:]+)/.exec(line)?.[1];
      if (url) resolve({ url, child, stop });
    });
    void Promise.all([exitCode, text(child.stderr)]).then(([code, errorOutput]) =>
      reject(new Error(`Exited with ${code}: ${errorOutput.trim()}`)),
    );
  });
}
