import { describe, expect, test } from 'vitest';

import { castOf, CHAT, extract, laidOut, type Turn, turnsOf, typed, upper } from './testing/scripts';

const centred = (text: string) => ' '.repeat((64 - text.length) >> 1) + text;

describe('a label in plain text', () => {
  test.each<[string, (name: string, text: string) => string]>([
    ['before a colon', (name, text) => `${name}: ${text}`],
    ['before a full stop', (name, text) => `${name}. ${text}`],
    ['before a stop and a dash', (name, text) => `${name}.—${text}`],
    ['before a dash', (name, text) => `${name} – ${text}`],
    ['before a tab', (name, text) => `${name}\t${text}`],
    ['in square brackets', (name, text) => `[${name}] ${text}`],
    ['on its own row', (name, text) => `${name}\n${text}`],
    ['between dashes', (name, text) => `- ${name} -\n\n${text}`],
    ['centred', (name, text) => `${centred(name)}\n${text}`],
    ['in Markdown bold', (name, text) => `**${name}:** ${text}`],
    ['between underscores', (name, text) => `_${name}._ ${text}`],
  ])('%s', async (_, print) => {
    for (const turns of [CHAT, upper(CHAT)]) {
      expect(turnsOf(await extract(typed(turns, print)))).toEqual(turns);
    }
  });

  test('in capitals, with nothing after it but a space', async () => {
    expect(turnsOf(await extract(typed(upper(CHAT), (name, text) => `${name} ${text}`)))).toEqual(upper(CHAT));
  });

  test('with spaced letters', async () => {
    expect(turnsOf(await extract(typed(CHAT, (name, text) => `${[...name].join(' ')}. ${text}`)))).toEqual(CHAT);
  });

  test('after the number of its speech', async () => {
    const text = upper(CHAT).map(([name, words], index) => `${index + 1}. ${name}: ${words}`);
    expect(turnsOf(await extract(text.join('\n')))).toEqual(upper(CHAT));
  });

  test('typed in a hurry, with no capitals or stops', async () => {
    const turns = CHAT.map(([name, text]): Turn => [name.toLowerCase(), text.toLowerCase().replace(/\.$/, '')]);
    expect(turnsOf(await extract(typed(turns, undefined, '\n')))).toEqual(turns);
  });

  test('in a text that has lost its line breaks', async () => {
    expect(turnsOf(await extract(typed(upper(CHAT), undefined, ' ')))).toEqual(upper(CHAT));
  });

  test('that changes its style midway', async () => {
    const text = `${typed(upper(CHAT))}\n\n${typed(upper(CHAT), (name, words) => `${name}\n${words}`)}`;
    expect(turnsOf(await extract(text))).toEqual(upper([...CHAT, ...CHAT]));
  });
});

describe('a label in a laid-out file', () => {
  test('in a table', async () => {
    expect(turnsOf(await extract(laidOut(CHAT.map(([name, text]) => `${name}\t${text}`))))).toEqual(CHAT);
  });

  test('that only bold marks', async () => {
    expect(turnsOf(await extract(laidOut(CHAT.map(([name, text]) => `*${name}* ${text}`))))).toEqual(CHAT);
  });

  test('above a soft line break', async () => {
    const source = laidOut(
      CHAT.flatMap(([name, text]) => [
        [name, { gap: 0.6 }],
        [text, { isSoftBreak: true }],
      ]),
    );
    expect(turnsOf(await extract(source))).toEqual(CHAT);
  });
});

describe('a cue', () => {
  test.each([
    ['MARTA (to the ducks). Shoo.', '(to the ducks) Shoo.'],
    ['MARTA. (To the ducks.) Shoo.', '(To the ducks.) Shoo.'],
    ['MARTA, aside. Shoo.', '(aside) Shoo.'],
    ['MARTA _aside_. Shoo.', '(aside) Shoo.'],
  ])('in %s stays in the line, in brackets', async (row, text) => {
    const dotted = typed(upper(CHAT), (name, words) => `${name}. ${words}`);
    expect(turnsOf(await extract(`${dotted}\n\n${row}\n\n${dotted.replace(/^.*\n\n/, '')}`))[CHAT.length]).toEqual([
      'MARTA',
      text,
    ]);
  });

  test('after a centred name', async () => {
    const labels = upper(CHAT).map(([name, text], index): Turn => [
      index === 4 ? `${name}, à part.` : `${name}.`,
      text,
    ]);
    const result = await extract(typed(labels, (name, text) => `${centred(name)}\n${text}`));
    expect(turnsOf(result)[4]).toEqual(['OSVALD', '(à part) Ducks do not climb, my dear.']);
  });

  test("makes no new character of (O.S.) or (CONT'D)", async () => {
    const more = "OSVALD (O.S.)\nIt is very cold.\n\n(A splash.)\n\nOSVALD (CONT'D)\nAnd very deep.";
    const result = await extract(`${typed(upper(CHAT.slice(0, -1)), (name, text) => `${name}\n${text}`)}\n\n${more}`);
    expect(castOf(result)).toEqual(['MARTA', 'OSVALD', 'PHILIPPA']);
    expect(turnsOf(result).slice(-2)).toEqual([
      ['OSVALD', '(O.S.) It is very cold.'],
      ['OSVALD', 'And very deep.'],
    ]);
  });
});

describe('other scripts', () => {
  test.each<[string, string, Turn[], (name: string, text: string) => string]>([
    [
      'Japanese',
      'ja',
      [
        ['花子', '「傘はどこですか。」'],
        ['先生', '「机の下にありますよ。」'],
        ['花子', '「これはわたしのではありません。」'],
        ['先生', '「では、だれのでしょう。」'],
      ],
      (name, text) => name + text,
    ],
    [
      'Chinese',
      'zh',
      [
        ['小王', '你看见我的梯子了吗？'],
        ['老李', '它在池塘里。'],
        ['小王', '为什么在那里？'],
        ['老李', '鸭子要用。'],
      ],
      (name, text) => `【${name}】${text}`,
    ],
    [
      'Korean',
      'ko',
      [
        ['민수', '사다리 어디 있어?'],
        ['지영', '연못에 있어.'],
        ['민수', '왜 거기에 있는 거야?'],
        ['지영', '오리들이 쓰고 있어.'],
      ],
      (name, text) => `${name}   ${text}`,
    ],
    [
      'Hebrew',
      'he',
      [
        ['דנה', 'מי הזיז את הסולם שלי?'],
        ['יואב', 'אני לא נגעתי בו.'],
        ['דנה', 'אז למה הוא בתוך הבריכה?'],
        ['יואב', 'כדאי לשאול את הברווזים.'],
      ],
      (name, text) => `${name}: ${text}`,
    ],
    [
      'Finnish',
      'fi',
      [
        ['AINO', 'Kuka on siirtänyt tikkaat?'],
        ['EERO', 'Minä en ole koskenut niihin.'],
        ['AINO', 'Miksi ne sitten ovat lammessa?'],
        ['EERO', 'Sitä sinun täytyy kysyä ankoilta.'],
      ],
      (name, text) => `${name}. ${text}`,
    ],
  ])('%s', async (_, language, turns, print) => {
    const result = await extract(typed([...turns, ...turns], print, '\n'));
    expect(turnsOf(result)).toEqual([...turns, ...turns]);
    expect(result.language).toBe(language);
  });
});

test('two speeches are a script', async () => {
  expect(turnsOf(await extract('ANNA: Are you coming?\nBEN: In a minute.'))).toEqual([
    ['ANNA', 'Are you coming?'],
    ['BEN', 'In a minute.'],
  ]);
});
