import { drag, expect, test } from './support';

test('a mass converts into nine units', async ({ app }) => {
  await app.press('5 0 kg ENTER');
  await app.open('Converter');
  const rows = app.byId('converter-row');
  await expect(rows).toHaveCount(9);
  await expect(rows.filter({ hasText: '50000 g' })).toBeVisible();
  await rows.filter({ hasText: '110.231 lb' }).tap();
  await app.back();
  await expect(app.level(1)).toHaveText('110.231 lb');
});

test('with nothing to convert, the converter leads back to the keypad', async ({ app }) => {
  await app.open('Converter');
  await app.button('Enter a value').tap();
  await expect(app.key('ENTER')).toBeVisible();
});

test('a tap on the unit column converts level 1', async ({ app }) => {
  await app.press('6 ft ENTER');
  await app.unitRows.filter({ hasText: 'yd' }).tap();
  await expect(app.level(1)).toHaveText('2 yd');
});

test('a row dragged in the unit column keeps its place, and converts nothing', async ({ app }) => {
  await app.press('6 ft ENTER');
  await drag(app.unitRows.filter({ hasText: 'yd' }), app.unitRows.filter({ hasText: 'km' }));
  await expect.poll(async () => (await app.unitRows.filter({ hasText: 'yd' }).boundingBox())!.y).toBeLessThan(60);
  await app.start();
  await expect(app.unitRows).toHaveText([/yd/, /km/, /\dm$/, /cm/, /mm/, /ft/, /in/, /\dmi/, /nmi/]);
  await expect(app.level(1)).toHaveText('6 ft');
});

test('the converter reorders by drag or by arrows, each dimension by itself', async ({ app }) => {
  await app.press('2 m ENTER 5 0 kg ENTER');
  await app.open('Converter');
  const rows = app.byId('converter-row');
  await drag(rows.filter({ hasText: 'slug' }), rows.first());
  await app.button('Reorder').tap();
  await expect(rows.first()).toContainText('slug');
  await app.button('Move slug down').tap();
  await app.start();
  await expect(app.unitRows.nth(1)).toContainText('slug');
  await app.press('DROP');
  await expect(app.unitRows.nth(1)).toHaveText('2m');
});
