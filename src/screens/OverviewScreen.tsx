import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Scene } from '../../core/script/script';
import { isMyLine, linesOfScene } from '../../core/script/selectors';
import { AppText } from '../components/kit/AppText';
import { Badge } from '../components/kit/Badge';
import { Button } from '../components/kit/Button';
import { ChipRow } from '../components/kit/Chip';
import { IconButton } from '../components/kit/IconButton';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { Screen } from '../components/kit/Screen';
import { CastSummary } from '../components/overview/CastSummary';
import { OverviewNotices } from '../components/overview/OverviewNotices';
import { ProjectActions } from '../components/overview/ProjectActions';
import { ProjectSettingsSheet } from '../components/overview/ProjectSettingsSheet';
import { listOf } from '../i18n/listOf';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme/tokens';

const Overview = ({ project, content }: OpenProject) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSettingUp, setIsSettingUp] = useState(false);
  const { id: projectId, myRoleNames } = project;
  const { script, seenScript, myCharacterIds } = content;
  const hasLines = script.lines.length > 0;

  // Changes open by themselves only as the project does; later ones get a notice, and interrupt nobody.
  const opensChanges = useRef(seenScript !== null);
  useFocusEffect(
    useCallback(() => {
      if (opensChanges.current) {
        opensChanges.current = false;
        navigation.navigate('ChangeSummary', { projectId });
      }
    }, [navigation, projectId]),
  );

  const renderScene = ({ item: scene }: { item: Scene }) => {
    const sceneLines = linesOfScene(script, scene.id);
    const lines = t('common.lines', { count: sceneLines.length });
    const count = sceneLines.filter((line) => isMyLine(script, line, myCharacterIds)).length;
    return (
      <ListRow
        icon="play"
        hue={count > 0 ? 'green' : 'violet'}
        title={scene.title}
        detail={count > 0 ? t('projects.myLines', { lines, count }) : lines}
        trailing={null}
        onPress={() => navigation.navigate('Rehearsal', { projectId, sceneId: scene.id })}
      />
    );
  };

  const sharing = project.isOnAccount ? t('projects.private') : t('projects.onDevice');
  const header = (
    <View style={styles.header}>
      <ChipRow>
        <Badge hue="violet" label={t('common.scenes', { count: script.scenes.length })} />
        <Badge hue="brown" label={t('common.characters', { count: script.characters.length })} />
        <Badge hue="blue" label={t('common.lines', { count: script.lines.length })} />
        <Badge hue={project.shared ? 'green' : 'navy'} label={project.shared ? t('projects.shared') : sharing} />
      </ChipRow>
      <OverviewNotices project={project} content={content} />
      {!hasLines && <Notice message={t('projects.noLines')} />}
      <ListRow
        icon="account-outline"
        title={t('projects.role')}
        detail={listOf(myRoleNames) || t('projects.chooseRole')}
        onPress={() => navigation.navigate('RolePicker', { projectId })}
      />
      <ProjectActions project={project} />
      {script.characters.length > 0 && <CastSummary script={script} />}
      <AppText variant="section" isCentered>
        {t('projects.scenes')}
      </AppText>
    </View>
  );

  return (
    <Screen
      title={project.title}
      isScrolling={false}
      onBack={() => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true })}
      action={<IconButton icon="cog-outline" label={t('projects.settings')} onPress={() => setIsSettingUp(true)} />}
      footer={
        <Button
          icon="play"
          label={t('projects.rehearse')}
          isDisabled={!hasLines}
          onPress={() => navigation.navigate('Rehearsal', { projectId })}
        />
      }
    >
      <FlatList
        data={script.scenes}
        renderItem={renderScene}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      {isSettingUp && <ProjectSettingsSheet project={project} onClose={() => setIsSettingUp(false)} />}
    </Screen>
  );
};

export const OverviewScreen = ({ route }: ScreenProps<'Overview'>) => (
  <ProjectGate projectId={route.params.projectId}>{(open) => <Overview {...open} />}</ProjectGate>
);

const styles = StyleSheet.create({
  header: { gap: space.md },
  list: { gap: space.sm, paddingBottom: space.lg },
});
