import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scriptFromExtraction } from './fromExtraction';
import { addLine, DIRECTION, editLine, moveLine, placeAfter } from './lineEdits';
import { applyPatch, isEmptyPatch, patchBetween } from './patch';
import { expectWhole } from './testing/expectWhole';
import { inventPlay, lineOf, scriptOf } from './testing/plays';
import { randomEdits } from './testing/randomEdit';
import { diceOf } from './testing/seeded';

describe('patches', () => {
  it('carry any run of edits, and leave a whole script', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(25), (seed, count) => {
        const dice = diceOf(seed);
        const before = scriptFromExtraction(inventPlay(dice, 20, 6), dice.newId);
        const after = randomEdits(before, dice, count);
        expectWhole(after);
        expect(applyPatch(before, JSON.parse(JSON.stringify(patchBetween(before, after))))).toEqual(after);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('hold one line when one line is edited, added or moved', () => {
    const dice = diceOf(2);
    const script = scriptFromExtraction(inventPlay(dice, 500), dice.newId);
    const [line, other] = [script.lines[200], script.lines[10]];
    const edited = [
      editLine(script, line.id, { ...line, text: 'New words.' }),
      addLine(script, 'new', { ...DIRECTION, text: 'A pause.' }, placeAfter(line)),
      moveLine(script, line.id, placeAfter(other)),
    ];
    expect(edited.map((after) => patchBetween(script, after).lines.put.length)).toEqual([1, 1, 1]);
  });

  it('stay small when one gap is filled over and over', () => {
    const dice = diceOf(3);
    let script = scriptFromExtraction(inventPlay(dice, 500, 500), dice.newId);
    let last = script.lines[100];
    let rewritten = 0;
    for (let count = 0; count < 200; count += 1) {
      const after = addLine(script, dice.newId(), { ...DIRECTION, text: `${count}` }, placeAfter(last));
      rewritten += patchBetween(script, after).lines.put.length;
      [script, last] = [after, after.lines[101 + count]];
    }
    expect(script.lines.slice(101, 301).map(({ text }) => Number(text))).toEqual([...Array(200).keys()]);
    expect(rewritten).toBeLessThan(300);
    expectWhole(script);
  });

  it('keep the identity of what they leave alone', () => {
    const script = scriptOf('MARA: One.', 'OTTO: Two.');
    const line = lineOf(script, 'Two');
    const after = applyPatch(script, patchBetween(script, editLine(script, line.id, { ...line, text: 'Three.' })));
    expect(after.lines[0]).toBe(script.lines[0]);
    expect(after.characters).toBe(script.characters);
  });

  it('are empty between a script and its copy', () => {
    const script = scriptOf('MARA: One.', '?Ghost: Two.');
    expect(isEmptyPatch(patchBetween(script, JSON.parse(JSON.stringify(script))))).toBe(true);
  });
});
