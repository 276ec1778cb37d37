import { readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { signIn } from '../testing/client';
import { makeWav, pullScript, revision, withLine } from '../testing/rooms';
import { serverForTest } from '../testing/serverForTest';
import { createTestStorage } from '../testing/storage';

/** Each folder is a DATA_DIR as that release left it, and is never made anew. */
const FIXTURES = new URL('./fixtures/', import.meta.url);

it.each(readdirSync(FIXTURES))('opens the data of release %s, and works on with it', async (release) => {
  const storage = await createTestStorage({ isLocal: true });
  onTestFinished(storage.remove);
  await cp(new URL(release, FIXTURES), storage.dataDir, { recursive: true });
  const server = await serverForTest({ storage });
  const [director, actor, removed] = await Promise.all(
    ['director', 'actor', 'removed'].map((name) => signIn(server, name)),
  );
  const params = { id: 'lighthouse' };

  const { projects, ended } = await director.call('GET /projects');
  expect({ projects, ended }).toMatchObject({
    projects: [{ ...params, title: 'The Lighthouse', revision: 2, isOwnerPremium: true }],
    ended: [{ id: 'dropped', reason: 'deleted' }],
  });
  expect(await actor.call('GET /projects/:id', { params })).toMatchObject({
    members: [{ displayName: 'Director' }, { displayName: 'نور', characterIds: ['ada'] }],
    recordings: [{ id: 'take', lineId: 'line-0', format: 'wav' }],
    voices: [{ characterId: 'ben', pitch: 1.5 }],
    notes: [{ text: 'Slower' }],
  });
  expect(await director.call('GET /recordings/:id', { params: { id: 'take' } })).toEqual(makeWav(10, 'take'));
  expect((await director.call('GET /extract/:id', { params: { id: 'job' } })).result?.characters).toHaveLength(2);
  expect((await actor.call('GET /projects/:id/revisions', { params })).summaries[1].staleRecordingIds).toEqual([
    'take',
  ]);
  expect(await removed.outcome('POST /rooms/join', { body: { code: projects[0].roomCode } })).toBe(
    '403 removed_from_room',
  );

  const script = await pullScript(actor, params.id);
  expect(script.lines[0].text).toBe('Who has the matches?');
  const edited = withLine(script, 1, 'I have.');
  await director.call('POST /projects/:id/revisions', revision(params.id, 2, script, edited));
  expect(await pullScript(actor, params.id)).toEqual(edited);
});
