import type { Walk } from '../chunks';
import { memoize } from '../counting';
import { BOLD, ITALIC, type Row } from '../rows/row';
import { type Keyword, keywordOf } from './keywords';
import { type Opening, openingsOf } from './openings';
import { carriesOn, type Shape, shapeOf } from './shape';
import { createVocabulary, type Lexicon, type RowWords, type Vocabulary } from './words';

/** The openings of one script that have something in common, and how many of them are believed to be labels. */
export interface Group {
  count: number;
  /** Sum of the members' beliefs. */
  belief: number;
  /** Members whose name opens other rows too. */
  recurring: number;
  /** Recurring members whose name differs from the member's before: speakers take turns. */
  turns: number;
  lastKey: string;
}

export interface Candidate extends Opening {
  key: string;
  /** Which of BOLD and ITALIC set the name off from the words after it; 4 when both are emphasised alike. */
  emphasis: number;
  sameName: Group;
  /** The same punctuation, case and type. */
  sameForm: Group;
  sameNameAndForm: Group;
  /** The same form at the same indent, with the same space above. */
  samePlace: Group;
  /** How likely this is the row's label. */
  belief: number;
}

export interface ProfiledRow extends Row, Shape {
  words: RowWords;
  keyword: Keyword;
  candidates: Candidate[];
  /** The likeliest candidate. */
  label?: Candidate;
}

/** What one pass over the whole script learns of its conventions. */
export interface Profile {
  rows: ProfiledRow[];
  vocabulary: Vocabulary;
  groups: Group[];
}

export const standsAlone = (opening: Opening, row: Row): boolean => opening.wordsStart >= row.text.length;

const emphasisOf = (opening: Opening, { marks, text }: Row): number => {
  const own = marks[opening.nameStart] & marks[opening.nameEnd - 1] & (BOLD | ITALIC);
  return own && opening.wordsStart < text.length && (marks[opening.wordsStart] & own) === own ? 4 : own;
};

const countTurns = (row: ProfiledRow): void => {
  for (const { key, sameNameAndForm, sameForm, samePlace } of row.candidates) {
    for (const group of sameNameAndForm.count > 1 ? [sameForm, samePlace] : []) {
      group.recurring++;
      group.turns += group.lastKey === key ? 0 : 1;
      group.lastKey = key;
    }
  }
};

export const profileScript = async (body: Row[], lexicon: Lexicon, walk: Walk): Promise<Profile> => {
  const vocabulary = createVocabulary(lexicon);
  const groups: Group[] = [];
  const groupOf = memoize((_id: string): Group => {
    const group = { count: 0, belief: 0, recurring: 0, turns: 0, lastKey: '' };
    groups.push(group);
    return group;
  });
  const join = (id: string): Group => {
    const group = groupOf(id);
    group.count++;
    return group;
  };

  const rows: ProfiledRow[] = [];
  await walk(body, (row, index) => {
    const shape = shapeOf(row, body[index - 1], rows[index - 1]);
    const place = `${row.align ?? Math.min(8, Math.round(row.indent / 1.5))} ${row.gap >= 0.3} ${carriesOn(shape.join)} ${row.style}`;
    const candidates = openingsOf(row).map((opening): Candidate => {
      const key = vocabulary.keyOf(opening.name);
      const emphasis = emphasisOf(opening, row);
      const letterCase = opening.letterCase === 'sentence' ? 'title' : opening.letterCase;
      const cue = opening.cue === 'comma' || opening.cue === 'bare' ? opening.cue : '';
      const form = `${opening.separator} ${opening.lead} ${letterCase} ${emphasis} ${standsAlone(opening, row)} ${cue}`;
      return Object.assign(opening, {
        key,
        emphasis,
        sameName: join(`=${key}`),
        sameForm: join(form),
        sameNameAndForm: join(`${form}=${key}`),
        samePlace: join(`${form}@${place}`),
        belief: 0,
      });
    });
    const keyword = carriesOn(shape.join) && row.text.length > 40 ? 'none' : keywordOf(row.text, vocabulary.keyOf);
    rows.push(Object.assign(row, shape, { words: vocabulary.read(row), keyword, candidates, label: undefined }));
  });
  await walk(rows, countTurns);
  return { rows, vocabulary, groups };
};
