import { expect, test } from './support';

test('a slot keeps every digit, and replacing or clearing it can be undone', async ({ app }) => {
  await app.press('MEM');
  await expect(app.button('Store in slot 1')).toBeDisabled();
  await app.back();

  await app.press('1 m ENTER 3 ÷ MEM');
  await app.button('Store in slot 2').tap();
  await expect(app.byId('slot-2')).toContainText('0.333333 m');
  await app.button('Clear slot 2').tap();
  await expect(app.byId('slot-2')).toContainText('Empty');
  await app.page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();
  await app.back();

  await app.press('5 ft 3 1/4 MEM');
  await app.button('Store in slot 2').tap();
  await expect(app.byId('slot-2')).toContainText('5′ 3 1/4″');
  await app.page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();

  await app.button(/^Recall slot 2/).tap();
  await app.press('3 ×');
  await expect(app.level(1)).toHaveText(/1 m$/);
  await expect(app.level(2)).toContainText('5′ 3 1/4″');
});

test('18 filled slots and the history are intact after a force-quit', async ({ app }) => {
  test.slow();
  const slots = Array.from({ length: 18 }, (_, place) => place + 1);
  await app.press('0 kg ENTER');
  for (const slot of slots) {
    await app.press('5 kg + MEM');
    await app.button(`Store in slot ${slot}`).tap();
    await app.back();
  }

  await app.start();
  await app.open('Memory');
  for (const slot of slots)
    await expect(app.byId(`slot-${slot}`).getByText(`${5 * slot} kg`, { exact: true })).toBeVisible();
  await app.back();
  await app.open('History');
  await expect(app.byId('history-entry')).toContainText(slots.map((slot) => `${90 - 5 * slot} kg + 5 kg`));
});
