import { quantile } from '../measures';
import { joinPieces, type StyledText } from '../styledText';
import type { Box } from './box';
import { findBlocks } from './columns';
import type { Glyph } from './glyph';
import { gatherLabelCells } from './labelCells';
import { settleUnreadable } from './legibility';
import { attachMarks } from './marks';
import type { PageInk } from './pageInk';
import { findPhrases, groupIntoLines, type Phrase } from './phrases';
import { runsRightToLeft, toReadingOrder, unmirrorBrackets } from './readingOrder';
import { turnUpright } from './uprightPage';
import { spaceOut } from './wordGaps';

/** A row as it stands on its page, in points from the side where reading starts. */
export interface PrintedRow extends StyledText {
  start: number;
  end: number;
  y: number;
  size: number;
  column: string;
}

export interface PrintedPage {
  /** Counted from 1. */
  number: number;
  width: number;
  isPictured: boolean;
  rows: PrintedRow[];
}

/** Pages print their spaces as glyphs, or leave them as gaps; a stray few don't count. */
const MIN_SPACE_GLYPH_SHARE = 0.05;

const readLine = (line: Phrase[], isRightToLeft: boolean, printsSpaces: boolean): Glyph[] => {
  const read = (phrases: Phrase[]): Glyph[] =>
    toReadingOrder(
      spaceOut(([] as Glyph[]).concat(...phrases.map(({ glyphs }) => glyphs)), printsSpaces),
      isRightToLeft,
    );
  const cellIndex = line.findIndex((phrase) => phrase.wrapped);
  if (cellIndex < 0) {
    return read(line);
  }
  const gap = (text: string): Glyph => ({ ...line[0].glyphs[0], text, kind: 'space' });
  const wrapped = (line[cellIndex].wrapped ?? []).flatMap((phrase) => [gap(' '), ...read([phrase])]);
  const rest = read(line.slice(cellIndex + 1));
  return [...read(line.slice(0, cellIndex + 1)), ...wrapped, ...(rest.length > 0 ? [gap('\t'), ...rest] : [])];
};

const toRow = (line: Phrase[], glyphs: Glyph[], column: string): PrintedRow => ({
  ...joinPieces(glyphs),
  start: line[0].start,
  end: line.reduce((end, phrase) => Math.max(end, phrase.end), 0),
  y: line.reduce((main, phrase) => (phrase.glyphs.length > main.glyphs.length ? phrase : main)).y,
  // Above the median, so that a name in small capitals has the size of its initial.
  size: quantile(
    glyphs.map((glyph) => glyph.size),
    0.85,
  ),
  column,
});

/** Turns a page's glyphs into rows in reading order. */
export const toPrintedPage = (ink: PageInk, view: Box, number: number): PrintedPage => {
  const page = turnUpright(ink.glyphs, view);
  const glyphs = settleUnreadable(attachMarks(page.glyphs));
  const isRightToLeft = runsRightToLeft(glyphs);
  const printsSpaces = glyphs.filter((glyph) => glyph.kind === 'space').length > MIN_SPACE_GLYPH_SHARE * glyphs.length;
  const lines = findBlocks(findPhrases({ ...page, glyphs }, isRightToLeft), page.width).flatMap(({ phrases, column }) =>
    groupIntoLines(gatherLabelCells(phrases)).map((line) => ({
      line,
      column,
      ordered: readLine(line, isRightToLeft, printsSpaces),
    })),
  );
  unmirrorBrackets(lines.map(({ ordered }) => ordered));
  const rows = lines.map(({ line, ordered, column }) => toRow(line, ordered, column));
  return { number, width: page.width, isPictured: ink.isPictured, rows };
};
