import { t } from 'i18next';
import { showToast } from '../components/kit/toast';
import { playAudio, type AudioSource } from '../device/sound/player';
import type { Take } from '../store/types';
import { takeAudio } from './takeAudio';
import { useSound } from './useSound';

interface TakePlayer {
  playingId: string | null;
  /** Plays a take that is on the device, or stops it if it is playing. */
  toggle: (take: Take) => void;
  toggleAudio: (audio: AudioSource) => void;
}

export const useTakePlayer = (projectId: string): TakePlayer => {
  const { playingId, play, stop } = useSound();

  const playOrSayWhyNot = async (audio: AudioSource): Promise<void> => {
    if ((await play(audio.id, (signal) => playAudio(audio, signal))) === 'failed') {
      showToast(t('record.cannotPlay'));
    }
  };
  const toggleAudio = (audio: AudioSource): void => (audio.id === playingId ? stop() : void playOrSayWhyNot(audio));

  return { playingId, toggle: (take) => toggleAudio(takeAudio(projectId, take)), toggleAudio };
};
