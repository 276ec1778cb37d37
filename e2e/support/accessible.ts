import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS =
  'input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link], button';
const MIN_TARGET_PX = 43.5;

/** axe finds nothing on what is showing, every control is thumb-sized, and nothing sticks out sideways. */
export const expectAccessible = async (page: Page): Promise<void> => {
  // A pressed control fades for a moment, which axe would take for poor contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
    ).toEqual([]);
  }).toPass({ timeout: 30_000, intervals: [500, 30_000] });

  const misfits = await page.locator(CONTROLS).evaluateAll(
    (controls, minimum) =>
      controls.flatMap((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        const fits = Math.min(width, height) >= minimum && left >= -1 && right <= window.innerWidth + 1;
        return fits || width === 0
          ? []
          : `${control.getAttribute('aria-label') ?? control.textContent}: ${width} x ${height} at ${left}`;
      }),
    MIN_TARGET_PX,
  );
  expect(misfits).toEqual([]);
};
