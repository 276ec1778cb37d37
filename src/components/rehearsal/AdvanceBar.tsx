import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  /** Red on my turn. */
  hue?: Hue;
  isSoft?: boolean;
}

/** The one control that a thumb finds without looking. */
export const AdvanceBar = ({ label, icon = 'skip-next', hue = 'blue', isSoft, ...rest }: Props) => {
  const { strong, soft } = hues[hue];
  const color = isSoft ? strong : colors.stage;
  return (
    <Tappable {...rest} style={[styles.bar, { backgroundColor: isSoft ? soft : strong }]}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="button" isCentered selectable={false} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
});
