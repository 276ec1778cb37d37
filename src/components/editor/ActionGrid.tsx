import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Tile, type TileProps } from './Tile';

const TILE_WIDTH_PX = 100;

/** An action that does not apply is left out. */
export const ActionGrid = ({ actions }: { actions: (TileProps | false | undefined)[] }) => {
  const flexBasis = TILE_WIDTH_PX * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {actions.map(
        (action) => action && <Tile key={action.label} {...action} style={[styles.action, { flexBasis }]} />,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { paddingVertical: space.sm },
});
