import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { dependencies } from '../../../package.json';

// The native files as the config's plugins leave them, which needs no SDK.
const introspection = execFileSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TAPESTACK_DEBUG_BUILD: '' }, encoding: 'utf8' },
);
const { android, ios } = JSON.parse(introspection)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function permissionsOf(library: string) {
  const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...text.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, name]) => name);
}

test('an Android release may use the microphone and no more, whatever its libraries ask for', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(permissionsOf));
  for (const { $: entry } of manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions]).toEqual(['android.permission.RECORD_AUDIO']);
});

test('Android makes no backup, and has room for a long history', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('Android leaves its keyboard down when the app comes to the front', () => {
  expect(application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize|stateAlwaysHidden');
});

test('iOS gives its reasons for listening in both languages', () => {
  const spanish = JSON.parse(readFileSync('assets/locales/es.json', 'utf8')).ios;
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  for (const key of ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription']) {
    expect(ios.infoPlist[key]).toMatch(/this device/);
    expect(spanish[key]).toMatch(/este dispositivo/);
  }
});
