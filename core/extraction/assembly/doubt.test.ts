import { describe, expect, test } from 'vitest';

import { CHAT, extract, linesOf, type Turn, typed } from '../testing/scripts';
import { toDoubt } from './doubt';

const mostDoubtedFirst = async (turns: Turn[]) =>
  linesOf(await extract(typed([...CHAT, ...CHAT, ...turns, ...CHAT, ...CHAT]))).sort((a, b) => b.doubt - a.doubt);

describe('the tenth of the lines that Review offers first', () => {
  test.each<[string, Turn[]]>([
    ['a label that was taken for a misprint', [['Philipa', 'The goose knows.']]],
    ['a stray number', [['Philippa', 'The goose 47 knows.']]],
    ['a row that may be a bare direction', [['Philippa', 'The goose knows.\nKisses her\nAsk it yourself.']]],
    [
      'a speaker who answers herself',
      [
        ['Philippa', 'Ask the ducks.'],
        ['Philippa', 'The goose knows.'],
      ],
    ],
  ])('has %s', async (_, turns) => {
    const lines = await mostDoubtedFirst(turns);
    const offered = lines.slice(0, lines.length / 10).find(({ text }) => text.includes('The goose'));
    const plain = (await mostDoubtedFirst([['Philippa', 'The goose knows.']])).find(({ text }) =>
      text.includes('goose'),
    );
    expect(offered?.doubt).toBeGreaterThan(3 * (plain?.doubt ?? 1));
  });
});

test("a doubt rises with the model's and with the signs, and stays below an unassigned line's", () => {
  const doubts = [toDoubt(0), toDoubt(0, 5), toDoubt(0.5), toDoubt(1), toDoubt(1, 5), 1];
  expect([...new Set(doubts)].sort((a, b) => a - b)).toEqual(doubts);
  expect(doubts[0]).toBeGreaterThan(0);
});
