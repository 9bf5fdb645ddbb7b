import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { bundledFiles } from '../../scripts/bundles';
import { shippedLicences } from '../../scripts/licences';
import licences from '../../src/content/licences.json';

test('the Hermes bundle holds the app and its device services, and nothing for development', () => {
  const files = bundledFiles(Platform.OS);
  expect(files).toEqual(expect.arrayContaining(['/index.tsx', '/src/App.tsx', '/src/services/deviceSpeech.ts']));
  expect(files.filter((file) => /^\/(dev|test|bench|scripts)\//.test(file))).toEqual([]);
  expect(files.filter((file) => /node_modules\/(mathjs|nerdamer|algebrite|@cortex-js)/.test(file))).toEqual([]);
});

test('the licences are those of what ships (npm run licences renews them)', () => {
  expect(licences).toEqual(shippedLicences());
});
