import { memoised } from '../../../core/script/lists';
import { type Block, type Play, speechesOf } from '../play';
import type { Random } from '../random';
import { Apparatus } from './apparatus';
import { Compositor } from './compose';
import type { Conventions } from './conventions';
import { disguised } from './disguise';
import { edited, withMoreScenes } from './edition';
import { pickConventions, pickLabel } from './pickConventions';
import { type PrintedSource, toSource } from './toSource';
import { numberLines, paginate, typeset } from './typeset';

const PROSE_SPEECHES = 40;

export interface PrintedScript extends PrintedSource {
  conventions: Conventions;
  /** What was printed: the right answer. */
  blocks: Block[];
  fullName: (name: string) => string;
}

/** Names for small parts: the play's own, and the long last words of its cast list and directions. */
const extrasOf = memoised((play: Play): string[] => {
  const texts = [
    ...play.castList,
    ...play.blocks.flatMap((block) => (block.type === 'direction' && block.text.length > 30 ? [block.text] : [])),
  ];
  const nouns = texts.flatMap((text) => /(?<= )\p{L}{5,12}(?=\.?$)/u.exec(text) ?? []);
  return [...new Set([...speechesOf(play.blocks).flatMap(({ speakers }) => speakers), ...nouns.slice(0, 25)])];
});

/** A stretch of the play, from its start or from a heading. */
const excerpt = (play: Play, speechCount: number, random: Random): Block[] => {
  const starts = play.blocks.flatMap((block, index) =>
    block.type === 'heading' && play.blocks[index - 1]?.type !== 'heading' ? [index] : [],
  );
  const start =
    starts.length > 1 && random.chance(0.7)
      ? random.pick(starts)
      : starts.length > 1
        ? 0
        : random.between(0, play.blocks.length >> 1);
  let count = 0;
  const blocks = play.blocks.slice(start).filter((block) => (block.type === 'speech' ? count++ : count) < speechCount);
  return count < Math.min(speechCount, 8)
    ? excerpt(
        { ...play, blocks: play.blocks.filter((block) => block.type !== 'heading') },
        Math.min(speechCount, 5),
        random,
      )
    : blocks;
};

/** Prints an excerpt in conventions drawn at random, among those that `accepts` lets through. With no speeches it is prose. */
export const printScript = (
  whole: Play,
  speechCount: number,
  accepts: (conventions: Conventions) => boolean,
  random: Random,
): PrintedScript => {
  const disguise = random.weighted({ none: 62, shifted: 20, caseless: 8, wide: 10 });
  const [isWide, isCaseless] = [disguise === 'wide', disguise === 'wide' || disguise === 'caseless'];
  let conventions = pickConventions(random, isWide, isCaseless);
  while (!accepts(conventions)) {
    conventions = pickConventions(random, isWide, isCaseless);
  }
  const text = edited(excerpt(whole, speechCount || PROSE_SPEECHES, random), extrasOf(whole), random);
  const { wording } = conventions.heading;
  const chosen =
    wording === 'none'
      ? text.filter((block) => block.type !== 'heading')
      : wording === 'printed'
        ? text
        : withMoreScenes(text, random);
  const play = disguised({ ...whole, prose: whole.prose.slice(0, 6), blocks: chosen }, disguise, random);
  const laterLabel = random.chance(0.05)
    ? pickLabel(random, conventions.medium, isWide, isCaseless)
    : conventions.label;
  const apparatus = new Apparatus(play, conventions, random);
  const compositor = new Compositor(play.blocks, conventions, laterLabel, random);
  const paragraphs =
    speechCount > 0 ? [...apparatus.front(), ...compositor.compose(), ...apparatus.back()] : apparatus.prose();
  const rows = paginate(
    numberLines(typeset(paragraphs, conventions, random), conventions),
    (play.titlePage[0] ?? 'Rehearsal copy').slice(0, 30),
    conventions,
    random,
  );
  return {
    ...toSource(rows, conventions, random),
    conventions,
    blocks: play.blocks,
    fullName: compositor.namer.fullName,
  };
};
