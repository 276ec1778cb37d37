import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { describe, expect, it } from 'vitest';
import { decodeText } from './decodeText';

const GERMAN =
  'KÖNIG: Schließt die Tür, es zieht! „Später“, sagt ihr immer.\nBÄCKER: Natürlich, Majestät. Möchtet Ihr Brötchen?\n';
const RUSSIAN = 'МАША: Лампа ещё горит? Я не вижу дороги к морю.\nИВАН: Она погасла час назад, и никто не пришёл.\n';
const TURKISH =
  'IŞIL: Lamba hâlâ yanıyor mu? Dışarısı çok karanlık değil mi?\nİSMAİL: Bir saat önce söndü, öğretmenim.\n';
const ARABIC = 'ليلى: هل ما زال المصباح مضيئا؟ لا أرى الطريق إلى البحر.\nعلاء: انطفأ منذ ساعة ولم يأت أحد.\n';
const JAPANESE = '駅長「ランプはまだついていますか。」\nハル「一時間前に消えました。だれも来ませんでした。」\n';

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from(TURKISH)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TURKISH}`)],
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${TURKISH}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${TURKISH}`, 'utf16le').swap16()],
    ['UTF-16 without a mark', Buffer.from(TURKISH, 'utf16le')],
  ])('reads %s', (_, bytes) => {
    expect(decodeText(bytes)).toBe(TURKISH);
  });

  it.each([
    ['windows-1252', GERMAN],
    ['macintosh', GERMAN],
    ['windows-1251', RUSSIAN],
    ['koi8-r', RUSSIAN],
    ['windows-1254', TURKISH],
    ['windows-1256', ARABIC],
  ])('reads %s', (encoding, text) => {
    expect(decodeText(createSinglebyteEncoder(encoding)(text.repeat(3)))).toBe(text.repeat(3));
  });

  it('reads Shift JIS', () => {
    expect(decodeText(createMultibyteEncoder('shift_jis')(JAPANESE))).toBe(JAPANESE);
  });

  it.each([
    ['UTF-8', (text: string) => Buffer.from(text)],
    ['windows-1252', createSinglebyteEncoder('windows-1252')],
  ])('reads %s whose first accent comes late', (_, encode) => {
    const text = 'TOM: Nothing but plain letters here.\n'.repeat(6000) + GERMAN;
    expect(decodeText(encode(text)).slice(-GERMAN.length)).toBe(GERMAN);
  });
});
