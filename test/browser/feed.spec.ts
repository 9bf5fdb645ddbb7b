import { extractText } from 'unpdf';
import { expect, test } from './support';
import type { App } from './support/app';
import { sharedBy } from './support/shared';

/** Prints the exported page as a phone's web view does, and reads the PDF back. */
async function exportedPdf(app: App) {
  const { name, text: html } = await sharedBy(app.button('Export PDF'));
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  const pdf = await printer.pdf({ format: 'Letter' });
  await printer.close();
  const { totalPages, text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return { name, totalPages, text: text.replace(/\s+/g, ' ') };
}

test('Export PDF shares the narration, with what was typed kept as text', async ({ app }) => {
  const sum = 'Added 6.5 ft to 5.5 m: 7.4812 m, in meters because they came first.';
  await app.press('5 . 5 m ENTER 6 . 5 ft + 3 kg +');
  await app.switchTo('RPL');
  await app.type('<< "<b>bold</b> &amp;" >> EVAL');
  await app.open('Help feed');
  await expect(app.byId('help-line')).toContainText(['<b>bold</b>', 'Incompatible units', sum]);

  const { name, text } = await exportedPdf(app);
  expect(name).toMatch(/^tapestack-[\d-]+\.pdf/);
  expect(text).toMatch(new RegExp(`^Tapestack session .*${new Date().getFullYear()}.* 6 steps 1\\. Put 5\\.5 m`));
  expect(text).toMatch(sum);
  expect(text).toContain('Incompatible units');
  expect(text).toContain('<< "<b>bold</b> &amp;" >> EVAL');
});

test('a long session runs over several pages', async ({ app }) => {
  await app.press(['7', ...Array(30).fill('ENTER')]);
  await app.open('Help feed');
  const { totalPages, text } = await exportedPdf(app);
  expect(totalPages).toBeGreaterThan(1);
  expect(text).toContain('30. Copied 7');
});

test('an export that fails says so', async ({ app }) => {
  await app.press('1 ENTER');
  await app.open('Help feed');
  await app.page.evaluate('delete URL.createObjectURL');
  await app.button('Export PDF').tap();
  await expect(app.page.getByRole('alert')).toContainText('Couldn’t make');
  await expect(app.button('Export PDF')).toBeEnabled();
});

test('a session survives a restart, and an earlier one can be opened, exported and deleted', async ({ app }) => {
  await app.press('3 m ENTER');
  await app.start();
  await app.press('4 m ×');
  await app.open('Help feed');
  await expect(app.byId('help-line')).toHaveCount(3);
  await app.button('New session').tap();
  await expect(app.page.getByText('No steps in this session yet')).toBeVisible();

  await app.button('Earlier sessions').tap();
  await app.button(/3 steps/).tap();
  expect((await exportedPdf(app)).text).toContain('A length times a length is an area.');
  await app.back();
  await app.button(/^Delete the session/).tap();
  await app.button('Delete').tap();
  await expect(app.page.getByText('No earlier sessions')).toBeVisible();
});

test('a result of 32 digits wraps within its row', async ({ app, page }) => {
  await app.open('Settings');
  await page.getByRole('radio', { name: '32', exact: true }).tap();
  await app.back();
  await app.press('STAIRS 9 ft ENTER 7 3/4 ENTER 1 0 in ENTER');
  await app.open('Help feed');
  // The angle is atan(108 ÷ 14 ÷ 10).
  await expect(app.byId('help-line').getByText(/^37\.6476\d{26}°$/)).toBeInViewport({ ratio: 1 });
});
