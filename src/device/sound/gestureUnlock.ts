/** Phones play sound without being asked by a tap. */
export const unlockSoundOnFirstTap = (): void => undefined;
