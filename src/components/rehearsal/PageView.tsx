import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { isSpoken } from '../../../core/rehearsal/playback';
import { spanAt, type SceneSpan } from '../../../core/rehearsal/runningOrder';
import type { Line } from '../../../core/script/script';
import { isMyLine } from '../../../core/script/selectors';
import { useTextScale } from '../../hooks/useStageOptions';
import { PageRow } from './PageRow';
import { hidingOf, type StageProps } from './stageProps';

interface Props extends StageProps {
  onRecord: (line: Line) => void;
}

const TEXT_SIZE = 18;

const lineKey = ({ id }: Line): string => id;

/** A row in view has been measured, which spares the several passes that finding a distant one takes. */
const scrollToRow = (list: FlashListRef<Line>, index: number): void => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = index >= startIndex - 1 && index <= endIndex ? list.getLayout(index) : undefined;
  if (layout) {
    list.scrollToOffset({ offset: layout.y, animated: false });
  } else {
    void list.scrollToIndex({ index, animated: false });
  }
};

const ScenePage = ({ playback, send, content, takeOf, onRecord, span }: Props & { span: SceneSpan }) => {
  const { script, myCharacterIds, mode } = playback.staging;
  const { start, end } = span;
  const fontSize = TEXT_SIZE * useTextScale();
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useMemo(() => script.lines.slice(start, end), [script, start, end]);
  const current = playback.index - start;
  // The line before stays in view, as it is the cue.
  const top = Math.max(0, current - 1);
  const [firstTop] = useState(top);
  const followed = useRef(top);

  useEffect(() => {
    if (list.current && followed.current !== top) {
      followed.current = top;
      scrollToRow(list.current, top);
    }
  }, [top]);

  const renderItem = ({ item: line, index }: { item: Line; index: number }) => {
    const isMine = isMyLine(script, line, myCharacterIds) && isSpoken(line);
    const isCurrent = index === current && playback.phase !== 'title';
    return (
      <PageRow
        {...{ script, content, fontSize, isMine, isCurrent, send, onRecord }}
        index={start + index}
        isHidden={isMine && mode === 'cue' && !isCurrent}
        hiding={isCurrent ? hidingOf(playback, send) : undefined}
        take={isCurrent && playback.phase !== 'myTurn' ? takeOf(line) : undefined}
      />
    );
  };

  return (
    <FlashList
      ref={list}
      data={lines}
      renderItem={renderItem}
      keyExtractor={lineKey}
      initialScrollIndex={firstTop || undefined}
    />
  );
};

/** The whole scene, with my lines marked and the current one followed. */
export const PageView = (props: Props) => {
  const span = spanAt(props.playback.staging.spans, props.playback.index);
  return <ScenePage key={span.scene.id} {...props} span={span} />;
};
