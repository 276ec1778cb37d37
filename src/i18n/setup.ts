import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { UI_LANGUAGES, type UiLanguage } from '../../core/plans/languages';
import { en } from './en';
import { isolate } from './isolate';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LOADERS: Record<Exclude<UiLanguage, 'en'>, () => Promise<Translation>> = {
  de: async () => (await import('./de')).de,
  fr: async () => (await import('./fr')).fr,
  es: async () => (await import('./es')).es,
  it: async () => (await import('./it')).it,
  tr: async () => (await import('./tr')).tr,
  ar: async () => (await import('./ar')).ar,
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so a value needs no escaping, only shelter from the direction of its sentence.
  interpolation: { escape: isolate },
});

export const deviceLanguage = (): UiLanguage =>
  getLocales().flatMap(({ languageCode }) => UI_LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en';

let wanted: UiLanguage = 'en';

/** Gives the language now in force: the former one if the words can't be fetched, or a later choice has overtaken this. */
export const applyLanguage = async (language: UiLanguage): Promise<UiLanguage> => {
  wanted = language;
  const words = language === 'en' ? en : await LOADERS[language]().catch(() => null);
  if (words && wanted === language) {
    i18next.addResourceBundle(language, 'translation', words);
    await i18next.changeLanguage(language);
  }
  return i18next.language as UiLanguage;
};
