import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** From Projects. */
export const pickFile = async (page: Page, name: string, content: string | Buffer): Promise<void> => {
  await button(page, 'New project').click();
  await pickAnother(page, name, content);
};

/** From Import. */
export const pickAnother = async (page: Page, name: string, content: string | Buffer): Promise<void> => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Pick a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
};

/** From Character Entry to Review. */
export const extract = async (page: Page): Promise<void> => {
  await button(page, 'Extract').click();
  await expect(button(page, 'Accept')).toBeVisible();
};

/** From Projects to the new project's Overview. */
export const importPlay = async (page: Page, text: string, fileName = 'play.txt'): Promise<void> => {
  await pickFile(page, fileName, text);
  await extract(page);
  await button(page, 'Accept').click();
  await expect(button(page, 'Rehearse')).toBeVisible();
};

/** From Projects to a project's Overview. */
export const openProject = (page: Page, title: string): Promise<void> =>
  page.getByRole('button', { name: title }).first().click();
