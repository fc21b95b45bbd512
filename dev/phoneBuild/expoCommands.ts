/** Runs the Expo CLI on the phone app with release settings that name no real service or key. */
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../runner/processes';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PLATFORMS = ['android', 'ios'] as const;

const RELEASE_VARIABLES = {
  NODE_ENV: 'production',
  LAJUR_BUILD: 'release',
  LAJUR_SERVICE_URL: 'https://service.lajur.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: 'build-check-key',
} as const;

export async function runExpo(
  args: string[],
  variables: Record<string, string | undefined> = {},
  projectDirectory = MOBILE_DIRECTORY,
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...RELEASE_VARIABLES, ...variables },
  });
  return stdout;
}

export interface PhoneBundle {
  bytecode: Buffer;
  /** Relative to the repository root, with a leading slash. */
  sourcePaths: string[];
}

export async function exportBundle(platform: (typeof PLATFORMS)[number]): Promise<PhoneBundle> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lajur-export-'));
  try {
    await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
    const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    return { bytecode: await readFile(bundlePath), sourcePaths: sourceMap.sources };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
