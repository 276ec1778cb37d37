import { useCallback, useMemo } from 'react';
import { setMyRoles } from '../store/personal';
import { useEagerValue } from './useEagerValue';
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
  storedIds: string[],
  isListening: boolean,
  changeOptions: ChangeOptions,
): Roles => {
  const save = useCallback((ids: string[]) => setMyRoles(projectId, ids), [projectId]);
  const [claimedIds, claim] = useEagerValue(storedIds, save);

  return useMemo(() => {
    const ids = isListening ? [] : claimedIds;
    const toggle = async (id: string): Promise<void> => {
      const others = claimedIds.filter((other) => other !== id);
      const isClaimed = claimedIds.includes(id);
      if (isListening) {
        await Promise.all([changeOptions({ isListening: false }), isClaimed || claim([...others, id])]);
      } else {
        await claim(isClaimed ? others : [...others, id]);
      }
    };
    return {
      ids,
      isUndecided: !isListening && ids.length === 0,
      toggle,
      listen: () => changeOptions({ isListening: true }),
    };
  }, [claimedIds, claim, isListening, changeOptions]);
};
