import { AxeBuilder } from '@axe-core/playwright';
import { expect, hold, test } from './support';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on the calculator and its settings, in ${colorScheme}`, async ({ app, page }) => {
    test.slow();
    async function check() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect.soft(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    }

    await page.emulateMedia({ colorScheme });
    const visits = [
      () => app.press('+'),
      () => app.byId('menus').tap(),
      () => app.press('STAIRS 9 ft ENTER 7 3/4'),
      () => app.press('ENTER 1 0 in ENTER'),
      () => hold(app.key('HIP')),
      () =>
        app
          .button('Close')
          .tap()
          .then(() => app.level(3).tap()),
      () => app.back().then(() => app.open('Tools')),
      () => app.button('Converter').tap(),
      () => app.back().then(() => app.open('Settings')),
      () => app.button('Prime keys').tap(),
      () => app.back().then(() => app.button('RPL Workspace').tap()),
    ];
    for (const visit of visits) {
      await visit();
      await check();
    }
  });
}
