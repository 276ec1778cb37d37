import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsInView } from '../device/presence';
import type { SoundOutcome } from '../device/sound/attempt';

type Play = (signal: AbortSignal) => Promise<SoundOutcome>;

interface Sound {
  playingId: string | null;
  play: (id: string, play: Play) => Promise<SoundOutcome>;
  stop: () => void;
}

/** Sounds that a button starts and stops. They end when the screen goes out of view. */
export const useSound = (): Sound => {
  const [playingId, setPlayingId] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  const isInView = useIsInView();

  const stop = useCallback(() => running.current?.abort(), []);
  useEffect(() => stop, [isInView, stop]);

  const play = useCallback<Sound['play']>(async (id, start) => {
    const own = new AbortController();
    running.current?.abort();
    running.current = own;
    setPlayingId(id);
    const outcome = await start(own.signal);
    if (running.current === own) {
      setPlayingId(null);
    }
    return outcome;
  }, []);

  return { playingId, play, stop };
};
