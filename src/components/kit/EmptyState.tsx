import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, message, children }: Props) => (
  <View style={styles.state}>
    <View style={styles.words}>
      <Icon name={icon} size={44} color={colors.gold} />
      <AppText variant="section" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="hint" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: { gap: space.md, paddingVertical: space.md },
  words: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
});
