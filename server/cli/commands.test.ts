import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { CLOSE_UNAUTHORIZED } from '../../core/contract/live';
import { signIn, signUp, via } from '../testing/client';
import { holdExtractions } from '../testing/heldExtractor';
import { usedQuota } from '../testing/jobs';
import { connect } from '../testing/phone';
import { furnishRoom } from '../testing/requests';
import { makeScript, openRoom, pullScript } from '../testing/rooms';
import { serverForTest } from '../testing/serverForTest';
import { runProgram, spawnServer } from '../testing/serverProcess';
import { createTestStorage } from '../testing/storage';

const emptyStorage = async (options?: { isLocal: boolean }) => {
  const storage = await createTestStorage(options);
  onTestFinished(storage.remove);
  return storage;
};

it('lists its commands, and explains a wrong call', async () => {
  const [help, unknown, bare] = await Promise.all(
    [['--help'], ['constructor'], ['backup']].map((args) => runProgram(args, {})),
  );
  expect(help).toMatchObject({ status: 0, stdout: expect.stringContaining('reset-password USERNAME') });
  expect(unknown).toMatchObject({ status: 2, stderr: expect.stringContaining('There is no command "constructor"') });
  expect(bare).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage: theater-script-rehearsal backup FOLDER'),
  });
});

describe('serve', () => {
  it('stops cleanly on SIGTERM, and asks its sockets to come back', async () => {
    const server = await spawnServer((await emptyStorage()).env);
    const phone = await connect(await signUp(server));
    expect(await server.stop()).toBe(0);
    expect(await phone.closed).toBe(1012);
  });

  it('keeps its data from the other users of the machine', async () => {
    const server = await serverForTest({ storage: await emptyStorage({ isLocal: true }) });
    const { dataDir } = server.storage;
    await furnishRoom(server);
    const names = await readdir(dataDir, { recursive: true });
    const modes = await Promise.all(names.map(async (name) => (await stat(join(dataDir, name))).mode & 0o077));
    expect(modes).toEqual([0, 0, 0, 0, 0]);
  });

  it('says in a sentence that its port is taken, or its database out of reach', async () => {
    const { url, storage } = await serverForTest();
    const { port } = new URL(url);
    expect(await runProgram(['serve'], { ...storage.env, PORT: port })).toEqual({
      status: 1,
      stdout: '',
      stderr: `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
    });
    const { status, stderr } = await runProgram(['serve'], {
      ...storage.env,
      DATABASE_URL: `postgres://me:hidden@127.0.0.1:${port}/none`,
    });
    expect(status).toBe(1);
    expect(stderr).toMatch(/^The database at DATABASE_URL cannot be opened: .+\n$/);
    expect(stderr).not.toContain('hidden');
  });
});

describe('the operator', () => {
  it('resets a password while the server runs, which lifts a lock and signs the account out', async () => {
    const server = await serverForTest();
    const user = await signUp(server, 'Noor', 'noor');
    const phone = await connect(user);
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(server, 'noor', 'forgotten')));
    const { stdout } = await runProgram(['reset-password', 'Noor'], server.storage.env);
    expect(await user.outcome('GET /me')).toBe('401 unauthorized');
    expect(await phone.closed).toBe(CLOSE_UNAUTHORIZED);
    expect((await signIn(server, 'noor', stdout.trim().split(' ').at(-1))).id).toBe(user.id);
  });

  it('grants and revokes Premium where users cannot', async () => {
    const server = await serverForTest({ env: { SELF_SERVICE_PREMIUM: 'false' } });
    const user = await signUp(server);
    const planAfter = async (command: string) => {
      await runProgram([command, user.username], server.storage.env);
      return (await user.call('GET /me')).user.plan;
    };
    expect([await planAfter('grant-premium'), await planAfter('revoke-premium')]).toEqual(['premium', 'free']);
    expect(await runProgram(['grant-premium', 'nobody'], server.storage.env)).toMatchObject({
      status: 1,
      stderr: 'There is no account named "nobody".\n',
    });
  });

  it('is told of a wrong DATA_DIR, which stays as it was', async () => {
    const { env, dataDir } = await emptyStorage({ isLocal: true });
    expect((await runProgram(['grant-premium', 'noor'], env)).stderr).toContain(`There is no database in ${dataDir}`);
    expect(await readdir(dataDir)).toEqual([]);
  });
});

it('backs up a running server, and restores that into an empty one only', async () => {
  const server = await serverForTest(holdExtractions());
  const [room, long] = [await furnishRoom(server), await openRoom(server, 0, makeScript(1200))];
  const folder = join(server.storage.dataDir, 'backup');
  expect(await runProgram(['backup', folder], server.storage.env)).toMatchObject({ status: 0, stderr: '' });
  expect((await runProgram(['backup', folder], server.storage.env)).stderr).toContain('is not empty');
  expect((await runProgram(['restore', folder], server.storage.env)).stderr).toContain('has accounts in it already');

  const storage = await emptyStorage();
  expect(await runProgram(['restore', folder], storage.env)).toMatchObject({ status: 0, stderr: '' });
  const restored = await serverForTest({ storage, ...holdExtractions() });
  const [owner, member] = [via(restored, room.owner), await signIn(restored, room.member.username)];
  const { params } = room;
  const { project, ...content } = await room.owner.call('GET /projects/:id', { params });
  const epoch = expect.toSatisfy((value) => value !== project.epoch);
  expect(await owner.call('GET /projects/:id', { params })).toEqual({ ...content, project: { ...project, epoch } });
  expect(await member.call('GET /recordings/:id', { params: room.take.params })).toEqual(room.take.body);
  expect(await usedQuota(owner)).toBe(500);
  expect(await pullScript(via(restored, long.owner), long.id)).toEqual(long.script);
  expect(await via(restored, room.removed).outcome('POST /rooms/join', { body: { code: room.code } })).toBe(
    '403 removed_from_room',
  );
});
