import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';

const TOOLS = {
  scenes: { icon: 'format-list-bulleted', hue: 'violet' },
  cast: { icon: 'account-group-outline', hue: 'brown' },
  find: { icon: 'magnify', hue: 'navy' },
  restore: { icon: 'restore', hue: 'green' },
} as const satisfies Record<string, { icon: IconName; hue: Hue }>;

export type Tool = keyof typeof TOOLS;

interface Props {
  tools: Tool[];
  onOpen: (tool: Tool) => void;
}

/** Stays above the script, so it keeps to one row at any text size. */
export const Toolbar = ({ tools, onOpen }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {tools.map((tool) => {
        const { icon, hue } = TOOLS[tool];
        return (
          <Tappable key={tool} onPress={() => onOpen(tool)} style={[styles.tool, { backgroundColor: hues[hue].soft }]}>
            <Icon name={icon} color={hues[hue].strong} />
            <AppText variant="caption" hue={hue} isCentered numberOfLines={1} style={styles.label}>
              {t(`editor.${tool}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  tool: { flexGrow: 1, flexShrink: 1, alignItems: 'center', padding: space.xs, borderRadius: radius.small },
  label: { maxWidth: '100%', fontWeight: '700' },
});
