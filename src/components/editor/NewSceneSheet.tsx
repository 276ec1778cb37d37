import { useTranslation } from 'react-i18next';
import { positionOf } from '../../../core/script/lists';
import type { NewScene } from '../../../core/script/sceneEdits';
import type { Script } from '../../../core/script/script';
import { newId } from '../../device/ids';
import { NameSheet } from './NameSheet';

interface Props {
  script: Script;
  /** Without one, the scene goes at the end. */
  afterSceneId?: string;
  onAdd: (scene: NewScene) => Promise<unknown>;
  onClose: () => void;
}

export const NewSceneSheet = ({ script: { scenes }, afterSceneId, onAdd, onClose }: Props) => {
  const { t } = useTranslation();
  const scenesBefore = afterSceneId ? positionOf(scenes, afterSceneId) + 1 : scenes.length;
  return (
    <NameSheet
      isNew
      kind="scene"
      title={t('editor.addScene')}
      name={t('common.sceneNumber', { number: scenesBefore + 1 })}
      onName={(title) => onAdd({ id: newId(), title })}
      onClose={onClose}
    />
  );
};
