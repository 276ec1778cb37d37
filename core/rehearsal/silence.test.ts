import { expect, it } from 'vitest';
import { hasFinishedSpeaking, hear, isEmptyTake, levelOf, NOTHING_HEARD, SILENT_DB } from './silence';

/** When a three-second line counts as finished, given stretches of `[level, length]`. */
const finishesAt = (...stretches: [number, number][]) => {
  let hearing = NOTHING_HEARD;
  const levels = stretches.flatMap(([levelDb, ms]) => Array<number>(ms / 100).fill(levelDb));
  const index = levels.findIndex((levelDb) => hasFinishedSpeaking((hearing = hear(hearing, levelDb, 100)), 3_000));
  return index < 0 ? null : (index + 1) * 100;
};

it('goes on a second after the line, in a quiet room or a loud one', () => {
  expect(finishesAt([-70, 500], [-25, 3_000], [-70, 5_000])).toBe(4_500);
  expect(finishesAt([SILENT_DB, 200], [-35, 300], [-15, 3_000], [-35, 5_000])).toBe(4_500);
});

it('sits through a dramatic pause after the first words', () => {
  expect(finishesAt([-70, 500], [-25, 500], [-70, 2_000], [-25, 2_000], [-70, 5_000])).toBe(6_000);
});

it('takes neither silence, a cough nor steady noise for the line', () => {
  expect(finishesAt([-70, 10_000])).toBeNull();
  expect(finishesAt([-70, 500], [-20, 200], [-70, 10_000])).toBeNull();
  expect(finishesAt([-30, 10_000])).toBeNull();
});

it('measures levels and knows an empty take', () => {
  expect(levelOf(Float32Array.of(0.1, -0.1))).toBeCloseTo(-20);
  expect(levelOf(new Float32Array(0))).toBe(SILENT_DB);
  expect(
    [
      [200, -10],
      [3_000, -90],
      [600, -40],
    ].map(([durationMs, peakDb]) => isEmptyTake({ durationMs, peakDb })),
  ).toEqual([true, true, false]);
});
