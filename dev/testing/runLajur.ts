/** Runs the `lajur` command in a child process. */
import { execFile } from 'node:child_process';
import path from 'node:path';

const MAIN_PATH = path.join(import.meta.dirname, '../../service/src/cli/main.ts');

export interface CommandResult {
  exitCode: number | string;
  stdout: string;
  stderr: string;
}

export function runLajur(databaseUrl: string, ...commandArguments: string[]): Promise<CommandResult> {
  return runLajurWithInput(databaseUrl, '', commandArguments);
}

export function runLajurWithInput(
  databaseUrl: string,
  input: string,
  commandArguments: string[],
): Promise<CommandResult> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', MAIN_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ).stdin?.end(input);
  });
}
