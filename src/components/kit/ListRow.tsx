import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type PressHandler } from './Tappable';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  onPress?: PressHandler;
  /** Takes the arrow's place. In a row that can be pressed, it must not be a control itself. */
  trailing?: ReactNode;
}

export const ListRow = ({ title, detail, icon, hue = 'navy', onPress, trailing, ...rest }: Props) => {
  const content = (
    <>
      {icon && <Icon name={icon} color={hues[hue].strong} />}
      <View style={styles.words}>
        <AppText variant="button" isUserText>
          {title}
        </AppText>
        {detail ? <AppText variant="hint">{detail}</AppText> : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color={colors.muted} /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, styles.wrapping]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.stage,
  },
  // A wide button goes under the words instead of squeezing them.
  wrapping: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', alignItems: 'flex-start' },
});
