export const UI_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'tr', 'ar'] as const;

export type UiLanguage = (typeof UI_LANGUAGES)[number];
