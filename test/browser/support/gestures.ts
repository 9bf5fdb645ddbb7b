import type { Locator, Page } from '@playwright/test';

const MOVES = 12;
const MOVE_MS = 20;
const HOLD_MS = 800;

async function centreOf(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** One finger: down at a point, a rest, a glide by an offset, and up. */
async function touch(page: Page, from: { x: number; y: number }, { restMs = 0, right = 0, down = 0 }) {
  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  // The page's own clock, so that its long-press timer has fired however busy the machine is.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), restMs);
  for (let move = 1; (right || down) && move <= MOVES; move++) {
    const point = { x: from.x + (right * move) / MOVES, y: from.y + (down * move) / MOVES };
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(MOVE_MS);
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await device.detach();
}

export async function hold(target: Locator) {
  await touch(target.page(), await centreOf(target), { restMs: HOLD_MS });
}

/** Holds one thing until it lifts, then carries it onto another. */
export async function drag(source: Locator, target: Locator) {
  // Waits until the rows have been laid out and stand still.
  for (const row of [target, source]) await row.hover({ trial: true });
  const from = await centreOf(source);
  const to = await centreOf(target);
  await touch(source.page(), from, { restMs: HOLD_MS, right: to.x - from.x, down: to.y - from.y });
}

export async function swipe(target: Locator, right: number, down = 0) {
  await touch(target.page(), await centreOf(target), { right, down });
}

/** Fingers that land one after another, and stay down until all are lifted. */
export async function fingers(page: Page) {
  const device = await page.context().newCDPSession(page);
  const touchPoints: { id: number; x: number; y: number }[] = [];
  return {
    async down(...targets: Locator[]) {
      for (const centre of await Promise.all(targets.map(centreOf))) {
        touchPoints.push({ id: touchPoints.length, ...centre });
        await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
      }
    },
    lift: () => device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
