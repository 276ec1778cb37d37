import { Problem } from '../contract/problems';
import { MAX_SOURCE_CHARS } from '../plans/limits';
import { countChars } from '../plans/quota';

/** Refuses what no reader may hand on: nothing at all, or more than the limit. */
export const checkSourceText = (text: string): void => {
  if (!/\S/.test(text)) {
    throw new Problem('empty_file');
  }
  if (text.length > MAX_SOURCE_CHARS && countChars(text) > MAX_SOURCE_CHARS) {
    throw new Problem('text_too_long');
  }
};
