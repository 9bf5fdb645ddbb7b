import { expect, hold, test } from './support';

test('Save replaces the level that was held, and can be undone', async ({ app }) => {
  await app.press('5 ft 3 1/4 ENTER 2 m ENTER');
  await hold(app.level(2));
  await expect(app.byId('draft')).toHaveText('5′ 3 1/4″');
  await app.press('7/8 +1/16 +1/32 +1/64');
  await expect(app.byId('preview')).toHaveText('5′ 3 63/64″');
  await app.button('Save').tap();
  await expect(app.level(2)).toContainText('5′ 3 63/64″');
  await expect(app.level(1)).toContainText('2 m');
  await app.press('undo');
  await expect(app.level(2)).toContainText('5′ 3 1/4″');
});

test('an error shows inline and stops Save, and Cancel changes nothing', async ({ app, page }) => {
  await app.press('8 ft ENTER');
  await hold(app.level(1));
  await app.press('C 3 in 5 ft');
  await app.button('Save').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Put the larger unit first');
  await expect(app.byId('fault')).toHaveText('5 ft');
  await app.button('Cancel').tap();
  await expect(app.level(1)).toContainText('8 ft');
});

test('Copy and an unedited Save keep every digit', async ({ app, page }) => {
  await app.press('1 m ENTER 3 ÷');
  await hold(app.level(1));
  await app.button('Copy').tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`0.${'3'.repeat(32)} m`);
  await app.button('Save').tap();
  await app.press('3 × 1 m −');
  await expect(app.level(1)).toContainText(/(?<![\d.]\d)0 m/);
});

test('units come by dimension, and there are 42 constants', async ({ app, page }) => {
  const keys = app.byId('unit-keys').getByRole('button');
  await app.press('1 0 ENTER');
  await hold(app.level(1));
  await page.getByRole('tab', { name: 'Mass', exact: true }).tap();
  await keys.getByText('kg', { exact: true }).tap();
  await app.press('×');
  await page.getByRole('tab', { name: 'Constants' }).tap();
  await expect(keys).toHaveCount(42);
  await keys.getByText('Standard gravity').tap();
  await app.button('Save').tap();
  await expect(app.level(1)).toContainText('98.0665 N');
});

test('typed text with two readings is settled by a tap', async ({ app, page }) => {
  await app.press('8 ft ENTER');
  await hold(app.level(1));
  await app.button('Type or paste').tap();
  await page.getByRole('textbox', { name: 'Value' }).fill(`12' - 6 1/2"`);
  await app.button(`12' 6 1/2"`).tap();
  await app.button('Save').tap();
  await expect(app.level(1)).toContainText('12′ 6 1/2″');
});
