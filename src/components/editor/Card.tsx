import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Hue } from '../../theme/tokens';
import { Panel } from '../kit/Panel';

interface Props {
  hue?: Hue;
  testID?: string;
  children: ReactNode;
}

/** A panel as a row of a long list, which has no gaps of its own. */
export const Card = ({ hue, testID, children }: Props) => (
  <View testID={testID} style={styles.spacing}>
    <Panel hue={hue} style={styles.card}>
      {children}
    </Panel>
  </View>
);

const styles = StyleSheet.create({
  spacing: { paddingTop: space.sm },
  card: { gap: space.sm, padding: space.md },
});
