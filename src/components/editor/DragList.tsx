import { startTransition, useEffect, useEffectEvent, useOptimistic, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type FlatList, type ViewStyle } from 'react-native';
import { Gesture, GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import type { Place } from '../../../core/script/lineEdits';
import { positionOf } from '../../../core/script/lists';
import type { Line, Script } from '../../../core/script/script';
import { linesOfScene } from '../../../core/script/selectors';
import { colors, hues, sizes, space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { runHandler, Tappable } from '../kit/Tappable';
import { PrintedLine } from './PrintedLine';

interface Props {
  script: Script;
  picked: Line;
  onPick: (lineId: string) => void;
  onMove: (lineId: string, place: Place) => Promise<unknown>;
}

interface RowProps extends Pick<Props, 'script' | 'onPick'> {
  line: Line;
  isPicked: boolean;
}

/** The list starts near the picked line, as it can't jump far into rows that it has not measured. */
const LINES_ABOVE = 3;
const EARLIER_LINES = 8;

/** Keeps a browser from scrolling under a finger that drags. Phones ignore it. */
const NO_BROWSER_PAN = { touchAction: 'none' } as ViewStyle;

/** The library's own gesture would keep a browser from scrolling the list by touch at all. */
const scrollFriendlyPan = (): PanGesture => {
  const pan = Gesture.Pan();
  pan.config.touchAction = 'pan-y';
  return pan;
};

const DragRow = ({ script, line, isPicked, onPick }: RowProps) => {
  const drag = useReorderableDrag();
  return (
    <View style={[styles.row, isPicked && styles.picked]}>
      <Tappable role="radio" aria-checked={isPicked} onPress={() => onPick(line.id)} style={styles.words}>
        <PrintedLine isAlwaysLabelled script={script} line={line} numberOfLines={1} />
      </Tappable>
      <Pressable aria-hidden tabIndex={-1} testID="handle" onPressIn={drag} style={[styles.handle, NO_BROWSER_PAN]}>
        <Icon name="drag-horizontal-variant" color={colors.muted} />
      </Pressable>
    </View>
  );
};

export const DragList = ({ script, picked, onPick, onMove }: Props) => {
  const { t } = useTranslation();
  const list = useRef<FlatList<Line>>(null);
  const [pan] = useState(scrollFriendlyPan);
  // A dropped line stays where it was dropped while the move is being stored.
  const [lines, showLines] = useOptimistic(linesOfScene(script, picked.sceneId));
  const position = positionOf(lines, picked.id);
  const [first, setFirst] = useState(Math.max(0, position - LINES_ABOVE));
  if (position < first) {
    setFirst(Math.max(0, position - LINES_ABOVE));
  }

  const handleReorder = ({ from, to }: ReorderableListReorderEvent): void =>
    startTransition(async () => {
      const reordered = reorderItems(lines, first + from, first + to);
      const place = { sceneId: picked.sceneId, afterLineId: reordered[first + to - 1]?.id ?? null };
      showLines(reordered);
      await runHandler(() => onMove(lines[first + from].id, place));
    });

  // Only a move of the picked line changes its order, and the list then follows it.
  const follow = useEffectEvent(() => list.current?.scrollToIndex({ index: position - first, viewPosition: 0.5 }));
  useEffect(() => follow(), [picked.order]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      {first > 0 && (
        <Button
          variant="link"
          label={t('editor.earlierLines')}
          onPress={() => setFirst(Math.max(0, first - EARLIER_LINES))}
        />
      )}
      <ReorderableList
        key={first}
        ref={list}
        data={lines.slice(first)}
        keyExtractor={(line) => line.id}
        renderItem={({ item }) => (
          <DragRow script={script} line={item} isPicked={item.id === picked.id} onPick={onPick} />
        )}
        panGesture={pan}
        onReorder={handleReorder}
        onScrollToIndexFailed={() => {}}
        windowSize={5}
      />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.stage },
  picked: { backgroundColor: hues.green.soft },
  words: { flex: 1, padding: space.sm },
  handle: { width: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
