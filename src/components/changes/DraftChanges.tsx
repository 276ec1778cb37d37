import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChanges, summariseChanges } from '../../../core/script/changeSummary';
import { keepAllEdits, keepEdit, undoneEdits } from '../../../core/script/draft/undoneEdits';
import { newId } from '../../device/ids';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import type { ProjectContent } from '../../store/types';
import { Notice } from '../kit/Notice';
import { ChangeList } from './ChangeList';

interface Props {
  content: ProjectContent;
  edits: ScriptEdits;
  header: ReactNode;
}

/** What accepting a new draft would do to the script. */
export const DraftChanges = ({ content, edits: { script: draft, edit }, header }: Props) => {
  const { t } = useTranslation();
  const current = content.script;
  const summary = useMemo(() => summariseChanges(current, draft), [current, draft]);
  const undone = useMemo(() => undoneEdits(current, draft), [current, draft]);

  const notice = (
    <>
      {!hasChanges(summary) && <Notice kind="success" message={t('changes.draftIsSame')} />}
      {undone.length > 0 && (
        <Notice
          kind="warning"
          message={t('changes.undone', { count: undone.length })}
          action={{
            label: t('changes.keepAll'),
            onPress: () => edit((present) => keepAllEdits(current, present, newId)),
          }}
        />
      )}
    </>
  );

  return (
    <ChangeList
      before={current}
      after={draft}
      summary={summary}
      content={content}
      header={header}
      notice={notice}
      undone={{ edits: undone, onKeep: (kept) => edit((present) => keepEdit(current, present, kept, newId)) }}
    />
  );
};
