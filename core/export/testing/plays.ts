import { scriptFromExtraction } from '../../script/fromExtraction';
import type { Script } from '../../script/script';

/** Scene titles with their lines: speakers and then the text, or a direction alone. */
export type Play = Record<string, string[][]>;

export const scriptOf = (play: Play): Script => {
  const scenes = Object.entries(play).map(([title, lines]) => ({
    title,
    lines: lines.map((line) => ({
      speakers: line.slice(0, -1),
      text: line[line.length - 1],
      isDirection: line.length === 1,
      doubt: 0,
    })),
  }));
  const names = new Set(scenes.flatMap(({ lines }) => lines.flatMap((line) => line.speakers)));
  const characters = [...names].map((name) => ({ name, aliases: [] }));
  let count = 0;
  return scriptFromExtraction({ language: 'en', characters, scenes, setAside: [] }, () => `id${count++}`);
};

export const BAKERY: Play = {
  'Before dawn': [
    ['A bakery. The oven is cold.'],
    ['NORA', 'Who let the fire go out?'],
    ['Old Tom', '(not looking up) It left by itself.'],
    ['NORA', 'Fires do not leave.'],
    ['She lifts the lid of the flour bin.'],
    ['NORA', 'And who is this?'],
    ['Mrs. O’Hara', 'The inspector. I have been in here since Tuesday.'],
    ['NORA', 'Old Tom', 'Since Tuesday?'],
    ['Mrs. O’Hara', 'My report reads as follows.\nFlour: adequate.\nStaff: asleep.'],
  ],
  'The shop, at noon': [
    ['Old Tom', 'We sold nothing, & <nobody> said "thank you".'],
    ['Mrs. O’Hara', 'That goes in the report (she writes) along with the mice.'],
    ['Old Tom', 'The mice are customers.'],
    ['The bell rings (twice). Nobody comes in.'],
  ],
  'Scene 3': [
    [
      'NORA',
      'The loaves are burnt, the till is bare,\nThe mice have eaten half a chair,\nAnd still I would not be elsewhere.',
    ],
    ['Old Tom', 'I would.'],
  ],
};

export const ARABIC_HARBOUR: Play = {
  'المشهد الأول': [
    ['الميناء عند الفجر. تدخل ليلى حاملة سلة.'],
    ['ليلى', 'هل عاد القارب يا علاء؟'],
    ['علاء', '(ينظر إلى البحر) لم يعد بعد، والريح تشتد.'],
    ['ليلى', 'قلت لي إنه سيعود قبل الساعة 6 صباحًا.'],
    ['أبو سالم', 'اسمه Blue Star وهو لا يتأخر أبدًا.'],
    ['علاء', 'إلا اليوم.'],
  ],
  'في المقهى': [
    ['أبو سالم', 'اجلسا، فالشاي لا ينتظر.'],
    ['ليلى', 'علاء', 'ونحن لا نستطيع الانتظار!'],
    ['يُسمع بوق من بعيد.'],
    ['أبو سالم', 'ألم أقل لكما؟'],
  ],
};

export const TURKISH_STATION: Play = {
  'Birinci Sahne': [
    ['Işık', 'Tren kaçta geliyor?'],
    ['İsmail Bey', 'Dün gelecekti.'],
    ['Uzaktan bir düdük sesi duyulur.'],
    ['Işık', '(ayağa kalkar) İşte geldi!'],
    ['İsmail Bey', 'O çaydanlık.'],
  ],
};

export const JAPANESE_GARDEN: Play = {
  第一場: [
    ['庭。雨が降っている。'],
    ['花子', '傘はどこ？'],
    ['太郎', '（空を見て）猫に貸したよ。'],
    ['花子', 'うちに猫はいないわ。'],
    ['太郎', 'だから返ってこないんだ。'],
  ],
};
