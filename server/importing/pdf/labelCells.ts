import { groupIntoLines, shareBaseline, type Phrase } from './phrases';

const MAX_LABEL_PHRASES = 6;
const MAX_LABEL_EMS = 16;

/** The phrases just printed that stand beside the start of a speech, in a narrow cell before it. */
const labelBeside = (printed: Phrase[], speech: Phrase): Phrase[] => {
  const cell: Phrase[] = [];
  for (let i = printed.length - 1; i >= 0 && cell.length <= MAX_LABEL_PHRASES; i -= 1) {
    const phrase = printed[i];
    if (phrase.end >= speech.start || phrase.y < speech.y - 0.8 * speech.size) {
      break;
    }
    cell.unshift(phrase);
  }
  const isNarrow = cell.every((phrase) => phrase.end - phrase.start < MAX_LABEL_EMS * phrase.size);
  return isNarrow && cell.length <= MAX_LABEL_PHRASES ? cell : [];
};

/**
 * In a table, a label may wrap, or sit halfway down its speech. Read line by line it would land inside the speech,
 * so it is gathered onto the speech's first line. The sign is that printing goes back up the page for the next cell.
 */
export const gatherLabelCells = (phrases: Phrase[]): Phrase[] => {
  const gathered: Phrase[] = [];
  for (const phrase of phrases) {
    const last = gathered.at(-1);
    const cell = last && last.y > phrase.y && !shareBaseline(last, phrase) ? labelBeside(gathered, phrase) : [];
    const [top, ...wrapped] = groupIntoLines(cell).flat();
    if (top) {
      gathered.length -= cell.length;
      gathered.push({ ...top, y: phrase.y, wrapped });
    }
    gathered.push(phrase);
  }
  return gathered;
};
