import type { LiveScene } from '../contract/live';

interface Device {
  userId: string;
  deviceId: string;
}

/** A device in the scene, with the connection that it came by and the server instance that holds that. */
export interface Seat extends Device {
  connectionId: string;
  instanceId: string;
}

export interface Place {
  sceneId: string;
  lineId: string | null;
}

export interface LiveState extends Place {
  id: string;
  step: number;
  starter: Device;
  /** In order of arrival. Empty while everyone's connection is down. */
  seats: Seat[];
}

export type LiveEvent =
  | { type: 'start'; id: string; seat: Seat; place: Place }
  | { type: 'enter'; seat: Seat }
  | { type: 'leave'; seat: Seat }
  | { type: 'cue'; seat: Seat; step: number; place: Place }
  /** Connections were lost, or their user is out of the room. */
  | { type: 'drop'; isGone: (seat: Seat) => boolean }
  /** An edit took the present line away, or with a null place its whole scene. */
  | { type: 'relocate'; place: Place | null };

const isSameDevice = (one: Device, other: Device): boolean =>
  one.userId === other.userId && one.deviceId === other.deviceId;

const isSeated = (state: LiveState, device: Device): boolean => state.seats.some((seat) => isSameDevice(seat, device));

/** A device that reconnects keeps its place in the order, and its old connection no longer speaks for it. */
const enter = (state: LiveState, seat: Seat): LiveState => ({
  ...state,
  seats: isSeated(state, seat)
    ? state.seats.map((other) => (isSameDevice(other, seat) ? seat : other))
    : [...state.seats, seat],
});

const unseat = (state: LiveState, isGone: (seat: Seat) => boolean): LiveState =>
  state.seats.some(isGone) ? { ...state, seats: state.seats.filter((seat) => !isGone(seat)) } : state;

/** Someone outside a scene under way joins it instead of cutting it off, which also settles two starts at once. */
const start = (state: LiveState | null, id: string, seat: Seat, place: Place): LiveState => {
  if (state && state.lineId !== null && state.seats.length > 0 && !isSeated(state, seat)) {
    return enter(state, seat);
  }
  const starter = { userId: seat.userId, deviceId: seat.deviceId };
  return enter({ id, ...place, step: (state?.step ?? 0) + 1, starter, seats: state?.seats ?? [] }, seat);
};

/** The last to leave ends the scene, whereas lost connections leave it waiting for them. */
const leave = (state: LiveState, seat: Seat): LiveState | null => {
  const next = unseat(state, (other) => isSameDevice(other, seat));
  return next.seats.length === 0 ? null : next;
};

const moveTo = (state: LiveState, place: Place): LiveState => ({ ...state, ...place, step: state.step + 1 });

/** Null is a room with no scene. An event that changes nothing gives the same state back. */
export const nextLiveState = (state: LiveState | null, event: LiveEvent): LiveState | null => {
  if (event.type === 'start') {
    return start(state, event.id, event.seat, event.place);
  }
  if (state === null) {
    return null;
  }
  switch (event.type) {
    case 'enter':
      return enter(state, event.seat);
    case 'leave':
      return isSeated(state, event.seat) ? leave(state, event.seat) : state;
    case 'cue':
      return event.step === state.step && isSeated(state, event.seat) ? moveTo(state, event.place) : state;
    case 'drop':
      return unseat(state, event.isGone);
    case 'relocate':
      return event.place && moveTo(state, event.place);
  }
};

export const describeLiveScene = (state: LiveState): LiveScene => ({
  id: state.id,
  sceneId: state.sceneId,
  lineId: state.lineId,
  step: state.step,
  hostDeviceId: (isSeated(state, state.starter) ? state.starter : (state.seats[0] ?? state.starter)).deviceId,
  present: state.seats.map(({ deviceId, userId }) => ({ deviceId, userId })),
});
