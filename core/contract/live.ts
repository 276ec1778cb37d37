import { z } from 'zod';
import { idSchema } from '../script/script';

/** A scene that a room is rehearsing together. */
export interface LiveScene {
  id: string;
  sceneId: string;
  /** Null once the scene has been played to its end. */
  lineId: string | null;
  /** Grows with every cue, so that two cues from one step move one line. */
  step: number;
  /** Plays the absent roles: the starter's device, or after it the one longest present. */
  hostDeviceId: string;
  present: { deviceId: string; userId: string }[];
}

const inRoom = z.object({ projectId: idSchema });

/** What the app sends on the `/live` socket. `hello` comes first, which keeps the token out of the address. */
export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200), deviceId: idSchema }),
  z.object({ type: z.literal('ping') }),
  inRoom.extend({ type: z.literal('start'), sceneId: idSchema, lineId: idSchema }),
  inRoom.extend({ type: z.literal('enter') }),
  inRoom.extend({ type: z.literal('leave') }),
  inRoom.extend({ type: z.literal('cue'), step: z.number().int(), lineId: idSchema.nullable() }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** After `ready`, a `scene` message follows for each scene that is running in one of the user's rooms. */
export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'changed'; projectId: string }
  /** The plan, or which projects the user is in, has changed. */
  | { type: 'accountChanged' }
  | { type: 'scene'; projectId: string; scene: LiveScene | null };

/** The socket's close code for a token that is not, or no longer, valid. */
export const CLOSE_UNAUTHORIZED = 4401;
