import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parse } from 'plist';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const PHONE = join(ROOT, 'apps/phone');
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
const run = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npx', ['--no', '--', ...args], { cwd, env });

let project: string;
let manifest: string;
let info;

// A copy, because prebuild rewrites package.json and would replace a contributor's own native folders.
beforeAll(async () => {
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  project = await mkdtemp(join(ROOT, '.cache/prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    await cp(join(PHONE, name), join(project, name), { recursive: true });
  await run(project, 'expo', 'prebuild', '--no-install');
  manifest = await readFile(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  info = parse(await readFile(join(project, 'ios/Overmark/Info.plist'), 'utf8'));
});
afterAll(() => rm(project, { recursive: true, force: true }));

function elements(xml: string, tag: string): Record<string, string>[] {
  return [...xml.matchAll(new RegExp(`<${tag}\\s([^>]*)>`, 'g'))].map(([, attributes]) =>
    Object.fromEntries(
      [...attributes!.matchAll(/\w+:(\w+)="([^"]*)"/g)].map(([, key, value]) => [key, value]),
    ),
  );
}

async function linkedAndroidFolders(): Promise<string[]> {
  const ask = async (command: string) =>
    JSON.parse((await run(PHONE, 'expo-modules-autolinking', command, '-p', 'android', '--json')).stdout);
  const [expo, reactNative] = await Promise.all([ask('resolve'), ask('react-native-config')]);
  return [
    ...expo.modules.flatMap((module) => module.projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values<{ platforms }>(reactNative.dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
}

test('Android asks only for permissions that have a job, counting those that its libraries bring', async () => {
  const libraries = await Promise.all(
    (await linkedAndroidFolders()).map((folder) =>
      readFile(join(folder, 'src/main/AndroidManifest.xml'), 'utf8').catch(() => ''),
    ),
  );
  expect(libraries.join()).toContain('BLUETOOTH_SCAN');
  // The app's own entry wins over a library's.
  const merged = new Map(
    [...libraries, manifest].flatMap((xml) => elements(xml, 'uses-permission')).map((it) => [it.name, it]),
  );
  const asked = [...merged.values()]
    .filter(({ node }) => node !== 'remove')
    .map(({ name, maxSdkVersion, usesPermissionFlags }) =>
      [name!.replace('android.permission.', ''), maxSdkVersion, usesPermissionFlags]
        .filter(Boolean)
        .join(' '),
    );
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION 30',
    'ACCESS_FINE_LOCATION 30',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH 30',
    'BLUETOOTH_ADMIN 30',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN neverForLocation',
    'CAMERA',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android drops what would call Google, makes no cloud backup, and may open plain sockets', () => {
  const removed = ['service', 'receiver', 'meta-data']
    .flatMap((tag) => elements(manifest, tag))
    .filter(({ node }) => node === 'remove');
  expect(removed.map(({ name }) => name!.split('.').at(-1)).sort()).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'DEPENDENCIES',
    'JobInfoSchedulerService',
    'ModuleDependencies',
    'TransportBackendDiscovery',
  ]);
  expect(manifest).toContain('xmlns:tools=');
  expect(elements(manifest, 'application')).toMatchObject([
    { allowBackup: 'false', usesCleartextTraffic: 'true' },
  ]);
  expect(elements(manifest, 'meta-data')).toContainEqual({
    name: 'expo.modules.updates.ENABLED',
    value: 'false',
  });
});

test('iOS gives a reason of our own for each permission, and lists the Bonjour service', () => {
  const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Overmark .* over Bluetooth/),
    NSCameraUsageDescription: expect.stringMatching(/^Overmark .* pairing code/),
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Overmark finds your computer/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Overmark .* photo that you pick/),
  });
  expect(info.NSBonjourServices).toContain('_overmark._tcp');
  expect(info.NSAppTransportSecurity).toMatchObject({ NSAllowsLocalNetworking: true });
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('both builds open overmark:// links, and have the icon and the splash', async () => {
  expect(elements(manifest, 'data')).toContainEqual({ scheme: 'overmark' });
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('overmark');
  const files = (await readdir(project, { recursive: true })).join('\n');
  for (const picture of [
    /AppIcon.appiconset.*png/,
    /SplashScreenLogo.*png/,
    /ic_launcher_monochrome/,
    /splashscreen_logo/,
  ])
    expect(files).toMatch(picture);
});
