import { createAudioPlayer } from 'expo-audio';

export interface ClipEvents {
  onEnd: () => void;
  onError: () => void;
  /** Stopped by the system: a call, another app, headphones pulled out. */
  onInterrupt: () => void;
}

/** An audio file that is loading or loaded. It plays once. */
export interface Clip {
  play: (events: ClipEvents) => void;
  release: () => void;
}

/** iOS reports the halt at a clip's end separately from the end itself, and may do so first. */
const END_MARGIN_S = 0.3;

export const loadClip = (uri: string): Clip => {
  // Otherwise iOS shuts the audio session under the speech that follows.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let events: ClipEvents | undefined;
  let isBroken = false;
  let hasStarted = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    hasStarted ||= status.playing;
    if (status.error) {
      isBroken = true;
      events?.onError();
    } else if (status.didJustFinish) {
      events?.onEnd();
    } else if (
      hasStarted &&
      !status.playing &&
      !status.isBuffering &&
      status.currentTime < status.duration - END_MARGIN_S
    ) {
      events?.onInterrupt();
    }
  });

  return {
    play: (given) => {
      events = given;
      if (isBroken) {
        events.onError();
      } else {
        player.play();
      }
    },
    release: () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};
