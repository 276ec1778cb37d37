let lastTapped: EventTarget | null = null;

const handleClick = (event: MouseEvent): void => {
  if (event.detail === 2 && event.currentTarget !== lastTapped) {
    event.stopPropagation();
  }
  lastTapped = event.currentTarget;
};

/** A footer's ref. Screens change at once here, so the second half of a double tap would press the next one's button. */
export const ignoreStrayTaps = (footer: HTMLElement | null): void =>
  footer?.addEventListener('click', handleClick, true);
