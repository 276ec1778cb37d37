import { test as base, expect, type Page } from '@playwright/test';
import { startBackend, type Backend } from './backend';
import { openDevice, type DeviceOptions } from './device';

interface Fixtures {
  newDevice: (options?: DeviceOptions) => Promise<Page>;
}

/** Each worker has one backend, so a test makes accounts of its own. `page` is a first device, open at Projects. */
export const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  newDevice: async ({ browser, backend }, provide) => {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await openDevice(browser, backend.url, options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
  page: async ({ newDevice }, provide) => provide(await newDevice()),
});

export { expect };
