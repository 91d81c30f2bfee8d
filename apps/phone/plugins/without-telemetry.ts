import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const UPLOADER = 'com.google.android.datatransport.runtime';

type Component = { $: { 'android:name': string } };

/** Tells the manifest merger to drop what libraries declare under these names. */
function removing(declared: Component[] = [], ...names: string[]): Component[] {
  const removals = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
  return [...declared.filter(({ $ }) => !names.includes($['android:name'])), ...removals];
}

/**
 * The QR scanner links ML Kit, which uploads usage logs to Google. It and the photo picker also have Play
 * services download modules at install, which the app does without.
 */
const withoutTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = removing(
      application.service,
      `${UPLOADER}.backends.TransportBackendDiscovery`,
      `${UPLOADER}.scheduling.jobscheduling.JobInfoSchedulerService`,
      'com.google.android.gms.metadata.ModuleDependencies',
    );
    application.receiver = removing(
      application.receiver,
      `${UPLOADER}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    );
    application['meta-data'] = removing(application['meta-data'], 'com.google.mlkit.vision.DEPENDENCIES');
    return mod;
  });

export default withoutTelemetry;
