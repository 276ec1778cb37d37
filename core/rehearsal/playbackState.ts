import type { Line, Script } from '../script/script';
import type { SceneSpan } from './runningOrder';

export type RehearsalMode = 'readAlong' | 'cue' | 'full';

/** What ends my turn besides a tap: nothing, a pause that fits the line, or my falling silent. */
export type HandsFree = 'off' | 'pause' | 'listen';

/** What is being rehearsed, and how. The script has at least one line. */
export interface Staging {
  script: Script;
  spans: SceneSpan[];
  planned: SceneSpan[];
  myCharacterIds: string[];
  mode: RehearsalMode;
  handsFree: HandsFree;
  isLooping: boolean;
  /** Plays my line after my attempt at it. */
  hasEcho: boolean;
}

export type Phase = 'title' | 'direction' | 'line' | 'myTurn' | 'echo' | 'ended';

export type Reveal = 'hidden' | 'hint' | 'shown';

/** An effect, as data. At most one is under way, and only the present one may move playback on. */
export type Task = { type: 'wait'; ms: number } | { type: 'say'; line: Line } | { type: 'listen'; line: Line };

/** `interrupted`: something outside the app, such as a call, took the sound away. */
export type TaskOutcome = 'done' | 'interrupted';

export interface Playback {
  staging: Staging;
  /** Into the script's lines. A title card stands at its scene's first line. */
  index: number;
  phase: Phase;
  reveal: Reveal;
  isPlaying: boolean;
  /** Out of sight: nothing sounds, and the line starts again on return. */
  isAway: boolean;
  task: Task | null;
}

export type PlaybackEvent =
  | { type: 'togglePlay' | 'next' | 'previous' | 'nextCue' | 'hint' | 'reveal' | 'restart' }
  | { type: 'goToLine'; index: number }
  | { type: 'goToScene'; sceneId: string }
  | { type: 'away'; isAway: boolean }
  | { type: 'restage'; staging: Staging }
  | { type: 'finished'; task: Task; outcome: TaskOutcome };
