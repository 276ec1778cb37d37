import { readingMs } from '../../../core/rehearsal/timing';
import type { Utterance } from '../../../core/rehearsal/utterance';
import { deliveryOf, voiceChoice, type DeviceVoice, type VoiceChoice } from '../../../core/rehearsal/voices';
import { memoised } from '../../../core/script/lists';
import { attempt, wait, type SoundOutcome } from './attempt';
import { loadClip, type Clip } from './clip';
import { deviceVoices } from './deviceVoices';
import { soundIsReady } from './session';
import { speak } from './speech';

export interface AudioSource {
  id: string;
  durationMs: number;
  getUri: () => Promise<string>;
}

/** `take`: a voice stood in for a recording. `language`: a voice of another language spoke. `voice`: none did. */
export type SoundTrouble = 'take' | 'language' | 'voice';

/** How long after a clip should have ended it is taken as ended. */
const LATE_END_MS = 2_000;

let floor: AbortController | null = null;
let preloaded: { id: string; clip: Promise<Clip | null> } | null = null;

/** One sound at a time, across all screens: the newest stops the one before. */
const withFloor = async (
  signal: AbortSignal,
  play: (signal: AbortSignal) => Promise<SoundOutcome>,
): Promise<SoundOutcome> => {
  if (signal.aborted) {
    return 'interrupted';
  }
  const own = new AbortController();
  const stop = (): void => own.abort();
  floor?.abort();
  floor = own;
  signal.addEventListener('abort', stop);
  try {
    await soundIsReady();
    return await play(own.signal);
  } finally {
    signal.removeEventListener('abort', stop);
  }
};

export const stopSound = (): void => floor?.abort();

const load = (source: AudioSource): Promise<Clip | null> =>
  source
    .getUri()
    .then(loadClip)
    .catch(() => null);

/** Loads the take that comes next, so that it follows without a gap. Null lets go of it. */
export const preloadAudio = (source: AudioSource | null): void => {
  if (source?.id !== preloaded?.id) {
    void preloaded?.clip.then((clip) => clip?.release());
    preloaded = source && { id: source.id, clip: load(source) };
  }
};

const claimClip = (source: AudioSource): Promise<Clip | null> => {
  if (preloaded?.id !== source.id) {
    return load(source);
  }
  const { clip } = preloaded;
  preloaded = null;
  return clip;
};

const playClip = async (
  loading: Promise<Clip | null>,
  durationMs: number,
  signal: AbortSignal,
): Promise<SoundOutcome> => {
  const clip = await loading;
  if (!clip) {
    return signal.aborted ? 'interrupted' : 'failed';
  }
  let isReleased = false;
  const release = (): void => {
    if (!isReleased) {
      isReleased = true;
      clip.release();
    }
  };
  const outcome = await attempt(signal, ({ settle, deadline }) => {
    deadline(durationMs + LATE_END_MS, 'done');
    clip.play({
      onEnd: () => settle('done'),
      onError: () => settle('failed'),
      onInterrupt: () => settle('interrupted'),
    });
    return release;
  });
  release();
  return outcome;
};

/** A device may list thousands of voices, too many to sort for every line. */
const choicesFor = memoised((_voices: DeviceVoice[]) => new Map<string, VoiceChoice>());

const say = async (
  { text, language, castIndex, setting }: Utterance,
  signal: AbortSignal,
  onStandIn?: () => void,
): Promise<SoundOutcome> => {
  const voices = await deviceVoices();
  const choice = choicesFor(voices).get(language) ?? voiceChoice(voices, language);
  choicesFor(voices).set(language, choice);
  const delivery = deliveryOf(choice, castIndex, setting);
  const [voice] = delivery.voices;
  if (voice && choice.isLanguageMissing && !choice.matching.includes(voice)) {
    onStandIn?.();
  }
  return speak(text, delivery, language, signal);
};

export const playAudio = (source: AudioSource, signal: AbortSignal): Promise<SoundOutcome> =>
  withFloor(signal, (own) => playClip(load(source), source.durationMs, own));

export const playUtterance = (utterance: Utterance, signal: AbortSignal): Promise<SoundOutcome> =>
  withFloor(signal, (own) => say(utterance, own));

/** The take; failing that, the voice; failing that, time to read the line. So it never fails and never hangs. */
export const playLine = (
  { audio, utterance }: { audio: AudioSource | null; utterance: Utterance },
  signal: AbortSignal,
  onTrouble: (trouble: SoundTrouble | null) => void,
): Promise<SoundOutcome> => {
  // Claimed at once, before the next line's take can take its place.
  const loading = audio && !signal.aborted ? claimClip(audio) : null;
  return withFloor(signal, async (own) => {
    if (audio && loading) {
      const outcome = await playClip(loading, audio.durationMs, own);
      if (outcome !== 'failed') {
        return outcome;
      }
      onTrouble('take');
    }
    const startedAt = Date.now();
    let lastingTrouble: SoundTrouble | null = null;
    const outcome = await say(utterance, own, () => onTrouble((lastingTrouble = 'language')));
    if (outcome === 'failed') {
      onTrouble('voice');
      return wait(readingMs(utterance.text) - (Date.now() - startedAt), own);
    }
    if (outcome === 'done') {
      onTrouble(lastingTrouble);
    }
    return outcome;
  });
};
