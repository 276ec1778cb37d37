import { useTranslation } from 'react-i18next';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { Stage } from '../components/rehearsal/Stage';
import type { ScreenProps } from '../navigation/routes';

export const RehearsalScreen = ({ navigation, route }: ScreenProps<'Rehearsal'>) => {
  const { t } = useTranslation();
  const { projectId, sceneId } = route.params;

  const renderEmpty = ({ project: { role } }: OpenProject) => (
    <Screen title={t('rehearsal.title')}>
      <EmptyState
        icon="script-text-outline"
        title={t('rehearsal.empty')}
        message={t(role === 'owner' ? 'rehearsal.emptyOwnerHint' : 'rehearsal.emptyMemberHint')}
      >
        {role === 'owner' && (
          <Button
            hue="brown"
            icon="pencil-outline"
            label={t('rehearsal.edit')}
            onPress={() => navigation.replace('Editor', { projectId })}
          />
        )}
      </EmptyState>
    </Screen>
  );

  return (
    <ProjectGate projectId={projectId}>
      {(open) =>
        open.content.script.lines.length > 0 ? <Stage key={sceneId} {...open} sceneId={sceneId} /> : renderEmpty(open)
      }
    </ProjectGate>
  );
};
