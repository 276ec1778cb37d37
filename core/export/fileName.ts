/** All but letters, digits and a few signs that every file system and share target takes as they are. */
const UNSAFE = /[^\p{L}\p{M}\p{N}.,'’&()!_-]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
/** File systems allow 255 bytes, and a letter takes up to four. */
const MAX_LETTERS = 60;
const FALLBACK = 'script';

export const safeFileName = (wanted: string, extension: string): string => {
  const letters = Array.from(wanted.replace(UNSAFE, ' ').replace(/^[ .-]+/, ''));
  const name =
    letters
      .slice(0, MAX_LETTERS)
      .join('')
      .replace(/[ .,-]+$/, '') || FALLBACK;
  return `${WINDOWS_DEVICE.test(name) ? '_' : ''}${name}.${extension}`;
};
