import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setIsEveryone } from './characterEdits';
import { findLines } from './findLines';
import { likelyNextSpeaker, likelySpeakers } from './likelySpeakers';
import { cueBefore, isMyLine, lineCounts } from './selectors';
import { spokenText, textParts } from './spokenText';
import { idOf, lineOf, scriptOf } from './testing/plays';
import { hashText } from './textHash';

describe('reading a script', () => {
  const script = scriptOf('# A', 'MARA: one', 'Rain.', 'OTTO & PIP: two', 'ALL: three', '# B', 'PIP: four');

  it('finds the cue within the scene, past directions', () => {
    expect(cueBefore(script, lineOf(script, 'two'))?.text).toBe('one');
    expect(cueBefore(script, lineOf(script, 'four'))).toBeUndefined();
  });

  it("counts joint lines, and the company's, as mine", () => {
    const company = setIsEveryone(script, idOf(script, 'ALL'), true);
    const linesOf = (ids: string[]) =>
      company.lines.filter((line) => isMyLine(company, line, ids)).map(({ text }) => text);
    expect(linesOf([idOf(script, 'OTTO')])).toEqual(['two', 'three']);
    expect(linesOf([])).toEqual([]);
    expect(lineCounts(script).get(idOf(script, 'PIP'))).toBe(2);
  });

  it('expects those who are on stage to speak, in turns', () => {
    expect(likelySpeakers(script, lineOf(script, 'four').id, 2).map(({ name }) => name)).toEqual(['PIP', 'ALL']);
    expect(likelyNextSpeaker(script, lineOf(script, 'two').id).characterIds).toEqual([idOf(script, 'MARA')]);
  });

  it.each([
    ['C’est l’été, enfin !', "c'est l'ete enfin"],
    ['IŞIK nerede?', 'ışık'],
    ['مَرْحَبًا بِكُمْ', 'مرحبا'],
    ['Over the\nhill', 'the hill'],
  ])('finds "%s" by "%s"', (text, query) => {
    expect(findLines(scriptOf('Other.', text), query, 5).map((line) => line.text)).toEqual([text]);
  });
});

describe('a speech', () => {
  it.each([
    ['(yawning) Good night.', 'Good night.'],
    ['Well (he sits [slowly]), go on.', 'Well, go on.'],
    ['[Aside]. What a fool.', 'What a fool.'],
    ['First verse\n(pause)\nsecond verse', 'First verse\nsecond verse'],
    ['（笑）はい。', 'はい。'],
    ['One: a) this, and (that', 'One: a) this, and (that'],
    ['(She leaves).', ''],
  ])('%j is spoken as %j', (text, spoken) => {
    expect(spokenText(text)).toBe(spoken);
  });

  it('loses nothing when cut into parts', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'ab ()[]') }), (text) => {
        expect(
          textParts(text)
            .map((part) => part.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });

  it('has the hash that stored takes were made with', () => {
    expect(hashText('To be, or not.')).toMatchInlineSnapshot(`"vp4zb1-1ieaegp"`);
  });
});
