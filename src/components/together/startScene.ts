import type { Script } from '../../../core/script/script';
import { linesOfScene } from '../../../core/script/selectors';
import { sendLive } from '../../store/live';

/** The scene must have lines. */
export const startScene = (projectId: string, script: Script, sceneId: string): void =>
  void sendLive({ type: 'start', projectId, sceneId, lineId: linesOfScene(script, sceneId)[0].id });
