import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRoomReadOnly } from '../../core/plans/gates';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { LapseNotice } from '../components/room/LapseNotice';
import { LiveStage } from '../components/together/LiveStage';
import { SceneChoice } from '../components/together/SceneChoice';
import { useSeat } from '../hooks/useSeat';
import type { ScreenProps } from '../navigation/routes';
import { useIsLiveConnected, useLiveScene } from '../store/live';
import { syncNow } from '../store/syncStatus';

const Together = ({ project, content }: OpenProject) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scene = useLiveScene(project.id);
  const isConnected = useIsLiveConnected();
  const isOpen = project.shared && !isRoomReadOnly(project);
  useSeat(project.id, scene);

  // A line stays up through a lost connection, as its actor may be in the middle of it.
  if (isOpen && scene && (isConnected || scene.lineId !== null)) {
    return <LiveStage project={project} content={content} scene={scene} />;
  }
  if (isOpen && isConnected) {
    return <SceneChoice project={project} content={content} />;
  }
  const alone = (
    <Button
      variant="soft"
      icon="play"
      label={t('together.alone')}
      onPress={() => navigation.navigate('Rehearsal', { projectId: project.id })}
    />
  );
  return (
    <Screen title={t('together.title')} footer={alone} isNarrow>
      <LapseNotice project={project} />
      {!project.shared && <EmptyState icon="account-group-outline" title={t('together.notShared')} />}
      {isOpen && (
        <EmptyState icon="cloud-off-outline" title={t('together.offline')} message={t('together.offlineHint')}>
          <Button icon="refresh" label={t('common.retry')} onPress={syncNow} />
        </EmptyState>
      )}
    </Screen>
  );
};

export const TogetherScreen = ({ route }: ScreenProps<'Together'>) => (
  <ProjectGate projectId={route.params.projectId}>{(open) => <Together {...open} />}</ProjectGate>
);
