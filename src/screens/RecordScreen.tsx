import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineById } from '../../core/script/selectors';
import { EmptyState } from '../components/kit/EmptyState';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { LineRecorder } from '../components/recording/LineRecorder';
import type { ScreenProps } from '../navigation/routes';

export const RecordScreen = ({ navigation, route }: ScreenProps<'Record'>) => {
  const { t } = useTranslation();
  const { projectId, lineIds } = route.params;
  const [doneIds, setDoneIds] = useState<string[]>([]);

  const renderRecorder = (open: OpenProject) => {
    const lines = lineIds
      .flatMap((id) => lineById(open.content.script, id) ?? [])
      .filter((line) => line.characterIds.length > 0);
    const index = lines.findIndex(({ id }) => !doneIds.includes(id));
    if (index < 0) {
      return (
        <Screen title={t('record.title')}>
          <EmptyState icon="microphone-off" title={t('record.gone')} message={t('record.goneHint')} />
        </Screen>
      );
    }
    const line = lines[index];
    const handleDone = (): void => (index + 1 < lines.length ? setDoneIds([...doneIds, line.id]) : navigation.goBack());
    return (
      <LineRecorder
        key={line.id}
        {...open}
        line={line}
        position={{ number: index + 1, total: lines.length }}
        onDone={handleDone}
      />
    );
  };

  return <ProjectGate projectId={projectId}>{renderRecorder}</ProjectGate>;
};
