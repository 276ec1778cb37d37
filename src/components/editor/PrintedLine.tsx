import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Script, Wording } from '../../../core/script/script';
import { characterById, isUnassigned, speakerNames } from '../../../core/script/selectors';
import { textDirection } from '../../../core/text/textDirection';
import { characterHue, typography } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { LineText } from '../rehearsal/LineText';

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

/** A line as a script prints it. The speaker stands on the side where the text begins. */
export const PrintedLine = ({ script, line, numberOfLines, isAlwaysLabelled, children }: Props) => {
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
      {children ?? <LineText line={line} fontSize={typography.reading.fontSize} numberOfLines={numberOfLines} />}
    </>
  );
};
