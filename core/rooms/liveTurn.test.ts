import { describe, expect, it } from 'vitest';
import type { LiveScene } from '../contract/live';
import type { Member } from '../contract/projects';
import { idOf, lineOf, scriptOf } from '../script/testing/plays';
import { actorsOf, presentMembers, withCue } from './liveTurn';

const written = scriptOf('MARA: Who is there?', 'OTTO: (hides)', 'OTTO & PIP: Nobody!', 'ALL: Hush.');
const script = {
  ...written,
  characters: written.characters.map((one) => ({ ...one, isEveryone: one.name === 'ALL' })),
};

const member = (userId: string, ...roles: string[]): Member => ({
  userId,
  displayName: userId,
  role: 'member',
  characterIds: roles.map((name) => idOf(script, name)),
  joinedAt: '2027-01-01T00:00:00.000Z',
});

const live: LiveScene = {
  id: 'run',
  sceneId: 'scene',
  lineId: 'fifth',
  step: 5,
  hostDeviceId: 'phone',
  present: [
    { userId: 'ben', deviceId: 'phone' },
    { userId: 'dana', deviceId: 'laptop' },
    { userId: 'ben', deviceId: 'tablet' },
  ],
};

describe('actorsOf', () => {
  const present = presentMembers([member('dana'), member('ben', 'OTTO'), member('cleo', 'MARA', 'PIP')], live);

  it.each([
    ['an absent actor’s line to a voice', 'Who', []],
    ['a speech without words to nobody', '(hides)', []],
    ['a shared line to the speaker who is here', 'Nobody', ['ben']],
    ['the company’s line to everyone here who has a role', 'Hush', ['ben']],
  ])('gives %s', (_, opening, userIds) => {
    expect(actorsOf(script, lineOf(script, opening), present).map(({ userId }) => userId)).toEqual(userIds);
  });
});

describe('withCue', () => {
  it('shows my cue until the server has reached its step', () => {
    expect(withCue(live, { id: 'run', step: 6, lineId: 'sixth' }).lineId).toBe('sixth');
  });

  it('yields to a cue that reached the server first, and to a new scene', () => {
    expect(withCue(live, { id: 'run', step: 5, lineId: 'third' }).lineId).toBe('fifth');
    expect(withCue(live, { id: 'earlier run', step: 9, lineId: 'ninth' }).lineId).toBe('fifth');
  });
});
