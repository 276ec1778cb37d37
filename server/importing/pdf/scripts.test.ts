import { describe, expect, it } from 'vitest';
import texts from '../fixtures/texts.json';
import { readFixture, readPdf } from '../testing/pdfs';
import { toLetter } from './letters';

describe('PDFs in other writing systems', () => {
  it.each([
    ['arabic-chromium.pdf', texts.arabic],
    ['arabic-libreoffice.pdf', texts.arabic],
    ['hebrew-chromium.pdf', texts.hebrew],
    ['hindi-chromium.pdf', texts.hindi],
    ['hindi-libreoffice.pdf', texts.hindi],
    ['japanese-vertical-chromium.pdf', texts.japanese],
  ])('reads %s exactly as it was typed', async (name, lines) => {
    const { text } = await readPdf(readFixture(name));
    expect(text.normalize().split('\n')).toEqual(lines.map((line) => line.normalize()));
  });

  it('measures a right-to-left page from its right margin', async () => {
    const { layout } = await readPdf(readFixture('arabic-chromium.pdf'));
    expect(layout?.filter((row) => row.indent)).toEqual([]);
    expect(layout?.[0].slack).toBeGreaterThan(10);
  });

  it('refuses Hindi that is stored in drawing order', async () => {
    await expect(readPdf(readFixture('hindi-redistilled.pdf'))).rejects.toMatchObject({ code: 'garbled_text' });
  });

  it.each([
    ['\ufb03', 'ffi'],
    ['\u6600\u6900', 'fi'],
    ['\uf761\uf7e9\uf731', 'AÉ1'],
    ['\ufefb', 'لا'],
    ['\u2f47\u2ed1', '日長'],
    ['\ufe41', '「'],
    ['（１）', '（１）'],
  ])('takes the glyph %s as %s', (given, typed) => {
    expect(toLetter(given).text).toBe(typed);
  });
});
