import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TakeRecorder } from '../../hooks/useTakeRecorder';
import { colors, hues, radius, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';

const LOOKS = {
  idle: { label: 'record.start', icon: 'microphone', fill: hues.berry.strong, ink: colors.stage },
  starting: { label: 'record.starting', icon: 'microphone', fill: hues.berry.soft, ink: hues.berry.strong },
  recording: { label: 'record.stop', icon: 'stop', fill: hues.red.strong, ink: colors.stage },
  review: { label: 'record.redo', icon: 'microphone', fill: hues.berry.soft, ink: hues.berry.strong },
} as const;

/** A thumb wanders during a long speech. */
const HOLD_SLACK = 200;

/** Held, it records until it is let go. Tapped, it records until it is tapped again. */
export const RecordButton = ({ recorder: { stage, start, stop } }: { recorder: TakeRecorder }) => {
  const { t } = useTranslation();
  const press = useRef({ hasStarted: false, isHeld: false });
  const isResting = stage === 'idle' || stage === 'review';
  const { label, icon, fill, ink } = LOOKS[stage];

  const handlePressIn = (): void => {
    press.current = { hasStarted: isResting, isHeld: false };
    if (isResting) {
      void start();
    }
  };
  // Letting go to answer the question about the microphone leaves it recording, as a tap would.
  const handlePressOut = (): void => {
    if (press.current.isHeld && stage === 'recording') {
      stop();
    }
  };
  // A screen reader presses without pressing in.
  const handlePress = (): void => {
    if (press.current.hasStarted) {
      press.current.hasStarted = false;
    } else if (isResting) {
      void start();
    } else {
      stop();
    }
  };

  return (
    <Tappable
      onPressIn={handlePressIn}
      onLongPress={() => (press.current.isHeld = true)}
      onPressOut={handlePressOut}
      onPress={handlePress}
      pressRetentionOffset={HOLD_SLACK}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={28} color={ink} />
      <AppText variant="button" isCentered selectable={false} style={[styles.label, { color: ink }]}>
        {t(label)}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
