import type { Page } from '@playwright/test';
import type { SpeechScript } from '../support/fakeSpeech';
import { expect, test } from './support';

const script = (page: Page, speechScript: SpeechScript) =>
  page.evaluate((given) => void Object.assign(globalThis, given), { speechScript });

test('the mic shows that it listens, then what it heard', async ({ app, page }) => {
  await script(page, { ending: 'endless', transcript: 'two feet' });
  await app.button('Speak').tap();
  await app.button('Listening…').tap();
  await expect(app.tape).toHaveText('');

  await script(page, {});
  await app.button('Speak').tap();
  await expect(page.getByText('Heard “five feet three and a quarter inches”')).toBeVisible();
  await expect(app.level(1)).toContainText('5′ 3 1/4″');
});

test('a denied microphone shows the settings prompt, and typing still works', async ({ app, page }) => {
  await script(page, { ending: 'denied' });
  await app.button('Speak').tap();
  await expect(page.getByRole('heading', { name: 'The microphone is off' })).toBeVisible();
  await app.button('Open settings').tap();
  await app.type('3 ft');
  await expect(app.level(1)).toContainText('3 ft');
});

test('speech that cannot be read is marked and not pushed, and saying it again replaces it', async ({ app, page }) => {
  await script(page, { transcript: 'twelve blorps' });
  await app.button('Speak').tap();
  await expect(app.byId('fault')).toHaveText('blorps');
  await expect(app.level(1)).toHaveCount(0);
  await script(page, { transcript: 'twelve feet' });
  await app.button('Speak').tap();
  await expect(app.level(1)).toContainText('12 ft');
});

test('speech enters what was being typed, and is a request in RPL mode too', async ({ app, page }) => {
  await app.switchTo('RPL');
  await app.press('7');
  await script(page, { transcript: 'six feet' });
  await app.button('Speak').tap();
  await expect(app.level(1)).toContainText('6 ft');
  await expect(app.level(2)).toContainText('7');
});

test('silence says what to do next', async ({ app, page }) => {
  await script(page, { ending: 'silence' });
  await app.button('Speak').tap();
  await expect(page.getByText('Nothing was heard')).toBeVisible();
});

test('the mic is hidden where the language is unavailable', async ({ app, page }) => {
  await expect(app.button('Speak')).toBeVisible();
  await page.addInitScript(() => Object.assign(globalThis, { speechScript: { unavailable: ['en'] } }));
  await app.start();
  await app.press('1 ENTER');
  await expect(app.button('Speak')).toHaveCount(0);
});
