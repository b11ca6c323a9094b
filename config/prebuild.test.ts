import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'brands', 'config', 'src/theme'];

function listPermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  const matches = manifest.matchAll(/<uses-permission\s[^>]*?android:name="[\w.]+\.(\w+)"[^>]*>/g);
  return [...matches].map(([element, name = '']) => ({
    name,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

describe.each([
  { brandName: 'belfry', appName: 'Belfry', scheme: 'belfry', iosProject: 'Belfry' },
  {
    brandName: 'example',
    appName: 'Grace Church',
    scheme: 'gracechurch',
    iosProject: 'GraceChurch',
  },
])('expo prebuild for $brandName', ({ brandName, appName, scheme, iosProject }) => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'belfry-prebuild-'));
  const readOutput = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = () => readOutput(`ios/${iosProject}/Info.plist`);

  beforeAll(() => {
    for (const path of PROJECT_FILES)
      cpSync(path, join(projectDirectory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, APP_BRAND: brandName, CI: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('declares exactly the Android permissions that the app uses', () => {
    const permissions = listPermissions(readManifest()).filter(({ isRemoved }) => !isRemoved);

    expect(permissions.map(({ name }) => name)).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('admits exactly the expected permissions from its libraries’ manifests', () => {
    const declaredOrRemovedNames = listPermissions(readManifest()).map(({ name }) => name);

    const mergedNames = readLibraryManifests()
      .flatMap(listPermissions)
      .map(({ name }) => name)
      .filter((name) => !declaredOrRemovedNames.includes(name));

    expect(new Set(mergedNames)).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
      ]),
    );
  });

  test('has exactly the iOS usage strings that the app needs', () => {
    const matches = readInfoPlist().matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g);

    const calendarUsage = `${appName} adds the church events that you choose to your calendar.`;
    expect(Object.fromEntries([...matches].map(([, key, text]) => [key, text]))).toEqual({
      NSCalendarsUsageDescription: calendarUsage,
      NSCalendarsWriteOnlyAccessUsageDescription: calendarUsage,
      NSPhotoLibraryUsageDescription: `${appName} lets church staff attach the photos that they choose.`,
      // expo-dev-client adds this one, with a build phase that removes it from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('registers the link scheme on both platforms', () => {
    expect(readManifest()).toContain(`android:scheme="${scheme}"`);
    expect(readInfoPlist()).toContain(`<string>${scheme}</string>`);
  });

  test('has no remote push entitlement', () => {
    expect(readOutput(`ios/${iosProject}/${iosProject}.entitlements`)).not.toContain(
      'aps-environment',
    );
  });

  test('raises the AsyncStorage size limit on Android', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });
});
