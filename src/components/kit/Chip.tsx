import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type PressHandler } from './Tappable';

interface Props {
  label: string;
  onPress: PressHandler;
  /** A second, smaller row. */
  detail?: string;
  /** Makes it a checkbox, or with `role` a radio button. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  hue?: Hue;
  isDisabled?: boolean;
}

const ICON_SIZE = 18;

export const Chip = ({
  label,
  onPress,
  detail,
  isSelected,
  role = 'checkbox',
  icon,
  hue = 'blue',
  isDisabled,
}: Props) => {
  const shownHue = isSelected ? 'green' : hue;
  const shownIcon = isSelected ? 'check' : icon;
  const { strong, soft, edge } = hues[shownHue];
  return (
    <Tappable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.chip, { backgroundColor: soft, borderColor: edge }]}
    >
      {shownIcon && <Icon name={shownIcon} size={ICON_SIZE} color={strong} />}
      <View style={styles.words}>
        <AppText variant="label" hue={shownHue} isCentered isUserText>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" isCentered>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
};

export const ChipRow = ({ children }: { children: ReactNode }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
