import { useTranslation } from 'react-i18next';
import { MAX_TAKE_MS } from '../../../core/plans/limits';
import { meterFill } from '../../../core/rehearsal/silence';
import type { RecordingProgress } from '../../device/microphone/recorder';
import { AppText } from '../kit/AppText';
import { ProgressBar } from '../kit/ProgressBar';

const NEARLY_OVER_S = 10;

export const RecordMeter = ({ elapsedMs, levelDb }: RecordingProgress) => {
  const { t } = useTranslation();
  const secondsLeft = Math.ceil((MAX_TAKE_MS - elapsedMs) / 1000);
  return (
    <>
      <AppText role="timer" variant="cardTitle" hue={secondsLeft <= NEARLY_OVER_S ? 'red' : 'navy'} isCentered>
        {t('record.secondsLeft', { count: secondsLeft })}
      </AppText>
      <ProgressBar hue="green" label={t('record.level')} share={meterFill(levelDb)} />
    </>
  );
};
