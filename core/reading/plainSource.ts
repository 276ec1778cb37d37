import { Problem } from '../contract/problems';
import type { Source } from '../extraction/source';
import { checkSourceText } from './sourceText';

const LINE_ENDINGS = /\r\r?\n|[\r\v\u0085\u2028\u2029]/g;
/** Every control character but the tab, the line feed and the form feed, which are layout. */
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f\ufeff]/g;
const OTHER_FORMAT_OPENING = /^\s*(%PDF-|\{\\rtf|<\?xml|<!doctype html|<html)/i;
const MAX_UNPRINTABLE_SHARE = 0.05;

/** A text file or pasted text, as extraction takes it. */
export const plainSource = (typed: string): Source => {
  const printable = typed.replace(UNPRINTABLE, '');
  const isBinary = typed.length - printable.length > 2 + typed.length * MAX_UNPRINTABLE_SHARE;
  if (isBinary || OTHER_FORMAT_OPENING.test(printable)) {
    throw new Problem('unsupported_file');
  }
  const text = printable.replace(LINE_ENDINGS, '\n');
  checkSourceText(text);
  return { text };
};
