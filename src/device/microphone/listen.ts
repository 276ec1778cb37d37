import { hasFinishedSpeaking, hear, NOTHING_HEARD } from '../../../core/rehearsal/silence';
import { longestTurnMs, speakingMs } from '../../../core/rehearsal/timing';
import { attempt, type SoundOutcome } from '../sound/attempt';
import { watchLevel } from './levels';

/** Waits until the actor has spoken and fallen silent. Only the level is read; `failed` means no microphone. */
export const listenFor = (text: string, signal: AbortSignal): Promise<SoundOutcome> =>
  attempt(signal, ({ settle, deadline }) => {
    const watching = new AbortController();
    const expectedMs = speakingMs(text);
    let hearing = NOTHING_HEARD;

    const handleLevel = (levelDb: number, elapsedMs: number): void => {
      hearing = hear(hearing, levelDb, elapsedMs);
      if (hasFinishedSpeaking(hearing, expectedMs)) {
        settle('done');
      }
    };

    deadline(longestTurnMs(text), 'done');
    watchLevel(handleLevel, watching.signal).catch(() => settle('failed'));
    return () => watching.abort();
  });
