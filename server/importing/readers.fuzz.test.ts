import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { Problem } from '../../core/contract/problems';
import { layoutSchema } from '../../core/extraction/source';
import { createReaderPool } from './readerPool';
import { linesAt, makePdf, readFixture, readPdf, textAt } from './testing/pdfs';
import { makeWord, paragraph, run, table } from './testing/wordFiles';
import { readWord } from './word/readWord';

const SETTINGS = { seed: 20_240, numRuns: Number(process.env.FUZZ_RUNS ?? 150), endOnFailure: true };
const LINES = Array.from({ length: 9 }, (_, i) => `MARA: The lamp has gone out ${i} times.`);
const CONTENT = `q 1 0 0 1 0 0 cm 1 Tc 2 Tw 90 Tz ${linesAt(40, 100, LINES)}${linesAt(320, 100, LINES)} Q ${textAt(40, 300, 'ACT', { font: 'Bold', size: 30 })}`;
const BODY =
  paragraph(
    run('MARA', '<w:b/><w:sz w:val="24"/>'),
    '<w:ind w:left="720" w:hanging="360"/><w:spacing w:after="120"/>',
  ) +
  paragraph('Scene', '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>') +
  table([paragraph('OTTO'), paragraph('It went out.')]);
const NUMBERING =
  '<w:abstractNum w:abstractNumId="1"><w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1."/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="1"/></w:num>';
const ODD_NUMBERS = ['0', '-1', '-720', '0.00001', '99999999999999999999', '9'.repeat(400), '', 'x'];

const edits = <Value>(value: fc.Arbitrary<Value>) =>
  fc.array(fc.tuple(fc.noBias(fc.nat()), value), { minLength: 1, maxLength: 12 });

const withNumbersSwapped = (text: string, swaps: [number, string][]) => {
  const parts = text.split(/((?<=[" ])[\d.]+(?=[" ]))/);
  swaps.forEach(([place, value]) => (parts[1 + 2 * (place % (parts.length >> 1))] = value));
  return parts.join('');
};

/** Either a source that the app can store, or a refusal that it can explain. */
const expectSound = async (reading: Promise<{ text: string; layout?: unknown[] }>) => {
  const outcome = await reading.catch((error) => (error instanceof Problem ? error : Promise.reject(error)));
  if (outcome instanceof Problem) {
    expect(outcome.code).not.toBe('server_error');
  } else {
    expect(outcome.text).not.toMatch(/[\0\r]/);
    if (outcome.layout) {
      expect(layoutSchema.parse(outcome.layout)).toHaveLength(outcome.text.split('\n').length);
    }
  }
};

const pool = createReaderPool();
afterAll(() => pool.close());

describe('mutated files', () => {
  it.each([
    ['a plain PDF', () => makePdf([CONTENT])],
    ['an Arabic PDF', async () => readFixture('arabic-libreoffice.pdf')],
    ['a Word file', async () => makeWord(BODY)],
  ])('%s with bytes changed is read or refused, and never has to be stopped', async (_, make) => {
    const original = await make();
    await fc.assert(
      fc.asyncProperty(edits(fc.nat(255)), async (changes) => {
        const bytes = Uint8Array.from(original);
        changes.forEach(([place, value]) => (bytes[place % bytes.length] = value));
        const reading = pool.read(bytes, 'play');
        await expectSound(reading);
        await reading.catch((problem) => expect(problem.code).not.toBe('file_too_complex'));
      }),
      SETTINGS,
    );
  });

  it('a PDF with odd numbers in its drawing instructions is read or refused', async () => {
    const odd = fc.constantFrom(...ODD_NUMBERS.filter((number) => /\d/.test(number)));
    await fc.assert(
      fc.asyncProperty(edits(odd), async (swaps) =>
        expectSound(readPdf(await makePdf([withNumbersSwapped(CONTENT, swaps)]))),
      ),
      SETTINGS,
    );
  });

  it('a Word file with odd numbers in its formatting is read or refused', async () => {
    await fc.assert(
      fc.asyncProperty(edits(fc.constantFrom(...ODD_NUMBERS)), (swaps) => {
        const [body, numbering] = withNumbersSwapped(`${BODY}|${NUMBERING}`, swaps).split('|');
        return expectSound(readWord(makeWord(body, { numbering })));
      }),
      SETTINGS,
    );
  });
});
