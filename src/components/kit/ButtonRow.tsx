import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Buttons share a row while their labels fit, and stack when the words are long or the text is large. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
