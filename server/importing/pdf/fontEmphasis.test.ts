import { expect, it } from 'vitest';
import { emphasisOf } from './fontEmphasis';

const fontFile = (styleBits: number) => {
  const file = Buffer.alloc(100);
  file.write('head', 12);
  file.writeUInt32BE(28, 20);
  file.writeUInt16BE(styleBits, 28 + 44);
  return file;
};

it.each([
  ['BAAAAA+TimesNewRomanPS-BoldItalicMT', {}, undefined, true, true],
  ['MinionPro-It', {}, undefined, false, true],
  ['CMBX12', {}, undefined, true, false],
  ['Roboto-Medium', {}, fontFile(0), false, false],
  ['CIDFont+F1', { FontWeight: 700, ItalicAngle: -12 }, undefined, true, true],
  ['CIDFont+F2', {}, fontFile(1), true, false],
  ['CIDFont+F3', {}, fontFile(2), false, true],
])('tells the emphasis of the font %s', (name, descriptor, data, isBold, isItalic) => {
  expect(emphasisOf({ name, data }, new Map(Object.entries(descriptor)))).toEqual({ isBold, isItalic });
});
