import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { castSpeaker, type SpeakerChoice } from '../../../core/script/characterEdits';
import type { Script, Wording } from '../../../core/script/script';
import { newId } from '../../device/ids';
import { FormField } from '../kit/FormField';
import { SpeakerChips } from './SpeakerChips';

export interface LineValues {
  text: string;
  speaker: SpeakerChoice;
}

interface Props {
  control: Control<LineValues>;
}

/** A phone's field grows with its text by itself; a browser's has to be told. */
const GROWING = { minHeight: 72, maxHeight: 260, fieldSizing: 'content' } as TextStyle;

/** The script with any newly typed character, and the wording that the form comes to. */
export const wordingOf = (script: Script, { text, speaker: choice }: LineValues): [Script, Wording] => {
  const [withCast, speaker] = castSpeaker(script, choice, newId);
  return [withCast, { ...speaker, text: text.trim() }];
};

export const SpeakerField = ({ control, ...rest }: Props & { script: Script; nearLineId: string | null }) => {
  const { value, onChange } = useController({ control, name: 'speaker' }).field;
  return <SpeakerChips {...rest} value={value} onChange={onChange} />;
};

export const TextField = ({ control, hint }: Props & { hint?: string }) => {
  const { t } = useTranslation();
  return (
    <FormField
      multiline
      control={control}
      name="text"
      label={t('editor.text')}
      hint={hint}
      rules={{ validate: (text) => String(text).trim() !== '' || t('editor.textMissing') }}
      style={GROWING}
    />
  );
};
