import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  allowanceAt,
  DAY_MS,
  downloadsEnd,
  isOnTrial,
  isPremium,
  withoutPremium,
  withPremium,
  withTrial,
} from './subscription';

const FREE = { premiumSince: null, premiumUntil: null, trialEndsAt: null };
const UNUSED = { freeCharsUsed: 0, periodStart: null, periodCharsUsed: 0 };

const periodAt = (since: number, now: number) => allowanceAt({ ...withPremium(FREE, since), ...UNUSED }, now).period!;

it.each([
  ['2031-01-31T10:00Z', '2031-01-31T10:00Z', '2031-02-28T10:00Z'],
  ['2031-01-31T10:00Z', '2031-02-28T09:59Z', '2031-02-28T10:00Z'],
  ['2031-01-31T10:00Z', '2031-02-28T10:00Z', '2031-03-31T10:00Z'],
  ['2031-01-31T10:00Z', '2031-04-15T00:00Z', '2031-04-30T10:00Z'],
  ['2031-01-31T10:00Z', '2032-02-01T00:00Z', '2032-02-29T10:00Z'],
  ['2032-02-29T00:00Z', '2033-02-01T00:00Z', '2033-02-28T00:00Z'],
  ['2031-12-15T00:00Z', '2031-12-31T00:00Z', '2032-01-15T00:00Z'],
])('from %s, the month at %s ends on %s', (since, now, end) => {
  expect(periodAt(Date.parse(since), Date.parse(now)).end).toBe(Date.parse(end));
});

it('has months that hold the present and follow each other without a gap', () => {
  const span = fc.integer({ min: 0, max: 20 * 365 * DAY_MS });
  fc.assert(
    fc.property(span, span, (since, elapsed) => {
      const { start, end } = periodAt(since, since + elapsed);
      expect(start <= since + elapsed && since + elapsed < end).toBe(true);
      expect(periodAt(since, end).start).toBe(end);
    }),
    { seed: 1 },
  );
});

it('ends a trial after seven days, and its downloads thirty days later', () => {
  const trial = withTrial(FREE, 0);
  expect([isOnTrial(trial, 7 * DAY_MS - 1), isPremium(trial, 7 * DAY_MS)]).toEqual([true, false]);
  expect([downloadsEnd(FREE, 0), downloadsEnd(trial, 0), downloadsEnd(trial, 7 * DAY_MS)]).toEqual([
    null,
    null,
    37 * DAY_MS,
  ]);
});

it("carries a trial's month on into a purchase, and starts a new one after a lapse", () => {
  const trial = withTrial(FREE, 0);
  const usage = { freeCharsUsed: 5, periodStart: 0, periodCharsUsed: 900 };
  const usedOn = (day: number) => allowanceAt({ ...withPremium(trial, day * DAY_MS), ...usage }, day * DAY_MS).used;
  expect([usedOn(3), usedOn(10)]).toEqual([900, 0]);
  expect(allowanceAt({ ...trial, ...usage }, 10 * DAY_MS)).toEqual({ used: 5, limit: 200_000, period: null });
});

it('does not put an end to Premium by starting a trial, nor lengthen the grace by revoking twice', () => {
  const bought = withPremium(FREE, 0);
  expect(withTrial(bought, DAY_MS)).toEqual(bought);
  expect(withoutPremium(withoutPremium(bought, DAY_MS), 9 * DAY_MS).premiumUntil).toBe(DAY_MS);
});
