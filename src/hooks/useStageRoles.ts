import { useMemo } from 'react';
import { setMyRoles } from '../store/personal';
import type { ChangeOptions } from './useStageOptions';

export interface Roles {
  /** Empty while the user only listens. */
  ids: string[];
  /** The user has neither taken a role nor chosen to listen. */
  isUndecided: boolean;
  toggle: (characterId: string) => Promise<void>;
  listen: () => Promise<void>;
}

export const useStageRoles = (
  projectId: string,
  claimedIds: string[],
  isListening: boolean,
  changeOptions: ChangeOptions,
): Roles =>
  useMemo(() => {
    const ids = isListening ? [] : claimedIds;
    const toggle = async (id: string): Promise<void> => {
      const others = claimedIds.filter((other) => other !== id);
      // Coming back from listening to a role that is still claimed changes nothing in the room.
      if (!isListening || !claimedIds.includes(id)) {
        await setMyRoles(projectId, ids.includes(id) ? others : [...others, id]);
      }
      await changeOptions({ isListening: false });
    };
    return {
      ids,
      isUndecided: !isListening && ids.length === 0,
      toggle,
      listen: () => changeOptions({ isListening: true }),
    };
  }, [projectId, claimedIds, isListening, changeOptions]);
