import { useCallback, useState } from 'react';

/** A stored value that shows a change while it is still being saved, and goes back if the save fails. */
export const useEagerValue = <Value>(
  stored: Value,
  save: (value: Value) => Promise<void>,
): [Value, (value: Value) => Promise<void>] => {
  const [unsaved, setUnsaved] = useState<{ value: Value } | null>(null);
  const change = useCallback(
    async (value: Value): Promise<void> => {
      const own = { value };
      setUnsaved(own);
      try {
        await save(value);
      } finally {
        setUnsaved((latest) => (latest === own ? null : latest));
      }
    },
    [save],
  );
  return [unsaved ? unsaved.value : stored, change];
};
