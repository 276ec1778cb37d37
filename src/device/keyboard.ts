export type StageKey = 'space' | 'left' | 'right' | 'up' | 'down';

/** Phones have no keys to watch. */
export const watchKeys =
  (_onKey: (key: StageKey) => void): (() => void) =>
  () =>
    undefined;
