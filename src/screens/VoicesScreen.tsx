import { useTranslation } from 'react-i18next';
import { ProjectGate } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { VoiceList } from '../components/voices/VoiceList';
import type { ScreenProps } from '../navigation/routes';

export const VoicesScreen = ({ route }: ScreenProps<'Voices'>) => {
  const { t } = useTranslation();
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(open) => (
        <Screen title={t('voices.title')} isScrolling={false} isNarrow>
          <VoiceList {...open} />
        </Screen>
      )}
    </ProjectGate>
  );
};
