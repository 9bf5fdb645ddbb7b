import { EXAMPLES } from '../../src/content/examples';
import { CATEGORIES } from '../../src/content/examples/example';
import { replay } from '../../src/content/replay';
import { keyFor } from '../../src/engine/keys/keys';
import { menuLabel } from '../../src/i18n/keys';
import { shownText } from '../../src/i18n/values';
import { expect, test } from './support';

const SIZES = { phone: { width: 375, height: 667 }, tablet: { width: 1180, height: 820 } };
// 14′ 3 1/4″ of run at 7 in 12 is 171.25 × √193 ÷ 12 = 198.257 in.
const RAFTER = '16′ 6 1/4″';

const searchFor = (app, words) => app.page.getByRole('textbox', { name: 'Search examples' }).fill(words);
const rows = (app) => app.page.getByTestId(/^example-/).filter({ visible: true });

async function openRafter(app) {
  await app.open('Examples');
  await searchFor(app, 'common rafter');
  await app.byId('example-common-rafter').tap();
}

for (const [device, viewport] of Object.entries(SIZES)) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('a search lists only what matches, and nonsense lists nothing', async ({ app, page }) => {
      await app.open('Examples');
      await expect(page.getByText('190 examples')).toBeVisible();
      expect(await rows(app).count()).toBeLessThan(50);

      await searchFor(app, 'RÁFTER');
      await expect(app.byId('example-common-rafter')).toBeVisible();
      const listed = await rows(app).evaluateAll((all) => all.map((row) => row.dataset.testid));
      const unrelated = EXAMPLES.filter(
        (each) => listed.includes(`example-${each.id}`) && !/rafter/i.test(JSON.stringify(each)),
      );
      expect(unrelated).toEqual([]);

      await searchFor(app, 'zzqx');
      await expect(page.getByText('No examples match')).toBeVisible();
      await app.button('Reset filters').tap();
      await page.getByRole('checkbox', { name: 'Physics' }).tap();
      await expect(page.getByText('12 examples')).toBeVisible();
    });

    test('a stored program is in VAR, and runs on an empty stack', async ({ app, page }) => {
      await openRafter(app);
      await app.button('Store program').tap();
      await expect(page.getByText('RAFLEN is in the VAR menu')).toBeVisible();
      await app.button('Store program').tap();
      await app.button('Overwrite').tap();
      await app.back();
      await app.back();

      await app.switchTo('RPL');
      await app.press('VAR RAFLEN');
      await expect(page.getByText('ridge thickness').filter({ visible: true })).toBeVisible();
      await app.press('ENTER');
      await expect(app.level(1)).toContainText(RAFTER);
    });

    test('the steps play with chip, key and caption in view, and leave the stack alone', async ({ app, page }) => {
      await app.press('4 2 ENTER');
      await openRafter(app);
      await app.button('Play').tap();
      await expect(page.getByText(/^Step [2-9] of/)).toBeVisible();

      const last = page.getByRole('button', { name: /^Step \d+:/ }).last();
      await last.tap();
      const picture = page.getByRole('img', { name: /calculator/i });
      await expect(picture).toContainText(RAFTER);
      for (const part of [last, picture, app.byId('step-caption')]) await expect(part).toBeInViewport({ ratio: 0.98 });

      await app.button('Copy the line of RPL').tap();
      expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^7_in .* RAFTER$/);
      await app.back();
      await app.back();
      await expect(app.level(1)).toContainText('42');
    });
  });
}

test('a formula that a step gives is typeset in its caption', async ({ app, page }) => {
  await app.open('Examples');
  await searchFor(app, 'pendulum');
  await app.byId('example-clock-pendulum-length').tap();
  await page.getByRole('button', { name: /^Step \d+: SOLVE/ }).tap();
  const caption = app.byId('step-caption');
  await expect(caption.getByRole('img', { name: /^L equals .*T squared/ })).toBeInViewport({ ratio: 0.98 });
  await expect(caption).not.toContainText('^');
});

async function takeTap(app, { keyId, text }) {
  if (text !== undefined) {
    if (await app.byId('entry-text').isVisible()) await app.byId('entry-text').tap();
    await expect(app.entry.getByRole('textbox')).toBeFocused();
    return app.page.keyboard.insertText(text);
  }
  const { action, label } = keyFor(keyId);
  if (action.type === 'tape') await app.button(/: 1\/64$/).tap();
  const controls = {
    tape: () => app.page.getByRole('radio', { name: label }),
    mode: () => app.page.getByRole('radio', { name: label }),
    angle: () => app.button(/^Angle mode/),
    menus: () => app.byId('menus'),
    next: () => app.button(/^Next page of the menu/),
    menu: () => app.byId('menu-list').getByText(menuLabel(action.id, 'en'), { exact: true }).or(app.key(label)).first(),
    row: () => app.unitRows.filter({ has: app.page.getByText(label, { exact: true }) }),
  };
  return (controls[action.type]?.() ?? app.key(label)).tap();
}

for (const category of CATEGORIES) {
  test(`the keys of a ${category} example reach its answer on the real calculator`, async ({ app, page }) => {
    const frames = EXAMPLES.filter((example) => example.category === category)
      .map((example) => replay(example, 'en'))
      .find((each) => each.at(-1).state.stack.flat().at(-1).magnitude);
    for (const frame of frames) await takeTap(app, frame);
    if (category === 'plotting') {
      await expect(page.getByRole('heading', { name: 'Plot' })).toBeVisible();
      await app.back();
    }
    const { stack, settings } = frames.at(-1).state;
    await expect(app.level(1)).toContainText(shownText(stack.flat().at(-1), settings, Infinity));
  });
}

test('a plotting example opens its graph in Plot', async ({ app, page }) => {
  await app.open('Examples');
  await page.getByRole('checkbox', { name: 'Plotting' }).tap();
  await rows(app).first().tap();
  await app.button('Open in Plot').tap();
  await expect(page.getByRole('heading', { name: 'Plot', exact: true })).toBeVisible();
  await expect(page.getByRole('textbox').first()).not.toHaveValue('');
});
