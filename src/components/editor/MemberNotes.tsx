import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '../../../core/script/script';
import { Notice } from '../kit/Notice';
import type { OpenProject } from '../kit/ProjectGate';
import { NoteSheet } from '../rehearsal/NoteSheet';
import { ScriptReader } from './ScriptReader';

/** A member's edits are private notes, and never change the script. */
export const MemberNotes = ({ project, content: { script, notes }, lineId }: OpenProject & { lineId?: string }) => {
  const { t } = useTranslation();
  const [line, setLine] = useState<Line>();
  const texts = useMemo(() => new Map(notes.map((note) => [note.lineId, note.text])), [notes]);
  return (
    <ScriptReader
      title={t('editor.notesTitle')}
      script={script}
      lineId={lineId}
      header={<Notice message={t('editor.notesHint')} />}
      notes={texts}
      onLine={setLine}
    >
      {line && (
        <NoteSheet
          projectId={project.id}
          line={line}
          note={notes.findLast((note) => note.lineId === line.id)}
          onClose={() => setLine(undefined)}
        />
      )}
    </ScriptReader>
  );
};
