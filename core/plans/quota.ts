export const FREE_CHARS = 200_000;
export const PREMIUM_CHARS_PER_MONTH = 2_000_000;
export const TRIAL_DAYS = 7;

/** What an extraction costs: the text's code points, line breaks included. */
export const countChars = (text: string): number =>
  text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);

export const remainingChars = (quota: { used: number; limit: number }): number => Math.max(0, quota.limit - quota.used);
