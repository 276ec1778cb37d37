import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import { isSpoken } from '../../../core/rehearsal/playback';
import { spanAt } from '../../../core/rehearsal/runningOrder';
import { CUE_CHARS } from '../../../core/rehearsal/splitSpeech';
import type { Line } from '../../../core/script/script';
import { isMyLine, linesOfScene } from '../../../core/script/selectors';
import { useTextScale } from '../../hooks/useStageOptions';
import { PageRow } from './PageRow';
import { hidingOf, type StageProps } from './stageProps';

interface Props extends StageProps {
  onRecord: (line: Line) => void;
}

const TEXT_SIZE = 18;
/** The page follows the current line itself. */
const FREE_SCROLLING = { disabled: true };

const lineKey = ({ id }: Line): string => id;

/** A row in view has been measured, which spares the several passes that finding a distant one takes. */
const scrollToRow = (list: FlashListRef<Line>, index: number): void => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const isKnown = index === 0 || (index >= startIndex - 1 && index <= endIndex);
  if (isKnown) {
    list.scrollToOffset({ offset: list.getLayout(index)?.y ?? 0, animated: false });
  } else {
    void list.scrollToIndex({ index, animated: false });
  }
};

/** The whole scene, with my lines marked and the current one followed. */
export const PageView = ({ playback, send, content, takeOf, onRecord }: Props) => {
  const { script, spans, myCharacterIds, mode } = playback.staging;
  const { scene, start } = spanAt(spans, playback.index);
  const fontSize = TEXT_SIZE * useTextScale();
  const list = useRef<FlashListRef<Line>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const current = playback.index - start;
  const lines = linesOfScene(script, scene.id);
  // The line before stays in view as the cue, unless it is long enough to push the current one out.
  const top = current > 0 && lines[current - 1].text.length <= CUE_CHARS ? current - 1 : current;
  const [firstTop] = useState(top);

  useLayoutEffect(() => {
    if (isLoaded && list.current) {
      scrollToRow(list.current, top);
    }
  }, [isLoaded, scene.id, current, top]);

  const renderItem = ({ item: line, index }: { item: Line; index: number }) => {
    const isMine = isMyLine(script, line, myCharacterIds) && isSpoken(line);
    const isCurrent = index === current && playback.phase !== 'title';
    return (
      <PageRow
        {...{ script, content, line, fontSize, isMine, isCurrent, send, onRecord }}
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
      maintainVisibleContentPosition={FREE_SCROLLING}
      onLoad={() => setIsLoaded(true)}
    />
  );
};
