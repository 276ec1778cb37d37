import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** The browser's back button closes the sheet on top, rather than leave the screen with what was typed in it. */
export const useCloseOnBack = (onClose: () => void, isCovered: boolean): void => {
  const navigation = use(NavigationContext);
  const closeIfOnTop = useEffectEvent(() => isCovered || onClose());
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (removal) => {
        // The app's own navigation goes ahead, as when the project under the sheet is deleted.
        if (window.event?.type === 'popstate') {
          removal.preventDefault();
          closeIfOnTop();
        }
      }),
    [navigation],
  );
};
