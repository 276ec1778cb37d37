import { useTranslation } from 'react-i18next';
import { endOfScene } from '../../../core/script/lineEdits';
import { addScene } from '../../../core/script/sceneEdits';
import { lineById, sceneById } from '../../../core/script/selectors';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AddLineSheet } from './AddLineSheet';
import { CastSheet } from './CastSheet';
import { FindSheet } from './FindSheet';
import { LineSheet } from './LineSheet';
import { NewSceneSheet } from './NewSceneSheet';
import { RestoreSheet } from './RestoreSheet';
import { ScenePicker } from './ScenePicker';
import { SceneSheet } from './SceneSheet';
import { SplitSheet } from './SplitSheet';
import type { Tool } from './Toolbar';

export type OpenTool = { kind: Tool | 'addScene' } | { kind: 'line' | 'split' | 'scene' | 'addLine'; id: string };

interface Props {
  tool: OpenTool;
  edits: ScriptEdits;
  /** Closes the sheet and scrolls the script to a scene or a line. */
  onShow: (id: string) => void;
  onCutFrom: (lineId: string) => void;
  onClose: () => void;
}

/** The sheet of whichever tool is open. */
export const ToolSheet = ({ tool, edits, onShow, onCutFrom, onClose }: Props) => {
  const { t } = useTranslation();
  const { script, edit } = edits;
  switch (tool.kind) {
    case 'line': {
      const line = lineById(script, tool.id);
      return line && <LineSheet edits={edits} line={line} onCutFrom={onCutFrom} onClose={onClose} />;
    }
    case 'split': {
      const line = lineById(script, tool.id);
      return line && <SplitSheet edits={edits} line={line} onSplit={onClose} onClose={onClose} />;
    }
    case 'scene': {
      const scene = sceneById(script, tool.id);
      return scene && <SceneSheet edits={edits} scene={scene} onShow={onShow} onClose={onClose} />;
    }
    case 'addLine':
      return <AddLineSheet edits={edits} place={endOfScene(script, tool.id)} onClose={onClose} />;
    case 'addScene':
      return (
        <NewSceneSheet
          script={script}
          onAdd={(scene) => edit((present) => addScene(present, scene))}
          onClose={onClose}
        />
      );
    case 'scenes':
      return <ScenePicker label={t('editor.goToScene')} script={script} onPick={onShow} onClose={onClose} />;
    case 'cast':
      return <CastSheet edits={edits} onClose={onClose} />;
    case 'find':
      return <FindSheet script={script} onShow={onShow} onClose={onClose} />;
    case 'restore':
      return <RestoreSheet edits={edits} onShow={onShow} onClose={onClose} />;
  }
};
