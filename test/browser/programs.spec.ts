import { expect, test } from './support';
import type { App } from './support/app';
import { sharedBy } from './support/shared';

const FACTORIAL = '«\n  @ n factorial\n  → n « IF n 1 ≤ THEN 1 ELSE n 1 - FAC n * END »\n»';

const field = (app: App, name: string) => app.page.getByRole('textbox', { name, exact: true });

async function write(app: App, name: string, source: string) {
  await app.button('New program').tap();
  await field(app, 'Name').fill(name);
  await field(app, 'Source').fill(source);
  await app.button('Save').tap();
}

async function importText(app: App, text: string) {
  await app.page.evaluate((module) => navigator.clipboard.writeText(module), text);
  await app.button('Import from clipboard').tap();
}

test.beforeEach(({ app }) => app.open('Programs'));

test('a recursive program is written, kept as it was typed, and run', async ({ app }) => {
  await write(app, 'FAC', FACTORIAL);
  await app.button('Run FAC').tap();
  await app.press('5 ENTER');
  await expect(app.level(1)).toContainText('120');

  await app.start();
  await app.open('Programs');
  await app.button('Edit FAC').tap();
  await expect(field(app, 'Source')).toHaveValue(FACTORIAL);
});

test('two programs are exported, deleted and imported again', async ({ app }) => {
  await write(app, 'FAC', FACTORIAL);
  await write(app, 'TWICE', '<< 2 * >>');
  await app.button('Export').tap();
  await app.button('Copy').tap();
  for (const name of ['FAC', 'TWICE']) {
    await app.button(`Delete ${name}`).tap();
    await app.button('Delete').tap();
  }
  await expect(app.page.getByText('No programs yet')).toBeVisible();

  await app.button('Import from clipboard').tap();
  await expect(app.byId('import-report')).toContainText('2 imported · 0 skipped');
  await expect(app.button(/^Edit /)).toContainText(['TWICE« 2 * »', 'FAC']);
  await app.button('Edit FAC').tap();
  await expect(field(app, 'Source')).toHaveValue(FACTORIAL);
});

test('one program is shared as a text file', async ({ app }) => {
  await write(app, 'ONE', '« 1 »');
  await write(app, 'TWO', '« 2 »');
  await app.button('Export ONE').tap();
  expect(await sharedBy(app.button('Share'))).toEqual({
    name: expect.stringMatching(/\.txt$/),
    text: '@ONE\n« 1 »\n@end\n',
  });
});

test('an import asks about each name that is taken, and reports what it skipped', async ({ app }) => {
  await importText(app, ' ');
  await expect(app.byId('import-report')).toContainText('The clipboard is empty');
  await app.button('Done').tap();
  await importText(app, '@A\n« 1 »\n@end\n@B\n« 1 »\n@end\n@C\n« 1 »\n@end');
  await app.button('Done').tap();

  await importText(app, '@BAD\n« 1\n@end\n@A\n« 2 »\n@end\n@B\n« 3 »\n@end\n@C\n« 1 »\n@end');
  await app.button('Overwrite').tap();
  await expect(field(app, 'Other name')).toHaveValue('B2');
  await field(app, 'Other name').fill('C');
  await expect(app.button('Rename')).toBeDisabled();
  await field(app, 'Other name').fill('D');
  await app.button('Rename').tap();

  await expect(app.byId('import-report')).toContainText('2 imported · 1 already here · 1 skipped');
  await expect(app.byId('import-report')).toContainText('Line 1, BAD: Invalid syntax');
  await expect(app.button(/^Edit /)).toHaveText(['D« 3 »', 'A« 2 »', 'B« 1 »', 'C« 1 »']);
});

test('the editor marks a fault in place, checks the name, and renames', async ({ app }) => {
  await write(app, 'ONE', '« 1 »');
  await write(app, '2X', '«\n  2 THEN *\n»');
  await expect(app.page.getByRole('alert')).toContainText(['starts with a letter', 'Line 2: Invalid syntax']);
  await expect(app.byId('source-fault')).toHaveText('THEN');

  await field(app, 'Source').fill('2 *');
  await field(app, 'Name').fill('ONE');
  await expect(app.page.getByRole('alert')).toHaveText(['Another program or variable has that name.']);
  await field(app, 'Name').fill('TWICE');
  await app.button('Save').tap();

  await app.button('Edit ONE').tap();
  await field(app, 'Name').fill('UNO');
  await app.button('Save').tap();
  await expect(app.button(/^Edit /)).toHaveText(['TWICE« 2 * »', 'UNO« 1 »']);
});

test('symbols go in at the cursor, and leaving never drops an edit unasked', async ({ app }) => {
  await app.button('New program').tap();
  await field(app, 'Name').fill('HALF');
  await app.button('Insert « »').tap();
  await app.button('Insert →').tap();
  await app.page.keyboard.type(' x ');
  await app.button("Insert ' '").tap();
  await app.page.keyboard.type('x/2');
  await app.back();
  await app.button('Keep editing').tap();
  await expect(field(app, 'Source')).toHaveValue("« → x 'x/2' »");
  await app.back();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();

  await app.button('Edit HALF').tap();
  await field(app, 'Source').fill('« 0 »');
  await app.back();
  await app.button('Discard').tap();
  await expect(app.button('Edit HALF')).toContainText("« → x 'x/2' »");
});
