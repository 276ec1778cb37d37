import { DOWNLOAD_GRACE_DAYS } from './gates';
import { FREE_CHARS, PREMIUM_CHARS_PER_MONTH, TRIAL_DAYS } from './quota';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Times are milliseconds since the epoch. */
export interface Subscription {
  /** The anniversary from which the months are counted; null for an account that never had Premium. */
  premiumSince: number | null;
  /** Null while Premium has no end. */
  premiumUntil: number | null;
  trialEndsAt: number | null;
}

export interface Usage {
  freeCharsUsed: number;
  /** The start of the month that `periodCharsUsed` counts. */
  periodStart: number | null;
  periodCharsUsed: number;
}

interface Allowance {
  used: number;
  limit: number;
  /** Null for the free allowance, which is given once. */
  period: { start: number; end: number } | null;
}

type PremiumSpan = Pick<Subscription, 'premiumSince' | 'premiumUntil'>;

export const isPremium = ({ premiumSince, premiumUntil }: PremiumSpan, now: number): boolean =>
  premiumSince !== null && (premiumUntil === null || now < premiumUntil);

export const isOnTrial = (plan: Subscription, now: number): boolean =>
  isPremium(plan, now) && plan.premiumUntil !== null;

export const downloadsEnd = (plan: PremiumSpan, now: number): number | null =>
  plan.premiumUntil === null || isPremium(plan, now) ? null : plan.premiumUntil + DOWNLOAD_GRACE_DAYS * DAY_MS;

/** An account that is Premium already keeps its trial for later. */
export const withTrial = (plan: Subscription, now: number): Subscription => {
  const trialEndsAt = now + TRIAL_DAYS * DAY_MS;
  return isPremium(plan, now) ? plan : { premiumSince: now, premiumUntil: trialEndsAt, trialEndsAt };
};

/** Going on from a trial keeps its anniversary, so that one month does not give two allowances. */
export const withPremium = (plan: Subscription, now: number): Subscription => ({
  premiumSince: isPremium(plan, now) ? plan.premiumSince : now,
  premiumUntil: null,
  trialEndsAt: plan.trialEndsAt,
});

export const withoutPremium = (plan: Subscription, now: number): Subscription => ({
  premiumSince: plan.premiumSince,
  premiumUntil: isPremium(plan, now) ? now : plan.premiumUntil,
  trialEndsAt: plan.trialEndsAt === null ? null : Math.min(plan.trialEndsAt, now),
});

/** The same day and time of day in UTC, or the last day of a month that is too short. */
const addMonths = (time: number, months: number): number => {
  const date = new Date(time);
  const month = date.getUTCMonth() + months;
  const lastDay = new Date(Date.UTC(date.getUTCFullYear(), month + 1, 0)).getUTCDate();
  return date.setUTCMonth(month, Math.min(date.getUTCDate(), lastDay));
};

const monthNumber = (time: number): number => new Date(time).getUTCFullYear() * 12 + new Date(time).getUTCMonth();

const periodAt = (anniversary: number, now: number): { start: number; end: number } => {
  const months = monthNumber(now) - monthNumber(anniversary);
  const elapsed = Math.max(0, addMonths(anniversary, months) <= now ? months : months - 1);
  return { start: addMonths(anniversary, elapsed), end: addMonths(anniversary, elapsed + 1) };
};

export const allowanceAt = (account: Subscription & Usage, now: number): Allowance => {
  if (account.premiumSince === null || !isPremium(account, now)) {
    return { used: account.freeCharsUsed, limit: FREE_CHARS, period: null };
  }
  const period = periodAt(account.premiumSince, now);
  const used = account.periodStart === period.start ? account.periodCharsUsed : 0;
  return { used, limit: PREMIUM_CHARS_PER_MONTH, period };
};
