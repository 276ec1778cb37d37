import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { Notice } from '../components/kit/Notice';
import { ProgressBar } from '../components/kit/ProgressBar';
import { Screen } from '../components/kit/Screen';
import { problemMessage } from '../i18n/problemMessage';
import type { ScreenProps } from '../navigation/routes';
import { cancelExtraction, startExtraction, useExtraction } from '../store/importing/extraction';
import { useProject } from '../store/projects';

export const ExtractingScreen = ({ navigation, route }: ScreenProps<'Extracting'>) => {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { progress, error } = useExtraction(projectId);
  const isDone = useProject(projectId)?.importing?.stage === 'review';

  useEffect(() => {
    if (isDone) {
      navigation.replace('Review', { projectId });
    } else {
      startExtraction(projectId);
    }
  }, [isDone, navigation, projectId]);

  const handleCancel = async (): Promise<void> => {
    await cancelExtraction(projectId);
    navigation.replace('CharacterEntry', { projectId });
  };

  return (
    <Screen
      isNarrow
      title={t('importing.extractingTitle')}
      onBack={handleCancel}
      footer={
        <Button
          variant="soft"
          hue="navy"
          label={error ? t('importing.backToCast') : t('common.cancel')}
          onPress={handleCancel}
        />
      }
    >
      {error ? (
        <Notice
          kind="error"
          message={problemMessage(error)}
          action={{ label: t('common.retry'), onPress: () => startExtraction(projectId) }}
        />
      ) : (
        <EmptyState
          icon="script-text-outline"
          title={t('importing.extracting')}
          message={t('importing.extractingHint')}
        >
          <ProgressBar label={t('importing.extractingTitle')} share={progress} />
        </EmptyState>
      )}
    </Screen>
  );
};
