import { expect, swipe, test } from './support';

test('a tap on a result pushes its exact value', async ({ app }) => {
  await app.press('1 m ENTER 3 ÷ DROP 2 ENTER 3 + HIST');
  await expect(app.byId('history-entry')).toContainText(['2 + 3', '1 m ÷ 3']);
  await app.page.getByText('0.333333 m').tap();
  await app.press('3 × 1 m −');
  await expect(app.level(1)).toHaveText(/^1?0 m$/);
});

test('a swipe or a button deletes one entry, and clearing all asks first', async ({ app }) => {
  const entries = app.byId('history-entry');
  await app.press('1 ENTER 2 + 4 × 5 − HIST');

  await swipe(entries.nth(1), -150);
  await expect(entries).toHaveText([/^12 − 5/, /^1 \+ 2/]);
  await app.page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();
  await app.button('Delete 1 + 2').tap();
  await expect(entries).toHaveText([/^12 − 5/, /^3 × 4/]);

  await app.button('Clear all').tap();
  await app.button('Cancel').tap();
  await expect(entries).toHaveCount(2);
  await app.button('Clear all').tap();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).tap();
  await expect(app.page.getByText('No results yet')).toBeVisible();

  await app.start();
  await expect(app.level(1)).toHaveText(/7$/);
  await app.press('HIST');
  await expect(app.page.getByText('No results yet')).toBeVisible();
});
