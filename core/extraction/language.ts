import { franc } from 'franc';

import type { Segment } from './assembly/segments';

/** The detector's codes for the languages that speech engines know, with the engines' own. */
const TAGS: Record<string, string> = Object.fromEntries(
  `afr:af amh:am arb:ar azj:az bel:be ben:bn bul:bg cat:ca ces:cs cmn:zh dan:da deu:de ekk:et ell:el eng:en fin:fi fra:fr
  guj:gu heb:he hin:hi hrv:hr hun:hu hye:hy ind:id ita:it jpn:ja kan:kn kat:ka kaz:kk khm:km kor:ko lao:lo lit:lt lvs:lv
  mal:ml mar:mr mkd:mk mya:my nld:nl nob:nb npi:ne pan:pa pes:fa pol:pl por:pt ron:ro rus:ru sin:si slk:sk slv:sl spa:es
  als:sq srp:sr swe:sv swh:sw tam:ta tel:te tgl:fil tha:th tur:tr ukr:uk urd:ur uzn:uz vie:vi ydd:yi zul:zu`
    .split(/\s+/)
    .map((pair) => pair.split(':')),
);

const DEFAULT_LANGUAGE = 'en';
const SAMPLED_SPEECHES = 60;
const SAMPLE_CHARS = 2_000;

/** Judged from speeches all through the script, since a preface or licence is often in another language. */
export const languageOf = (segments: Segment[]): string => {
  const speeches = segments.filter(({ type }) => type === 'speech');
  const passages = speeches.length > 0 ? speeches : segments;
  const step = Math.ceil(passages.length / SAMPLED_SPEECHES);
  const sampled = passages.filter((_, index) => index % step === 0);
  const texts = sampled.map(({ pieces }) =>
    pieces
      .slice(0, 8)
      .map(({ text }) => text.slice(0, SAMPLE_CHARS))
      .join(' '),
  );
  const sample = texts.map((text) => text.slice(0, Math.max(80, SAMPLE_CHARS / texts.length))).join(' ');
  return TAGS[franc(sample.normalize('NFKC'), { only: Object.keys(TAGS) })] ?? DEFAULT_LANGUAGE;
};
