import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';

// The native files as the config plugins would write them. This needs neither platform's tools.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TAPESTACK_DEBUG_BUILD: '' };
const config = JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }));
const { android, ios } = config._internal.modResults;

test('Android asks for the microphone and the haptic tick, and strikes out network and storage', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = (removed) =>
    permissions
      .filter((each) => (each['tools:node'] === 'remove') === removed)
      .map((each) => each['android:name'].split('.').at(-1));
  expect(names(false).sort()).toEqual(['RECORD_AUDIO', 'VIBRATE']);
  expect(names(true)).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('Android keeps the data off the cloud, with room for a long history', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS declares both languages, tablets, and why it wants the microphone', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('never leaves this device');
  expect(config.ios.supportsTablet).toBe(true);
});
