import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Playback } from '../../../core/rehearsal/playbackState';
import { spanAt, type SceneSpan } from '../../../core/rehearsal/runningOrder';
import { isMyLine } from '../../../core/script/selectors';
import type { ChangeOptions, StageOptions } from '../../hooks/useStageOptions';
import { hues, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';

import { Chip, ChipRow } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { Tappable } from '../kit/Tappable';

interface Props {
  playback: Playback;
  options: StageOptions;
  onChange: ChangeOptions;
  onJump: (sceneId: string) => void;
  onClose: () => void;
}

const SCOPES = ['all', 'mine', 'chosen'] as const;

export const ScenesSheet = ({ playback, options, onChange, onJump, onClose }: Props) => {
  const { t } = useTranslation();
  const { script, spans, myCharacterIds } = playback.staging;
  const { scope, chosenSceneIds } = options;
  const current = spanAt(spans, playback.index);

  const renderScene = ({ item: span }: { item: SceneSpan }) => {
    const { id, title } = span.scene;
    const myCount = script.lines
      .slice(span.start, span.end)
      .filter((line) => isMyLine(script, line, myCharacterIds)).length;
    const lines = t('common.lines', { count: span.end - span.start });
    const isChosen = chosenSceneIds.includes(id);
    const toggled = isChosen ? chosenSceneIds.filter((other) => other !== id) : [...chosenSceneIds, id];
    return (
      <View style={styles.scene}>
        {scope === 'chosen' && (
          <Tappable
            role="checkbox"
            aria-checked={isChosen}
            aria-label={t('rehearsal.includeScene', { title })}
            onPress={() => onChange({ chosenSceneIds: toggled })}
            style={styles.tick}
          >
            <Icon
              name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={hues[isChosen ? 'green' : 'navy'].strong}
            />
          </Tappable>
        )}
        <View style={styles.fill}>
          <ListRow
            title={title}
            detail={myCount > 0 ? t('projects.myLines', { lines, count: myCount }) : lines}
            icon={span === current ? 'play' : undefined}
            hue="violet"
            onPress={() => onJump(id)}
          />
        </View>
      </View>
    );
  };

  const header = (
    <View style={styles.list}>
      <ChipRow>
        {SCOPES.map((value) => (
          <Chip
            key={value}
            role="radio"
            hue="violet"
            label={t(`rehearsal.scope.${value}`)}
            isSelected={value === scope}
            isDisabled={value === 'mine' && myCharacterIds.length === 0}
            onPress={() => onChange({ scope: value })}
          />
        ))}
      </ChipRow>
      <AppText variant="hint" isCentered>
        {t(`rehearsal.scopeHint.${scope}`)}
      </AppText>
    </View>
  );

  return (
    <Sheet title={t('rehearsal.scenes')} onClose={onClose} isScrolling={false}>
      <FlatList
        data={spans}
        renderItem={renderScene}
        keyExtractor={({ scene }) => scene.id}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.sm },
  scene: { flexDirection: 'row' },
  tick: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});
