import { button, importPlay, openProject } from './pages/importing';
import { currentLine, pauseAtLine } from './pages/rehearsal';
import { expectAccessible } from './support/accessible';
import { spokenOn } from './support/device';
import { LIGHTHOUSE } from './support/plays';
import { expect, test } from './support/test';

test('acceptance 10: a pitch of 1.5 is heard in the preview and survives a restart', async ({ page }) => {
  const pitch = page.getByRole('slider', { name: 'Pitch of MARA' });
  const pitches = async () => (await spokenOn(page)).map((spoken) => spoken.pitch);
  await importPlay(page, LIGHTHOUSE, 'Lighthouse.txt');
  await button(page, 'Voices').click();
  await button(page, 'Preview MARA').click();
  await expect.poll(pitches).toEqual([1]);
  await pitch.fill('1.5');
  await button(page, 'Preview MARA').click();
  await expect.poll(pitches).toEqual([1, 1.5]);
  await expectAccessible(page);

  await page.reload();
  await openProject(page, 'Lighthouse');
  await button(page, 'Voices').click();
  await expect(pitch).toHaveValue('1.5');
  await button(page, 'Back').click();
  await button(page, 'Rehearse').click();
  await expect.poll(async () => (await pitches()).slice(0, 3)).toEqual([1.5, 1, 1.5]);
});

test('a voice is found among 800 in the script’s language', async ({ newDevice }) => {
  const page = await newDevice({ voices: ['de-DE', ...Array.from({ length: 800 }, (_, index) => `en-x${index}`)] });
  await importPlay(page, LIGHTHOUSE);
  await button(page, 'Voices').click();
  await button(page, /^Voice Automatic/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Search' }).fill('de-DE');
  await expect(page.getByText('Nothing matches.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search' }).fill('x777');
  await page.getByRole('radio', { name: 'en-x777' }).click();
  await expect(button(page, /en-x777/)).toBeVisible();
  await button(page, 'Preview MARA').click();
  await expect.poll(() => spokenOn(page)).toMatchObject([{ voice: 'voice-en-x777' }]);
});

test('with no voice for the language it says so, and the default one reads each part at its own pitch', async ({
  newDevice,
}) => {
  const page = await newDevice({ voices: ['de-DE'] });
  await importPlay(page, LIGHTHOUSE);
  await button(page, 'Voices').click();
  await expect(page.getByText('No installed voice speaks the script’s language')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Rehearse').click();
  await expect
    .poll(async () => (await spokenOn(page)).slice(0, 2))
    .toMatchObject([
      { voice: 'voice-de-DE', pitch: 1 },
      { voice: 'voice-de-DE', pitch: 1.4 },
    ]);
  await button(page, 'Close').click();
  await expect(page.getByText('No installed voice')).toBeHidden();
});

test('with no voices at all the rehearsal says so and goes on', async ({ newDevice }) => {
  const page = await newDevice({ voices: [] });
  await page.evaluate(
    () => (speechSynthesis.speak = (utterance) => utterance.onerror?.({} as SpeechSynthesisErrorEvent)),
  );
  await importPlay(page, LIGHTHOUSE);
  await pauseAtLine(page, 'Is the lamp still burning?');
  await button(page, 'Play').click();
  await expect(page.getByText('No voice would speak')).toBeVisible();
  await expect(currentLine(page)).toContainText('It went out an hour ago.');
});
