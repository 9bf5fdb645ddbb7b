import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Taps a button that opens the share sheet on a phone, and gives the file that the browser downloads instead. */
export async function sharedBy(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
