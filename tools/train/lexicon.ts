import { addTo, memoize, pushTo } from '../../core/extraction/counting';
import { nameKey } from '../../core/extraction/names';
import { wordSet } from '../../core/extraction/profile/keywords';
import { suffixOf, wordsIn } from '../../core/extraction/profile/words';
import { type Block, type Phrase, type Play, speechesOf } from './play';

const MIN_PLAYS = 2;
const MAX_WORDS = 8000;
const MAX_SUFFIXES = 900;
const SMOOTHING = 5;
const MAX_ODDS = 5;

/** For languages of which there are no training plays: French, Portuguese, Finnish, Danish, Norwegian, Turkish and more. */
const STAGE_WORDS = wordSet(`
  entre entrent entrant sort sortent sortant seul seule mêmes précédents lève assied rideau silence pause coulisse bas
  entram saem sai senta levanta pausa aparte mesmos poistuu menee tulee nousee istuu äänettömyys tauko näyttämö
  går ind inn reiser rejser sætter setter stilhed stillhet girer çıkar girerler çıkarlar oturur kalkar sessizlik
  ulazi izlazi stanka masuk keluar μπαίνει βγαίνει παύση يدخل تدخل يخرج تخرج يدخلون صمت يجلس تجلس נכנס נכנסת יוצא יוצאת
  प्रवेश प्रस्थान 등장 퇴장 등장한다 퇴장한다 들어온다 나간다 사이 암전 blackout lights beat offstage onstage upstage downstage freezes
  enters exits sings reads draws dies kneels laughs sighs nods shrugs smiles whispers knocks knocking dances bows kisses
  stabs drinks sleeps wakes faints weeps shouts screams giggles gasps groans waves picks grabs hands points stares
  regarde embrasse chante rit tombe frappe ouvre prend donne montrant apercevant sortie
`);
const SPOKEN_WORDS = wordSet(`
  je j tu vous nous moi toi mon ma mes votre vos oui suis êtes eu você não sim meu minha minä sinä minun sinun olen olet
  kyllä jeg dig mig deg meg nej nei ben sen siz evet hayır benim saya aku kamu εγώ εσύ ναι όχι μου أنا أنت نعم يا هل لماذا
  אני אתה כן मैं तुम आप नहीं 나 너 내가 我 你 您 吗 嗎 呢 吧 啊 僕 俺 私 okay
`);

interface Uses {
  inDirections: Map<string, number>;
  inSpeeches: Map<string, number>;
  inPlays: Map<string, number>;
}

const textsOf = (block: Block): Phrase[] => {
  if (block.type === 'speech') {
    return [{ text: block.cue, type: 'direction' }, ...block.passages.flatMap(({ phrases }) => phrases)];
  }
  return block.type === 'direction' ? [block] : [];
};

/** Counts words and their endings, less the names of each play's own cast. */
const countUses = (plays: Play[]): Uses => {
  const keyOf = memoize(nameKey);
  const uses: Uses = { inDirections: new Map(), inSpeeches: new Map(), inPlays: new Map() };
  for (const { blocks } of plays) {
    const seen = new Set<string>();
    const names = new Set(speechesOf(blocks).flatMap(({ speakers }) => speakers.flatMap(wordsIn).map(keyOf)));
    for (const { text, type } of blocks.flatMap(textsOf)) {
      for (const key of wordsIn(text)
        .map(keyOf)
        .filter((word) => !names.has(word))) {
        addTo(type === 'direction' ? uses.inDirections : uses.inSpeeches, key);
        seen.add(key);
      }
    }
    seen.forEach((key) => addTo(uses.inPlays, key));
  }
  return uses;
};

/** An ending stands in for unknown words, so each word counts towards it once at most. */
const bySuffix = (counts: Map<string, number>): Map<string, number> => {
  const suffixes = new Map<string, number>();
  counts.forEach((count, key) => addTo(suffixes, suffixOf(key), Math.min(count, 3)));
  suffixes.delete('');
  return suffixes;
};

const mostTelling = (
  { inDirections, inSpeeches, inPlays }: Uses,
  minUses: number,
  count: number,
): [string, number][] => {
  const total = (counts: Map<string, number>): number => [...counts.values()].reduce((sum, own) => sum + own, 0);
  const expected = total(inDirections) / (total(inDirections) + total(inSpeeches));
  const telling = [...inPlays].flatMap(([key, playCount]) => {
    const [directions, speeches] = [inDirections.get(key) ?? 0, inSpeeches.get(key) ?? 0];
    const exact = Math.log((directions / expected + SMOOTHING) / (speeches / (1 - expected) + SMOOTHING));
    const odds = Math.max(-MAX_ODDS, Math.min(MAX_ODDS, Math.round(exact)));
    const worth = Math.abs(exact) * (odds > 0 ? directions : speeches * 0.15);
    return playCount >= MIN_PLAYS && directions + speeches >= minUses && odds !== 0 ? [{ key, odds, worth }] : [];
  });
  return telling
    .sort((a, b) => b.worth - a.worth)
    .slice(0, count)
    .map(({ key, odds }) => [key, odds]);
};

/** The words and endings that tell directions from speeches best, under their rounded log odds. */
export const learnLexicon = (plays: Play[]): Record<string, string> => {
  const words = countUses(plays);
  const suffixes = {
    inDirections: bySuffix(words.inDirections),
    inSpeeches: bySuffix(words.inSpeeches),
    inPlays: bySuffix(words.inPlays),
  };
  const oddsOf = new Map([...mostTelling(words, 4, MAX_WORDS), ...mostTelling(suffixes, 40, MAX_SUFFIXES)]);
  STAGE_WORDS.forEach((key) => oddsOf.set(key, (oddsOf.get(key) ?? 0) < 0 ? 0 : Math.max(oddsOf.get(key) ?? 0, 3)));
  SPOKEN_WORDS.forEach((key) => oddsOf.set(key, oddsOf.get(key) ?? -3));
  const byOdds = new Map<number, string[]>();
  oddsOf.forEach((odds, key) => pushTo(byOdds, odds, key));
  return Object.fromEntries([...byOdds].map(([odds, keys]) => [odds, keys.sort().join(' ')]));
};
