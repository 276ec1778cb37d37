import { readdirSync, readFileSync } from 'node:fs';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { expect, test } from 'vitest';
import { ICON_GLYPHS } from './icons';

test('every icon has the code point that the font gives it', () => {
  expect(glyphs).toMatchObject(ICON_GLYPHS);
});

test('every icon is in use', () => {
  const folder = new URL('..', import.meta.url);
  const code = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/^theme|\.test\./.test(path))
    .map((path) => readFileSync(new URL(path, folder), 'utf8'))
    .join('\n');
  const unused = Object.keys(ICON_GLYPHS).filter((name) => !new RegExp(`['"]${name}['"]`).test(code));
  expect(unused).toEqual([]);
});
