import { Document, HeadingLevel, Packer, Paragraph, TextRun } from 'docx';
import { describe, expect, it } from 'vitest';
import { paragraph, readBody, run, table } from '../testing/wordFiles';
import { readWord } from './readWord';

const BREAK = '<w:r><w:br/></w:r>';
const TAB = '<w:r><w:tab/></w:r>';
const styled = (id: string) => `<w:pStyle w:val="${id}"/>`;
const style = (id: string, content: string) => `<w:style w:styleId="${id}"><w:name w:val="${id}"/>${content}</w:style>`;

describe('paragraphs', () => {
  it('reads a whole file as a library writes it', async () => {
    const children = [
      new Paragraph({ text: 'Scene 1', heading: HeadingLevel.HEADING_1 }),
      new Paragraph({ children: [new TextRun({ text: 'Mara: ', bold: true }), new TextRun('Tea & <toast> for two?')] }),
    ];
    const { text, layout } = await readWord(await Packer.toBuffer(new Document({ sections: [{ children }] })));
    expect(text).toBe('Scene 1\nMara: Tea & <toast> for two?');
    expect(layout).toEqual([{ size: 1.6, style: 'Heading 1' }, { bold: [[0, 5]] }]);
  });

  it('joins split runs, and makes a row of each soft break and empty paragraph', async () => {
    const { rows, layout } = await readBody(paragraph(run('MA') + run('RA') + BREAK + run('Hello.')) + '<w:p/>');
    expect(rows).toEqual(['MARA', 'Hello.', '']);
    expect(layout).toEqual([{}, { isSoftBreak: true }, {}]);
  });

  it('measures hanging and typed indents, and the space between paragraphs', async () => {
    const hanging = '<w:ind w:left="2000" w:hanging="2000"/><w:spacing w:after="240"/>';
    const { rows, layout } = await readBody(
      paragraph(run('PIP') + TAB + run('One') + BREAK + run('Two'), hanging) + paragraph(TAB + TAB + run('Three ')),
    );
    expect(rows).toEqual(['PIP\tOne', 'Two', 'Three']);
    expect(layout).toEqual([{}, { indent: 10, isSoftBreak: true }, { indent: 7.2, gap: 1 }]);
  });

  it('reads a text box once, after its paragraph', async () => {
    const box = `<w:txbxContent>${paragraph('A bell rings.')}</w:txbxContent>`;
    const drawing = `<w:r><mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r>`;
    expect((await readBody(paragraph(drawing + run('MARA: Listen.')))).rows).toEqual([
      'MARA: Listen.',
      'A bell rings.',
    ]);
  });
});

describe('styles', () => {
  const styles =
    style('Base', '<w:rPr><w:b/></w:rPr>') +
    style('Speaker', '<w:basedOn w:val="Base"/><w:pPr><w:jc w:val="center"/></w:pPr><w:rPr><w:caps/></w:rPr>') +
    style('Aside', '<w:rPr><w:i/></w:rPr>') +
    style('Loop', '<w:basedOn w:val="Loop"/>');

  it('are inherited, and capitals follow the language', async () => {
    const name = run('Nermin', '<w:lang w:val="tr-TR"/>') + run(' sings', '<w:caps w:val="0"/><w:b w:val="false"/>');
    const { rows, layout } = await readBody(paragraph(name, styled('Speaker')), { styles });
    expect(rows).toEqual(['NERMİN sings']);
    expect(layout).toEqual([{ align: 'center', bold: [[0, 6]], style: 'Speaker' }]);
  });

  it('set emphasis upright inside italics', async () => {
    const runs = run('Enter ') + run('Pip', '<w:rStyle w:val="Aside"/>');
    expect((await readBody(paragraph(runs, styled('Aside')), { styles })).layout[0].italic).toEqual([[0, 5]]);
  });

  it('may be based on themselves or be missing', async () => {
    const { rows } = await readBody(paragraph('One', styled('Loop')) + paragraph('Two', styled('Gone')), { styles });
    expect(rows).toEqual(['One', 'Two']);
  });

  it("take Arabic's own bold switch for Arabic letters only", async () => {
    const { layout } = await readBody(paragraph(run('ليلى', '<w:bCs/>')) + paragraph(run('Pip', '<w:bCs/>')));
    expect(layout).toEqual([{ bold: [[0, 4]] }, {}]);
  });
});

describe('text that Word does not show', () => {
  it('accepts tracked changes', async () => {
    const deleted = '<w:del><w:r><w:delText>old </w:delText><w:br/></w:r></w:del>';
    const markDeleted = '<w:rPr><w:del/></w:rPr>';
    const { rows } = await readBody(
      paragraph(`${run('The ')}${deleted}<w:ins>${run('new ')}</w:ins>`, markDeleted) +
        paragraph(`<w:moveFrom>${run('moved ')}</w:moveFrom>${run('lamp.')}`) +
        paragraph(deleted, markDeleted),
    );
    expect(rows).toEqual(['The new lamp.']);
  });

  it('leaves out hidden text, field codes and ruby', async () => {
    const field = '<w:r><w:instrText>SEQ Scene</w:instrText></w:r>';
    const ruby = `<w:r><w:ruby><w:rt>${run('えき')}</w:rt><w:rubyBase>${run('駅')}</w:rubyBase></w:ruby></w:r>`;
    const { rows } = await readBody(paragraph(run('note', '<w:vanish/>') + field + run('2 ') + ruby));
    expect(rows).toEqual(['2 駅']);
  });
});

describe('automatic numbering', () => {
  const level = (index: number, format: string, text: string, more = '') =>
    `<w:lvl w:ilvl="${index}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/>${more}</w:lvl>`;
  const restart = '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="14"/></w:lvlOverride>';
  const numbering =
    `<w:abstractNum w:abstractNumId="1">${level(0, 'upperRoman', 'Act %1')}${level(1, 'decimal', 'Scene %2')}</w:abstractNum>` +
    `<w:abstractNum w:abstractNumId="2">${level(0, 'bullet', 'MARA:', '<w:suff w:val="space"/>')}${level(1, 'bullet', '•')}</w:abstractNum>` +
    '<w:num w:numId="1"><w:abstractNumId w:val="1"/></w:num><w:num w:numId="2"><w:abstractNumId w:val="2"/></w:num>' +
    `<w:num w:numId="3"><w:abstractNumId w:val="1"/>${restart}</w:num>`;
  const item = (list: number, index: number, text = '') =>
    paragraph(run(text), `<w:numPr><w:ilvl w:val="${index}"/><w:numId w:val="${list}"/></w:numPr>`);

  it('counts levels, and restarts them', async () => {
    const { rows } = await readBody(item(1, 0) + item(1, 1) + item(1, 1) + item(1, 0) + item(1, 1) + item(3, 0), {
      numbering,
    });
    expect(rows).toEqual(['Act I', 'Scene 1', 'Scene 2', 'Act II', 'Scene 1', 'Act XIV']);
  });

  it('keeps a name that is a list marker, and drops a bullet', async () => {
    expect((await readBody(item(2, 0, 'Hello.') + item(2, 1, 'A duck'), { numbering })).rows).toEqual([
      'MARA: Hello.',
      'A duck',
    ]);
  });
});

describe('tables', () => {
  it('part a label from its speech with a tab, and indent the rest of the speech', async () => {
    const { rows, layout } = await readBody(
      table(
        [paragraph('MARA') + paragraph('(aside)'), paragraph('One.') + paragraph('Two.')],
        ['<w:p/>', paragraph('She leaves.')],
      ),
    );
    expect(rows).toEqual(['MARA (aside)\tOne.', 'Two.', 'She leaves.']);
    expect(layout.map((row) => row.indent)).toEqual([undefined, 10, 10]);
  });

  it('pair names that are lined up with their speeches by blank paragraphs', async () => {
    const cell = (...texts: string[]) => texts.map((text) => paragraph(text)).join('');
    const { rows } = await readBody(table([cell('A', '', 'B', 'A', 'B'), cell('One', 'more', 'Two', 'Three', 'Four')]));
    expect(rows).toEqual(['A\tOne', 'more', 'B\tTwo', 'A\tThree', 'B\tFour']);
  });

  it('read a page that is laid out in two long cells one after the other', async () => {
    const speeches = (name: string) =>
      [1, 2, 3, 4].map((n) => `${name}: This is my speech number ${n}, and it is long.`);
    const cells = ['MARA', 'OTTO'].map((name) =>
      speeches(name)
        .map((text) => paragraph(text))
        .join(''),
    );
    expect((await readBody(table(cells))).rows).toEqual([...speeches('MARA'), ...speeches('OTTO')]);
  });
});
