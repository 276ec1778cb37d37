import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { canDownloadTakes } from '../../core/plans/gates';
import { groupBy } from '../../core/script/lists';
import type { Line, Script } from '../../core/script/script';
import { lineById } from '../../core/script/selectors';
import { takeStatus, type TakeStatus } from '../../core/script/takeStatus';
import type { Project, ProjectContent, Take } from '../store/types';
import { useNow } from './useNow';

export interface RecordedLine {
  line: Line;
  takes: Take[];
}

/** Flat, so that a finished download draws only its own row again. */
export interface TakeProps {
  projectId: string;
  take: Take;
  status: TakeStatus;
  author: string;
  canDownload: boolean;
}

/** What every list of takes needs. */
export interface Recordings {
  project: Project;
  content: ProjectContent;
  /** The lines that have takes, in playing order. */
  recordedLines: RecordedLine[];
  detached: Take[];
  canDownload: boolean;
  propsOf: (take: Take) => TakeProps;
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

  const canDownload = canDownloadTakes(project, useNow());
  const sorted = useMemo(() => sortOut(script, takes), [script, takes]);
  const authorOf = (take: Take): string =>
    take.isMine
      ? t('room.you')
      : (members.find((member) => member.userId === take.userId)?.displayName ?? t('recordings.formerMember'));
  const propsOf = (take: Take): TakeProps => ({
    projectId: project.id,
    take,
    status: takeStatus(script, take),
    author: authorOf(take),
    canDownload,
  });
  return { project, content, ...sorted, canDownload, authorOf, propsOf };
};
