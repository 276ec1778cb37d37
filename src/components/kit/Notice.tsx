import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { PressHandler } from './Tappable';

const KINDS = {
  info: { hue: 'navy', icon: 'information-outline' },
  success: { hue: 'green', icon: 'check-circle-outline' },
  warning: { hue: 'amber', icon: 'alert-outline' },
  error: { hue: 'red', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { hue: Hue; icon: IconName }>;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  /** What to do about it. */
  action?: { label: string; onPress: PressHandler };
  children?: ReactNode;
}

export const Notice = ({ message, kind = 'info', action, children }: Props) => {
  const { hue, icon } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: hues[hue].soft, borderColor: hues[hue].edge }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={hues[hue].strong} />
        <AppText hue={hue} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button isSmall hue={hue} label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.button, borderWidth: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
