import { expect, test } from './support';

test('a typed mixed length reads on the tape', async ({ app }) => {
  await app.type('5 ft 3 1/4 in');
  await expect(app.tape).toHaveText('5′ 3 1/4″');
  await expect(app.level(1)).toContainText('5′ 3 1/4″');
});

test('ambiguous text is kept, and either reading is one tap', async ({ app }) => {
  await app.type(`5' - 3"`);
  await expect(app.entry).toContainText('Which do you mean?');
  await expect(app.byId('readings').getByRole('button')).toHaveText([`5' 3"`, `5' minus 3"`]);
  await app.button(`5' minus 3"`).tap();
  await expect(app.tape).toHaveText('4′ 9″');
});

test('a misspelt unit is marked, with a suggestion', async ({ app }) => {
  await app.type('8 feat 6');
  await expect(app.byId('fault')).toHaveText('feat');
  await app.byId('readings').getByRole('button', { name: 'feet' }).tap();
  await expect(app.level(1)).toContainText('8′ 6″');
});
