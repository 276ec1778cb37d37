import type { Locator, Page } from '@playwright/test';
import { ar } from '../src/i18n/ar';
import { de } from '../src/i18n/de';
import { es } from '../src/i18n/es';
import { fr } from '../src/i18n/fr';
import { it } from '../src/i18n/it';
import { tr } from '../src/i18n/tr';
import { openTab } from './pages/account';
import { line } from './pages/editor';
import { button, importPlay, openProject } from './pages/importing';
import { goBack, openRoom, roomCode, shown, TITLE } from './pages/room';
import { expectAccessible } from './support/accessible';
import { LIGHTHOUSE } from './support/plays';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

const leftOf = async (locator: Locator) => (await locator.boundingBox())!.x;

/** From Projects, in English, to Account. */
const switchToArabic = async (page: Page): Promise<void> => {
  await openTab(page, 'Account');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
};

const expectMirroredTabs = async (page: Page): Promise<void> => {
  expect(await leftOf(tab(page, ar.common.projectsTab))).toBeGreaterThan(await leftOf(tab(page, ar.common.accountTab)));
};

test('acceptance 12: choosing Arabic translates and mirrors the interface at once, and for good', async ({ page }) => {
  const { code } = await openRoom(page);
  await goBack(page);
  expect(await leftOf(tab(page, 'Projects'))).toBeLessThan(await leftOf(tab(page, 'Account')));

  await switchToArabic(page);
  await expect(page.getByRole('heading', { name: 'الحساب', exact: true })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  await expectMirroredTabs(page);
  await expectAccessible(page);

  await test.step('it outlasts a reload', async () => {
    await page.reload();
    await expect(button(page, ar.projects.newProject)).toBeVisible();
    await expect(shown(page, /^مشهدان/)).toBeVisible();
    await expectMirroredTabs(page);
  });

  const back = button(page, ar.common.back);
  await test.step('the back arrow is on the right, and points there', async () => {
    await openProject(page, TITLE);
    await expect(button(page, ar.projects.rehearse)).toBeVisible();
    expect(await leftOf(back)).toBeGreaterThan(page.viewportSize()!.width / 2);
    await expect(back.locator('[aria-hidden]').first()).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  });

  await test.step('a slider grows to the left', async () => {
    await button(page, ar.projects.voices).click();
    const pitch = page.getByRole('slider', { name: 'MARA' }).first();
    await pitch.click({ position: { x: 2, y: 22 } });
    await expect(pitch).toHaveValue('2');
    await back.click();
  });

  await test.step('the script and the room code still run left to right', async () => {
    await button(page, ar.projects.edit).click();
    await expect(shown(page, 'Is the lamp still burning?')).toHaveCSS('direction', 'ltr');
    await back.click();
    await button(page, ar.projects.share).click();
    await expect(roomCode(page)).toHaveText(code);
    await expect(roomCode(page)).toHaveCSS('direction', 'ltr');
    await expect(shown(page, ar.room.codeHint)).toHaveCSS('direction', 'rtl');
  });
});

test('an Arabic line runs right to left in the English interface', async ({ page }) => {
  const words = 'هناك سفينة في البحر!';
  await importPlay(page, LIGHTHOUSE.replace('There is a ship out there!', words));
  await button(page, 'Edit').click();
  await expect(line(page, words).getByText(words)).toHaveCSS('direction', 'rtl');
  await expect(shown(page, 'It went out an hour ago.')).toHaveCSS('direction', 'ltr');
});

test('a title that is one long word leaves the header’s buttons on the screen', async ({ page }) => {
  const title = 'Leuchtturmwärtergenossenschaftsversammlung';
  await importPlay(page, LIGHTHOUSE.replace('The Lighthouse', title), `${title}.txt`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(button(page, 'Project settings')).toBeInViewport({ ratio: 1 });
});

const DEVICES = { 'de-AT': de, 'fr-CA': fr, 'es-MX': es, 'it-IT': it, 'tr-TR': tr, 'ar-EG': ar };

for (const [locale, words] of Object.entries(DEVICES)) {
  test(`a device set to ${locale} starts in its language, sample scene and all`, async ({ newDevice }) => {
    const page = await newDevice({ locale });
    await button(page, words.projects.trySample).click();
    await expect(shown(page, words.sample.firstScene).first()).toBeVisible();
  });
}

test('a device in a language that the app lacks starts in English', async ({ newDevice }) => {
  await expect(button(await newDevice({ locale: 'ja-JP' }), 'New project')).toBeVisible();
});
