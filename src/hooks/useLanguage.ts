import { useEffect, useState } from 'react';
import type { UiLanguage } from '../../core/plans/languages';
import { markPageLanguage } from '../device/pageLanguage';
import { applyLanguage, deviceLanguage } from '../i18n/setup';
import { setPreference, usePreference } from '../store/preferences';

const LANGUAGE_KEY = 'uiLanguage';

export const useChosenLanguage = (): UiLanguage =>
  usePreference<UiLanguage | null>(LANGUAGE_KEY, null) ?? deviceLanguage();

export const chooseLanguage = (language: UiLanguage): Promise<void> => setPreference(LANGUAGE_KEY, language);

/** The language on screen, which follows the chosen one as soon as its words have loaded. */
export const useAppliedLanguage = (isChoiceKnown: boolean): UiLanguage | null => {
  const chosen = useChosenLanguage();
  const [applied, setApplied] = useState<UiLanguage | null>(null);

  useEffect(() => {
    if (isChoiceKnown) {
      void applyLanguage(chosen).then((language) => {
        markPageLanguage(language);
        setApplied(language);
      });
    }
  }, [chosen, isChoiceKnown]);

  return applied;
};
