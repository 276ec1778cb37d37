import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Tile, type TileProps } from './Tile';

/** An action that does not apply is left out. */
export const ActionGrid = ({ actions }: { actions: (TileProps | false | undefined)[] }) => (
  <View style={styles.grid}>
    {actions.map((action) => action && <Tile key={action.label} {...action} style={styles.action} />)}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { minWidth: '22%', paddingVertical: space.sm },
});
