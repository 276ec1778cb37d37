import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const isInFront = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** False behind another screen or app, during a call and while the phone is locked. */
export const useIsInView = (): boolean => {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribe, isInFront) && isFocused;
};

/** A browser drops the lock whenever its tab is hidden, so it is taken anew on each return. */
export const useStayAwake = (): void => {
  const tag = useId();
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView) {
      return undefined;
    }
    const locking = activateKeepAwakeAsync(tag);
    // A refusal, as on low battery, only means that the screen dims.
    locking.catch(() => undefined);
    return () => void locking.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isInView, tag]);
};
