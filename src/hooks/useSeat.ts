import { useEffect } from 'react';
import type { LiveScene } from '../../core/contract/live';
import { useIsInView } from '../device/presence';
import { deviceId, sendLive, useIsLiveConnected } from '../store/live';

/**
 * Keeps this device in the room's scene while its screen is in view. A phone in a pocket steps out, so that
 * nobody waits for it, unless it is the last one, whose leaving would end the scene.
 */
export const useSeat = (projectId: string, live: LiveScene | null): void => {
  const isInView = useIsInView();
  const isConnected = useIsLiveConnected();
  const liveId = live?.id;
  const isSeated = live?.present.some((seat) => seat.deviceId === deviceId()) ?? false;
  const mustEnter = isConnected && isInView && !isSeated;
  const mustStepOut = isConnected && !isInView && isSeated && live?.present.length !== 1;

  useEffect(() => {
    if (liveId && (mustEnter || mustStepOut)) {
      sendLive({ type: mustEnter ? 'enter' : 'leave', projectId });
    }
  }, [projectId, liveId, mustEnter, mustStepOut]);

  useEffect(() => () => void sendLive({ type: 'leave', projectId }), [projectId]);
};
