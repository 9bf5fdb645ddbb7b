import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

/** Libraries and Expo's template ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
  // A debug build needs the network to reach the bundler.
  ...(process.env.TAPESTACK_DEBUG_BUILD ? [] : ['INTERNET']),
];

const DATABASE_SIZE = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB would put an end to the history. */
const withRoomyStorage = (config: ExpoConfig): ExpoConfig =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== DATABASE_SIZE);
    return { ...gradle, modResults: [...others, { type: 'property', key: DATABASE_SIZE, value: '512' }] };
  });

/** The entry line keeps the focus for a hardware keyboard, so Android would raise its own at each return to the app. */
const withKeyboardDown = (config: ExpoConfig): ExpoConfig =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    activity.$['android:windowSoftInputMode'] = 'adjustResize|stateAlwaysHidden';
    return manifest;
  });

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const blockedPermissions = UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`);
  const android = { ...config.android, blockedPermissions };
  return withKeyboardDown(withRoomyStorage({ ...(config as ExpoConfig), android }));
}
