/** Only a web page has a language to declare. */
export const markPageLanguage = (_language: string): void => {};
