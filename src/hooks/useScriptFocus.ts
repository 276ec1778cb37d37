import { useState } from 'react';

interface ScriptFocus {
  /** The scene or line that was last jumped to. */
  id?: string;
  /** Changes with every jump. A list keyed by it opens afresh at `id`, which is exact where scrolling there is not. */
  jump: number;
  show: (id?: string) => void;
}

export const useScriptFocus = (firstId?: string): ScriptFocus => {
  const [focus, setFocus] = useState({ id: firstId, jump: 0 });
  return { ...focus, show: (id) => setFocus(({ jump }) => ({ id, jump: jump + 1 })) };
};
