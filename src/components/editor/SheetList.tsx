import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Identified } from '../../../core/script/lists';
import { space } from '../../theme/tokens';

/** The list that fills a sheet. */
export const SheetList = <Item extends Identified>(props: FlatListProps<Item>) => (
  <FlatList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list} {...props} />
);

const styles = StyleSheet.create({ list: { gap: space.sm } });
