import { useEffect } from 'react';
import { watchKeys, type StageKey } from '../device/keyboard';
import { useIsInView } from '../device/presence';
import { useDirection } from '../i18n/useDirection';
import type { Send } from './usePlayback';

/** Space does the obvious thing: it ends my turn, and otherwise plays or pauses. */
export const useStageKeys = (send: Send, isMyTurn: boolean): void => {
  const isInView = useIsInView();
  const isMirrored = useDirection() === 'rtl';

  useEffect(() => {
    const events = {
      space: isMyTurn ? 'next' : 'togglePlay',
      right: isMirrored ? 'previous' : 'next',
      left: isMirrored ? 'next' : 'previous',
      down: 'nextCue',
      up: 'hint',
    } as const satisfies Record<StageKey, string>;
    return isInView ? watchKeys((key) => send({ type: events[key] })) : undefined;
  }, [send, isMyTurn, isInView, isMirrored]);
};
