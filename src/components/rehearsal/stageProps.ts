import type { Playback } from '../../../core/rehearsal/playbackState';
import type { LinePlayer } from '../../hooks/useLinePlayer';
import type { Send } from '../../hooks/usePlayback';
import type { ProjectContent } from '../../store/types';
import type { Hiding } from './HiddenLine';

/** What the card and the page both show. */
export interface StageProps {
  playback: Playback;
  send: Send;
  content: ProjectContent;
  takeOf: LinePlayer['takeOf'];
}

export const hidingOf = ({ reveal }: Playback, send: Send): Hiding | undefined =>
  reveal === 'shown'
    ? undefined
    : { hasHint: reveal === 'hint', onHint: () => send({ type: 'hint' }), onReveal: () => send({ type: 'reveal' }) };
