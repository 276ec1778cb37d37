import { useTranslation } from 'react-i18next';
import { cutLines } from '../../../core/script/passages';
import type { Line } from '../../../core/script/script';
import { newId } from '../../device/ids';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';
import { showToast } from '../kit/toast';

interface Props {
  edits: ScriptEdits;
  lines: Line[];
  onEnd: () => void;
}

/** Takes the footer's place while a passage is being marked. */
export const CutBar = ({ edits: { edit }, lines, onEnd }: Props) => {
  const { t } = useTranslation();
  const handleCut = async (): Promise<void> => {
    await edit((present) => cutLines(present, lines, newId()));
    onEnd();
    showToast(t('editor.removed'));
  };
  return (
    <>
      <AppText isCentered aria-live="polite">
        {t('editor.cutHint')}
      </AppText>
      <ButtonRow>
        <Button variant="soft" hue="navy" label={t('common.cancel')} onPress={onEnd} />
        <Button hue="red" icon="content-cut" label={t('editor.cut', { count: lines.length })} onPress={handleCut} />
      </ButtonRow>
    </>
  );
};
