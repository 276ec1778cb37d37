import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { castSpeaker, type SpeakerChoice } from '../../../core/script/characterEdits';
import type { Script, Wording } from '../../../core/script/script';
import { newId } from '../../device/ids';
import type { FieldProps } from '../kit/Field';
import { FormField } from '../kit/FormField';
import { SpeakerChips } from './SpeakerChips';

export interface LineValues {
  text: string;
  speaker: SpeakerChoice;
}

interface Props extends Pick<FieldProps, 'autoFocus' | 'onSelectionChange'> {
  script: Script;
  control: Control<LineValues>;
  nearLineId: string | null;
}

/** The script with any newly typed character, and the wording that the form comes to. */
export const wordingOf = (script: Script, { text, speaker: choice }: LineValues): [Script, Wording] => {
  const [withCast, speaker] = castSpeaker(script, choice, newId);
  return [withCast, { ...speaker, text: text.trim() }];
};

export const LineFields = ({ script, control, nearLineId, ...textProps }: Props) => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'speaker' }).field;
  return (
    <>
      <SpeakerChips script={script} nearLineId={nearLineId} value={value} onChange={onChange} />
      <FormField
        {...textProps}
        multiline
        control={control}
        name="text"
        label={t('editor.text')}
        hint={value.isDirection ? undefined : t('editor.textHint')}
        rules={{ validate: (text) => String(text).trim() !== '' || t('editor.textMissing') }}
      />
    </>
  );
};
