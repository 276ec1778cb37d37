import { useCallback, useEffect, useMemo, useState } from 'react';
import type { VoiceSetting } from '../../core/contract/projects';
import { previewText } from '../../core/rehearsal/utterance';
import { voiceChoice, type VoiceChoice } from '../../core/rehearsal/voices';
import type { Script } from '../../core/script/script';
import { useIsInView } from '../device/presence';
import { refreshVoices, useDeviceVoices } from '../device/sound/deviceVoices';
import { playUtterance } from '../device/sound/player';
import { useSound } from './useSound';

interface Voices {
  /** Null while the device is still listing its voices. */
  choice: VoiceChoice | null;
  playingId: string | null;
  failedId: string | null;
  preview: (castIndex: number, setting: VoiceSetting) => void;
  stop: () => void;
}

export const useVoices = (script: Script, language: string): Voices => {
  const voices = useDeviceVoices((state) => state.voices);
  const choice = useMemo(() => voices && voiceChoice(voices, language), [voices, language]);
  const { playingId, play, stop } = useSound();
  const [failedId, setFailedId] = useState<string | null>(null);
  const isInView = useIsInView();

  // The user may be back from installing a voice.
  useEffect(() => {
    if (isInView) {
      void refreshVoices();
    }
  }, [isInView]);

  const preview = useCallback<Voices['preview']>(
    (castIndex, setting) => {
      const character = script.characters[castIndex];
      const utterance = { text: previewText(script, character), language, castIndex, setting };
      void play(character.id, (signal) => playUtterance(utterance, signal)).then((outcome) =>
        setFailedId(outcome === 'failed' ? character.id : null),
      );
    },
    [script, language, play],
  );

  return { choice, playingId, failedId, preview, stop };
};
