import { expect, fingers, hold, test } from './support';

test('a key acts on touch-down', async ({ app, page }) => {
  const hand = await fingers(page);
  await hand.down(app.key('7'));
  await expect(app.byId('entry-text')).toHaveText('7');
  await hand.lift();
});

test('overlapping touches are all taken, in order, though a prime key waits for its release', async ({ app, page }) => {
  const hand = await fingers(page);
  await hand.down(...['1', 'm', '2', '0'].map(app.key));
  await hand.lift();
  await expect(app.byId('entry-text')).toHaveText('1 m 20');
});

test('a digit redraws no key', async ({ app, page }) => {
  // React hands an element a new props object each time that it draws it.
  const propsOfKeys = () =>
    page.evaluateHandle(() =>
      [...document.querySelectorAll('[data-testid^="key-"]')].map(
        (key) => Object.entries(key).find(([name]) => name.startsWith('__reactProps'))![1],
      ),
    );
  async function keysRedrawnBy(action: () => Promise<void>) {
    const before = await propsOfKeys();
    await action();
    return page.evaluate(
      ([old, now]) => now.filter((props) => !old.includes(props)).length,
      [before, await propsOfKeys()],
    );
  }

  await app.press('5 ft ENTER');
  expect(await keysRedrawnBy(() => app.press('7 8 9'))).toBe(0);
  await expect(app.byId('entry-text')).toHaveText('789');
  expect(await keysRedrawnBy(() => app.switchTo('RPL'))).toBeGreaterThan(0);
});

for (const [width, height, least] of [
  [375, 667, 40],
  [412, 915, 48],
  [667, 375, 40],
  [1180, 820, 48],
]) {
  test(`at ${width} × ${height} keys are ${least} high or more, and never move`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.start();
    const place = await app.key('+').boundingBox();
    expect(place!.height).toBeGreaterThanOrEqual(least);
    await expect(app.key('+')).toBeInViewport({ ratio: 1 });
    for (const keys of ['5 ft', 'ENTER', '+', 'STAIRS']) {
      await app.press(keys);
      expect(await app.key('+').boundingBox()).toEqual(place);
    }
    await app.switchTo('RPL');
    expect(await app.key('+').boundingBox()).toEqual(place);
  });
}

test('a menu is picked and paged, and holding a command explains it without running it', async ({ app, page }) => {
  await app.press('3 0 ENTER');
  await app.chooseMenu('TRIG');
  await hold(app.key('SIN'));
  await expect(page.getByRole('dialog', { name: 'SIN' })).toContainText(/sine/i);
  await app.button('Close').tap();
  await app.press('SIN');
  await expect(app.level(1)).toHaveText('0.5');
  await app.byId('next').tap();
  await expect(app.key('SIN')).toBeHidden();
});

test('the touch that opens a screen presses nothing on it', async ({ app, page }) => {
  await app.type('1+1', '2+2', '3+3', '4+4', '5+5', '6+6', '7+7', '8+8');
  await app.press('HIST');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await app.back();
  await expect(app.level(1)).toHaveText('16');
});

test('holding the menu’s arrow turns back, so the take-offs on its last page are one touch away', async ({ app }) => {
  await hold(app.byId('next'));
  await expect(app.key('BAGS')).toBeVisible();
});
