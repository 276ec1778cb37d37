import { expect, it } from 'vitest';
import { firstLetters } from './firstLetters';

it.each([
  ['Is it so? I don’t know!', 'I· i· s·? I d··· k···!'],
  ['Über İzmir, e\u0301te\u0301.', 'Ü··· İ····, e\u0301··.'],
  ['أين المفتاح؟', 'أ·· ا······؟'],
  ['किताब लाओ', 'कि·· ला·'],
  ['今天晚上没有月亮。', '今··上··月·。'],
])('hints at %s', (text, hint) => {
  expect(firstLetters(text)).toBe(hint);
});
