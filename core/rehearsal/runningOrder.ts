import type { Scene, Script } from '../script/script';
import { isMyLine } from '../script/selectors';

/** A scene's lines are `script.lines` from `start` up to, but not including, `end`. */
export interface SceneSpan {
  scene: Scene;
  start: number;
  end: number;
}

export type SceneScope = 'all' | 'mine' | 'chosen';

/** The scenes that have lines, in playing order. */
export const sceneSpans = (script: Script): SceneSpan[] => {
  const spans: SceneSpan[] = [];
  let end = 0;
  for (const scene of script.scenes) {
    const start = end;
    while (script.lines[end]?.sceneId === scene.id) {
      end += 1;
    }
    if (end > start) {
      spans.push({ scene, start, end });
    }
  }
  return spans;
};

export const spanAt = (spans: SceneSpan[], index: number): SceneSpan =>
  spans.find((span) => index < span.end) ?? spans[spans.length - 1];

/** The scenes to play. A scope that leaves none stands for the whole play. */
export const plannedSpans = (
  script: Script,
  spans: SceneSpan[],
  plan: { scope: SceneScope; chosenSceneIds: string[]; myCharacterIds: string[] },
): SceneSpan[] => {
  const chosenIds = new Set(plan.chosenSceneIds);
  const isPlanned: Record<SceneScope, (span: SceneSpan) => boolean> = {
    all: () => true,
    mine: ({ start, end }) =>
      script.lines.slice(start, end).some((line) => isMyLine(script, line, plan.myCharacterIds)),
    chosen: ({ scene }) => chosenIds.has(scene.id),
  };
  const planned = spans.filter(isPlanned[plan.scope]);
  return planned.length > 0 ? planned : spans;
};
