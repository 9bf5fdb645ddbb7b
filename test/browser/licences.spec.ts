import { expect, test } from './support';

test('the licence page shows the full text for a font', async ({ app, page }) => {
  await app.open('Settings');
  await app.button('Licenses').tap();
  await app.button(/expo-google-fonts\/inter/).tap();
  await expect(page.getByText(/SIL OPEN FONT LICENSE[^]*DISCLAIMER/)).toBeVisible();
});
