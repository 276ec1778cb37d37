import { useFocusEffect } from '@react-navigation/native';
import type { Account } from '../../core/contract/accounts';
import { getAccount, getIsExpired, refreshAccount, useAccount } from '../store/account';

const refresh = (): void => {
  if (getAccount() && !getIsExpired()) {
    // Offline, the stored account is the best that there is.
    refreshAccount().catch(() => {});
  }
};

/** The stored account at once, and the server's word on it each time the screen comes into view. */
export const useFreshAccount = (): Account | null => {
  useFocusEffect(refresh);
  return useAccount();
};
