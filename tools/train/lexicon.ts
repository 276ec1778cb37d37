import { addTo, memoize, pushTo } from '../../core/extraction/counting';
import { nameKey } from '../../core/extraction/names';
import { wordSet } from '../../core/extraction/profile/keywords';
import { wordsIn } from '../../core/extraction/profile/words';
import type { Play } from './play';

const MIN_PLAYS = 3;
const MIN_USES = 6;
const MAX_WORDS = 4500;
const MAX_ODDS = 5;

/** For languages of which there are no training plays: French, Portuguese, Finnish, Danish, Norwegian, Turkish and more. */
const STAGE_WORDS = wordSet(`
  entre entrent entrant sort sortent sortant seul seule mêmes précédents lève assied rideau silence pause coulisse bas
  entram saem sai senta levanta pausa aparte mesmos poistuu menee tulee nousee istuu äänettömyys tauko näyttämö
  går ind inn reiser rejser sætter setter stilhed stillhet girer çıkar girerler çıkarlar oturur kalkar sessizlik
  ulazi izlazi stanka masuk keluar μπαίνει βγαίνει παύση يدخل تدخل يخرج تخرج يدخلون صمت يجلس تجلس נכנס נכנסת יוצא יוצאת
  प्रवेश प्रस्थान 등장 퇴장 등장한다 퇴장한다 들어온다 나간다 사이 암전 blackout lights beat offstage onstage upstage downstage freezes
`);
const SPOKEN_WORDS = wordSet(`
  je j tu vous nous moi toi mon ma mes votre vos oui suis êtes eu você não sim meu minha minä sinä minun sinun olen olet
  kyllä jeg dig mig deg meg nej nei ben sen siz evet hayır benim saya aku kamu εγώ εσύ ναι όχι μου أنا أنت نعم يا هل لماذا
  אני אתה כן मैं तुम आप नहीं 나 너 내가 我 你 您 吗 嗎 呢 吧 啊 僕 俺 私 okay
`);

/** The words that tell directions from speeches best, under their rounded log odds. */
export const learnLexicon = (plays: Play[]): Record<string, string> => {
  const keyOf = memoize(nameKey);
  const [inDirections, inSpeeches, playCounts] = [0, 1, 2].map(() => new Map<string, number>());
  for (const { blocks } of plays) {
    const seen = new Set<string>();
    const names = new Set(
      blocks
        .flatMap((block) => (block.type === 'speech' ? block.speakers.flatMap(wordsIn) : []))
        .map((word) => keyOf(word)),
    );
    const count = (text: string, isDirection: boolean): void =>
      wordsIn(text)
        .map((word) => keyOf(word))
        .filter((key) => !names.has(key))
        .forEach((key) => {
          addTo(isDirection ? inDirections : inSpeeches, key);
          seen.add(key);
        });
    for (const block of blocks) {
      if (block.type === 'speech') {
        count(block.cue, true);
        block.passages.forEach(({ phrases }) => phrases.forEach(({ text, type }) => count(text, type === 'direction')));
      } else if (block.type === 'direction') {
        count(block.text, true);
      }
    }
    seen.forEach((key) => addTo(playCounts, key));
  }

  const total = (counts: Map<string, number>): number => [...counts.values()].reduce((sum, count) => sum + count, 0);
  const expected = total(inDirections) / (total(inDirections) + total(inSpeeches));
  const telling = [...playCounts].flatMap(([key, playCount]) => {
    const [directions, speeches] = [inDirections.get(key) ?? 0, inSpeeches.get(key) ?? 0];
    const exact = Math.log(
      ((directions + 4 * expected) / (speeches + 4 * (1 - expected))) * ((1 - expected) / expected),
    );
    const odds = Math.max(-MAX_ODDS, Math.min(MAX_ODDS, Math.round(exact)));
    const worth = Math.abs(exact) * (odds > 0 ? directions : speeches * 0.15);
    return playCount >= MIN_PLAYS && directions + speeches >= MIN_USES && odds !== 0 ? [{ key, odds, worth }] : [];
  });
  const oddsOf = new Map(
    telling
      .sort((a, b) => b.worth - a.worth)
      .slice(0, MAX_WORDS)
      .map(({ key, odds }) => [key, odds]),
  );
  STAGE_WORDS.forEach((key) => oddsOf.set(key, oddsOf.get(key) ?? 3));
  SPOKEN_WORDS.forEach((key) => oddsOf.set(key, oddsOf.get(key) ?? -3));
  const byOdds = new Map<number, string[]>();
  oddsOf.forEach((odds, key) => pushTo(byOdds, odds, key));
  return Object.fromEntries([...byOdds].map(([odds, keys]) => [odds, keys.sort().join(' ')]));
};
