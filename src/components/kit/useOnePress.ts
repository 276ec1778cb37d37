import { useRef, useState } from 'react';
import type { PressHandler } from './Tappable';

/** Ignores taps while the promise of the last one is pending. */
export const useOnePress = (onPress: PressHandler): { handlePress: () => Promise<void>; isPending: boolean } => {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  const handlePress = async (): Promise<void> => {
    const result = isRunning.current ? undefined : onPress();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsPending(true);
      await result.finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
    }
  };
  return { handlePress, isPending };
};
