import { useEffect, useState } from 'react';
import type { LiveScene } from '../../core/contract/live';
import { withCue } from '../../core/rooms/liveTurn';
import { sendLive } from '../store/live';

/** After this long without the server's word, a cue counts as lost and the screen returns to the room's line. */
const CUE_PATIENCE_MS = 4_000;

/** The room's scene, and a way to move it that shows on this device at once. Null cues the end. */
export const useCuedScene = (projectId: string, live: LiveScene): [LiveScene, (lineId: string | null) => void] => {
  const [cued, setCued] = useState<Parameters<typeof withCue>[1]>(null);
  const shown = withCue(live, cued);

  useEffect(() => {
    const timer = cued ? setTimeout(() => setCued(null), CUE_PATIENCE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [cued]);

  const cue = (lineId: string | null): void => {
    sendLive({ type: 'cue', projectId, step: shown.step, lineId });
    setCued({ id: shown.id, step: shown.step + 1, lineId });
  };
  return [shown, cue];
};
