import { AudioModule } from 'expo-audio';
import { levelOf } from '../../../core/rehearsal/silence';
import { enterRecordingMode, leaveRecordingMode } from '../sound/session';

export type LevelListener = (levelDb: number, elapsedMs: number) => void;

const SAMPLE_RATE = 48_000;

/** Reports how loud the room is until the signal is aborted. A stream, unlike a recorder, writes no file. */
export const watchLevel = async (onLevel: LevelListener, signal: AbortSignal): Promise<void> => {
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    onLevel(levelOf(samples), (1000 * samples.length) / channels / sampleRate);
  });
  const starting = enterRecordingMode().then(() => (signal.aborted ? undefined : stream.start()));

  // The stream changes the audio session as it starts and stops, so playback has to wait for both.
  const close = async (): Promise<void> => {
    await starting.catch(() => undefined);
    subscription.remove();
    stream.stop();
    stream.release();
  };
  signal.addEventListener('abort', () => void leaveRecordingMode(close()));
  await starting;
};
