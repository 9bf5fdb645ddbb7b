import { readFile } from 'node:fs/promises';
import { expect, test } from './support';

const STAIR = 'STAIRS 9 ft ENTER 7 3/4 ENTER 1 0 in ENTER';

test('a stair is laid out, and its marks are ticked off and shared', async ({ app, page }) => {
  await app.press(STAIR);
  // 108 in over 7.75 in takes 14 risers of 7.714 in.
  await expect(app.level(1)).toHaveText('≈ 7 23/32″');
  await expect(app.button(/^Level 1: Riser height/)).toBeVisible();
  await expect(app.level(2)).toHaveText('14');

  await app.level(3).tap();
  const marks = page.getByRole('checkbox');
  await expect(marks).toHaveCount(14);
  await expect(marks.nth(6)).toContainText('4′ 6″');
  await marks.first().tap();
  await expect(marks.first()).toBeChecked();
  await expect(page.getByText('1 of 14')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Share').tap()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('14)  9′ 0″');
});

test('the form comes back with its last values, and one can change alone', async ({ app }) => {
  await app.press(`${STAIR} STAIRS`);
  await expect(app.byId('field-0')).toContainText('last used');
  await app.byId('field-1').tap();
  await app.press('7 in ENTER ENTER');
  await expect(app.level(2)).toHaveText('16');
  await expect(app.level(1)).toHaveText('6 3/4″');
});

test('the form is filled from the stack, and closing it takes nothing', async ({ app }) => {
  await app.press('3 ft ENTER 4 ft DIAG');
  await expect(app.byId('field-1')).toContainText('from the stack');
  await app.button('Close the form').tap();
  await expect(app.level(2)).toHaveText('3 ft');
  await app.press('DIAG ENTER');
  await expect(app.tape).toHaveText('5′ 0″');
  await expect(app.level(2)).toBeHidden();
});

test('a bare slope offers its readings', async ({ app }) => {
  await app.press('RAFTER 9 ENTER 1 2 ft ENTER');
  await app.byId('readings').getByRole('button').first().tap();
  await expect(app.level(1)).toHaveText('15′ 0″');
});
