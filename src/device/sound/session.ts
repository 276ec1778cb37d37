import { setAudioModeAsync } from 'expo-audio';

let lastChange: Promise<unknown> | null = null;

/** Changes run in order, so that the last one asked for is the one in force. */
const setMode = (allowsRecording: boolean, after?: Promise<unknown>): Promise<unknown> => {
  // iOS resets whatever is left out, so the whole mode is given each time.
  const mode = {
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  } as const;
  // A refusal, as during a call, shows itself when the sound or the recording then fails.
  lastChange = Promise.allSettled([lastChange, after])
    .then(() => setAudioModeAsync(mode))
    .catch(() => undefined);
  return lastChange;
};

export const enterRecordingMode = (): Promise<unknown> => setMode(true);

export const leaveRecordingMode = (after?: Promise<unknown>): Promise<unknown> => setMode(false, after);

/** Resolves once sound can be heard, with the phone on silent or straight after recording. */
export const soundIsReady = (): Promise<unknown> => lastChange ?? setMode(false);
