import { PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { FULL_PAGE_PICTURE, LETTER_WIDTH, linesAt, makePdf, PAGE_WIDTH, readPdf, textAt } from '../testing/pdfs';
import { pdfSource } from './pdfSource';
import { readPdfPages } from './readPdfPages';

const FULL_LINE = 'The lamp went out an hour ago and nobody thought to call for me, which is a shame';
const SPEECH = [FULL_LINE.slice(0, 80), FULL_LINE.slice(1, 81), 'And that is all.'];
const PAGE = linesAt(60, 100, SPEECH);

const centred = (y: number, text: string) => textAt((PAGE_WIDTH - LETTER_WIDTH * text.length) / 2, y, text);

describe("a PDF's layout", () => {
  it('gives indents, gaps, alignment, size and emphasis in the units of the body text', async () => {
    const { text, layout } = await readPdf(
      await makePdf([
        textAt(60, 60, 'ACT ONE', { font: 'Bold', size: 15 }) +
          PAGE +
          centred(148, 'MARA') +
          textAt(90, 160, 'Is it lit? ') +
          textAt(156, 160, '(She waits.)', { font: 'Italic' }) +
          textAt(510, 172, 'Exit.') +
          linesAt(60, 184, SPEECH),
      ]),
    );
    const rows = text.split('\n');
    expect(rows.slice(3, 7)).toEqual(['And that is all.', 'MARA', 'Is it lit? (She waits.)', 'Exit.']);
    expect(layout).toHaveLength(rows.length);
    expect(layout?.[0]).toMatchObject({ size: 1.5, bold: [[0, 7]] });
    expect(layout?.[2]).toEqual({ page: 1 });
    expect(layout?.[4]).toMatchObject({ align: 'center', gap: 1 });
    expect(layout?.[5]).toEqual({ indent: 3, slack: 31.2, italic: [[11, 23]], page: 1 });
    expect(layout?.[6].align).toBe('end');
  });

  it('measures facing pages of a book from their own margins', async () => {
    const lines = [...SPEECH, ...SPEECH, ...SPEECH];
    const { layout } = await readPdf(await makePdf([40, 80, 40, 80].map((x) => linesAt(x, 100, lines))));
    expect(layout?.filter((row) => row.indent)).toEqual([]);
  });

  it('is the same however the pages are shared out', async () => {
    const pdf = await makePdf([1, 2, 3, 4, 5].map((number) => PAGE + centred(700, `Page ${number}`)));
    const shares = [...(await readPdfPages(pdf, 1, 2)), ...(await readPdfPages(pdf, 0, 2))];
    expect(pdfSource(shares)).toEqual(await readPdf(pdf));
  });
});

describe('a PDF with little text', () => {
  it('is refused below 50 characters a page on average', async () => {
    const pdf = await makePdf([PAGE, ...Array(3).fill(FULL_PAGE_PICTURE)]);
    await expect(readPdf(pdf)).rejects.toMatchObject({ code: 'no_selectable_text' });
  });

  it('has its scanned pages named, but not its blank, sparse or illustrated ones', async () => {
    const scan = FULL_PAGE_PICTURE + centred(780, '2');
    const read = await readPdf(
      await makePdf([PAGE + linesAt(60, 200, SPEECH), scan, '', centred(90, 'END'), FULL_PAGE_PICTURE + PAGE]),
    );
    expect(read).toMatchObject({ pageCount: 5, imagePages: [2] });
  });
});

describe('a PDF whose fonts hide their letters', () => {
  const fontWith = (entries: object) => (context) => ({ fonts: { Odd: context.register(context.obj(entries)) } });
  const composite = (Encoding: string, Ordering: string) =>
    fontWith({
      Subtype: 'Type0',
      BaseFont: 'Odd',
      Encoding,
      DescendantFonts: [
        {
          Subtype: 'CIDFontType0',
          BaseFont: 'Odd',
          FontDescriptor: { FontName: 'Odd' },
          CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(Ordering) },
        },
      ],
    });
  const printed = (hex: string) => `BT /Odd 8 Tf 60 700 Td <${hex}> Tj ET`;

  it('is refused when glyph numbers would pass for letters', async () => {
    const pdf = await makePdf([printed('004100420043'.repeat(20))], composite('Identity-H', 'Identity'));
    await expect(readPdf(pdf)).rejects.toMatchObject({ code: 'garbled_text' });
  });

  it('is refused when its font is missing', async () => {
    const pdf = await makePdf([PAGE + linesAt(60, 200, SPEECH, { font: 'Missing' })]);
    await expect(readPdf(pdf)).rejects.toMatchObject({ code: 'garbled_text' });
  });

  it('is refused when it comes out as punctuation', async () => {
    const pdf = await makePdf([linesAt(60, 100, Array(4).fill('!"#$% &*+,#/ 0123$ 45"67 !8#'))]);
    await expect(readPdf(pdf)).rejects.toMatchObject({ code: 'garbled_text' });
  });

  it('is read when a standard CJK character map names them', async () => {
    const pdf = await makePdf([printed('93FA967B8CEA'.repeat(20))], composite('90ms-RKSJ-H', 'Japan1'));
    expect((await readPdf(pdf)).text).toBe('日本語'.repeat(20));
  });

  it('is read down the page in a vertical font', async () => {
    const line = (x: number, hex: string) => `BT /Odd 10 Tf ${x} 700 Td <${hex.repeat(30)}> Tj ET\n`;
    const pdf = await makePdf([line(480, '967B') + line(500, '93FA')], composite('90ms-RKSJ-V', 'Japan1'));
    expect((await readPdf(pdf)).text).toBe(`${'日'.repeat(30)}\n${'本'.repeat(30)}`);
  });
});
