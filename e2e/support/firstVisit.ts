import type { BrowserContext, Request } from '@playwright/test';
import { button } from '../pages/importing';

export interface Fetched {
  path: string;
  /** Headers and body, as sent. */
  bytes: number;
}

const measure = async (request: Request): Promise<Fetched> => {
  const { responseHeadersSize, responseBodySize } = await request.sizes();
  // Chromium reports no size for a worker's script.
  const declared = await (await request.response())?.headerValue('content-length');
  return { path: new URL(request.url()).pathname, bytes: responseHeadersSize + Number(declared ?? responseBodySize) };
};

/**
 * All that a new visitor fetches before touching anything: the first screen, and the other screens' code, which
 * follows at once. The context should block service workers, or the offline copy is counted too.
 */
export const firstVisit = async (context: BrowserContext, url: string): Promise<Fetched[]> => {
  const fetched: Promise<Fetched>[] = [];
  context.on('requestfinished', (request) => fetched.push(measure(request)));
  const page = await context.newPage();
  await page.goto(url);
  await button(page, 'New project').click();
  await button(page, 'Pick a file').waitFor();
  return Promise.all(fetched);
};

export const totalBytes = (fetched: Fetched[]): number => fetched.reduce((sum, { bytes }) => sum + bytes, 0);
