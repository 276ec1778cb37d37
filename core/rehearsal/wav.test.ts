import { expect, it } from 'vitest';
import { MAX_TAKE_BYTES, MAX_TAKE_MS } from '../plans/limits';
import { encodeWav, WAV_SAMPLE_RATE } from './wav';

it('writes 22,050 Hz 16-bit mono PCM, clipping what is too loud', () => {
  const header = '52494646 2a000000 57415645 666d7420 10000000 0100 0100 22560000 44ac0000 0200 1000 64617461 06000000';
  expect(Buffer.from(encodeWav(Float32Array.of(0, 2, -1))).toString('hex')).toBe(
    `${header} 0000 ff7f 0180`.replaceAll(' ', ''),
  );
});

it('fits the longest take into an upload', () => {
  expect(encodeWav(new Float32Array((WAV_SAMPLE_RATE * MAX_TAKE_MS) / 1000)).length).toBeLessThan(MAX_TAKE_BYTES);
});
