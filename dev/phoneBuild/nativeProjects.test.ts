import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../runner/processes';
import { MOBILE_DIRECTORY, runExpo } from './expoCommands';

describe('release configuration', () => {
  test.each([undefined, 'http://service.lajur.invalid'])('rejects service URL %s', async (serviceUrl) => {
    await expect(runExpo(['config'], { LAJUR_SERVICE_URL: serviceUrl })).rejects.toThrow(/https URL/);
  });

  test('rejects a missing Android maps key', async () => {
    await expect(runExpo(['config'], { GOOGLE_MAPS_ANDROID_API_KEY: '' })).rejects.toThrow(
      /GOOGLE_MAPS_ANDROID_API_KEY/,
    );
  });

  test('needs no maps key for iOS alone', async () => {
    const output = await runExpo(['config', '--json'], {
      GOOGLE_MAPS_ANDROID_API_KEY: '',
      LAJUR_PLATFORM: 'ios',
    });
    expect(JSON.parse(output).platforms).toEqual(['ios']);
  });
});

describe('generated native projects', () => {
  let projectDirectory: string;
  const readProjectFile = (filePath: string) => readFile(path.join(projectDirectory, filePath), 'utf8');
  const readAndroidManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  beforeAll(async () => {
    projectDirectory = await mkdtemp(path.join(tmpdir(), 'lajur-prebuild-'));
    for (const name of ['package.json', 'app.config.ts', 'assets']) {
      await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
    }
    await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], {}, projectDirectory);
    return () => rm(projectDirectory, { recursive: true });
  }, 300_000);

  test('Android requests only the network, foreground location and vibration', async () => {
    const elements = (await readAndroidManifest()).match(/<uses-permission [^>]*>/g);
    const requested = elements.filter((element) => !element.includes('tools:node="remove"'));
    expect(requested.map((element) => /permission\.(\w+)/.exec(element)[1]).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      // The image picker needs it to take a photo on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android receives the maps key', async () => {
    expect(await readAndroidManifest()).toContain(
      '"com.google.android.geo.API_KEY" android:value="build-check-key"',
    );
  });

  test('Android raises the AsyncStorage size limit', async () => {
    expect(await readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test('iOS requests only the camera, the photo library and foreground location', async () => {
    const usageKeys = (await readProjectFile('ios/Lajur/Info.plist')).match(/NS\w+UsageDescription/g);
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // Debug builds only: see the next test.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Required by the App Store, and never requested.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS release builds strip the local network permission of the development client', async () => {
    expect(await readProjectFile('ios/Lajur.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });
});
