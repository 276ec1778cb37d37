/** Lets the screen draw and take taps between two slices of work. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
