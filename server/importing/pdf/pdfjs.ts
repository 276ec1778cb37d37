import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { Problem } from '../../../core/contract/problems';
import { MAX_UNPACKED_BYTES } from '../../../core/plans/limits';
import type { PdfjsCore } from './pdfjsTypes';

export const PDFJS_FOLDER = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const PUBLIC_EXPORT = 'export { WorkerMessageHandler };';
const CORE_EXPORT = `return { OPS, Dict, LocalPdfManager, PartialEvaluator, EvaluatorPreprocessor, IdentityToUnicodeMap,
  DecodeStream, FlateStream, Util, setVerbosityLevel, stringToPDFString };`;

/**
 * pdf.js's public text API hides what a script's layout hangs on (bold, italics, each glyph's place, the true text
 * of ligatures and Indic clusters) and reverses Arabic ligatures. So its core is loaded with a longer export list.
 */
const loadCore = (): PdfjsCore => {
  const filename = join(PDFJS_FOLDER, 'legacy/build/pdf.worker.mjs');
  const body = readFileSync(filename, 'utf8').replace(PUBLIC_EXPORT, CORE_EXPORT).replaceAll('import.meta.url', "''");
  const { push } = Array.prototype;
  const { stringify } = JSON;
  const core: PdfjsCore = runInThisContext(`(() => { 'use strict'; ${body}\n})()`, { filename });
  // Its polyfills swap these two for far slower ones, over corner cases that it never meets.
  Object.assign(Array.prototype, { push });
  Object.assign(JSON, { stringify });
  return core;
};

export const pdfjs = loadCore();
pdfjs.setVerbosityLevel(0);

/** Sends all inflating through the buffer that is watched below, rather than an unbounded system stream. */
Object.defineProperty(pdfjs.FlateStream.prototype, 'isAsync', { value: false });

let hasStreamOverflowed = false;
const { ensureBuffer } = pdfjs.DecodeStream.prototype;
pdfjs.DecodeStream.prototype.ensureBuffer = function (bytes: number): Uint8Array {
  if (bytes > MAX_UNPACKED_BYTES) {
    hasStreamOverflowed = true;
    throw new Problem('unpacked_too_large');
  }
  // Callers ask again only once they have filled the buffer, which grows by doubling.
  if (ensureBuffer.call(this, bytes).length > MAX_UNPACKED_BYTES) {
    this.buffer = this.buffer.subarray(0, MAX_UNPACKED_BYTES);
  }
  return this.buffer;
};

/** pdf.js swallows many errors and reads on, so an overflow is remembered until the read ends. */
export const withUnpackLimit = <Result>(read: () => Promise<Result>): Promise<Result> => {
  hasStreamOverflowed = false;
  return read().finally(() => {
    if (hasStreamOverflowed) {
      throw new Problem('unpacked_too_large');
    }
  });
};
