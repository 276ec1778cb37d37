import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Line, Script } from '../../../core/script/script';
import { useTextScale } from '../../hooks/useStageOptions';
import { hues, sizes } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { HiddenLine, type Hiding } from './HiddenLine';
import { LineText } from './LineText';
import { SpeakerName } from './SpeakerName';
import { StageCard } from './StageCard';

interface Props {
  script: Script;
  line: Line;
  /** Turns the card red. */
  isMyTurn?: boolean;
  /** A few words under the line, such as "Your turn". */
  prompt?: string;
  hiding?: Hiding;
  /** Notes and badges. */
  children?: ReactNode;
}

const NAME_SIZE = 22;
const LINE_SIZE = 26;
const LONG_LINE_SIZE = 20;
const LONG_LINE_CHARS = 140;
/** Centred text is hard to follow for more than a few rows. */
const MONOLOGUE_CHARS = 400;
const WIDE_SCALE = 1.25;

export const LineCard = ({ script, line, isMyTurn, prompt, hiding, children }: Props) => {
  const scale = useTextScale() * (useWindowDimensions().width > sizes.column ? WIDE_SCALE : 1);
  const fontSize = scale * (line.isDirection || line.text.length > LONG_LINE_CHARS ? LONG_LINE_SIZE : LINE_SIZE);
  return (
    <StageCard isMyTurn={isMyTurn} testID="current-line">
      <SpeakerName script={script} line={line} fontSize={NAME_SIZE} isMine={isMyTurn} isCentered />
      {hiding ? (
        <HiddenLine {...hiding} line={line} fontSize={fontSize} />
      ) : (
        <LineText
          line={line}
          fontSize={fontSize}
          isCentered={line.text.length < MONOLOGUE_CHARS}
          style={isMyTurn && styles.mine}
        />
      )}
      {prompt ? (
        <AppText role="status" variant="label" hue={isMyTurn ? 'red' : 'navy'} isCentered>
          {prompt}
        </AppText>
      ) : null}
      {children}
    </StageCard>
  );
};

const styles = StyleSheet.create({ mine: { color: hues.red.strong, fontWeight: '500' } });
