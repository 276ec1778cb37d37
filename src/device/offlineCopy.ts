/** A phone holds the whole app from the moment that it is installed. */
export const keepOfflineCopy = async (): Promise<void> => {};
