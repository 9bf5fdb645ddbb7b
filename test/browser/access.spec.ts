import { AxeBuilder } from '@axe-core/playwright';
import { expect, hold, test } from './support';

const tap = async (app, ...names) => {
  for (const name of names) await app.button(name).last().tap();
};
const fill = (app, name, text) => app.page.getByRole('textbox', { name, exact: true }).fill(text);
const copy = (app, text) => app.page.evaluate((module) => navigator.clipboard.writeText(module), text);

/** Between them the tours reach every screen. Each names a place when it gets there. */
const TOURS = {
  async *'the calculator'(app) {
    await app.press('+');
    yield 'an error';
    await app.byId('menus').tap();
    yield 'the list of menus';
    await app.press('STAIRS 9 ft ENTER 7 3/4');
    yield 'an input form';
    await app.press('ENTER 1 0 in ENTER');
    yield 'labelled results';
    await hold(app.key('HIP'));
    yield 'the help for a key';
    await tap(app, 'Close', /: 1\/64$/);
    yield 'the choice of tape fraction';
    await app.page.getByRole('radio', { name: '1/16' }).tap();
    await app.page.evaluate(() => void Object.assign(globalThis, { speechScript: { ending: 'denied' } }));
    await tap(app, 'Speak');
    yield 'the microphone prompt';
    await tap(app, 'Not now');
    await app.level(3).tap();
    yield 'a list of marks';
    await app.back();
    await app.level(1).tap();
    yield 'a value';
    await tap(app, 'Edit');
    yield 'the construction keyboard';
  },

  async *'the tools'(app) {
    await app.open('Tools');
    yield 'Tools';
    await tap(app, 'Converter');
    yield 'the empty Converter';
    await app.back();
    await app.press('5 ft ENTER 2 ×');
    await app.open('Converter');
    yield 'Converter';
    await tap(app, 'Reorder');
    yield 'Converter with arrows';
    await tap(app, 'Back', 'Tools', 'Memory', 'Store in slot 1');
    yield 'Memory';
    await tap(app, 'Back', 'Tools', 'History');
    yield 'History';
    await tap(app, 'Clear all');
    yield 'a confirmation';
    await tap(app, 'Cancel', 'Back', 'Tools', 'Plot', 'Show me one');
    await app.button('Zoom in').waitFor();
    yield 'Plot';
    await tap(app, 'Back', 'Help feed');
    yield 'Help feed';
    await tap(app, 'New session', 'Earlier sessions');
    yield 'Earlier sessions';
    await tap(app, /\d steps$/);
    yield 'an earlier session';
  },

  async *'the programs'(app) {
    await copy(app, '@TWICE\n« 2 * »\n@end\n@BROKEN\n«');
    await tap(app, 'Tools', 'Programs', 'Import from clipboard');
    await app.byId('import-report').waitFor();
    yield 'Programs with an import report';
    await copy(app, '@TWICE\n« DUP + »\n@end');
    await tap(app, 'Done', 'Import from clipboard');
    await app.button('Rename').waitFor();
    yield 'a clash of names';
    await tap(app, 'Rename', 'Done', 'Export');
    yield 'Export';
    await tap(app, 'Back', 'Edit TWICE');
    await fill(app, 'Source', '« 2');
    await tap(app, 'Save');
    yield 'the editor with a fault';
  },

  async *'the settings'(app) {
    await app.open('Settings');
    yield 'Settings';
    await tap(app, 'Prime keys');
    yield 'Prime keys';
    await tap(app, 'Back', 'Licenses', /fonts\/inter/);
    yield 'Licenses';
    await tap(app, 'Back', 'RPL Workspace');
    await app.type(`'x^2=2' DUP 'x' SOLVE`);
    yield 'RPL Workspace';
    await app.level(1).tap();
    yield 'a list of formulas';
  },

  async *'the examples and the manual'(app) {
    await app.open('Examples');
    yield 'Examples';
    await app.byId('example-square-foundation').tap();
    yield 'an example with a diagram';
    await app.back();
    await fill(app, 'Search examples', 'zzqx');
    yield 'a search with no match';
    await fill(app, 'Search examples', 'Taylor');
    await app.byId('example-plot-taylor').tap();
    yield 'an example with a graph';
    await tap(app, 'Back', 'Back', 'Tools', 'Manual');
    yield 'Manual';
    for (const chapter of [6, 10, 22, 25]) {
      await tap(app, new RegExp(`^${chapter}\\. `));
      yield `chapter ${chapter}`;
      await app.back();
    }
  },
};

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [area, tour] of Object.entries(TOURS)) {
    test(`axe finds nothing serious in ${area}, in ${colorScheme}`, async ({ app, page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      for await (const place of tour(app)) expect.soft(await seriousFaults(page), place).toEqual([]);
    });
  }
}
