import { useTranslation } from 'react-i18next';
import type { Script } from '../../../core/script/script';
import { linesOfScene } from '../../../core/script/selectors';
import { PickerSheet } from '../kit/Picker';

interface Props {
  label: string;
  script: Script;
  sceneId?: string;
  onPick: (sceneId: string) => unknown;
  onClose: () => void;
}

export const ScenePicker = ({ label, script, sceneId, onPick, onClose }: Props) => {
  const { t } = useTranslation();
  const options = script.scenes.map(({ id, title }) => ({
    value: id,
    label: title,
    detail: t('common.lines', { count: linesOfScene(script, id).length }),
  }));
  return <PickerSheet label={label} options={options} value={sceneId ?? null} onChange={onPick} onClose={onClose} />;
};
