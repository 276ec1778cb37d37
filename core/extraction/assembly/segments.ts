import type { Walk } from '../chunks';
import { hasLetter } from '../letters';
import type { Kind } from '../model/chain';
import { chanceOf, DIRECTION_KINDS, type RowLabels, SPEECH_KINDS } from '../model/labelRows';
import { isContinuationNote } from '../profile/keywords';
import type { Candidate, ProfiledRow } from '../profile/profile';
import { carriesOn } from '../profile/shape';
import { BRACKETED, ITALIC, markEnd, sliceRow } from '../rows/row';

/** A row of a speech or direction; a label's row is here without the label. */
export interface Piece extends ProfiledRow {
  isDirection: boolean;
}

/** A stretch of rows that becomes one line, one heading or one entry of the set-aside list. */
export interface Segment {
  type: 'front' | 'heading' | 'direction' | 'speech' | 'back';
  /** The first row, as printed. */
  row: ProfiledRow;
  label?: Candidate;
  pieces: Piece[];
  doubt: number;
}

const TYPES: Record<Kind, Segment['type']> = {
  front: 'front',
  heading: 'heading',
  setting: 'direction',
  cue: 'direction',
  direction: 'direction',
  label: 'speech',
  speech: 'speech',
  more: 'speech',
  back: 'back',
};

const ALIKE: Record<Segment['type'], Kind[]> = {
  front: ['front', 'setting', 'heading'],
  heading: ['heading', 'setting', 'front'],
  direction: [...DIRECTION_KINDS, 'front', 'back'],
  speech: SPEECH_KINDS,
  back: ['back', 'direction'],
};

const toPiece = (row: ProfiledRow, isDirection: boolean): Piece => Object.assign(row, { isDirection });

/** What is left of a row after its label, without the separator that follows a cue and without a `(CONT'D)`. */
const afterLabel = (row: ProfiledRow, label: Candidate): { pieces: Piece[]; isContinued: boolean } => {
  const cueEnd = label.cue === 'brackets' ? markEnd(row, BRACKETED, label.textStart) : label.textStart;
  const note = /^\(([^()]*)\)|\(([^()]*)\)$/.exec(row.text.slice(label.textStart, cueEnd));
  const isContinued = note !== null && isContinuationNote(note[0]);
  const start = isContinued && note[0].length === cueEnd - label.textStart ? label.wordsStart : label.textStart;
  const rest = toPiece({ ...row, ...sliceRow(row, start) }, false);
  const cue = toPiece({ ...row, text: label.cueText, marks: new Uint8Array(label.cueText.length) }, true);
  return { pieces: [cue, { ...rest, join: 'wrapped' as const }].filter(({ text }) => text), isContinued };
};

export const hasWords = ({ pieces, label }: Segment): boolean =>
  pieces.some(({ text, marks, isDirection }, index) => {
    const cueMarks = BRACKETED | (index === 0 && label?.cue === 'italic' && label.separator !== 'colon' ? ITALIC : 0);
    return (
      !isDirection &&
      (!(marks[0] & cueMarks) ||
        hasLetter(text.replace(/[^]/g, (unit, at: number) => (marks[at] & cueMarks ? '' : unit))))
    );
  });

/** Gathers labelled rows into segments. A direction that a speech goes on after becomes part of that speech. */
export const gatherSegments = async (rows: ProfiledRow[], labels: RowLabels, walk: Walk): Promise<Segment[]> => {
  const segments: Segment[] = [];
  let speechAt = -1;

  const resumeSpeech = (): Segment => {
    const speech = segments[speechAt];
    for (const direction of segments.splice(speechAt + 1)) {
      direction.pieces.forEach((piece) => speech.pieces.push(piece));
      speech.doubt = Math.max(speech.doubt, direction.doubt);
    }
    return speech;
  };

  const addLabelled = (row: ProfiledRow, label: Candidate, index: number): Segment => {
    const { pieces, isContinued } = afterLabel(row, label);
    const isOverPage = row.page !== rows[index - 1]?.page && speechAt === segments.length - 1;
    const isSameSpeaker = segments[speechAt]?.label?.key === label.key;
    if (isSameSpeaker && isOverPage && isContinued) {
      segments[speechAt].pieces.push(...pieces);
    } else {
      speechAt = segments.push({ type: 'speech', row, label, pieces, doubt: 0 }) - 1;
    }
    return segments[speechAt];
  };

  const add = (row: ProfiledRow, kind: Kind, index: number): Segment => {
    const last = segments.at(-1);
    if (row.label && (kind === 'label' || kind === 'speech')) {
      return addLabelled(row, row.label, index);
    }
    const type = TYPES[kind];
    const isInsideSpeech = last?.type === 'speech' && type === 'direction' && row.join === 'inBrackets';
    const goesOn = last?.type === type && (carriesOn(row.join) || row.join === 'full' || row.join === 'soft');
    const segment =
      (type === 'speech' || kind === 'cue' || isInsideSpeech) && speechAt >= 0
        ? resumeSpeech()
        : goesOn
          ? last
          : undefined;
    if (segment) {
      const isSamePassage = isInsideSpeech || (row.join === 'inBrackets' && segment.type === 'speech');
      segment.pieces.push(
        toPiece(row, isSamePassage ? (segment.pieces.at(-1)?.isDirection ?? false) : type === 'direction'),
      );
      return segment;
    }
    segments.push({ type, row, pieces: [toPiece(row, type === 'direction')], doubt: 0 });
    speechAt = type === 'speech' ? segments.length - 1 : type === 'heading' ? -1 : speechAt;
    return segments[segments.length - 1];
  };

  await walk(rows, (row, index) => {
    const kind = labels.kinds[index];
    const isLabel = kind === 'label' || kind === 'speech';
    const asLabel = chanceOf(labels, index, ['label', 'speech']);
    const rivals = row.candidates.reduce((sum, other) => sum + (other === row.label ? 0 : other.belief), 0);
    const doubt = isLabel
      ? Math.max(1 - asLabel, rivals)
      : Math.max(1 - chanceOf(labels, index, ALIKE[TYPES[kind]]), asLabel);
    // A row that may be misread may belong to the speech before it.
    const before = segments[speechAt];
    for (const segment of [add(row, kind, index), before]) {
      if (segment) {
        segment.doubt = Math.max(segment.doubt, doubt);
      }
    }
  });
  return segments;
};
