import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { closingWords } from '../../../core/rehearsal/splitSpeech';
import type { Line, Script } from '../../../core/script/script';
import { cueBefore } from '../../../core/script/selectors';
import { useTextScale } from '../../hooks/useStageOptions';
import { space, typography } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { LineText } from './LineText';
import { SpeakerName } from './SpeakerName';

interface Props {
  script: Script;
  /** The line whose cue is shown. */
  line: Line;
}

export const CueLine = ({ script, line }: Props) => {
  const { t } = useTranslation();
  const scale = useTextScale();
  const cue = cueBefore(script, line);
  if (!cue) {
    return null;
  }
  return (
    <View testID="cue" style={styles.cue}>
      <AppText variant="caption" isCentered>
        {t('rehearsal.cue')}
      </AppText>
      <SpeakerName script={script} line={cue} fontSize={typography.label.fontSize} isCentered />
      <LineText
        line={{ text: closingWords(cue.text), isDirection: false }}
        fontSize={scale * typography.reading.fontSize}
        isCentered
      />
    </View>
  );
};

const styles = StyleSheet.create({ cue: { paddingHorizontal: space.lg } });
