import { type Block, type Play, type Speech, speechesOf, spokenIn } from '../play';
import type { Random } from '../random';
import { Apparatus } from './apparatus';
import { Compositor } from './compose';
import { type Conventions, pickConventions, pickLabel } from './conventions';
import { disguised } from './disguise';
import { type PrintedSource, toSource } from './toSource';
import { numberLines, paginate, typeset } from './typeset';

const MAX_SPEECH_PASSAGES = 24;

export interface PrintedScript extends PrintedSource {
  conventions: Conventions;
  /** What was printed: the right answer. */
  blocks: Block[];
}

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

/** Real scripts have more joint speeches and one-line parts than old plays do. */
const withVariety = (blocks: Block[], random: Random): Block[] => {
  const speeches = speechesOf(blocks);
  const jointShare = random.pick([0, 0, 0.01, 0.04]);
  const vary = (speech: Speech): Speech => {
    const other = random.pick(speeches).speakers[0];
    const isJoint = random.chance(jointShare) && !speech.speakers.includes(other);
    const passages = speech.passages.slice(0, MAX_SPEECH_PASSAGES);
    return {
      ...speech,
      speakers: isJoint ? [...speech.speakers, other] : speech.speakers,
      passages: passages.some(spokenIn) ? passages : speech.passages,
    };
  };
  return blocks.map((block) => (block.type === 'speech' ? vary(block) : block));
};

/** Prints an excerpt in conventions drawn at random, among those that `accepts` lets through. */
export const printScript = (
  whole: Play,
  speechCount: number,
  accepts: (conventions: Conventions) => boolean,
  random: Random,
): PrintedScript => {
  const disguise = random.weighted({ none: 62, shifted: 22, caseless: 8, wide: 8 });
  const [isWide, isCaseless] = [disguise === 'wide', disguise === 'wide' || disguise === 'caseless'];
  let conventions = pickConventions(random, isWide, isCaseless);
  while (!accepts(conventions)) {
    conventions = pickConventions(random, isWide, isCaseless);
  }
  const chosen = withVariety(excerpt(whole, speechCount, random), random).filter(
    (block) => block.type !== 'heading' || conventions.heading.wording !== 'none',
  );
  const play = disguised({ ...whole, prose: whole.prose.slice(0, 6), blocks: chosen }, disguise, random);
  const laterLabel = random.chance(0.05)
    ? pickLabel(random, conventions.medium, isWide, isCaseless)
    : conventions.label;
  const apparatus = new Apparatus(play, conventions, random);
  const paragraphs = [
    ...apparatus.front(),
    ...new Compositor(play.blocks, conventions, laterLabel, random).compose(),
    ...apparatus.back(),
  ];
  const rows = paginate(
    numberLines(typeset(paragraphs, conventions, random), conventions),
    (play.titlePage[0] ?? 'Rehearsal copy').slice(0, 30),
    conventions,
    random,
  );
  return { ...toSource(rows, conventions, random), conventions, blocks: play.blocks };
};
