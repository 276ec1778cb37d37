import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isSpoken } from '../../../core/rehearsal/playback';
import { spanAt } from '../../../core/rehearsal/runningOrder';
import type { Line } from '../../../core/script/script';
import { linesOfScene } from '../../../core/script/selectors';
import { useStayAwake } from '../../device/presence';
import { useLinePlayer } from '../../hooks/useLinePlayer';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { usePlayback, useStaging } from '../../hooks/usePlayback';
import { useRememberedPlace } from '../../hooks/useRememberedPlace';
import { useStageKeys } from '../../hooks/useStageKeys';
import { useStageOptions } from '../../hooks/useStageOptions';
import { useStageRoles } from '../../hooks/useStageRoles';
import { space } from '../../theme/tokens';
import type { OpenProject } from '../kit/ProjectGate';
import { Screen } from '../kit/Screen';
import { CardView } from './CardView';
import { DownloadNotice } from './DownloadNotice';
import { LineProgress } from './LineProgress';
import { PageView } from './PageView';
import { RoleOffer } from './RoleOffer';
import { SoundNotice } from './SoundNotice';
import { StageControls } from './StageControls';
import { StageHeader, type SheetName } from './StageHeader';
import { StageSheets } from './StageSheets';

/** A rehearsal of a script that has lines. */
export const Stage = ({ project, content, sceneId }: OpenProject & { sceneId?: string }) => {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [options, changeOptions] = useStageOptions(project.id);
  const roles = useStageRoles(project.id, content.myCharacterIds, options.isListening, changeOptions);
  const player = useLinePlayer(project, content, options.usesTakes);
  const [playback, send] = usePlayback({
    staging: useStaging(content.script, roles.ids, options),
    player,
    from: { sceneId, lineId: project.place?.lineId },
    isCovered: sheet !== null,
  });
  const { staging, index, phase, isPlaying } = playback;
  const { scene, start, end } = spanAt(staging.spans, index);
  const line = staging.script.lines[index];
  const isOnLine = phase !== 'title' && phase !== 'ended';

  useStayAwake();
  useRememberedPlace(project.id, playback);
  useStageKeys(send, phase === 'myTurn');

  const handleRecord = useCallback(
    ({ id }: Line) => navigation.navigate('Record', { projectId: project.id, lineIds: [id] }),
    [navigation, project.id],
  );
  // The same function from line to line, so that the controls are not drawn again for each.
  const handleRecordCurrent = useLatestCallback(() => handleRecord(line));
  const shown = { playback, send, content, takeOf: player.takeOf };
  const controls = (
    <StageControls
      {...{ phase, isPlaying, send }}
      hasRole={roles.ids.length > 0}
      canRecord={isOnLine && line.characterIds.length > 0 && isSpoken(line)}
      onOpen={setSheet}
      onRecord={handleRecordCurrent}
    />
  );

  return (
    <Screen frame="rim" isScrolling={false} footer={controls}>
      <StageHeader
        sceneTitle={scene.title}
        staging={staging}
        view={options.view}
        onChange={changeOptions}
        onOpen={setSheet}
      />
      <LineProgress number={(phase === 'ended' ? end - 1 : index) - start + 1} total={end - start} />
      <ScrollView style={styles.notices} contentContainerStyle={styles.stack}>
        <SoundNotice trouble={player.trouble} />
        <DownloadNotice project={project} shortlist={player.shortlist} lines={linesOfScene(staging.script, scene.id)} />
        {roles.isUndecided && <RoleOffer script={staging.script} roles={roles} onOpen={setSheet} />}
      </ScrollView>
      {options.view === 'page' && phase !== 'ended' ? (
        <PageView {...shown} onRecord={handleRecord} />
      ) : (
        <CardView {...shown} />
      )}
      {sheet && (
        <StageSheets
          {...{ project, content, playback, send, roles, options }}
          name={sheet}
          onChange={changeOptions}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // However much there is to say, the line keeps most of the stage.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '32%' },
  stack: { gap: space.sm },
});
