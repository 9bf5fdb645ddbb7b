import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };
export { drag, fingers, hold, swipe } from './gestures';

export const test = base.extend<{ app: App }>({
  // Every test fails on a console error, an exception, or a request that leaves the page's own server.
  page: async ({ page, baseURL }, run) => {
    const faults: string[] = [];
    const isForeign = (url: URL) => url.host !== '' && url.host !== new URL(baseURL!).host;

    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await page.route(isForeign, (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    // No socket is passed on, so the development server cannot reload the page in the middle of a test.
    await page.routeWebSocket(/./, (socket) => {
      if (isForeign(new URL(socket.url()))) faults.push(`Socket to ${socket.url()}`);
    });

    await run(page);
    expect(faults).toEqual([]);
  },

  app: async ({ page }, run) => {
    const app = new App(page);
    await app.start();
    await run(app);
  },
});
