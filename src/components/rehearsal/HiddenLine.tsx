import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { firstLetters } from '../../../core/rehearsal/firstLetters';
import type { Line } from '../../../core/script/script';
import { colors, hues, radius, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Tappable } from '../kit/Tappable';
import { LineText } from './LineText';

export interface Hiding {
  hasHint: boolean;
  onHint: () => void;
  onReveal: () => void;
}

interface Props extends Hiding {
  line: Line;
  fontSize: number;
}

/** My line in cue mode: nothing, then its first letters, until a tap shows it. */
export const HiddenLine = ({ line, fontSize, hasHint, onHint, onReveal }: Props) => {
  const { t } = useTranslation();
  return (
    <>
      <Tappable onPress={onReveal} style={styles.cover}>
        {hasHint && <LineText line={line} fontSize={fontSize} isCentered mask={firstLetters} style={styles.letters} />}
        <AppText variant="label" hue="red" isCentered>
          {t('rehearsal.showLine')}
        </AppText>
      </Tappable>
      {!hasHint && (
        <Button
          variant="link"
          isSmall
          hue="red"
          icon="lightbulb-on-outline"
          label={t('rehearsal.hint')}
          onPress={onHint}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  cover: {
    minHeight: 88,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: hues.red.strong,
    backgroundColor: colors.stage,
  },
  letters: { color: hues.red.strong },
});
