import { expect, jest, test } from '@jest/globals';
import { launch, pressKeys, tap } from './phone';

jest.useFakeTimers();

const LATE_CONTENT = ['examples', 'diagrams', 'manual', 'licences'];

const loaded = () =>
  LATE_CONTENT.filter((name) =>
    Object.keys(require.cache).some((file) => file.replaceAll('\\', '/').includes(`/src/content/${name}`)),
  );

test('start-up and a sum load no examples, manual or licences', async () => {
  await launch();
  await pressKeys('5 ft ENTER 3 in +');
  expect(loaded()).toEqual([]);

  await tap('Settings', 'Licenses', 'Back', 'Back');
  expect(loaded()).toEqual(['licences']);
  await tap('Examples', 'Back', 'Tools', 'Manual');
  expect(loaded()).toEqual(expect.arrayContaining(['examples', 'manual']));
});
