import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { canDownloadTakes } from '../../core/plans/gates';
import { groupBy } from '../../core/script/lists';
import type { Line, Script } from '../../core/script/script';
import { lineById } from '../../core/script/selectors';
import type { Project, ProjectContent, Take } from '../store/types';
import { useNow } from './useNow';
import { useTakePlayer } from './useTakePlayer';

export interface RecordedLine {
  line: Line;
  takes: Take[];
}

/** What every list of takes needs. */
export interface Recordings {
  project: Project;
  content: ProjectContent;
  /** The lines that have takes, in playing order. */
  recordedLines: RecordedLine[];
  detached: Take[];
  canDownload: boolean;
  player: ReturnType<typeof useTakePlayer>;
  authorOf: (take: Take) => string;
}

const sortOut = (script: Script, takes: Take[]): Pick<Recordings, 'recordedLines' | 'detached'> => {
  const byLine = groupBy(takes, (take) => take.lineId);
  return {
    recordedLines: script.lines
      .map((line) => ({ line, takes: byLine.get(line.id) ?? [] }))
      .filter((entry) => entry.takes.length > 0),
    detached: takes.filter((take) => !lineById(script, take.lineId)),
  };
};

export const useRecordings = (project: Project, content: ProjectContent): Recordings => {
  const { t } = useTranslation();
  const { script, takes, members } = content;
  const player = useTakePlayer(project.id);
  const canDownload = canDownloadTakes(project, useNow());
  const sorted = useMemo(() => sortOut(script, takes), [script, takes]);
  const authorOf = (take: Take): string =>
    take.isMine
      ? t('room.you')
      : (members.find((member) => member.userId === take.userId)?.displayName ?? t('recordings.formerMember'));
  return { project, content, ...sorted, canDownload, player, authorOf };
};
