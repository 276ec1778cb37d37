import { expect, test } from 'vitest';
import { addNames, changeMember, mergeMember, splitNames } from './castEdits';

const hamlet = { name: 'HAMLET', aliases: ['Ham.'], lineCount: 10 };
const misprint = { name: 'HAMELT', aliases: ['Hmlt'], lineCount: 1 };
const ghost = { name: 'GHOST', aliases: [], lineCount: 3 };

test('names are split on the separators of any writing system', () => {
  expect(splitNames(' Anna, Ben;\nسلمى، علاء、太郎 ,')).toEqual(['Anna', 'Ben', 'سلمى', 'علاء', '太郎']);
});

test('a name that the cast has, in any spelling, is not added again', () => {
  expect(addNames([hamlet], ['hamlet', 'HAM', 'Ophelia', 'OPHELIA']).map(({ name }) => name)).toEqual([
    'HAMLET',
    'Ophelia',
  ]);
});

test('a cast cannot pass its limit', () => {
  expect(() =>
    addNames(
      [],
      Array.from({ length: 501 }, (_, index) => `Guard ${index}`),
    ),
  ).toThrow('cast_too_large');
});

test('a renamed character keeps its printed name as an alias', () => {
  expect(changeMember([ghost], 'GHOST', { name: 'Old King', aliases: [] })).toEqual([
    { name: 'Old King', aliases: ['GHOST'], lineCount: 3 },
  ]);
});

test('merging carries names, aliases and lines along', () => {
  expect(mergeMember([hamlet, misprint, ghost], 'HAMELT', hamlet)).toEqual([
    { name: 'HAMLET', aliases: ['Ham.', 'HAMELT', 'Hmlt'], lineCount: 11 },
    ghost,
  ]);
});

test('an alias belongs to one character only', () => {
  const cast = changeMember([hamlet, ghost], 'GHOST', { name: 'GHOST', aliases: ['Ham.'] });
  expect(cast.map(({ aliases }) => aliases)).toEqual([[], ['Ham.']]);
});
