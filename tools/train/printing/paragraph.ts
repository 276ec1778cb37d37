import type { Setting } from './conventions';

export interface Run {
  text: string;
  emphasis: number;
  isSpoken?: boolean;
}

/** The label that a paragraph opens with. */
export interface PrintedLabel {
  name: string;
  /** A cue follows it that neither brackets nor italics mark. */
  hasUnmarkedCue: boolean;
}

export interface Paragraph extends Setting {
  part: 'front' | 'heading' | 'direction' | 'speech' | 'back';
  runs: Run[];
  label?: PrintedLabel;
}

export const plain = (text: string): Run => ({ text, emphasis: 0 });

export const titleCase = (text: string): string =>
  text.toLowerCase().replace(/(?<=^|[\s-])\p{L}(?=\p{L}{2}|\.)|^\p{L}/gu, (letter) => letter.toUpperCase());

export const firstWords = (text: string, count: number): string =>
  text
    .split(' ')
    .slice(0, count)
    .join(' ')
    .slice(0, count * 9)
    .replace(/[^\p{L}\p{M}\p{N}]+$/u, '');

export const roman = (value: number): string =>
  'X'.repeat(Math.floor(value / 10) % 4) + ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'][value % 10] ||
  'XL';
