import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, signUp, via } from './testing/client';
import { eventually } from './testing/eventually';
import { holdExtractions } from './testing/heldExtractor';
import { endOfJob, jobRequest, playText, startJob, usedQuota } from './testing/jobs';
import { connect } from './testing/phone';
import { openRoom, revision, take, withLine } from './testing/rooms';
import { serverForTest } from './testing/serverForTest';
import { spawnServer } from './testing/serverProcess';
import { administer, HAS_POSTGRES } from './testing/storage';

const twoInstances = async () => {
  const { createExtractor, runs } = holdExtractions();
  const one = await serverForTest({ createExtractor });
  const other = await serverForTest({ createExtractor, storage: one.storage });
  return { one, other, runs, either: (index: number) => (index % 2 ? one : other) };
};

const tally = (outcomes: string[]) =>
  Object.fromEntries(
    [...new Set(outcomes)].map((outcome) => [outcome, outcomes.filter((each) => each === outcome).length]),
  );

describe.runIf(HAS_POSTGRES)('two instances', () => {
  it('pass on edits, takes and a removal', async () => {
    const { one, other } = await twoInstances();
    const room = await openRoom(one);
    const { owner, id, script } = room;
    const actor = via(other, room.members[0]);
    const phone = await connect(actor);
    await owner.call('POST /projects/:id/revisions', revision(id, 1, script, withLine(script, 0, 'Hark!')));
    await phone.next('changed');
    const request = take(room);
    await actor.call('PUT /recordings/:id', request);
    expect(await owner.call('GET /recordings/:id', { params: request.params })).toEqual(request.body);

    phone.send({ type: 'start', projectId: id, sceneId: 'scene-0', lineId: 'line-0' });
    await phone.scene();
    await owner.call('DELETE /rooms/:id/members/:userId', { params: { id, userId: actor.id } });
    await phone.next('scene', ({ scene }) => scene === null);
  });

  it("hold a room's cap", async () => {
    const { one, either } = await twoInstances();
    const { code } = await openRoom(one, 0);
    const actors = await Promise.all(Array.from({ length: 50 }, (_, index) => signUp(either(index))));
    const outcomes = await Promise.all(actors.map((actor) => actor.outcome('POST /rooms/join', { body: { code } })));
    expect(tally(outcomes)).toEqual({ ok: 29, '409 room_full': 21 });
  });

  it('hold the quota, run each job once and refund it once', async () => {
    const { one, either, runs } = await twoInstances();
    const owner = await signUp(one);
    const requests = await Promise.all(
      Array.from({ length: 10 }, (_, index) => jobRequest(owner, `${index}${playText(49_999)}`)),
    );
    const outcomes = await Promise.all(
      requests.map(({ body }, index) =>
        via(either(index), owner).outcome('POST /extract', { body: { ...body, id: `job-${index}` } }),
      ),
    );
    expect(tally(outcomes)).toEqual({ ok: 4, '402 quota_exceeded': 6 });
    await eventually(() => runs.length).toBe(4);
    expect(new Set(runs.map(({ text }) => text)).size).toBe(4);

    const job = { params: { id: `job-${outcomes.indexOf('ok')}` } };
    await Promise.all([0, 1, 2, 3].map((index) => via(either(index), owner).call('DELETE /extract/:id', job)));
    expect(await usedQuota(owner)).toBe(150_000);
    await eventually(() => runs.filter(({ signal }) => signal.aborted).length).toBe(1);
  });

  it('count wrong passwords together', async () => {
    const { one, either } = await twoInstances();
    const body = { username: (await signUp(one)).username, password: 'a guess' };
    const guesses = Array.from({ length: 16 }, (_, index) =>
      createClient(either(index).url).outcome('POST /auth/signin', { body }),
    );
    expect(tally(await Promise.all(guesses))).toEqual({ '401 wrong_credentials': 10, '429 too_many_attempts': 6 });
  });

  it('rehearse together, and go on with the scene and the jobs when one is killed', async () => {
    const survivor = await serverForTest();
    const doomed = await spawnServer(survivor.storage.env);
    onTestFinished(async () => void (await doomed.stop('SIGKILL')));
    const { owner, members, id: projectId } = await openRoom(survivor);
    const [director, actor] = await Promise.all([connect(via(doomed, owner)), connect(members[0])]);
    director.send({ type: 'start', projectId, sceneId: 'scene-0', lineId: 'line-0' });
    await actor.scene();
    actor.send({ type: 'enter', projectId });
    const { step } = await director.scene(({ present }) => present.length === 2);
    for (const phone of [director, actor]) {
      phone.send({ type: 'cue', projectId, step, lineId: 'line-1' });
    }
    for (const phone of [director, actor]) {
      expect(await phone.scene(({ lineId }) => lineId === 'line-1')).toMatchObject({
        step: step + 1,
        hostDeviceId: director.deviceId,
      });
    }

    const job = await startJob(via(doomed, owner), playText(1_000_000));
    await eventually(async () => (await owner.call('GET /extract/:id', job)).state).not.toBe('queued');
    await doomed.stop('SIGKILL');
    actor.send({ type: 'cue', projectId, step: step + 1, lineId: 'line-2' });
    expect(await actor.scene(({ present }) => present.length === 1)).toMatchObject({
      lineId: 'line-2',
      hostDeviceId: actor.deviceId,
    });
    expect((await (await connect(owner, director.deviceId)).scene()).lineId).toBe('line-2');
    expect((await endOfJob(owner, job)).state).toBe('done');
    expect(await usedQuota(owner)).toBe(1_000_000);
  });

  it('have their devices connect again after losing the database, and pass on edits as before', async () => {
    const { one, other } = await twoInstances();
    const { owner, members, id, script } = await openRoom(one);
    const actor = via(other, members[0]);
    const phone = await connect(actor);
    const name = new URL(one.storage.env.DATABASE_URL).pathname.slice(1);
    await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    expect(await phone.closed).toBe(1012);
    const again = await connect(actor);
    await owner.call('POST /projects/:id/revisions', revision(id, 1, script, withLine(script, 0, 'Hark!')));
    await again.next('changed');
  });
});
