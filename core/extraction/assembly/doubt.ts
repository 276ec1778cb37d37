import { spokenText } from '../../script/spokenText';
import type { Character } from '../cast/characters';
import type { Part } from '../cast/parts';
import { shareOf } from '../counting';
import { endsSentence, startsLower, startsUpper } from '../letters';
import type { Vocabulary } from '../profile/words';
import type { Reading } from '../readScript';
import { BRACKETED, ITALIC } from '../rows/row';
import { stageOdds } from './italics';
import type { Piece, Segment } from './segments';
import type { SpeechText } from './speechText';

/** What the model does not weigh, and how many times each multiplies the odds that a speech is wrong. */
const SIGNS = {
  rarerLabel: 8,
  onlyLine: 1.5,
  numberForName: 3,
  fitsAnotherName: 1.5,
  unmarkedCue: 2,
  sameSpeakerAbove: 7,
  sameSpeakerBelow: 2.5,
  guessedItalics: 5,
  spokenItalics: 2,
  digits: 4,
  numberedRow: 5,
  nameOpensRow: 3,
  looseRow: 3.5,
  readsLikeDirection: 2.5,
  plainDirection: 3,
  breaksOff: 2,
};

type Signs = Partial<Record<keyof typeof SIGNS, boolean>>;

/** The model is surer than it has a right to be, so its odds are drawn towards even. */
const TRUST = 0.7;
const LEAST_CHANCE = 0.003;
/** More words are more room for a fault. */
const SHORT_SPEECH_CHARS = 40;
const LENGTH_WEIGHT = 0.25;

const MAX_LOOSE_ROW_CHARS = 30;
const MAX_DIRECTION_CHARS = 80;
const STAGE_ODDS = 4;
const SENTENCE = /[^.!?\n]+[.!?]?/g;

/** From the model's chance that a line is wrong, and a factor on its odds, to the line's doubt. */
export const toDoubt = (chance: number, factor = 1): number => {
  const odds = factor * ((chance + LEAST_CHANCE) / (1 - chance + LEAST_CHANCE)) ** TRUST;
  return odds / (1 + odds);
};

/** Signs that a label may be someone else's. */
const partSigns = (part: Part, character: Character, characters: Character[]): Signs => ({
  rarerLabel: part.count < character.lineCount / 2,
  onlyLine: character.lineCount === 1,
  numberForName: /^\d+$/.test(part.key),
  fitsAnotherName: characters.some(
    (other) =>
      other !== character && other.parts.some(({ key, words }) => key.startsWith(part.key) || words.includes(part.key)),
  ),
});

/** A short row with no closing sign that the next does not carry on: `Kisses him`. */
const isLoose = ({ text }: Piece, next: Piece | undefined): boolean =>
  text.length < MAX_LOOSE_ROW_CHARS && startsUpper(text) && /\p{L}$/u.test(text) && !startsLower(next?.text ?? '');

/** Signs that a row was kept in a speech, or out of it, by mistake. */
const rowSigns = ({ pieces, first, label }: Segment, parts: Map<string, Part>): Signs => {
  const spoken = pieces.filter(({ isDirection }) => !isDirection);
  const later = spoken.filter(({ from }) => from !== first);
  return {
    unmarkedCue: Boolean(label?.opening.cueText),
    spokenItalics: spoken.some(
      ({ from, marks }) => from.shape.italic !== 'none' && marks.some((mark) => mark & ITALIC && !(mark & BRACKETED)),
    ),
    numberedRow: later.some(({ text }) => /^\W?\d/.test(text)),
    nameOpensRow: later.some(({ from }) =>
      from.candidates.some(({ key, opening }) => parts.has(key) && opening.separator !== 'none'),
    ),
    looseRow: later.some((piece, index) => isLoose(piece, later[index + 1])),
    plainDirection: pieces.some(
      ({ from, marks, isDirection }) => isDirection && from !== first && !(marks[0] & (BRACKETED | ITALIC)),
    ),
  };
};

const readsLikeDirection = (spoken: string, vocabulary: Vocabulary): boolean =>
  (spoken.match(SENTENCE) ?? []).some(
    (sentence) =>
      sentence.length < MAX_DIRECTION_CHARS && !/[!?]$/.test(sentence) && stageOdds(sentence, vocabulary) >= STAGE_ODDS,
  );

const factorOf = (signs: Signs): number =>
  (Object.keys(signs) as (keyof Signs)[]).reduce((factor, sign) => factor * (signs[sign] ? SIGNS[sign] : 1), 1);

/** Gives the doubt of the speech that is the segment with this index. */
export const createDoubter = ({
  segments,
  parts,
  characters,
  profile: { vocabulary },
}: Reading): ((index: number, speech: SpeechText) => number) => {
  const partFactors = new Map(
    characters.flatMap((character) =>
      character.parts.map((part) => [part.key, factorOf(partSigns(part, character, characters))]),
    ),
  );
  const speeches = segments.filter(({ type }) => type === 'speech');
  const isPunctuated = shareOf(speeches, ({ pieces }) => endsSentence(pieces.at(-1)?.text ?? '')) > 0.8;

  return (index, { text, isGuessed }) => {
    const segment = segments[index];
    const key = segment.label?.key ?? '';
    const spoken = spokenText(text);
    const factor =
      (partFactors.get(key) ?? 1) *
      factorOf(rowSigns(segment, parts.byKey)) *
      factorOf({
        sameSpeakerAbove: segments[index - 1]?.label?.key === key,
        sameSpeakerBelow: segments[index + 1]?.label?.key === key,
        guessedItalics: isGuessed,
        digits: /\d/.test(spoken),
        readsLikeDirection: readsLikeDirection(spoken, vocabulary),
        breaksOff: isPunctuated && !endsSentence(spoken) && !/[-–—]/.test(spoken.slice(-1)),
      });
    return toDoubt(segment.doubt, factor * (1 + spoken.length / SHORT_SPEECH_CHARS) ** LENGTH_WEIGHT);
  };
};
