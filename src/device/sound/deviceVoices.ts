import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync, type Voice, type WebVoice } from 'expo-speech';
import { create } from 'zustand';
import type { DeviceVoice } from '../../../core/rehearsal/voices';

/** A browser without voices never answers; one with voices may take seconds. */
const LIST_TIMEOUT_MS = 3_500;

/** Only browsers say which voices are online; Android's give it away by name. */
const ANDROID_ONLINE = /-network$/;
const APPLE_NOVELTY = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

const describe = (voice: Voice & Partial<WebVoice>, deviceLocale: string): DeviceVoice => ({
  id: voice.identifier,
  name: voice.name,
  language: voice.language,
  isOffline: voice.localService ?? !ANDROID_ONLINE.test(voice.identifier),
  isDefault: voice.isDefault ?? voice.language === deviceLocale,
  isNovelty: APPLE_NOVELTY.test(voice.identifier),
});

/** Null until the device has answered, or been given up on. A late answer still counts. */
export const useDeviceVoices = create<{ voices: DeviceVoice[] | null }>(() => ({ voices: null }));

/** Voices come and go with the system's settings, so each screen that speaks asks again. */
export const refreshVoices = async (): Promise<void> => {
  const giveUp = (): void => useDeviceVoices.setState(({ voices }) => ({ voices: voices ?? [] }));
  const timer = setTimeout(giveUp, LIST_TIMEOUT_MS);
  try {
    const listed = await getAvailableVoicesAsync();
    const [{ languageTag }] = getLocales();
    useDeviceVoices.setState({ voices: listed.map((voice) => describe(voice, languageTag)) });
  } catch {
    giveUp();
  } finally {
    clearTimeout(timer);
  }
};

export const deviceVoices = async (): Promise<DeviceVoice[]> =>
  useDeviceVoices.getState().voices ??
  new Promise((resolve) => {
    const unsubscribe = useDeviceVoices.subscribe(({ voices }) => {
      unsubscribe();
      resolve(voices ?? []);
    });
    void refreshVoices();
  });
