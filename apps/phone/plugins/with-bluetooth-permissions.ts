import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const UNTIL_ANDROID_11 = { 'android:maxSdkVersion': '30' };

const PERMISSIONS = {
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  BLUETOOTH_CONNECT: {},
  BLUETOOTH: UNTIL_ANDROID_11,
  BLUETOOTH_ADMIN: UNTIL_ANDROID_11,
  ACCESS_FINE_LOCATION: UNTIL_ANDROID_11,
  ACCESS_COARSE_LOCATION: UNTIL_ANDROID_11,
};

/** The Bluetooth library's own manifest asks for location on every Android, and only old ones need it to scan. */
const withBluetoothPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const ours = Object.entries(PERMISSIONS).map(([name, limits]) => ({
      $: { 'android:name': `android.permission.${name}`, ...limits, 'tools:node': 'replace' as 'remove' },
    }));
    const others = (manifest['uses-permission'] ?? []).filter(
      (other) => !ours.some(({ $ }) => $['android:name'] === other.$['android:name']),
    );
    manifest['uses-permission'] = [...others, ...ours];
    return mod;
  });

export default withBluetoothPermissions;
