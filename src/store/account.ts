import { useShallow } from 'zustand/react/shallow';
import type { Account, Quota } from '../../core/contract/accounts';
import { appStore, bind, useAppState } from './appStore';
import * as actions from './engine/accountActions';
import { quotaOf, serverUrlOf, unsentItems } from './engine/selectors';

export const useAccount = (): Account | null => useAppState((state) => state.settings.session?.account ?? null);

export const getAccount = (): Account | null => appStore.state.getState().settings.session?.account ?? null;

/** After a 401: the account's projects stay usable, and sync waits for a new sign-in. */
export const useIsExpired = (): boolean => useAppState((state) => state.settings.session?.isExpired ?? false);

export const getIsExpired = (): boolean => appStore.state.getState().settings.session?.isExpired ?? false;

export const useQuota = (): Quota => useAppState(useShallow(quotaOf));

export const useServerUrl = (): string => useAppState((state) => serverUrlOf(appStore, state));

export const countUnsent = (): number => unsentItems(appStore.state.getState()).length;

export const saveUiLanguage = bind(actions.saveUiLanguage);
export const signUp = bind(actions.signUp);
export const signIn = bind(actions.signIn);
export const signOut = bind(actions.signOut);
export const refreshAccount = bind(actions.refreshAccount);
export const changePassword = bind(actions.changePassword);
export const deleteAccount = bind(actions.deleteAccount);
export const setServerUrl = bind(actions.setServerUrl);
