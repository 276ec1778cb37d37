import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChanges, summariseChanges } from '../../core/script/changeSummary';
import { takeStatus } from '../../core/script/takeStatus';
import { ChangeList } from '../components/changes/ChangeList';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { Notice } from '../components/kit/Notice';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { runHandler } from '../components/kit/Tappable';
import type { ScreenProps } from '../navigation/routes';
import { markChangesSeen } from '../store/scripts';

const ChangeSummary = ({ project: { id: projectId }, content }: OpenProject) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { script, seenScript, takes } = content;
  // Held on to, so that the list doesn't empty while the screen slides away.
  const [before] = useState(seenScript ?? script);
  const summary = useMemo(() => summariseChanges(before, script), [before, script]);
  const lineIds = useMemo(() => {
    const stale = takes.filter((take) => take.isMine && takeStatus(script, take) === 'stale');
    const staleIds = new Set(stale.map((take) => take.lineId));
    return script.lines.filter((line) => staleIds.has(line.id)).map((line) => line.id);
  }, [script, takes]);

  // The changes count as seen only once the user leaves: a reload or a crash shows them again.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void runHandler(() => markChangesSeen(projectId))),
    [navigation, projectId],
  );

  const notice = lineIds.length > 0 && (
    <Notice
      kind="warning"
      message={t('changes.myStaleTakes', { count: lineIds.length })}
      action={{ label: t('changes.recordAgain'), onPress: () => navigation.navigate('Record', { projectId, lineIds }) }}
    />
  );

  return (
    <Screen
      title={t('changes.title')}
      isScrolling={!hasChanges(summary)}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {hasChanges(summary) ? (
        <ChangeList before={before} after={script} summary={summary} content={content} notice={notice} />
      ) : (
        <EmptyState icon="check-circle-outline" title={t('changes.none')} message={t('changes.noneHint')} />
      )}
    </Screen>
  );
};

export const ChangeSummaryScreen = ({ route }: ScreenProps<'ChangeSummary'>) => (
  <ProjectGate projectId={route.params.projectId}>{(open) => <ChangeSummary {...open} />}</ProjectGate>
);
