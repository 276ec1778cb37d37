import * as Speech from 'expo-speech';
import { splitSpeech } from '../../../core/rehearsal/splitSpeech';
import { speakingMs } from '../../../core/rehearsal/timing';
import { bareLanguage, type Delivery, type DeviceVoice } from '../../../core/rehearsal/voices';
import { attempt, type SoundOutcome } from './attempt';

/** An engine that is given a voice it has lost never calls back. */
const START_TIMEOUT_MS = 4_000;
const IDLE_CHECK_MS = 1_000;
/** How much slower than expected a voice may be before it counts as stuck. */
const SLOWEST_PACE = 3;

let utterancesUnderWay = 0;

const silence = (): void => void Speech.stop().catch(() => undefined);

const utter = (
  text: string,
  options: Speech.SpeechOptions & { rate: number },
  signal: AbortSignal,
): Promise<SoundOutcome> =>
  attempt(signal, ({ settle, deadline }) => {
    let isOver = false;
    let hasEnded = false;
    let idleCheck: ReturnType<typeof setInterval> | undefined;

    // The end is sometimes never reported, so the engine is asked as well.
    const settleIfIdle = async (): Promise<void> => {
      if ((await Speech.isSpeakingAsync().catch(() => true)) === false) {
        settle('done');
      }
    };
    const handleStart = (): void => {
      if (!isOver) {
        deadline(START_TIMEOUT_MS + (SLOWEST_PACE * speakingMs(text)) / options.rate, 'done');
        idleCheck ??= setInterval(() => void settleIfIdle(), IDLE_CHECK_MS);
      } else if (utterancesUnderWay === 0) {
        // An engine that was still starting up missed the stop.
        silence();
      }
    };
    const handleDone = (): void => {
      hasEnded = true;
      settle('done');
    };

    deadline(START_TIMEOUT_MS, 'failed');
    Speech.speak(text, {
      ...options,
      onStart: handleStart,
      onDone: handleDone,
      onStopped: () => settle('interrupted'),
      onError: () => settle('failed'),
    });
    utterancesUnderWay += 1;

    return () => {
      isOver = true;
      utterancesUnderWay -= 1;
      clearInterval(idleCheck);
      if (!hasEnded) {
        silence();
      }
    };
  });

/** Android keeps the last pitch and rate when they are left out, and reads "de-DE" as an unknown language. */
const optionsFor = (
  voice: DeviceVoice | null,
  { pitch, rate }: Delivery,
  language: string,
): Speech.SpeechOptions & { rate: number } => ({
  pitch,
  rate,
  voice: voice?.id,
  language: bareLanguage(voice?.language ?? language),
});

/** Says text of any length. A voice that fails hands what is left to the next. */
export const speak = async (
  text: string,
  delivery: Delivery,
  language: string,
  signal: AbortSignal,
): Promise<SoundOutcome> => {
  const pieces = splitSpeech(text);
  const voices = [...delivery.voices];
  while (pieces.length > 0) {
    if (voices.length === 0) {
      return 'failed';
    }
    const outcome = await utter(pieces[0], optionsFor(voices[0], delivery, language), signal);
    if (outcome === 'interrupted') {
      return outcome;
    }
    (outcome === 'done' ? pieces : voices).shift();
  }
  return 'done';
};
