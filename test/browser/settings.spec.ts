import { expect, hold, test } from './support';

test('digits, tape fraction and angle mode take effect at once, and persist', async ({ app, page }) => {
  await app.press('1 m ENTER 3 ÷');
  await app.open('Settings');
  for (const name of ['8', '1/16', 'Radians']) await page.getByRole('radio', { name, exact: true }).tap();
  await app.button('More digits').tap();
  await app.back();
  await expect(app.level(1)).toHaveText('0.333333333 m');
  await app.start();
  await expect(app.level(1)).toHaveText('0.333333333 m');
  await expect(app.button(/^RAD/)).toBeVisible();
  await app.press('1 cm');
  await expect(app.tape).toHaveText('≈3/8″');
});

test('at 32 digits every digit of a result is in sight', async ({ app, page }) => {
  await app.open('Settings');
  await page.getByRole('radio', { name: '32', exact: true }).tap();
  await app.back();
  await app.press('2 m m √');
  const result = app.level(1).getByText('1.4142135623730950488016887242097 m');
  await expect(result).toBeInViewport({ ratio: 1 });
  expect(await result.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish, and keeps another choice', async ({ app, page }) => {
    await app.button('Ajustes').tap();
    await page.getByRole('radio', { name: 'English' }).tap();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await app.start();
    await expect(app.button('Settings')).toBeVisible();
  });
});

test('holding a prime key changes it, for that mode alone', async ({ app, page }) => {
  await hold(app.key('yd'));
  await page.getByRole('textbox', { name: 'Search' }).fill('hypot');
  await app.button(/^HYPOT/).tap();
  await app.press('3 ENTER 4 HYPOT');
  await expect(app.level(1)).toHaveText('5');
  await app.start();
  await expect(app.key('HYPOT')).toBeVisible();
  await app.switchTo('RPL');
  await expect(app.key('STO')).toBeVisible();
});

test('a stored program goes on a prime key, and Reset takes it off', async ({ app, page }) => {
  await app.switchTo('RPL');
  await app.type(`<< 2 * >> 'TWICE' STO`);
  await app.open('Settings');
  await app.button('Prime keys').tap();
  await page.getByRole('radio', { name: 'Key 2' }).tap();
  await app.button('TWICE').tap();
  await app.back();
  await app.back();
  await app.press('2 1 TWICE');
  await expect(app.level(1)).toHaveText('42');

  await hold(app.key('TWICE'));
  await app.button('Reset').tap();
  await app.back();
  await expect(app.key('=')).toBeVisible();
});
