import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveTurn } from '../../hooks/useLiveTurn';
import { useIsLiveConnected } from '../../store/live';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';
import { Notice } from '../kit/Notice';
import { AdvanceBar } from '../rehearsal/AdvanceBar';

interface Props {
  turn: LiveTurn;
  hasSound: boolean;
  onSound: (hasSound: boolean) => unknown;
}

const Bar = ({ turn }: Pick<Props, 'turn'>) => {
  const { t } = useTranslation();
  if (turn.isHeld) {
    return (
      <AdvanceBar
        hue="green"
        icon="play"
        label={t(turn.previous ? 'rehearsal.play' : 'rehearsal.startScene')}
        onPress={() => turn.setIsHeld(false)}
      />
    );
  }
  return turn.isMine ? (
    <AdvanceBar hue="red" icon="check" label={t('rehearsal.lineDone')} onPress={turn.next} />
  ) : (
    <AdvanceBar label={t('rehearsal.nextLine')} onPress={turn.next} />
  );
};

export const LiveControls = ({ turn, hasSound, onSound }: Props) => {
  const { t } = useTranslation();
  const isConnected = useIsLiveConnected();
  const small = { isSmall: true, variant: 'soft', hue: 'navy' } as const;
  if (!isConnected) {
    return (
      <View style={styles.controls}>
        <Notice kind="warning" message={t('together.reconnecting')} />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <ButtonRow>
        <Button
          {...small}
          icon="skip-previous"
          label={t('rehearsal.previous')}
          isDisabled={!turn.previous}
          onPress={() => turn.previous?.()}
        />
        {turn.isHost ? (
          <Button
            {...small}
            icon="pause"
            label={t('rehearsal.pause')}
            isDisabled={turn.isHeld || turn.actors.length > 0}
            onPress={() => turn.setIsHeld(true)}
          />
        ) : (
          <Button
            {...small}
            icon={hasSound ? 'volume-off' : 'volume-high'}
            label={t(hasSound ? 'together.soundOff' : 'together.soundOn')}
            onPress={() => onSound(!hasSound)}
          />
        )}
      </ButtonRow>
      <View style={turn.isSettling && styles.deaf}>
        <Bar turn={turn} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.md },
  deaf: { pointerEvents: 'none' },
});
