import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Line } from '../../../core/script/script';
import { sentencesOf, splitLine, wordsOfSentence, type Piece } from '../../../core/script/splitLine';
import { textDirection } from '../../../core/text/textDirection';
import { newId } from '../../device/ids';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Chip, ChipRow } from '../kit/Chip';
import { DirectionView } from '../kit/DirectionView';
import { Sheet } from '../kit/Sheet';
import { Tappable } from '../kit/Tappable';
import { openingWords } from './PrintedLine';

interface Props {
  edits: ScriptEdits;
  line: Line;
  onSplit: () => void;
  onClose: () => void;
}

/** Offers the places between sentences, and on request those between the words of one. */
export const SplitSheet = ({ edits: { edit }, line, onSplit, onClose }: Props) => {
  const { t } = useTranslation();
  const sentences = sentencesOf(line.text);
  const [openStart, setOpenStart] = useState(sentences.length === 1 ? 0 : null);

  const split = ({ start }: Piece): Promise<void> =>
    edit((present) => splitLine(present, line.id, start, newId())).then(onSplit);

  const renderSentence = (sentence: Piece): ReactElement =>
    sentence.start === openStart ? (
      <DirectionView direction={textDirection(line.text) ?? undefined}>
        <ChipRow>
          {wordsOfSentence(sentence).map((word) => (
            <Chip
              key={word.start}
              hue="brown"
              label={word.text}
              isDisabled={word.start === 0}
              onPress={() => split(word)}
            />
          ))}
        </ChipRow>
      </DirectionView>
    ) : (
      <Tappable onPress={() => setOpenStart(sentence.start)} style={styles.sentence}>
        <AppText variant="reading" isUserText>
          {sentence.text}
        </AppText>
      </Tappable>
    );

  return (
    <Sheet title={t('editor.splitTitle')} onClose={onClose}>
      <AppText variant="hint" isCentered>
        {openStart === null ? t('editor.splitHint') : t('editor.splitWordHint')}
      </AppText>
      {sentences.map((sentence, index) => (
        <Fragment key={sentence.start}>
          {index > 0 && (
            <Button
              isSmall
              variant="soft"
              hue="brown"
              icon="call-split"
              label={t('editor.splitHere')}
              accessibilityLabel={t('editor.splitBefore', { words: openingWords(sentence.text) })}
              onPress={() => split(sentence)}
            />
          )}
          {renderSentence(sentence)}
        </Fragment>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({ sentence: { justifyContent: 'center' } });
