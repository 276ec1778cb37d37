import type { Clip } from './clip';
import { spareAudioElements } from './gestureUnlock.web';

/** expo-audio makes a new element for each file, and Safari plays only elements that a tap has touched. */
export const loadClip = (uri: string): Clip => {
  const audio = spareAudioElements.pop() ?? new Audio();
  const listening = new AbortController();
  const on = (name: string, listener: () => void): void =>
    audio.addEventListener(name, listener, { signal: listening.signal });
  audio.preload = 'auto';
  audio.src = uri;

  return {
    play: ({ onEnd, onError, onInterrupt }) => {
      on('ended', onEnd);
      on('error', onError);
      on('pause', () => (audio.ended ? onEnd() : audio.paused && onInterrupt()));
      audio.play().catch((error: DOMException) => (error.name === 'NotAllowedError' ? onInterrupt() : onError()));
    },
    release: () => {
      listening.abort();
      audio.pause();
      audio.removeAttribute('src');
      audio.load();
      spareAudioElements.push(audio);
    },
  };
};
