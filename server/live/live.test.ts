import { describe, expect, it } from 'vitest';
import { CLOSE_UNAUTHORIZED } from '../../core/contract/live';
import { DAY_MS } from '../../core/plans/subscription';
import { PASSWORD, signIn, signUp } from '../testing/client';
import { eventually } from '../testing/eventually';
import { connect, dial, type Phone } from '../testing/phone';
import { join, openRoom, revision, withLine } from '../testing/rooms';
import { serverForTest } from '../testing/serverForTest';
import type { TestOptions } from '../testing/testServer';

const start = (phone: Phone, projectId: string, lineId = 'line-0') =>
  phone.send({ type: 'start', projectId, sceneId: 'scene-0', lineId });

/** The owner has started the first scene, and two members have joined it. */
const rehearse = async (options?: TestOptions) => {
  const server = await serverForTest(options);
  const room = await openRoom(server, 2);
  const phones = await Promise.all([room.owner, ...room.members].map((user) => connect(user)));
  start(phones[0], room.id);
  for (const [index, phone] of phones.entries()) {
    await phone.scene(({ present }) => present.length === Math.max(1, index));
    if (index > 0) {
      phone.send({ type: 'enter', projectId: room.id });
    }
  }
  const [scene] = await Promise.all(phones.map((phone) => phone.scene(({ present }) => present.length === 3)));
  return { server, ...room, projectId: room.id, phones, scene };
};

describe('nudges', () => {
  it("tell the room of an edit, and only their author's devices of a note", async () => {
    const { owner, members, id, script } = await openRoom(await serverForTest());
    const [director, actor] = await Promise.all([connect(owner), connect(members[0])]);
    await members[0].call('PUT /projects/:id/notes/:noteId', {
      params: { id, noteId: 'n' },
      body: { lineId: 'line-0', text: 'Pause' },
    });
    expect(await actor.next('changed')).toEqual({ type: 'changed', projectId: id });
    director.send({ type: 'ping' });
    await eventually(() => director.inbox.splice(0)).toEqual([{ type: 'pong' }]);

    await owner.call('POST /projects/:id/revisions', revision(id, 1, script, withLine(script, 0, 'Hark!')));
    await Promise.all([director.next('changed'), actor.next('changed')]);
  });

  it('reach a socket that was open before its user joined, with the scene under way', async () => {
    const { server, code, scene } = await rehearse();
    const latecomer = await signUp(server);
    const phone = await connect(latecomer);
    await latecomer.call('POST /rooms/join', { body: { code } });
    expect(await phone.scene()).toEqual(scene);
    expect(await (await connect(await join(server, code))).scene()).toEqual(scene);
  });
});

describe('the socket', () => {
  it('closes when its session ends, and no other does', async () => {
    const server = await serverForTest();
    const first = await signUp(server);
    const [second, third] = [await signIn(server, first.username), await signIn(server, first.username)];
    const phones = await Promise.all([first, second, third].map((user) => connect(user)));
    await third.call('POST /auth/signout');
    expect(await phones[2].closed).toBe(CLOSE_UNAUTHORIZED);
    await first.call('POST /auth/password', { body: { currentPassword: PASSWORD, password: 'a new password' } });
    expect(await phones[1].closed).toBe(CLOSE_UNAUTHORIZED);
    phones[0].send({ type: 'ping' });
    await phones[0].next('pong');
  });

  it('hangs up on one that floods it', async () => {
    const phone = await connect(await signUp(await serverForTest()));
    Array.from({ length: 1000 }).forEach(() => phone.send({ type: 'ping' }));
    expect(await phone.closed).toBe(1008);
  });

  it('hangs up on one that never says hello', async () => {
    const phone = await dial((await serverForTest({ pingMs: 50 })).url);
    expect(await phone.closed).toBe(1006);
  });
});

describe('rehearsing together', () => {
  it('moves one line for two taps at once', async () => {
    const { phones, projectId, scene } = await rehearse();
    expect(scene).toMatchObject({ sceneId: 'scene-0', lineId: 'line-0', hostDeviceId: phones[0].deviceId });
    phones[1].send({ type: 'cue', projectId, step: scene.step, lineId: 'line-1' });
    phones[2].send({ type: 'cue', projectId, step: scene.step, lineId: 'line-1' });
    for (const phone of phones) {
      expect(await phone.scene()).toMatchObject({ lineId: 'line-1', step: scene.step + 1 });
    }
    phones[0].send({ type: 'cue', projectId, step: scene.step + 1, lineId: null });
    expect(await phones[1].scene(({ lineId }) => lineId === null)).toMatchObject({
      sceneId: 'scene-0',
      step: scene.step + 2,
    });
  });

  it('answers a cue to a line that does not exist with the scene as it stands', async () => {
    const { phones, projectId, scene } = await rehearse();
    phones[1].send({ type: 'cue', projectId, step: scene.step, lineId: 'no-such-line' });
    expect(await phones[1].scene()).toEqual(scene);
  });

  it('goes on without its starter, who rejoins at the right line', async () => {
    const { owner, phones, projectId, scene } = await rehearse();
    phones[0].socket.terminate();
    expect((await phones[2].scene(({ present }) => present.length === 2)).hostDeviceId).toBe(phones[1].deviceId);
    phones[2].send({ type: 'cue', projectId, step: scene.step, lineId: 'line-1' });
    await phones[2].scene(({ lineId }) => lineId === 'line-1');
    const back = await connect(owner, phones[0].deviceId);
    back.send({ type: 'enter', projectId });
    expect(await back.scene(({ present }) => present.length === 3)).toMatchObject({
      lineId: 'line-1',
      hostDeviceId: back.deviceId,
    });
  });

  it('drops a phone that has gone silent', async () => {
    const { phones } = await rehearse({ pingMs: 3000 });
    phones[1].socket.pause();
    const { present } = await phones[0].scene((scene) => scene.present.length < 3);
    expect(present.map(({ deviceId }) => deviceId)).toEqual([phones[0].deviceId, phones[2].deviceId]);
    phones[1].socket.terminate();
  });

  it('takes a removed member out at once, and tells them nothing more', async () => {
    const { owner, members, phones, projectId, scene } = await rehearse();
    await owner.call('DELETE /rooms/:id/members/:userId', { params: { id: projectId, userId: members[0].id } });
    expect((await phones[0].scene()).present.map(({ userId }) => userId)).toEqual([owner.id, members[1].id]);
    await phones[1].next('scene', (message) => message.scene === null);

    phones[0].send({ type: 'cue', projectId, step: scene.step, lineId: 'line-1' });
    await phones[2].scene(({ lineId }) => lineId === 'line-1');
    phones[1].send({ type: 'cue', projectId, step: scene.step + 1, lineId: 'line-2' });
    expect((await phones[1].next('scene')).scene).toBeNull();
  });

  it('waits for the cast over a restart, and ends when nobody comes back', async () => {
    const { server, members, projectId, scene } = await rehearse();
    await server.restart();
    const phone = await connect(members[0]);
    expect(await phone.scene()).toMatchObject({ id: scene.id, lineId: 'line-0', present: [] });
    server.clock.advance(2 * 60 * 1000);
    await server.runUpkeep();
    expect(await phone.next('scene')).toEqual({ type: 'scene', projectId, scene: null });
  });

  it('moves on when an edit cuts the present line, and ends with its scene', async () => {
    const { owner, id, script, phones } = await rehearse();
    const cut = { ...script, lines: script.lines.slice(1) };
    await owner.call('POST /projects/:id/revisions', revision(id, 1, script, cut));
    expect((await phones[1].scene()).lineId).toBe('line-1');
    const lastScene = { ...script, scenes: script.scenes.slice(1), lines: script.lines.slice(3) };
    await owner.call('POST /projects/:id/revisions', revision(id, 2, cut, lastScene));
    expect((await phones[1].next('scene')).scene).toBeNull();
  });

  it.each(['DELETE /rooms/:id', 'DELETE /projects/:id'] as const)('ends for everyone on %s', async (route) => {
    const { owner, params, phones } = await rehearse();
    await owner.call(route, { params });
    for (const phone of phones) {
      expect((await phone.next('scene')).scene).toBeNull();
    }
  });

  it('does not start in a lapsed room', async () => {
    const server = await serverForTest();
    const { owner, id } = await openRoom(server);
    server.clock.advance(7 * DAY_MS);
    const phone = await connect(owner);
    start(phone, id);
    expect((await phone.next('scene')).scene).toBeNull();
  });
});
