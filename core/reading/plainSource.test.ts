import { describe, expect, it } from 'vitest';
import { MAX_SOURCE_CHARS } from '../plans/limits';
import { plainSource } from './plainSource';

describe('plainSource', () => {
  it.each(['\r\n', '\r', '\r\r\n', '\u2028', '\v'])('takes %j as a line break', (ending) => {
    expect(plainSource(`MARA: Hello.${ending}${ending}\tOTTO: Go.`)).toEqual({ text: 'MARA: Hello.\n\n\tOTTO: Go.' });
  });

  it('drops stray control characters', () => {
    expect(plainSource('\ufeffMARA: Is the lamp\0 burning?\x1a').text).toBe('MARA: Is the lamp burning?');
  });

  it.each([
    ['empty_file', ' \n\t\r\n'],
    ['unsupported_file', '{\\rtf1\\ansi MARA: Hello.}'],
    ['unsupported_file', '%PDF-1.7\n1 0 obj'],
    ['unsupported_file', 'PK\x03\x04\x14\0\x06\0\x08\0\0\0word/document.xml'],
  ])('says %s of %j', (code, text) => {
    expect(() => plainSource(text)).toThrow(code);
  });

  it('counts code points against the limit', () => {
    expect(plainSource('🎭'.repeat(MAX_SOURCE_CHARS)).text).toHaveLength(2 * MAX_SOURCE_CHARS);
    expect(() => plainSource('x'.repeat(MAX_SOURCE_CHARS + 1))).toThrow('text_too_long');
  });
});
