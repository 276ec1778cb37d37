import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { chooseTake, shortlistTakes, type Shortlist } from '../../core/rehearsal/chooseTake';
import type { Performer } from '../../core/rehearsal/conductor';
import { turnMs } from '../../core/rehearsal/timing';
import { utteranceOf } from '../../core/rehearsal/utterance';
import type { Line } from '../../core/script/script';
import { spokenText } from '../../core/script/spokenText';
import { listenFor } from '../device/microphone/listen';
import { wait, type SoundOutcome } from '../device/sound/attempt';
import { refreshVoices } from '../device/sound/deviceVoices';
import { playLine, preloadAudio, type AudioSource, type SoundTrouble } from '../device/sound/player';
import type { Project, ProjectContent, Take } from '../store/types';
import { takeAudio } from './takeAudio';

export type Trouble = SoundTrouble | 'microphone';

export interface LinePlayer {
  /** Keeps its identity, and always uses the latest takes and voices. */
  perform: Performer;
  shortlist: Shortlist<Take>;
  takeOf: (line: Line) => Take | undefined;
  /** Readies the line that comes next. */
  preload: (line: Line | undefined) => void;
  trouble: Trouble | null;
}

/** Plays a project's lines: from a take where there is one, else in the character's voice. */
export const useLinePlayer = (project: Project, content: ProjectContent, usesTakes = true): LinePlayer => {
  const { script, takes, heardUserIds, voices } = content;
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const shortlist = useMemo(
    () => shortlistTakes(script, usesTakes ? takes : [], heardUserIds),
    [script, takes, heardUserIds, usesTakes],
  );

  const audioOf = useCallback(
    (line: Line): AudioSource | null => {
      const take = chooseTake(shortlist, line);
      return take ? takeAudio(project.id, take) : null;
    },
    [project.id, shortlist],
  );
  const soundOf = (line: Line): Parameters<typeof playLine>[0] => ({
    audio: audioOf(line),
    utterance: utteranceOf(script, line, voices, project.scriptLanguage),
  });
  const latestSoundOf = useRef(soundOf);
  useLayoutEffect(() => {
    latestSoundOf.current = soundOf;
  });

  useEffect(() => {
    void refreshVoices();
    return () => preloadAudio(null);
  }, []);

  const perform = useCallback<Performer>(async (task, signal) => {
    const listen = async (text: string): Promise<SoundOutcome> => {
      const outcome = await listenFor(text, signal);
      if (outcome !== 'failed') {
        return outcome;
      }
      setTrouble('microphone');
      return wait(turnMs(text), signal);
    };
    const run = (): Promise<SoundOutcome> => {
      switch (task.type) {
        case 'wait':
          return wait(task.ms, signal);
        case 'listen':
          return listen(spokenText(task.line.text));
        case 'say':
          return playLine(latestSoundOf.current(task.line), signal, setTrouble);
      }
    };
    return (await run()) === 'interrupted' ? 'interrupted' : 'done';
  }, []);

  const takeOf = useCallback((line: Line) => chooseTake(shortlist, line), [shortlist]);
  const preload = useCallback((line: Line | undefined) => preloadAudio(line ? audioOf(line) : null), [audioOf]);
  return { perform, shortlist, takeOf, preload, trouble };
};
