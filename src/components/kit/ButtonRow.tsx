import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

interface Props {
  /** At most two to a row. */
  isGrid?: boolean;
  children: ReactNode;
}

/** Buttons share a row while their labels fit, and stack when the words are long or the text is large. */
export const ButtonRow = ({ isGrid, children }: Props) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={[styles.cell, isGrid && styles.half]}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  half: { minWidth: '48%' },
});
