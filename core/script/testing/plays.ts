import type { ExtractedLine, ExtractionResult } from '../../extraction/result';
import { scriptFromExtraction } from '../fromExtraction';
import { distinct } from '../lists';
import type { Line, Script } from '../script';
import { linesOfScene, speakerNames } from '../selectors';
import { diceOf, type Dice } from './seeded';

const CAST = ['MARA', 'OTTO', 'PIP', 'THE KEEPER', 'IDA'];
const STOCK_LINES = ['Yes.', 'No.', 'What?', 'I know.', 'Go on.', 'Never!'];
const SYLLABLES = 'ba ker lo min sha tor vel un dri sa po len ith gar no we ple ar ost qui'.split(' ');

const resultOf = (scenes: ExtractionResult['scenes']): ExtractionResult => ({
  language: 'en',
  characters: distinct(scenes.flatMap(({ lines }) => lines.flatMap((line) => line.speakers))).map((name) => ({
    name,
    aliases: [],
  })),
  scenes,
  setAside: [],
});

/** A few words are very common and most are rare, as in a real language. */
export const inventWord = (dice: Dice): string =>
  Array.from({ length: 1 + dice.below(1 + dice.below(4)) }, () => dice.pick(SYLLABLES)).join('');

/** One line in six is a stock answer, which the play has many times over. */
const inventLine = (dice: Dice, cast: string[] = CAST): ExtractedLine => {
  const words = Array.from({ length: 2 + dice.below(2 + dice.below(40)) }, () => inventWord(dice));
  const text = dice.below(6) === 0 ? dice.pick(STOCK_LINES) : `${words.join(' ')}.`;
  const isDirection = dice.below(10) === 0;
  return { speakers: isDirection ? [] : [dice.pick(cast)], text, isDirection, doubt: 0 };
};

export const inventPlay = (dice: Dice, lineCount: number, linesPerScene = 60): ExtractionResult =>
  resultOf(
    Array.from({ length: Math.ceil(lineCount / linesPerScene) }, (_, index) => ({
      title: `Scene ${index + 1}`,
      lines: Array.from({ length: Math.min(linesPerScene, lineCount - index * linesPerScene) }, () => inventLine(dice)),
    })),
  );

const readRow = (row: string): ExtractedLine => {
  const [, label, text] = /^(?:([^:]+): )?(.*)$/s.exec(row) ?? [];
  const isUnassigned = label?.startsWith('?');
  const speakers = label && !isUnassigned ? label.split(' & ') : [];
  return { speakers, text, isDirection: !label, doubt: 0, ...(isUnassigned && { label: label.slice(1) }) };
};

let written = 0;

/** Rows such as `# Scene`, `MARA: speech`, `MARA & PIP: speech`, `?Label: unassigned` and `a direction`. */
export const scriptOf = (...rows: string[]): Script => {
  const scenes: ExtractionResult['scenes'] = rows[0]?.startsWith('# ') ? [] : [{ title: 'Scene 1', lines: [] }];
  for (const row of rows) {
    if (row.startsWith('# ')) {
      scenes.push({ title: row.slice(2), lines: [] });
    } else {
      scenes[scenes.length - 1].lines.push(readRow(row));
    }
  }
  written += 1;
  return scriptFromExtraction(resultOf(scenes), diceOf(0, `s${written}-`).newId);
};

export const rowOf = (script: Script, line: Line): string =>
  line.isDirection
    ? line.text
    : `${line.characterIds.length > 0 ? '' : '?'}${speakerNames(script, line).join(' & ')}: ${line.text}`;

/** The other way round. A single scene with the default title has no heading. */
export const rowsOf = (script: Script): string[] =>
  script.scenes
    .flatMap((scene) => [`# ${scene.title}`, ...linesOfScene(script, scene.id).map((line) => rowOf(script, line))])
    .filter((row) => script.scenes.length > 1 || row !== '# Scene 1');

/** The first line whose text begins so. */
export const lineOf = (script: Script, opening: string): Line => {
  const line = script.lines.find(({ text }) => text.startsWith(opening));
  if (!line) {
    throw new Error(`No line begins with "${opening}".`);
  }
  return line;
};

export const idOf = (script: Script, name: string): string =>
  script.characters.find((character) => character.name === name)?.id ?? '';
