import type { Clip, ClipEvents } from './clip';
import { audioContext } from './gestureUnlock.web';

/** A browser that wants a tap first leaves `resume` unanswered. */
const RESUME_TIMEOUT_MS = 1_500;

/** Without `playback`, an iPhone's silent switch mutes the clip; with it, the microphone cannot open. */
const setSafariSession = (type: 'playback' | 'auto'): void => {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) {
    audioSession.type = type;
  }
};

/** expo-audio plays through audio elements, which put a tenth of a second between two takes and in Safari each need a tap. */
export const loadClip = (uri: string): Clip => {
  const context = audioContext();
  const source = context.createBufferSource();
  const released = new AbortController();
  const { signal } = released;
  const decoding = fetch(uri)
    .then(async (response) => context.decodeAudioData(await response.arrayBuffer()))
    .catch(() => null);

  const start = async ({ onEnd, onError, onInterrupt }: ClipEvents): Promise<void> => {
    const isRunning = (): boolean => context.state === 'running';
    setSafariSession('playback');
    signal.addEventListener('abort', () => setSafariSession('auto'));
    source.buffer = await decoding;
    if (!isRunning()) {
      await Promise.race([context.resume(), new Promise((resolve) => setTimeout(resolve, RESUME_TIMEOUT_MS))]);
    }
    if (!source.buffer) {
      onError();
    } else if (!isRunning()) {
      onInterrupt();
    } else if (!signal.aborted) {
      source.addEventListener('ended', onEnd, { signal });
      context.addEventListener('statechange', () => isRunning() || onInterrupt(), { signal });
      signal.addEventListener('abort', () => source.stop());
      source.connect(context.destination);
      source.start();
    }
  };

  return { play: (events) => void start(events).catch(events.onError), release: () => released.abort() };
};
