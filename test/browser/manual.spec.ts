import { expect, test } from './support';

test.beforeEach(({ app }) => app.open('Manual'));

test('a reader turns pages, follows a link to an example, and leaves the stack alone', async ({ app, page }) => {
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  await expect(page.getByTestId(/^chapter-/)).toHaveCount(27);

  await app.byId('chapter-first-sum').tap();
  await expect(app.button('Previous')).toBeDisabled();
  await expect(app.byId('sum').first()).toContainText('5′ 11″');
  await expect(page.getByRole('img', { name: /^The calculator, showing/ })).toBeVisible();

  await app.byId('example-center-window').tap();
  await expect(heading('Centering a window')).toBeVisible();
  await app.back();

  await app.button('Next').tap();
  await expect(heading('Keys, menus and settings')).toBeInViewport();
  await app.button('Previous').tap();
  await expect(heading('Your first sum')).toBeInViewport();

  await app.back();
  await app.back();
  await expect(page.getByText(/^Numbers first, then the operator. Try/)).toBeVisible();
});

test('the toggle keeps the chapter, and changes the language of the manual alone', async ({ app, page }) => {
  await app.byId('chapter-tape').tap();
  await page.getByRole('radio', { name: 'Español' }).tap();
  await expect(page.getByRole('heading', { name: 'Leer la cinta' })).toBeVisible();
  await app.button('Siguiente').tap();
  await expect(page.getByRole('heading', { name: 'Capítulo 5 de 27' })).toBeVisible();

  await app.back();
  await expect(app.byId('chapter-first-sum')).toContainText('Tu primera suma');
  await app.back();
  await expect(app.button('Tools')).toBeVisible();
});

test('a reference table draws only the rows in view, and finds the others', async ({ app, page }) => {
  const rows = app.byId('reference-row');
  const search = page.getByRole('textbox', { name: 'Search commands' });
  await app.byId('chapter-commands').tap();
  await expect(rows.first()).toContainText('DUP');
  expect(await rows.count()).toBeLessThan(100);

  await search.fill('stairs');
  await expect(rows.first()).toContainText('STAIRS');
  await search.fill('zzzz');
  await app.button('Show all').tap();
  await expect(rows.first()).toContainText('DUP');
});

test('every chapter opens', async ({ app, page }) => {
  test.slow();
  await app.byId('chapter-first-sum').tap();
  for (let chapter = 2; chapter <= 27; chapter++) {
    await app.button('Next').tap();
    await expect(page.getByRole('heading', { name: `Chapter ${chapter} of 27` })).toBeVisible();
  }
  await expect(app.button('Next')).toBeDisabled();
});
