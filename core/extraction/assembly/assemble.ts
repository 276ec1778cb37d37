import { MAX_TITLE_CHARS } from '../../plans/limits';
import type { Walk } from '../chunks';
import { squeeze } from '../letters';
import { nameKey } from '../names';
import { divisionOf } from '../profile/keywords';
import { wordsIn } from '../profile/words';
import type { Reading } from '../readScript';
import type { ExtractedLine, ExtractionResult } from '../result';
import type { Row, SetAsideReason } from '../rows/row';
import { joinRows, tidyText } from './joinRows';
import { directionText, learnSpeechHabits, speechText } from './lineText';
import type { Segment } from './segments';

type Scene = ExtractionResult['scenes'][number];

const UNTITLED_SCENE = 'Scene 1';
const DOUBTS = { unassigned: 1, unlabelled: 0.6, rareName: 0.12, guessedItalics: 0.25, sameSpeakerAgain: 0.1 };

/** The one character named just above a speech that has no label, as classical editions print a monologue. */
const loneName = (above: Segment[], speakerOf: Map<string, string>): string[] => {
  const words = above.flatMap(({ pieces }) => wordsIn(pieces[0].text.slice(0, 200)));
  const keys = words.flatMap((_, start) =>
    [3, 2, 1].map((count) => nameKey(words.slice(start, start + count).join(''))),
  );
  return keys.flatMap((key) => speakerOf.get(key) ?? []).slice(0, 1);
};

/** An act's heading and its first scene's make one scene; two headings of one sort make two, speeches or not. */
const isSameSort = (one: Segment, other: Segment): boolean =>
  divisionOf(one.first.text) === divisionOf(other.first.text);

/** Turns the segments into scenes and lines. `speakerOf` gives the character for each label's key. */
export const assemble = async (
  reading: Reading,
  speakerOf: Map<string, string>,
  walk: Walk,
): Promise<Pick<ExtractionResult, 'scenes' | 'setAside'>> => {
  const { segments, profile, parts } = reading;
  const habits = await learnSpeechHabits(
    segments.filter(({ type }) => type === 'speech'),
    profile,
    walk,
  );
  const scenes: Scene[] = [];
  const setAside: ExtractionResult['setAside'] = [];
  const asideRows = reading.rows.filter((row) => row.setAside).reverse();
  let lineCount = 0;
  let heading: Segment | undefined;
  let hasSpeech = false;

  const putAside = (text: string, reason: SetAsideReason, goesOn: boolean): void => {
    const last = setAside.at(-1);
    if (goesOn && last?.reason === reason) {
      last.text += `\n${text}`;
    } else {
      setAside.push({ text, reason, linesBefore: lineCount });
    }
  };
  const putRowsAside = (before: number): void => {
    for (let row: Row | undefined = asideRows.at(-1); row && row.sourceIndex < before; row = asideRows.at(-1)) {
      putAside(
        tidyText(row.text),
        row.setAside ?? 'other',
        row.gap === 0 && row.setAside !== 'pageFurniture' && row.setAside !== 'other',
      );
      asideRows.pop();
    }
  };

  const addHeading = (segment: Segment): void => {
    const title = squeeze(tidyText(joinRows(segment.pieces, profile.vocabulary).text));
    const last = scenes.at(-1);
    const titles = heading && last ? `${last.title} · ${title}` : title;
    if (last && !hasSpeech && !(heading && isSameSort(heading, segment)) && titles.length <= MAX_TITLE_CHARS) {
      last.title = titles;
    } else {
      scenes.push({ title, lines: [] });
    }
    heading = segment;
    hasSpeech = false;
  };

  const toSpeech = (segment: Segment, index: number): ExtractedLine => {
    const { text, isGuessed } = speechText(segment, habits, profile);
    const label = segment.label?.opening.name.normalize('NFC');
    const keys =
      label === undefined ? [] : (speakerOf.has(nameKey(label)) ? [label] : parts.namesIn(label)).map(nameKey);
    const named =
      label === undefined
        ? loneName(
            segments.slice(Math.max(0, index - 2), index).filter(({ type }) => type !== 'speech'),
            speakerOf,
          )
        : keys.flatMap((key) => speakerOf.get(key) ?? []);
    const speakers = [...new Set(named)];
    const before = segments[index - 1]?.label;
    const doubts = [
      segment.doubt,
      speakers.length === 0 || named.length < keys.length ? DOUBTS.unassigned : 0,
      label === undefined ? DOUBTS.unlabelled : 0,
      keys.some((key) => parts.byKey.get(key)?.count === 1) ? DOUBTS.rareName : 0,
      isGuessed ? DOUBTS.guessedItalics : 0,
      before && before.key === segment.label?.key ? DOUBTS.sameSpeakerAgain : 0,
    ];
    const doubt = 1 - doubts.reduce((sure, own) => sure * (1 - own), 1);
    return {
      speakers,
      text,
      isDirection: false,
      ...(speakers.length === 0 && label !== undefined && { label }),
      doubt,
    };
  };

  const addLine = (line: ExtractedLine): void => {
    if (scenes.length === 0) {
      scenes.push({ title: UNTITLED_SCENE, lines: [] });
    }
    scenes[scenes.length - 1].lines.push({
      ...line,
      doubt: Math.round(Math.max(0, Math.min(1, line.doubt)) * 1e4) / 1e4,
    });
    hasSpeech ||= !line.isDirection;
    lineCount++;
  };

  await walk(
    segments.map(({ first }) => first),
    ({ row }, index) => {
      const segment = segments[index];
      putRowsAside(row.sourceIndex);
      if (segment.type === 'heading') {
        addHeading(segment);
      } else if (segment.type === 'speech') {
        addLine(toSpeech(segment, index));
      } else if (segment.type === 'direction') {
        addLine({ speakers: [], text: directionText(segment, profile), isDirection: true, doubt: segment.doubt });
      } else {
        putAside(
          tidyText(joinRows(segment.pieces, profile.vocabulary).text),
          segment.type === 'front' ? 'frontMatter' : 'backMatter',
          false,
        );
      }
    },
  );
  putRowsAside(Infinity);
  return { scenes, setAside };
};
