import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Character, Line } from '../../../core/script/script';
import { colors, hues, radius, space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Tappable } from '../kit/Tappable';
import { PrintedLine } from './PrintedLine';

interface Props {
  characters: Character[];
  line: Line;
  mark?: 'found' | 'cutting';
  note?: string;
  onPress?: (line: Line) => unknown;
}

const Row = ({ characters, line, mark, note, onPress }: Props) => {
  const style = [styles.row, mark && styles[mark]];
  const content = (
    <>
      <PrintedLine script={{ characters }} line={line} />
      {note ? (
        <AppText hue="amber" isUserText style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Tappable testID="line" onPress={() => onPress(line)} style={style}>
      {content}
    </Tappable>
  ) : (
    <View testID="line" style={style}>
      {content}
    </View>
  );
};

export const LineRow = memo(Row);

const styles = StyleSheet.create({
  row: { justifyContent: 'center', padding: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  found: { backgroundColor: hues.amber.soft },
  cutting: { backgroundColor: hues.red.soft },
  note: { marginTop: space.xs, padding: space.sm, borderRadius: radius.small, backgroundColor: hues.amber.soft },
});
