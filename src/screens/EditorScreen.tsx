import { useTranslation } from 'react-i18next';
import { isRoomReadOnly } from '../../core/plans/gates';
import { MemberNotes } from '../components/editor/MemberNotes';
import { OwnerEditor } from '../components/editor/OwnerEditor';
import { ScriptReader } from '../components/editor/ScriptReader';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { LapseNotice } from '../components/room/LapseNotice';
import { IMPORT_ROUTES } from '../navigation/importRoute';
import type { ScreenProps } from '../navigation/routes';

export const EditorScreen = ({ navigation, route }: ScreenProps<'Editor'>) => {
  const { t } = useTranslation();
  const { projectId, lineId } = route.params;

  const renderEditor = (open: OpenProject) => {
    const { project, content } = open;
    const { importing } = project;
    if (project.role === 'member') {
      return <MemberNotes {...open} lineId={lineId} />;
    }
    if (isRoomReadOnly(project)) {
      return (
        <ScriptReader
          title={t('editor.editTitle')}
          script={content.script}
          header={<LapseNotice project={project} />}
        />
      );
    }
    // The draft has the working copy, or soon will.
    if (importing) {
      return (
        <Screen title={t('editor.editTitle')}>
          <EmptyState
            icon="file-document-outline"
            title={t('editor.draftWaiting')}
            message={t('editor.draftWaitingHint')}
          >
            <Button
              label={t('editor.goToDraft')}
              onPress={() => navigation.replace(IMPORT_ROUTES[importing.stage], { projectId })}
            />
          </EmptyState>
        </Screen>
      );
    }
    return <OwnerEditor {...open} lineId={lineId} />;
  };

  return <ProjectGate projectId={projectId}>{renderEditor}</ProjectGate>;
};
