import { memoize } from '../../../core/extraction/counting';
import { type Block, type Direction, type Passage, type Speech, speechesOf, spokenIn } from '../play';
import type { Random } from '../random';
import { firstWords, roman, titleCase } from './paragraph';

const MAX_SPEECH_PASSAGES = 40;
const PAUSES = [
  'Pause.',
  'Silence.',
  'Beat.',
  'Пауза.',
  'Un temps.',
  'Pausa.',
  'A long pause.',
  'Exit',
  'Exeunt',
  'Knocking',
];
const NAME_PREFIXES = [
  'The ',
  'The ',
  'Der ',
  'Le ',
  'Un ',
  'A ',
  'First ',
  'Another ',
  'One of the ',
  'Voice of ',
  'Old ',
];
const SONG_TITLES = ['Song', 'SONG: #', 'No. 3. #', 'AIR @. #', 'Duet', 'Nr. 7. #', '#', '"#"', 'Couplet'];

type Edit = (blocks: Block[], random: Random, extras: string[]) => Block[];

const mapSpeeches = (blocks: Block[], change: (speech: Speech) => Speech): Block[] =>
  blocks.map((block) => (block.type === 'speech' ? change(block) : block));

const direction = (text: string, look?: Direction['look']): Direction => ({ type: 'direction', text, look });

const anyWords = (blocks: Block[], count: number, random: Random): string =>
  firstWords(spokenIn(random.pick(speechesOf(blocks)).passages[0]).replace(/[.,!?:;]/g, ''), count) || 'Again';

const shortenSpeeches: Edit = (blocks) =>
  mapSpeeches(blocks, (speech) => {
    const passages = speech.passages.slice(0, MAX_SPEECH_PASSAGES);
    return passages.some(spokenIn) ? { ...speech, passages } : speech;
  });

/** Most scripts set a prose speech as one paragraph, broken only by directions. */
const mergeParagraphs: Edit = (blocks) =>
  mapSpeeches(blocks, (speech) => {
    const passages: Passage[] = [];
    for (const passage of speech.passages) {
      const last = passages.at(-1);
      if (last && !last.isVerse && !passage.isVerse && spokenIn(last) && spokenIn(passage)) {
        passages[passages.length - 1] = { ...last, phrases: [...last.phrases, ...passage.phrases] };
      } else {
        passages.push(passage);
      }
    }
    return { ...speech, passages };
  });

const addJointSpeeches: Edit = (blocks, random) => {
  const [speeches, share] = [speechesOf(blocks), random.pick([0.01, 0.04])];
  return mapSpeeches(blocks, (speech) => {
    const other = random.pick(speeches).speakers[0];
    return random.chance(share) && !speech.speakers.includes(other)
      ? { ...speech, speakers: [...speech.speakers, other] }
      : speech;
  });
};

/** Crowds, passers-by and voices. */
const addSmallParts: Edit = (blocks, random, extras) => {
  const share = random.pick([0.02, 0.05, 0.12]);
  const newName = (): string => {
    const name = random.pick(extras);
    const prefix = name.includes(' ') || random.chance(0.5) ? '' : random.pick(NAME_PREFIXES);
    return prefix + (prefix && random.chance(0.3) ? name.toLowerCase() : titleCase(name));
  };
  return mapSpeeches(blocks, (speech) => (random.chance(share) ? { ...speech, speakers: [newName()] } : speech));
};

/** `Anna (opens the door).` */
const addSilentTurns: Edit = (blocks, random) =>
  blocks.flatMap((block) =>
    block.type === 'speech' && block.cue && random.chance(0.12)
      ? [{ ...block, passages: [] }, random.pick(speechesOf(blocks))]
      : [block],
  );

const addArticles: Edit = (blocks, random) => {
  const article = random.pick(NAME_PREFIXES.slice(0, 5));
  const renamed = memoize((name: string) => (!name.includes(' ') && random.chance(0.5) ? article + name : name));
  return mapSpeeches(blocks, (speech) => ({ ...speech, speakers: speech.speakers.map(renamed) }));
};

/** The same short direction again and again, which looks like a name. */
const addPauses: Edit = (blocks, random) => {
  const brief = blocks.flatMap((block) =>
    block.type === 'speech' && /^\S+( \S+)?$/.test(block.cue) ? [block.cue] : [],
  );
  const pauses = random.times(1, 4, () => random.pick(brief.length > 0 && random.chance(0.5) ? brief : PAUSES));
  const share = random.pick([0.04, 0.1, 0.2]);
  return mapSpeeches(blocks, (speech) => {
    const [first, ...rest] = speech.passages;
    const cut = first.phrases[0].text.search(/(?<=[.!?…]) /);
    if (!random.chance(share) || first.phrases[0].type !== 'spoken') {
      return speech;
    }
    const pause: Passage = { ...first, phrases: [{ text: random.pick(pauses), type: 'direction' }] };
    const piece = (start: number, end?: number): Passage['phrases'][number] => ({
      text: first.phrases[0].text.slice(start, end),
      type: 'spoken',
    });
    const isCut = cut > 0 && /\p{L}/u.test(piece(cut).text) && /\p{L}/u.test(piece(0, cut).text);
    const passages = isCut
      ? [
          { ...first, phrases: [piece(0, cut)] },
          pause,
          { ...first, phrases: [piece(cut + 1), ...first.phrases.slice(1)] },
        ]
      : [first, pause];
    return { ...speech, passages: [...passages, ...rest] };
  });
};

/** Classical editions list who is on stage under each heading. */
const addCastRows: Edit = (blocks, random) => {
  const [separator, end] = [random.pick([', ', ', ', '. ', '. ', '.—', ' - ']), random.pick(['.', '.', ''])];
  return blocks.flatMap((block, index) => {
    const next = blocks.findIndex((other, place) => place > index && other.type === 'heading');
    const names =
      block.type === 'heading'
        ? speechesOf(blocks.slice(index, next < 0 ? undefined : next)).map(({ speakers }) => speakers[0])
        : [];
    return names.length > 0
      ? [block, direction([...new Set(names)].slice(0, 6).join(separator) + end, 'castRow')]
      : [block];
  });
};

const addBetweenSpeeches =
  (share: number, make: (blocks: Block[], count: number, random: Random) => Direction): Edit =>
  (blocks, random) => {
    let count = 0;
    return blocks.flatMap((block) =>
      block.type === 'speech' && random.chance(share) ? [block, make(blocks, ++count, random)] : [block],
    );
  };

const addSongTitles = addBetweenSpeeches(0.04, (blocks, count, random) =>
  direction(
    SONG_TITLES[blocks.length % SONG_TITLES.length]
      .replace('@', roman(count))
      .replace('#', titleCase(anyWords(blocks, 3, random))),
    'title',
  ),
);

const addFootnotes = addBetweenSpeeches(0.03, (blocks, count, random) =>
  direction(`${[`[${count}]`, `(${count})`, '*'][blocks.length % 3]} ${anyWords(blocks, 20, random)}.`, 'footnote'),
);

const dropFinalStops: Edit = (blocks) => {
  const unstopped = (text: string): string => text.replace(/\.$/, '');
  return mapSpeeches(blocks, (speech) => ({
    ...speech,
    passages: speech.passages.map((passage) => ({
      ...passage,
      phrases: passage.phrases.map((phrase) =>
        phrase.type === 'direction' ? { ...phrase, text: unstopped(phrase.text) } : phrase,
      ),
    })),
  })).map((block) => (block.type === 'direction' ? { ...block, text: unstopped(block.text) } : block));
};

/** As on a phone: no capitals, and no stop at the end. */
const typeCasually: Edit = (blocks) =>
  mapSpeeches(blocks, (speech) => ({
    ...speech,
    passages: speech.passages.map((passage) => ({
      ...passage,
      phrases: passage.phrases.map((phrase) => ({ ...phrase, text: phrase.text.toLowerCase().replace(/\.$/, '') })),
    })),
  }));

/** Sketches and modern plays have many short scenes. */
export const withMoreScenes = (blocks: Block[], random: Random): Block[] => {
  const share = random.pick([0, 0.03, 0.08]);
  return blocks.flatMap((block, index): Block[] =>
    blocks[index - 1]?.type === 'speech' && block.type !== 'heading' && random.chance(share)
      ? [{ type: 'heading', text: '', isAct: false }, block]
      : [block],
  );
};

const EDITS: [Edit, number][] = [
  [shortenSpeeches, 1],
  [mergeParagraphs, 0.6],
  [addArticles, 0.12],
  [addSmallParts, 0.4],
  [addJointSpeeches, 0.5],
  [addPauses, 0.3],
  [addCastRows, 0.15],
  [addSongTitles, 0.06],
  [addFootnotes, 0.05],
  [dropFinalStops, 0.2],
  [addSilentTurns, 0.15],
  [typeCasually, 0.03],
];

/** Gives the text some of the things that modern scripts and other editions have, and the training plays lack. `extras` are names for new parts. */
export const edited = (blocks: Block[], extras: string[], random: Random): Block[] =>
  EDITS.reduce((text, [edit, share]) => (random.chance(share) ? edit(text, random, extras) : text), blocks);
