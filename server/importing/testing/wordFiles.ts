import { strToU8, zipSync } from 'fflate';
import { readWord } from '../word/readWord';

const NAMESPACES = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const LINK_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

interface Parts {
  styles?: string;
  numbering?: string;
}

const links = (targets: Record<string, string>) =>
  `<Relationships>${Object.entries(targets)
    .map(([type, target]) => `<Relationship Type="${LINK_TYPES}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

export const zip = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])), {
    level: 1,
    mtime: '2020-01-01',
  });

export const wordParts = (body: string, { styles = '', numbering = '' }: Parts = {}) => ({
  '_rels/.rels': links({ officeDocument: 'word/document.xml' }),
  'word/_rels/document.xml.rels': links({ styles: 'styles.xml', numbering: '/word/numbering.xml' }),
  'word/document.xml': `<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
  'word/styles.xml': `<w:styles ${NAMESPACES}>${styles}</w:styles>`,
  'word/numbering.xml': `<w:numbering ${NAMESPACES}>${numbering}</w:numbering>`,
});

export const makeWord = (body: string, parts?: Parts) => zip(wordParts(body, parts));

export const run = (text: string, format = '') => `<w:r><w:rPr>${format}</w:rPr><w:t>${text}</w:t></w:r>`;

/** Takes runs, or bare text for one plain run. */
export const paragraph = (content: string, format = '') =>
  `<w:p><w:pPr>${format}</w:pPr>${content.startsWith('<') ? content : run(content)}</w:p>`;

export const table = (...rows: string[][]) =>
  `<w:tbl><w:tblGrid><w:gridCol w:w="2000"/><w:gridCol w:w="6000"/></w:tblGrid>${rows
    .map((cells) => `<w:tr>${cells.map((cell) => `<w:tc>${cell}</w:tc>`).join('')}</w:tr>`)
    .join('')}</w:tbl>`;

export const readBody = async (body: string, parts?: Parts) => {
  const { text, layout } = await readWord(makeWord(body, parts));
  return { rows: text.split('\n'), layout };
};
