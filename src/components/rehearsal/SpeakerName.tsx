import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Line, Script } from '../../../core/script/script';
import { characterById, speakerNames } from '../../../core/script/selectors';
import { characterHue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';

interface Props {
  script: Script;
  line: Line;
  fontSize: number;
  isMine?: boolean;
  isCentered?: boolean;
}

const LEADING = 1.3;
/** A long name must not push its line off the stage. */
const LONG_NAME_CHARS = 20;
const LONG_NAME_SIZE = 16;

export const SpeakerName = ({ script, line, fontSize, isMine, isCentered }: Props) => {
  const { t } = useTranslation();
  if (line.isDirection) {
    return null;
  }
  const hue = isMine ? 'red' : characterHue(characterById(script, line.characterIds[0])?.color);
  const names = speakerNames(script, line).join(t('common.listSeparator')) || t('rehearsal.unassigned');
  const size = names.length > LONG_NAME_CHARS ? Math.min(fontSize, LONG_NAME_SIZE) : fontSize;
  return (
    <AppText
      numberOfLines={2}
      isUserText
      isCentered={isCentered}
      hue={hue}
      style={[styles.name, { fontSize: size, lineHeight: size * LEADING }]}
    >
      {names}
    </AppText>
  );
};

const styles = StyleSheet.create({ name: { fontWeight: '900' } });
