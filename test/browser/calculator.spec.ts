import { expect, hold, swipe, test } from './support';

test('a sum takes the unit that was entered first', async ({ app }) => {
  await app.press('5 . 5 m ENTER 6 . 5 ft +');
  await expect(app.level(1)).toHaveText('7.4812 m');
  await expect(app.unitRows.first()).toHaveText('0.0074812km');
});

test('length times length is an area, and its root a length', async ({ app }) => {
  await app.press('3 m ENTER 4 m ×');
  await expect(app.level(1)).toHaveText('12 m²');
  await expect(app.tape).toBeEmpty();
  await app.press('√');
  await expect(app.level(1)).toHaveText('3.4641 m');
});

test('a typed length reads on the tape, and is announced', async ({ app, page }) => {
  await app.type('5 ft 3 1/4 in');
  await expect(app.tape).toHaveText('5′ 3 1/4″');
  await expect(page.getByRole('log')).toHaveText('five feet three and a quarter inches');
});

test('incompatible units are refused until the next key, and both values stay', async ({ app }) => {
  await app.press('2 kg ENTER 3');
  await app.chooseMenu('Time');
  await app.press('s +');
  await expect(app.entry).toContainText('Incompatible units');
  await expect(app.level(2)).toHaveText('2 kg');
  await expect(app.level(2)).toBeInViewport({ ratio: 1 });
  await expect(app.level(1)).toHaveText('3 s');
  await app.press('DROP');
  await expect(app.entry).not.toContainText('Incompatible units');
});

test('mass times gravity reads in newtons', async ({ app }) => {
  await app.press('1 0 kg ENTER gₙ ×');
  await expect(app.level(1)).toHaveText('98.0665 N');
});

test('the ten taps of a tape sum survive a restart', async ({ app }) => {
  await app.press('5 ft 3 1/4 ENTER 2 ft 7 3/8 +');
  await expect(app.level(1)).toHaveText('7′ 10 5/8″');
  await app.start();
  await expect(app.level(1)).toHaveText('7′ 10 5/8″');
});

test('the tape follows the entry, switches to inches, and says when it rounds', async ({ app, page }) => {
  await app.press('5 ft 3 7/8 +1/16');
  await expect(app.tape).toHaveText('5′ 3 15/16″');
  await app.tape.tap();
  await expect(app.tape).toHaveText('63 15/16″');
  await app.button('Tape fraction: 1/64').tap();
  await page.getByRole('radio', { name: '1/4' }).tap();
  await expect(app.tape).toHaveText('≈64″');
});

test('a tap on the blade brings up the fraction keys', async ({ app }) => {
  await app.press('8 ft ENTER');
  await expect(app.key('1/8')).toBeHidden();
  await app.button('Show the fraction keys').tap();
  await app.press('1/8 −');
  await expect(app.tape).toHaveText('7′ 11 7/8″');
  await expect(app.key('1/8')).toBeHidden();
});

test('undo takes a step back, and holding it redoes', async ({ app }) => {
  await app.press('5 ENTER 3 + undo');
  await expect(app.level(1)).toHaveText('3');
  await hold(app.key('undo'));
  await expect(app.level(1)).toHaveText('8');
});

test('a deep stack draws few rows, scrolls, and returns to level 1 at the next result', async ({ app, page }) => {
  await app.switchTo('RPL');
  await app.type('1 5000 FOR i i NEXT');
  await expect(app.level(1)).toHaveText('5000');
  expect(await page.getByTestId(/^stack-/).count()).toBeLessThan(60);
  await swipe(app.level(5), 0, 130);
  await expect(app.level(1)).not.toBeInViewport();
  await app.press('+');
  await expect(app.level(1)).toHaveText('9999');
  await expect(app.level(1)).toBeInViewport();
});

test('a tap on a level shows every digit, and leads to its editor', async ({ app, page }) => {
  await app.press('2 √');
  await app.level(1).tap();
  await expect(page.getByText('1.4142135623730950488016887242097')).toBeVisible();
  await app.button('Edit').tap();
  await expect(app.button('Save')).toBeVisible();
});
