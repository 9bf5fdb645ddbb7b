import { expect, test } from './support';

test('a failed save is shown, and trying again loses nothing', async ({ app, page }) => {
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.press('4 2 ENTER');
  await expect(page.getByRole('alert')).toContainText('not saved');

  await page.evaluate((working) => void (Storage.prototype.setItem = working), setItem);
  await app.button('Try again').tap();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.start();
  await expect(app.level(1)).toHaveText('42');
});

test('a screen that fails to draw shows a way back, and the stack is kept', async ({ app, page }) => {
  await app.press('4 2 ENTER');
  await app.open('Settings');
  // The list of keys needs this to fold its accents.
  await page.evaluate(() => {
    console.error = () => {};
    Reflect.deleteProperty(String.prototype, 'normalize');
  });
  await app.button('Prime keys').tap();
  await app.button('Back to the calculator').tap();
  await expect(app.level(1)).toHaveText('42');
});
