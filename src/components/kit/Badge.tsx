import { StyleSheet, View } from 'react-native';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  label: string;
  hue?: Hue;
}

export const Badge = ({ label, hue = 'navy' }: Props) => (
  <View style={[styles.badge, { backgroundColor: hues[hue].soft, borderColor: hues[hue].edge }]}>
    <AppText variant="caption" hue={hue} isUserText style={styles.text}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  text: { fontWeight: '700' },
});
