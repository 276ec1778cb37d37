import { describe, expect, it } from 'vitest';
import type { Recording } from '../contract/recordings';
import { idOf, lineOf, scriptOf } from '../script/testing/plays';
import { coverageOf, missingLines } from './coverage';

const script = scriptOf(
  '# Night',
  'MARA: Is the lamp lit?',
  'OTTO: (shrugs)',
  'The wind rises.',
  'MARA & OTTO: Listen!',
  '# Interval',
  'Tea is served.',
  '# Dawn',
  'MARA: Gone at last.',
  '?Voice: Ahoy!',
);

const takeOf = (opening: string, name: string, change: Partial<Recording> = {}): Recording => ({
  id: `${name} ${opening}`,
  userId: 'ben',
  lineId: lineOf(script, opening).id,
  characterId: idOf(script, name),
  lineTextHash: lineOf(script, opening).textHash,
  durationMs: 900,
  format: 'wav',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...change,
});

const OLD_WORDS = { lineTextHash: 'before' };

describe('missingLines', () => {
  const missing = (takes: Recording[], ...names: string[]) =>
    missingLines(
      script,
      takes,
      names.map((name) => idOf(script, name)),
    ).map((line) => line.text);

  it('leaves out what is recorded and what has no words to say', () => {
    expect(missing([takeOf('Is the', 'MARA')], 'MARA', 'OTTO')).toEqual(['Listen!', 'Gone at last.']);
  });

  it('asks again for a line that was reworded, or recorded for another character', () => {
    const takes = [takeOf('Is the', 'MARA', OLD_WORDS), takeOf('Listen', 'MARA'), takeOf('Gone', 'OTTO')];
    expect(missing(takes, 'MARA')).toEqual(['Is the lamp lit?', 'Gone at last.']);
  });

  it('has nothing for someone without a role', () => {
    expect(missing([])).toEqual([]);
  });
});

describe('coverageOf', () => {
  const table = (takes: Recording[]) =>
    coverageOf(script, takes).map(({ scene, roles }) => [
      scene?.title,
      ...roles.map(
        ({ character, recorded, outdated, missing }) => `${character.name} ${recorded}/${outdated}/${missing}`,
      ),
    ]);

  it('counts each role in each scene that has speeches, and a shared line for each speaker', () => {
    expect(table([takeOf('Listen', 'OTTO'), takeOf('Gone', 'MARA', OLD_WORDS)])).toEqual([
      [undefined, 'MARA 0/1/2', 'OTTO 1/0/0'],
      ['Night', 'MARA 0/0/2', 'OTTO 1/0/0'],
      ['Dawn', 'MARA 0/1/0'],
    ]);
  });

  it('counts a line once, as recorded, when an understudy has the new words', () => {
    const takes = [takeOf('Gone', 'MARA', OLD_WORDS), takeOf('Gone', 'MARA', { userId: 'cleo' })];
    expect(table(takes).at(-1)).toEqual(['Dawn', 'MARA 1/0/0']);
  });
});
