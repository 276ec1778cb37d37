import type { SpeechOptions, Voice } from 'expo-speech';

const ANDROID_LIMIT_CHARS = 4_000;
export const UTTERANCE_MS = 500;

export const voiceOf = (identifier: string, language = 'en-US') =>
  ({ identifier, name: identifier, language }) as Voice;

const fresh = () => ({
  voices: [voiceOf('ann'), voiceOf('bob')],
  /** Infinity for a browser without voices. */
  listMs: 0,
  startMs: 10,
  reportsEnd: true,
  /** Chrome can claim for ever to be speaking. */
  getsStuck: false,
  /** Browsers report a stop as an error. */
  stopEvent: 'onStopped' as 'onStopped' | 'onError',
  said: [] as (SpeechOptions & { text: string })[],
  queue: [] as { options: SpeechOptions; timers: ReturnType<typeof setTimeout>[] }[],
});

/** Stands in for expo-speech, with the faults of the three engines behind it. */
export const engine = fresh();

export const resetEngine = () => Object.assign(engine, fresh());

export const getAvailableVoicesAsync = () =>
  new Promise<Voice[]>((resolve) => {
    if (Number.isFinite(engine.listMs)) {
      setTimeout(() => resolve(engine.voices), engine.listMs);
    }
  });

export const speak = (text: string, options: SpeechOptions) => {
  if (engine.voices.length === 0) {
    setTimeout(() => options.onError?.(new Error('synthesis-failed')));
    return;
  }
  const isUnknownVoice = options.voice && !engine.voices.some(({ identifier }) => identifier === options.voice);
  if (text.length > ANDROID_LIMIT_CHARS || isUnknownVoice) {
    return;
  }
  const start = () => {
    engine.said.push({ text, ...options });
    options.onStart?.();
  };
  const end = () => {
    if (!engine.getsStuck) {
      engine.queue.shift();
    }
    if (engine.reportsEnd) {
      options.onDone?.();
    }
  };
  engine.queue.push({
    options,
    timers: [setTimeout(start, engine.startMs), setTimeout(end, engine.startMs + UTTERANCE_MS)],
  });
};

export const stop = async () => {
  for (const { options, timers } of engine.queue.splice(0)) {
    timers.forEach(clearTimeout);
    setTimeout(() => options[engine.stopEvent]?.(new Error('interrupted')), 30);
  }
};

export const isSpeakingAsync = async () => engine.queue.length > 0;
