import { expect, it } from 'vitest';
import { describeLiveScene, type LiveEvent, type LiveState, nextLiveState, type Seat } from './liveScene';

const seatOf = (name: string, connectionId = name): Seat => ({
  userId: name,
  deviceId: `${name}'s phone`,
  connectionId,
  instanceId: 'one',
});
const [ada, ben, cy] = ['ada', 'ben', 'cy'].map((name) => seatOf(name));

const at = (lineId: string | null) => ({ sceneId: 'scene', lineId });
const start = (seat: Seat, lineId = 'first'): LiveEvent => ({
  type: 'start',
  id: `from ${lineId}`,
  seat,
  place: at(lineId),
});
const enter = (seat: Seat): LiveEvent => ({ type: 'enter', seat });
const leave = (seat: Seat): LiveEvent => ({ type: 'leave', seat });
const cue = (seat: Seat, step: number, lineId: string | null): LiveEvent => ({
  type: 'cue',
  seat,
  step,
  place: at(lineId),
});
const drop = ({ connectionId }: Seat): LiveEvent => ({
  type: 'drop',
  isGone: (seat) => seat.connectionId === connectionId,
});

const after = (...events: LiveEvent[]) => {
  const state = events.reduce<LiveState | null>(nextLiveState, null);
  const scene = state && describeLiveScene(state);
  return scene && { ...scene, present: scene.present.map(({ userId }) => userId) };
};

it('moves one line for two cues from one step', () => {
  expect(after(start(ada), enter(ben), cue(ada, 1, 'second'), cue(ben, 1, 'third'))).toMatchObject({
    lineId: 'second',
    step: 2,
  });
});

it('takes no cue from someone who is not in the scene, nor one left over from the scene before', () => {
  expect(after(start(ada), cue(ben, 1, 'second'))?.lineId).toBe('first');
  expect(after(start(ada), enter(ben), start(ada, 'other'), cue(ben, 1, 'second'))?.lineId).toBe('other');
});

it('makes one scene of two starts at once', () => {
  expect(after(start(ada), start(ben, 'other'))).toMatchObject({
    lineId: 'first',
    present: ['ada', 'ben'],
    hostDeviceId: ada.deviceId,
  });
});

it('takes those present along when a new scene starts', () => {
  expect(after(start(ada), enter(ben), start(ben, 'other'))).toMatchObject({
    id: 'from other',
    present: ['ada', 'ben'],
    hostDeviceId: ben.deviceId,
  });
  expect(after(start(ada), cue(ada, 1, null), start(cy, 'other'))).toMatchObject({
    lineId: 'other',
    present: ['ada', 'cy'],
  });
});

it('hands the absent roles to the one longest present, and back to the starter', () => {
  const events = [start(ada), enter(cy), enter(ben), leave(ada)];
  expect(after(...events)?.hostDeviceId).toBe(cy.deviceId);
  expect(after(...events, enter(ada))?.hostDeviceId).toBe(ada.deviceId);
});

it('keeps a device that reconnected before its old connection was found dead', () => {
  expect(after(start(ada), enter(ben), enter(seatOf('ada', 'anew')), drop(ada))?.present).toEqual(['ada', 'ben']);
});

it("does not let one user act for another's device", () => {
  expect(after(start(ada), leave({ ...ben, deviceId: ada.deviceId }))?.present).toEqual(['ada']);
});

it('ends when the last one leaves, but waits when the last one drops out', () => {
  expect(after(start(ada), enter(ben), leave(ada), leave(ben), enter(cy))).toBeNull();
  expect(after(start(ada), cue(ada, 1, 'second'), drop(ada), enter(ben))).toMatchObject({
    lineId: 'second',
    hostDeviceId: ben.deviceId,
  });
});
