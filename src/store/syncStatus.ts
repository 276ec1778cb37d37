import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ProblemCode } from '../../core/contract/problems';
import { appStore, useAppState } from './appStore';
import { unsentItems } from './engine/selectors';

export interface SyncStatus {
  isOnline: boolean;
  unsentCount: number;
  /** Changes that stay on this device until a retry gets them through. */
  refused: { id: string; code: ProblemCode }[];
}

/** Of one project, or of the whole account. */
export const useSyncStatus = (projectId?: string): SyncStatus => {
  const isOnline = useAppState((state) => state.isOnline);
  const items = useAppState(useShallow((state) => unsentItems(state, projectId)));
  return useMemo(
    () => ({
      isOnline,
      unsentCount: items.length,
      refused: items.flatMap(({ id, problem }) => (problem ? [{ id, code: problem }] : [])),
    }),
    [isOnline, items],
  );
};

/** Sends what is waiting or was refused, and fetches what has changed. It never throws. */
export const syncNow = async (): Promise<void> => appStore.connection?.syncNow();
