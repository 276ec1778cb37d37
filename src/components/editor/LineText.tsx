import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import type { Script, Wording } from '../../../core/script/script';
import { characterById, isUnassigned, speakerNames } from '../../../core/script/selectors';
import { textParts } from '../../../core/script/spokenText';
import { textDirection } from '../../../core/text/textDirection';
import { characterHue, colors } from '../../theme/tokens';
import { AppText } from '../kit/AppText';

interface Props {
  script: Pick<Script, 'characters'>;
  line: Wording;
  numberOfLines?: number;
  /** Names a stage direction too, where every line must have a first row. */
  isAlwaysLabelled?: boolean;
  /** Shown in place of the plain text. */
  children?: ReactNode;
}

const OPENING_CHARS = 40;

/** Enough of a text to tell one button from the next, for a screen reader. */
export const openingWords = (text: string): string =>
  [...text.slice(0, 2 * OPENING_CHARS)].slice(0, OPENING_CHARS).join('').trim();

const speakerLabel = (script: Props['script'], line: Wording, t: TFunction): string => {
  if (line.isDirection) {
    return t('editor.direction');
  }
  if (isUnassigned(line)) {
    return line.label ? t('editor.unassignedLabel', { label: line.label }) : t('editor.unassigned');
  }
  return speakerNames(script, line).join(t('common.listSeparator'));
};

const withDirectionsSet = (text: string): ReactNode[] =>
  textParts(text).map((part, index) =>
    part.isDirection ? (
      <Text key={index} style={styles.direction}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );

/** A line as a script prints it. The speaker stands on the side where the text begins. */
export const LineText = ({ script, line, numberOfLines, isAlwaysLabelled, children }: Props) => {
  const { t } = useTranslation();
  const direction = textDirection(line.text) ?? undefined;
  const hue = isUnassigned(line) ? 'red' : characterHue(characterById(script, line.characterIds[0])?.color);
  return (
    <>
      {(!line.isDirection || isAlwaysLabelled) && (
        <AppText variant="label" hue={hue} direction={direction} numberOfLines={numberOfLines}>
          {speakerLabel(script, line, t)}
        </AppText>
      )}
      <AppText
        variant="reading"
        direction={direction}
        numberOfLines={numberOfLines}
        style={line.isDirection && styles.direction}
      >
        {children ?? withDirectionsSet(line.text)}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ direction: { fontStyle: 'italic', color: colors.muted } });
