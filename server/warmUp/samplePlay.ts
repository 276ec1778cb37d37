import type { RowLayout, Source } from '../../core/extraction/source';

const CAST = ['MARTA', 'OSVALD', 'THE POSTMAN', 'DR. REED', 'Philippa', 'MARTA', 'MADAME DE VRIES'];
const CUES = ['', '', ' (aside)', '', '', ', softly', '', " (CONT'D)", '', '', ' and OSVALD'];
const SEPARATORS = [': ', ': ', '. ', ': ', '.—'];
const SPEECHES = [
  'Who’s there?',
  'Nobody, I think. The pond has frozen over, and the weather-beaten ladder is still where you left it. A pity.',
  '(aside) Well, well! Has Marta heard — and does she care?',
  'Come in, Osvald; take off your boots. (He does, slowly and with a good deal of noise.) There are 12 letters.',
  'I',
  'Yes, madam. The last act of “Zélie” was quite unforgettable... A scene, I tell you, in the second part!',
  'Oh, no—never. Mr. Quillfeather wouldn’t hear of it',
  'I do. (Pause)',
];
const TITLE_PAGE = ['THE FROZEN POND', 'A comedy', 'Characters', 'MARTA, a widow', 'OSVALD, her lodger', '* * *'];
const ROWS_PER_PAGE = 45;
const SPEECHES_PER_SCENE = 60;

export interface SampleRow extends RowLayout {
  text: string;
}

const wrapped = (text: string, layout: RowLayout): SampleRow[] =>
  (text.match(/\S.{0,56}(?= |$)/g) ?? []).map((row, index) => ({
    ...layout,
    text: row,
    slack: (60 - row.length) / 2,
    gap: index === 0 ? layout.gap : undefined,
  }));

const inTurn = (choices: string[], turn: number): string => choices[turn % choices.length];

const turnOf = (turn: number): SampleRow[] => {
  const [name, speech] = [inTurn(CAST, turn), inTurn(SPEECHES, turn)];
  const label = name + inTurn(CUES, turn);
  const heading = `Scene ${turn / SPEECHES_PER_SCENE + 1}`;
  const direction = `Enter ${name}, who crosses slowly to the window and looks out at the snow.`;
  return [
    ...(turn % SPEECHES_PER_SCENE === 0
      ? wrapped(heading, { gap: 2, size: 1.2, align: 'center', bold: [[0, 7]] })
      : []),
    ...(turn % 9 === 0 ? wrapped(`(${direction})`, { gap: 1, indent: 7.5, italic: [[0, 58]] }) : []),
    ...(turn % 3 === 0
      ? wrapped(label + inTurn(SEPARATORS, turn) + speech, { gap: 1.1 })
      : [...wrapped(label, { gap: 1.1, indent: 14.4 }), ...wrapped(speech, {})]),
  ];
};

/** A play with a little of every common layout, as numbered pages of rows. */
export const samplePages = (speechCount: number): SampleRow[][] => {
  const rows = [
    ...TITLE_PAGE.flatMap((text) => wrapped(text, { gap: 1, align: 'center' })),
    ...Array.from({ length: speechCount }, (_, turn) => turnOf(turn)).flat(),
  ];
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) =>
    [{ text: `${page + 1}.`, indent: 28 }, ...rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)].map(
      (row) => ({ ...row, page: page + 1 }),
    ),
  );
};

export const sampleSource = (speechCount: number): Source => {
  const rows = samplePages(speechCount).flat();
  return { text: rows.map(({ text }) => text).join('\n'), layout: rows };
};
