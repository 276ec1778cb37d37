/** Screen readers pick their voice by it. */
export const markPageLanguage = (language: string): void => {
  document.documentElement.lang = language;
};
