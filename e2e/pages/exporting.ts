import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './importing';

/** From Export. */
export const exportAs = async (
  page: Page,
  format: 'Word (.docx)' | 'Text (.txt)',
): Promise<{ name: string; bytes: Buffer }> => {
  await page.getByRole('radio', { name: format }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export file').click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};
