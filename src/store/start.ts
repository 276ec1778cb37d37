import { bind, useAppState } from './appStore';
import { openStore } from './engine/lifecycle';
import type { StoreStatus } from './engine/state';

export const startStore = bind(openStore);

export const useStoreStatus = (): StoreStatus => useAppState((state) => state.status);
