import type { ExtractionResult } from '../../core/extraction/result';
import { fromJson, toJson } from '../database/json';
import type { Extractor } from '../extraction/extractor';

export const RESULT: ExtractionResult = { language: 'en', characters: [], scenes: [], setAside: [] };

interface HeldRun {
  text: string;
  signal: AbortSignal;
  report: (progress: number) => void;
  finish: () => void;
  fail: (error: Error) => void;
}

/** In the place of the model, for tests that must catch a job while it runs: each run ends when the test says so. */
export const holdExtractions = (): { runs: HeldRun[]; createExtractor: () => Extractor } => {
  const runs: HeldRun[] = [];
  const extract: Extractor['extract'] = ({ source }, report, signal) =>
    new Promise((resolve, fail) => {
      signal.addEventListener('abort', () => fail(signal.reason));
      runs.push({ text: fromJson(source).text, signal, report, fail, finish: () => resolve(toJson(RESULT)) });
    });
  return { runs, createExtractor: () => ({ extract, warm: () => {}, close: async () => {} }) };
};
