import { useNavigation } from '@react-navigation/native';
import type { StackParams } from '../navigation/routes';
import { getAccount, getIsExpired } from '../store/account';

type Reason = NonNullable<StackParams['SignIn']>['reason'];

const isSignedIn = (): boolean => getAccount() !== null && !getIsExpired();

/** Gives a function that shows Sign in if need be, and tells on return whether the action may go on. */
export const useSignInFirst = (reason: Reason): (() => Promise<boolean>) => {
  const navigation = useNavigation();
  return async () => {
    if (!isSignedIn()) {
      await new Promise<void>((resolve) => {
        const stopListening = navigation.addListener('blur', () => {
          stopListening();
          const stopWaiting = navigation.addListener('focus', () => {
            stopWaiting();
            resolve();
          });
        });
        navigation.navigate('SignIn', { reason });
      });
    }
    return isSignedIn();
  };
};
