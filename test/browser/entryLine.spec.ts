import { expect, hold, test } from './support';

test('the keypad never raises the system keyboard, and a tap on the line does', async ({ app, page }) => {
  const field = app.entry.getByRole('textbox');
  await app.press('1 2');
  await expect(field).toHaveAttribute('inputmode', 'none');
  await app.byId('entry-text').tap();
  await expect(field).not.toHaveAttribute('inputmode', 'none');
  await page.keyboard.type(`' 6" - 3 1/2"\n`);
  await expect(app.level(1)).toHaveText('12′ 2 1/2″');
});

test('faulty text is marked, kept for editing, and never pushed', async ({ app, page }) => {
  await app.type('5 ft blorp 3 in');
  await expect(app.byId('fault')).toHaveText('blorp');
  await expect(app.level(1)).toBeHidden();
  await app.byId('entry-text').tap();
  for (let letter = 0; letter < 'blorp '.length; letter++) await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(app.level(1)).toHaveText('5′ 3″');
});

test('input with two readings offers each as one tap', async ({ app }) => {
  await app.type(`5' - 3"`);
  const readings = app.byId('readings').getByRole('button');
  await expect(readings).toHaveCount(2);
  await readings.last().tap();
  await expect(app.tape).toHaveText('4′ 9″');
});

test('holding backspace clears the line', async ({ app }) => {
  await app.press('1 2 ft 3');
  await hold(app.key('⌫'));
  await expect(app.byId('entry-text')).toHaveText('Type a length or a sum');
});

test('the chip switches the angle mode', async ({ app }) => {
  await app.button(/^DEG/).tap();
  await expect(app.button(/^RAD/)).toBeVisible();
  await app.type('1', 'SIN');
  await expect(app.level(1)).toHaveText('0.841471');
});

test.describe('a hardware keyboard', () => {
  test('does RPN with no tap first', async ({ app, page }) => {
    await page.keyboard.type('12\n3+4*2.5-5/\n');
    await expect(app.level(1)).toHaveText('11.5');
  });

  test('never takes a fraction or a negative number for an operator', async ({ app, page }) => {
    await page.keyboard.type('8\n2\n1/4 in\n3-1/2"\n-5\n');
    await expect(app.level(3)).toHaveText('1/4″');
    await expect(app.level(2)).toHaveText('3 1/2″');
    await expect(app.level(1)).toHaveText('-5');
  });

  test('takes turns with the keypad, and works after a visit to another screen', async ({ app, page }) => {
    await app.open('Settings');
    await app.back();
    await page.keyboard.type('5');
    await app.key('ft').click();
    await page.keyboard.type(' 39');
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect(app.level(1)).toHaveText('5′ 3″');
  });

  test('loses nothing that is typed while a program runs', async ({ app, page }) => {
    await app.switchTo('RPL');
    await page.keyboard.type('0 1 100000 START 1 + NEXT\n12 +\n34');
    await expect(app.level(1)).toHaveText('100012');
    await expect(app.byId('entry-text')).toHaveText('34');
  });

  test('types inside the brackets that a key opened', async ({ app, page }) => {
    await app.switchTo('RPL');
    await app.press(['« »']);
    await page.keyboard.type('2 3 +\nEVAL\n');
    await expect(app.level(1)).toHaveText('5');
  });
});
