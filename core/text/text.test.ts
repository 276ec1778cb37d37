import { expect, test } from 'vitest';
import { pageRanges } from './pageRanges';
import { textDirection } from './textDirection';

test('runs of pages are written as ranges', () => {
  expect(pageRanges([2, 3, 4, 9, 11, 12])).toEqual(['2–4', '9', '11–12']);
  expect(pageRanges([])).toEqual([]);
});

test.each([
  ['(12) مرحبا Anna', 'rtl'],
  ['שלום', 'rtl'],
  ['«Anna» مرحبا', 'ltr'],
  ['こんにちは', 'ltr'],
  ['… 42!', null],
])('the first letter of %s gives its direction', (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});
