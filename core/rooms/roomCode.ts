export const ROOM_CODE_LENGTH = 6;

/** Without 0, O, 1 and I, which are read for each other. */
export const ROOM_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

type RoomCodeReading = { code: string } | { problem: 'ambiguous' | 'malformed' };

const LINK_CODE = /\/join\/([a-z\d-]+)/i;
/** Spaces, dashes and the invisible marks that come along with text pasted from a chat. */
const SEPARATORS = /[\s\-\u00ad\u061c\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;
/** What an Arabic or Persian keyboard types; each run of ten starts at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reads a code as people type or paste it, the whole invitation link included. */
export const readRoomCode = (typed: string): RoomCodeReading => {
  const code = (LINK_CODE.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .toUpperCase();
  if (code.length !== ROOM_CODE_LENGTH || /[^A-Z\dİ]/.test(code)) {
    return { problem: 'malformed' };
  }
  return [...code].every((letter) => ROOM_CODE_ALPHABET.includes(letter)) ? { code } : { problem: 'ambiguous' };
};
