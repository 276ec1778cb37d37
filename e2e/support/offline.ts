import type { Page } from '@playwright/test';

/** Resolves once the browser holds the whole app, a little after the first screen has shown. */
export const waitForOfflineCopy = async (page: Page): Promise<void> => {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 120_000,
  });
};
