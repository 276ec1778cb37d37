import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Tile, type TileProps } from './Tile';

const TOOLS = {
  scenes: { icon: 'format-list-bulleted', hue: 'violet' },
  cast: { icon: 'account-group-outline', hue: 'brown' },
  find: { icon: 'magnify', hue: 'navy' },
  restore: { icon: 'restore', hue: 'green' },
} as const satisfies Record<string, Partial<TileProps>>;

export type Tool = keyof typeof TOOLS;

interface Props {
  tools: Tool[];
  onOpen: (tool: Tool) => void;
}

export const Toolbar = ({ tools, onOpen }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {tools.map((tool) => (
        <Tile key={tool} {...TOOLS[tool]} label={t(`editor.${tool}`)} onPress={() => onOpen(tool)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
