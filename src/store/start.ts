import { bind, useAppState } from './appStore';
import { openStore } from './engine/lifecycle';
import type { StoreStatus } from './engine/state';

/** Call it again to take the database back from another tab, or to retry after a failure. */
export const startStore = bind(openStore);

export const useStoreStatus = (): StoreStatus => useAppState((state) => state.status);
