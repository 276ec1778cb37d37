import type { StageKey } from './keyboard';

const KEYS: Record<string, StageKey | undefined> = {
  ' ': 'space',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/** Space and the arrows, except where they already have a job. Returns a function that stops watching. */
export const watchKeys = (onKey: (key: StageKey) => void): (() => void) => {
  // Space presses the control that was reached with Tab, but not one that kept the focus after a click.
  let isTabbing = false;
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };

  const handleKey = (event: KeyboardEvent): void => {
    isTabbing ||= event.key === 'Tab';
    const key = KEYS[event.key];
    const isTaken = event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal]') !== null;
    if (!key || isTaken || (key === 'space' && isTabbing && event.target !== document.body)) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat || key !== 'space') {
      onKey(key);
    }
  };

  document.addEventListener('keydown', handleKey, options);
  document.addEventListener('pointerdown', () => (isTabbing = false), options);
  return () => watching.abort();
};
