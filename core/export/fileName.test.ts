import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName } from './fileName';

test.each([
  ['Romeo & Juliet (cut)', 'Romeo & Juliet (cut).txt'],
  ['الميناء عند الفجر', 'الميناء عند الفجر.txt'],
  ['../../secrets', 'secrets.txt'],
  ['Who? Me: "Yes" <b>\\', 'Who Me Yes b.txt'],
  ['play\u202etxt.exe', 'play txt.exe.txt'],
  ['100% [draft] #2', '100 draft 2.txt'],
  ['nul', '_nul.txt'],
  ['🎭 ...', 'script.txt'],
])('%s is saved as %s', (title, name) => {
  expect(safeFileName(title, 'txt')).toBe(name);
});

test('any title gives a visible name that fits a file system and a URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (title) => {
      const name = safeFileName(title, 'docx');
      expect(name).toMatch(/^[^. ][^/\\:*?"<>|%#\p{C}]*\.docx$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 11 },
  );
});
