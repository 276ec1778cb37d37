import type { Line, Script } from '../script/script';
import { cueBefore, isMyLine, linesOfScene, speakerNames } from '../script/selectors';
import { textParts } from '../script/spokenText';

export interface ExportChoice {
  /** Null for the full script. */
  characterIds: string[] | null;
  /** Stands before a speech that has no speaker, which would otherwise read as the end of the one above. */
  unassignedLabel: string;
}

export interface PrintedLine {
  /** With its colon; null for a direction. */
  label: string | null;
  /** Rows are parted by `\n`. A direction is in brackets. */
  text: string;
}

export interface PrintedScene {
  title: string;
  lines: PrintedLine[];
}

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]/;
/** What no text file should hold and XML forbids: control characters, half a surrogate pair, two non-characters. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

const printableRows = (text: string): string[] =>
  text
    .split(LINE_BREAKS)
    .map((row) => row.replaceAll('\t', ' ').replace(UNPRINTABLE, '').trim())
    .filter(Boolean);

export const onOneRow = (text: string): string => printableRows(text).join(' ');

const inBrackets = (text: string): string => {
  const parts = textParts(text);
  if (parts.length === 1 && parts[0].isDirection) {
    return text;
  }
  return /[()]/.test(text) ? `[${text}]` : `(${text})`;
};

const printLine = (script: Script, line: Line, unassignedLabel: string): PrintedLine => {
  const text = printableRows(line.text).join('\n');
  if (line.isDirection) {
    return { label: null, text: inBrackets(text) };
  }
  return { label: `${onOneRow(speakerNames(script, line).join(' & ')) || unassignedLabel}:`, text };
};

/** The characters' lines, the company's among them, each after its cue. */
const partOf = (script: Script, lines: Line[], characterIds: string[]): Line[] => {
  const own = lines.filter((line) => isMyLine(script, line, characterIds));
  return [...new Set(own.flatMap((line) => [cueBefore(script, line) ?? line, line]))];
};

/** What an export holds, whatever its format. */
export const printScript = (script: Script, { characterIds, unassignedLabel }: ExportChoice): PrintedScene[] =>
  script.scenes.flatMap((scene) => {
    const all = linesOfScene(script, scene.id);
    const chosen = characterIds ? partOf(script, all, characterIds) : all;
    if (characterIds && chosen.length === 0) {
      return [];
    }
    return { title: onOneRow(scene.title), lines: chosen.map((line) => printLine(script, line, unassignedLabel)) };
  });
