import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spanAt } from '../../../core/rehearsal/runningOrder';
import { space } from '../../theme/tokens';
import { CueLine } from './CueLine';
import { LineCard } from './LineCard';
import { LineExtras } from './LineExtras';
import { hidingOf, type StageProps } from './stageProps';
import { TitleCard } from './TitleCard';

const TURN_PROMPTS = {
  off: 'rehearsal.myTurn',
  pause: 'rehearsal.myTurnPause',
  listen: 'rehearsal.myTurnListen',
} as const;

const Card = ({ playback, send, content, takeOf }: StageProps) => {
  const { t } = useTranslation();
  const { staging, index, phase, isPlaying } = playback;
  const { script, spans } = staging;
  const line = script.lines[index];

  if (phase === 'ended') {
    return <TitleCard title={t('rehearsal.ended')} detail={t('rehearsal.endedHint')} />;
  }
  if (phase === 'title') {
    const span = spanAt(spans, index);
    return <TitleCard title={span.scene.title} detail={t('common.lines', { count: span.end - span.start })} />;
  }
  const isMyTurn = phase === 'myTurn';
  const prompt = isMyTurn ? t(TURN_PROMPTS[isPlaying ? staging.handsFree : 'off']) : undefined;
  return (
    <>
      {(isMyTurn || phase === 'echo') && <CueLine script={script} line={line} />}
      <LineCard
        script={script}
        line={line}
        isMyTurn={isMyTurn}
        prompt={phase === 'echo' ? t('rehearsal.echo') : prompt}
        hiding={hidingOf(playback, send)}
      >
        <LineExtras content={content} line={line} take={isMyTurn ? undefined : takeOf(line)} />
      </LineCard>
    </>
  );
};

/** One line at a time, large enough to read from across a table. */
export const CardView = (props: StageProps) => {
  const scroller = useRef<ScrollView>(null);
  const { index } = props.playback;
  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [index]);
  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.stage}>
      <Card {...props} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingBottom: space.md },
});
