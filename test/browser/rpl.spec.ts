import { expect, test } from './support';

test.describe('in RPL', () => {
  test.beforeEach(({ app }) => app.switchTo('RPL'));

  test('a recursive program is written, stored and run from VAR', async ({ app }) => {
    await app.type(`<< -> n << IF n 1 <= THEN 1 ELSE n 1 - FAC n * END >> >> 'FAC' STO`);
    await app.press('VAR 1 0 FAC');
    await expect(app.level(1)).toHaveText('3628800');

    await app.press('DROP FAC');
    await expect(app.byId('field-0')).toHaveAccessibleName('n: empty');
    await app.press('5 ENTER');
    await expect(app.level(1)).toHaveText('120');
  });

  test('inside a program, keys type their words', async ({ app }) => {
    await app.press(['« »', '2', 'SPC', '3', '×', 'ENTER']);
    await expect(app.level(1)).toHaveText('« 2 3 * »');
    await app.press('EVAL');
    await expect(app.level(1)).toHaveText('6');
  });

  test('cancelling an endless program puts the stack back', async ({ app }) => {
    await app.type('7', 'WHILE 1 REPEAT 1 + END');
    await app.button('Cancel').tap();
    await expect(app.entry).toContainText('Cancelled');
    await expect(app.level(1)).toHaveText('7');
  });

  test('an algebraic is typeset, and takes the room of the tape and the unit column', async ({ app }) => {
    await app.type('5_ft');
    await expect(app.tape).toHaveText('5′ 0″');
    await app.type(`'x^2+1'`);
    await expect(app.level(1).locator('svg')).toBeVisible();
    await expect(app.tape).toBeHidden();
    await expect(app.unitColumn).toBeHidden();
  });

  test('a long program is cut between words, and opens whole on a tap', async ({ app, page }) => {
    const program = `« ${'1234567 + '.repeat(40)}»`;
    await app.type(program);
    await expect(app.level(1)).toHaveText(/(1234567|\+) …$/);
    await app.level(1).tap();
    await expect(page.getByText(program)).toBeVisible();
  });
});

test('the workspace shares the stack and the variables, and leaves home in its own mode', async ({ app, page }) => {
  await app.press('3 ft ENTER');
  await app.open('Settings');
  await app.button('RPL Workspace').tap();
  await expect(app.level(1)).toHaveText('3 ft');
  await app.type(`DUP 'side' STO SQ`);
  await expect(app.level(1)).toHaveText('9 ft²');
  await app.back();
  await app.back();
  await expect(page.getByRole('radio', { name: 'FT' })).toBeChecked();
  await app.chooseMenu('VAR');
  await app.press('side ×');
  await expect(app.level(1)).toHaveText('27 ft³');
});

test('the tape and the unit column keep their places while the number of a second length is keyed', async ({ app }) => {
  await app.switchTo('RPL');
  await app.type('2_ft');
  await app.press('7');
  await expect(app.unitRows).toHaveCount(0);
  await expect(app.unitColumn).toBeVisible();
  await expect(app.tape).toHaveText('');

  await app.press('ENTER');
  await expect(app.unitColumn).toBeHidden();
});
