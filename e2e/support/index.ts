import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Person } from '../../server/testing/server';
import type { ServerProcess } from '../../server/testing/process';
import { signedInState, watchForFaults } from './browser';
import { startBuiltServer } from './server';

export { expect };
export { must } from '../../server/testing/client';
export { meeting } from '../../server/testing/meeting';
export { PHONE } from './browser';
export { curlAgent } from './curl';

interface Fixtures {
  /** What went wrong in any of the test's pages. The test fails unless this ends empty. */
  faults: string[];
  /** Opens a browser of its own at `path`, signed in as `person` unless that is null. */
  open: (person: Person | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    // The test before may have left it stopped.
    await server.start();
    await use(server.url);
  },

  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, server, faults }, use) => {
    await watchForFaults(context, server.url, faults);
    await use(context);
  },

  open: async ({ browser, server, faults }, use) => {
    const pages: Page[] = [];
    await use(async (person, path = '/', options = {}) => {
      const storageState = person ? signedInState(server.url, person) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      await watchForFaults(context, server.url, faults);
      const page = await context.newPage();
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
