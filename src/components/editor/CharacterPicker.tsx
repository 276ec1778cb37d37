import { useTranslation } from 'react-i18next';
import type { Script } from '../../../core/script/script';
import { lineCounts } from '../../../core/script/selectors';
import { PickerSheet } from '../kit/Picker';

interface Props {
  label: string;
  script: Script;
  exceptId?: string;
  onPick: (characterId: string) => unknown;
  onClose: () => void;
}

export const CharacterPicker = ({ label, script, exceptId, onPick, onClose }: Props) => {
  const { t } = useTranslation();
  const options = script.characters
    .filter(({ id }) => id !== exceptId)
    .map(({ id, name }) => ({
      value: id,
      label: name,
      detail: t('common.lines', { count: lineCounts(script).get(id) }),
    }));
  return <PickerSheet label={label} options={options} value={null} onChange={onPick} onClose={onClose} />;
};
