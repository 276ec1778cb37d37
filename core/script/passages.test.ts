import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deleteCharacter } from './characterEdits';
import { scriptFromExtraction } from './fromExtraction';
import { addLine, DIRECTION } from './lineEdits';
import { cutLines, linesBetween, restorablePassages, restorePassage } from './passages';
import { deleteScene, joinWithPrevious, startSceneAt } from './sceneEdits';
import type { Script } from './script';
import { doubtfulLines } from './selectors';
import { expectWhole } from './testing/expectWhole';
import { idOf, inventPlay, lineOf, rowsOf, scriptOf } from './testing/plays';
import { diceOf } from './testing/seeded';

const cut = (script: Script, from: string, to: string): Script =>
  cutLines(script, linesBetween(script, lineOf(script, from).id, lineOf(script, to).id), 'cut');

describe('cut passages', () => {
  const script = scriptOf('# A', 'one', 'two', 'MARA: three', '# B', 'four', 'five');

  it('come back with their ids, in whatever order they are cut and restored', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const dice = diceOf(seed);
        const whole = scriptFromExtraction(inventPlay(dice, 30, 7), dice.newId);
        let edited = whole;
        for (let count = 0; count < 5 && edited.lines.length > 0; count += 1) {
          const lines = linesBetween(edited, dice.pick(edited.lines).id, dice.pick(edited.lines).id).slice(0, 6);
          edited =
            dice.below(4) > 0
              ? cutLines(edited, lines, dice.newId())
              : deleteScene(edited, lines[0].sceneId, dice.newId());
        }
        while (edited.passages.length > 0) {
          edited = restorePassage(edited, dice.pick(edited.passages).id);
        }
        expectWhole(edited);
        expect(edited.lines.map(({ id }) => id)).toEqual(whole.lines.map(({ id }) => id));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('follow their neighbour into a scene that was started or joined since', () => {
    const edited = cut(script, 'three', 'three');
    const started = startSceneAt(edited, { id: 'new', title: 'New' }, lineOf(script, 'two').id);
    expect(rowsOf(restorePassage(started, 'cut'))).toEqual([
      '# A',
      'one',
      '# New',
      'two',
      'MARA: three',
      '# B',
      'four',
      'five',
    ]);
    const joined = joinWithPrevious(cut(script, 'five', 'five'), script.scenes[1].id);
    expect(rowsOf(restorePassage(joined, 'cut'))).toEqual(['# A', 'one', 'two', 'MARA: three', 'four', 'five']);
  });

  it('stay together beside the line that was written in their place', () => {
    const edited = addLine(
      cut(script, 'one', 'three'),
      'new',
      { ...DIRECTION, text: 'new' },
      { sceneId: script.scenes[0].id, afterLineId: null },
    );
    expect(rowsOf(restorePassage(edited, 'cut')).slice(1, 5)).toEqual(['one', 'two', 'MARA: three', 'new']);
  });

  it('come back unassigned where their speaker is gone', () => {
    const restored = restorePassage(deleteCharacter(cut(script, 'four', 'two'), idOf(script, 'MARA')), 'cut');
    expect(rowsOf(restored)).toEqual(['# A', 'one', 'two', '?: three', '# B', 'four', 'five']);
  });
});

describe('a script from an extraction', () => {
  const lines = Array.from({ length: 20 }, (_, index) => ({
    speakers: [],
    text: `${index}`,
    isDirection: true,
    doubt: (index % 7) / 10 + index / 1000,
  }));
  const script = scriptFromExtraction(
    {
      language: 'en',
      characters: [],
      scenes: [{ title: 'A', lines }],
      setAside: [
        { text: 'Title', reason: 'frontMatter', linesBefore: 0 },
        { text: 'Author', reason: 'frontMatter', linesBefore: 0 },
        { text: 'Page 2', reason: 'pageFurniture', linesBefore: 2 },
        { text: 'The end', reason: 'other', linesBefore: 20 },
      ],
    },
    diceOf(1).newId,
  );

  it('offers the most doubtful tenth first', () => {
    expect(doubtfulLines(script).map(({ text }) => text)).toEqual(['13', '6']);
  });

  it('restores what was set aside to where it stood', () => {
    const offered = restorablePassages(script);
    expect(offered.map((passage) => passage.lines[0].text)).toEqual(['The end', 'Title', 'Author', 'Page 2']);
    const rows = rowsOf(offered.reduce((restored, { id }) => restorePassage(restored, id), script));
    expect([...rows.slice(0, 7), rows.at(-1)]).toEqual(['# A', 'Title', 'Author', '0', '1', 'Page 2', '2', 'The end']);
  });
});
