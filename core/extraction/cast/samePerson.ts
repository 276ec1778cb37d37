import { isOrdinal, wordSet } from '../profile/keywords';
import type { Vocabulary } from '../profile/words';
import { abbreviates, isAmong, isOneSlipApart, withoutArticle } from './likeness';
import type { Part } from './parts';

/** Titles that leave a person the same. `Lady`, `Mrs` and `Young` make another. */
const TITLES = wordSet(`
  captain capitaine capitán capitano hauptmann kapitän colonel general général major sergeant lieutenant doctor dr docteur
  doktor dottor professor prof inspector judge rev reverend pastor friar sir don doña donna maître капитан доктор
`);

const VOICES = wordSet('voice voix voz voce stimme stem röst stemme ääni hangja głos hlas vocea sesi голос صوت');
const LINKS = wordSet('the of s la le de d du des di del della dello el da do die der von van lui');

const NUMBERED = /\d|^[ivx]+$/;
const MIN_MISPRINT_LETTERS = 4;

export const isAbbreviation = (short: Part, long: Part, vocabulary: Vocabulary): boolean => {
  if (!abbreviates(short.words, long.words)) {
    return false;
  }
  const place = short.words.findIndex((word, index) => word !== long.words[index]);
  const [cut, full] = [short.words[place], long.words[place]].map(vocabulary.wordOf);
  if (short.stops === 0 && !short.name.includes('.')) {
    return (
      cut.key.length > 2 &&
      !/^e?s$/.test(full.key.slice(cut.key.length)) &&
      cut.count - cut.lowerCount <= short.count + 1 &&
      (full.key.length > cut.key.length + 1 || full.mentionCount === 0)
    );
  }
  // `Lord` and `Lords`, `Paul` and `Paula`: a word in its own right is no abbreviation.
  if (full.key.length - cut.key.length === 1) {
    return (
      cut.mentionCount === 0 &&
      (!full.key.endsWith('s') || full.mentionCount + cut.lowerCount === 0) &&
      (full.mentionCount === 0 || cut.lowerCount === 0 || cut.key.length < 4)
    );
  }
  return cut.key.length <= 3 || short.words.length > 1 || cut.mentionCount <= Math.max(1, full.mentionCount / 3);
};

/** A rare spelling, one slip from a common one, that the script uses nowhere else. */
const isMisprint = (rare: Part, usual: Part, vocabulary: Vocabulary): boolean => {
  if (rare.count > Math.max(usual.count / 4, Math.min(1, usual.count - 1)) || !isOneSlipApart(rare.key, usual.key)) {
    return false;
  }
  const slipped = rare.words.find((word) => !usual.words.includes(word)) ?? '';
  const meant = usual.words.find((word) => !rare.words.includes(word)) ?? '';
  const isPlural = [`${rare.key}s`, rare.key.replace(/s$/, '')].includes(usual.key);
  const isWholeName =
    meant.length > MIN_MISPRINT_LETTERS || usual.stops === 0 || vocabulary.wordOf(meant).mentionCount > 0;
  const isLongEnough =
    Math.max(slipped.length, meant.length) >= MIN_MISPRINT_LETTERS ||
    (slipped.length === 3 && usual.count > 10 * rare.count);
  return (
    isWholeName &&
    isLongEnough &&
    !isPlural &&
    !NUMBERED.test(slipped) &&
    vocabulary.wordOf(slipped).count <= rare.count
  );
};

/** `Captain Bordure`, `Odoardo Galotti`, or a name printed in full at its first speech only. */
const isFullerName = (long: Part, short: Part, vocabulary: Vocabulary): boolean => {
  const extra = long.words.filter((word) => !short.words.includes(word));
  if (
    !isAmong(short.words, long.words) ||
    extra.some((word) => word.length < 2 || isOrdinal(word) || NUMBERED.test(word))
  ) {
    return false;
  }
  const isProperName = short.words.some((word) => vocabulary.wordOf(word).lowerCount === 0 && !LINKS.has(word));
  const isIntroduction =
    long.count === 1 && short.count > 2 && long.first < short.first && short.first - long.first <= 4;
  const hasSurname =
    extra.length === 1 && long.words[0] === short.words[0] && short.count >= Math.max(2, 2 * long.count);
  return isIntroduction || (isProperName && (hasSurname || extra.every((word) => TITLES.has(word))));
};

/** `The voice of Marta` and `Marta's voice` are hers to learn. The name may be inflected. */
const isVoiceOf = (voice: Part, owner: Part): boolean => {
  if (!voice.words.some((word) => VOICES.has(word)) || owner.words.some((word) => VOICES.has(word))) {
    return false;
  }
  const named = voice.words.filter((word) => !VOICES.has(word) && !LINKS.has(word));
  const isInflected = (word: string, base: string): boolean =>
    word === base || (base.length > 3 && word.startsWith(base.slice(0, -1)) && word.length <= base.length + 2);
  return withoutArticle(owner.words).every((base) => named.some((word) => isInflected(word, base)));
};

/** Whether the first part can be another way of labelling the second. */
export const standsFor = (part: Part, other: Part, vocabulary: Vocabulary): boolean =>
  (part.words.length > other.words.length && withoutArticle(part.words).join('') === other.key) ||
  isAbbreviation(part, other, vocabulary) ||
  isMisprint(part, other, vocabulary) ||
  isFullerName(part, other, vocabulary) ||
  isVoiceOf(part, other);
