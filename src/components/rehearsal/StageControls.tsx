import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Phase } from '../../../core/rehearsal/playbackState';
import type { Send } from '../../hooks/usePlayback';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { AdvanceBar } from './AdvanceBar';

interface ControlProps {
  icon: IconName;
  label: string;
  hue?: Hue;
  isMain?: boolean;
  /** Without one the control is disabled. */
  onPress?: () => void;
}

const Control = ({ icon, label, hue = 'navy', isMain, onPress }: ControlProps) => (
  <Tappable disabled={!onPress} onPress={() => onPress?.()} style={[styles.control, isMain && styles.main]}>
    <Icon name={icon} size={26} color={hues[hue].strong} />
    <AppText variant="caption" hue={hue} isCentered numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Tappable>
);

const NEXT_LINE = { label: 'rehearsal.nextLine', icon: 'skip-next', hue: 'blue' } as const;

const BARS = {
  title: { label: 'rehearsal.startScene', icon: 'skip-next', hue: 'violet' },
  direction: NEXT_LINE,
  line: NEXT_LINE,
  echo: NEXT_LINE,
  myTurn: { label: 'rehearsal.lineDone', icon: 'check', hue: 'red' },
  ended: { label: 'rehearsal.restart', icon: 'restart', hue: 'green' },
} as const;

interface Props {
  phase: Phase;
  isPlaying: boolean;
  hasRole: boolean;
  send: Send;
  canRecord: boolean;
  onOpen: (sheet: 'note') => void;
  onRecord: () => void;
}

const Controls = ({ phase, isPlaying, hasRole, canRecord, send, onOpen, onRecord }: Props) => {
  const { t } = useTranslation();
  const bar = BARS[phase];
  const playOrPause = isPlaying ? 'pause' : 'play';
  return (
    <View style={styles.controls}>
      <View style={[styles.row, styles.part]}>
        <Control
          icon="note-edit-outline"
          hue="amber"
          label={t('rehearsal.note')}
          onPress={phase === 'title' || phase === 'ended' ? undefined : () => onOpen('note')}
        />
        <Control icon="skip-previous" label={t('rehearsal.previous')} onPress={() => send({ type: 'previous' })} />
        <Control
          isMain
          hue="blue"
          icon={playOrPause}
          label={t(`rehearsal.${playOrPause}`)}
          onPress={() => send({ type: 'togglePlay' })}
        />
        <Control
          icon="skip-forward"
          label={t('rehearsal.nextCue')}
          onPress={hasRole && phase !== 'ended' ? () => send({ type: 'nextCue' }) : undefined}
        />
        <Control
          icon="microphone-outline"
          hue="berry"
          label={t('rehearsal.record')}
          onPress={canRecord ? onRecord : undefined}
        />
      </View>
      <View style={styles.part}>
        <AdvanceBar
          {...bar}
          label={t(bar.label)}
          onPress={() => send({ type: phase === 'ended' ? 'restart' : 'next' })}
        />
      </View>
    </View>
  );
};

export const StageControls = memo(Controls);

const styles = StyleSheet.create({
  // Side by side where there is room, which leaves a low window more of the line.
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  row: { flexDirection: 'row' },
  control: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  main: { backgroundColor: hues.blue.soft },
});
