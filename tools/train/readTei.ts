import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { SaxesParser } from 'saxes';

import { addTo, commonest } from '../../core/extraction/counting';
import { hasLetter, squeeze } from '../../core/extraction/letters';
import { type Block, type Passage, type Phrase, type Play, type Speech, spokenIn } from './play';

interface Element {
  name: string;
  attributes: Record<string, string>;
  children: (Element | string)[];
}

const LEFT_OUT = ['note', 'fw', 'figure', 'teiHeader', 'standOff'];
const SCENE_TYPES = ['act', 'scene', 'configuration', 'subscene', 'cuadro', 'tableau', 'prologue', 'epilogue'];
const MAX_NAME_CHARS = 32;

const parseXml = (xml: string): Element => {
  const open: Element[] = [{ name: '', attributes: {}, children: [] }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: name === 'lb' ? [' '] : [] };
    if (!LEFT_OUT.includes(name)) {
      open[open.length - 1].children.push(element);
    }
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', (text) => open[open.length - 1].children.push(text));
  parser.write(xml).close();
  return open[0];
};

const elementsIn = (element: Element): Element[] => element.children.filter((child) => typeof child !== 'string');

const findAll = (element: Element, names: string[]): Element[] =>
  elementsIn(element).flatMap((child) => (names.includes(child.name) ? [child] : findAll(child, names)));

const rawText = (node: Element | string): string =>
  typeof node === 'string' ? node : node.children.map(rawText).join('');

const tidy = (text: string): string =>
  squeeze(text.replace(/[_*~=]/g, ''))
    .replace(/ (?=[.,)\]](?! ?\.))/g, '')
    .replace(/([([]) /g, '$1');

const textOf = (element: Element): string => tidy(rawText(element));

const withoutBrackets = (text: string): string =>
  tidy(text.replace(/[()[\]]/g, '')).replace(/^[.,:;/\s]+|[/\s]+$/g, '');

/** Editions leave some directions unmarked but for their brackets. */
const spokenPhrases = (text: string, type: Phrase['type']): Phrase[] =>
  text.split(/(\([^()]*\)|\[[^[\]]*\])/).map((piece, index) => ({
    text: tidy(piece.replace(/[()[\]]/g, '')),
    type: index % 2 === 1 ? 'direction' : type,
  }));

const phrasesIn = (element: Element): Phrase[] => {
  const phrases: Phrase[] = [];
  let plain = '';
  for (const child of element.children) {
    if (typeof child === 'string' || !['stage', 'emph'].includes(child.name)) {
      plain += rawText(child);
    } else {
      const own =
        child.name === 'stage'
          ? [{ text: withoutBrackets(rawText(child)), type: 'direction' as const }]
          : spokenPhrases(rawText(child), 'stressed');
      phrases.push(...spokenPhrases(plain, 'spoken'), ...own);
      plain = '';
    }
  }
  return [...phrases, ...spokenPhrases(plain, 'spoken')].filter(({ text }) => hasLetter(text));
};

const passagesIn = (element: Element): Passage[] =>
  elementsIn(element).flatMap((child): Passage[] => {
    if (child.name === 'p' || child.name === 'l') {
      return [{ phrases: phrasesIn(child), isVerse: child.name === 'l', startsStanza: false }];
    }
    if (child.name === 'stage' || child.name === 'head') {
      return [
        {
          phrases: phrasesIn({ ...child, children: [{ ...child, name: 'stage' }] }),
          isVerse: false,
          startsStanza: false,
        },
      ];
    }
    return child.name === 'speaker'
      ? []
      : passagesIn(child).map((passage, index) => ({ ...passage, startsStanza: index === 0 }));
  });

const printedName = (speech: Element): string =>
  tidy(
    findAll(speech, ['speaker']).map((speaker) =>
      rawText({
        ...speaker,
        children: speaker.children.filter((child) => typeof child === 'string' || child.name !== 'stage'),
      }),
    )[0] ?? '',
  )
    .replace(/[,([].*/, '')
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu, '');

const idsOf = (speech: Element): string[] => (speech.attributes.who ?? '').split(' ');

/** Each character goes by the label that the edition gives it most often. */
const castNames = (speeches: Element[]): Map<string, string> => {
  const labels = new Map<string, Map<string, number>>();
  for (const speech of speeches.filter((element) => idsOf(element).length === 1 && element.attributes.who)) {
    const counts = labels.get(speech.attributes.who) ?? new Map<string, number>();
    addTo(counts, printedName(speech));
    labels.set(speech.attributes.who, counts);
  }
  return new Map([...labels].map(([id, counts]) => [id, commonest(counts) ?? '']));
};

const toSpeech = (element: Element, names: Map<string, string>): Speech[] => {
  const known = idsOf(element).map((id) => names.get(id) ?? '');
  const speakers = known.length <= 3 && known.every(Boolean) ? [...new Set(known)] : [printedName(element)];
  const passages = passagesIn(element).filter(({ phrases }) => phrases.length > 0);
  const cue = passages[0]?.phrases[0].type === 'direction' ? (passages[0].phrases.shift()?.text ?? '') : '';
  const isUsable = speakers.every((name) => name && name.length <= MAX_NAME_CHARS) && passages.some(spokenIn);
  return isUsable
    ? [{ type: 'speech', speakers, cue, passages: passages.filter(({ phrases }) => phrases.length > 0) }]
    : [];
};

const blocksIn = (element: Element, names: Map<string, string>): Block[] =>
  elementsIn(element).flatMap((child): Block[] => {
    if (child.name === 'sp') {
      return toSpeech(child, names);
    }
    if (!['head', 'stage', 'p'].includes(child.name)) {
      return child.name === 'castList' ? [] : blocksIn(child, names);
    }
    const text = withoutBrackets(rawText(child));
    const isHeading = child.name === 'head' && SCENE_TYPES.includes(element.attributes.type) && text.length < 90;
    const block: Block = isHeading
      ? { type: 'heading', text, isAct: element.attributes.type === 'act' }
      : { type: 'direction', text };
    return hasLetter(text) ? [block] : [];
  });

const readPlay = (name: string, xml: string): Play => {
  const root = parseXml(xml);
  const [body] = findAll(root, ['body']);
  const textsIn = (outer: string[], inner: string[]): string[] =>
    findAll(root, outer)
      .flatMap((element) => findAll(element, inner).map(textOf))
      .filter(hasLetter);
  return {
    name,
    titlePage: textsIn(['front'], ['titlePart', 'docAuthor', 'byline', 'docImprint']).slice(0, 8),
    castHeading: textsIn(['castList'], ['head'])[0] ?? '',
    castList: textsIn(['castList'], ['castItem']),
    prose: textsIn(['front', 'back'], ['p']).slice(0, 30),
    blocks: blocksIn(body, castNames(findAll(body, ['sp']))),
  };
};

/** Every `.xml` or `.xml.gz` play under the folder, in the order of their paths. */
export const readPlays = (folder: string): Play[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.xml(\.gz)?$/.test(path))
    .map((path) => path.replaceAll('\\', '/'))
    .sort()
    .map((path) => {
      const bytes = readFileSync(join(folder, path));
      return readPlay(path, (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8'));
    })
    .filter((play) => play.blocks.filter((block) => block.type === 'speech').length >= 10);
