import { randomUUID } from 'node:crypto';
import { applyPatch, EMPTY_SCRIPT, patchBetween } from '../../core/script/patch';
import type { Line, Script } from '../../core/script/script';
import { hashText } from '../../core/script/textHash';
import { type Client, type Request, signUp, type User } from './client';

export const DETAILS = { title: 'The Lighthouse', scriptLanguage: 'en', sourceType: 'paste' };

const WAV_BYTES_PER_MS = 44.1;

export interface Room {
  id: string;
  /** For the routes that take the project's id. */
  params: { id: string };
  code: string;
  owner: User;
  members: User[];
  script: Script;
}

export const reworded = (line: Line, text: string): Line => ({ ...line, text, textHash: hashText(text) });

/** Ada and Ben take turns, in lines `line-0` on and scenes `scene-0` on. */
export const makeScript = (lineCount = 6, linesPerScene = 3): Script => ({
  characters: ['Ada', 'Ben'].map((name, order) => ({
    id: name.toLowerCase(),
    name,
    aliases: [],
    color: 'blue',
    order,
    isEveryone: false,
    formerIds: [],
  })),
  scenes: Array.from({ length: Math.ceil(lineCount / linesPerScene) }, (_, order) => ({
    id: `scene-${order}`,
    title: `Scene ${order + 1}`,
    order,
  })),
  lines: Array.from({ length: lineCount }, (_, index) => {
    const text = `The lamp has gone out ${index} times since supper.`;
    return {
      id: `line-${index}`,
      sceneId: `scene-${Math.floor(index / linesPerScene)}`,
      characterIds: [index % 2 ? 'ben' : 'ada'],
      text,
      textHash: hashText(text),
      isDirection: false,
      order: index * 10,
    };
  }),
  passages: [],
});

export const withLine = (script: Script, index: number, text: string): Script => ({
  ...script,
  lines: script.lines.map((line, at) => (at === index ? reworded(line, text) : line)),
});

export const revision = (id: string, baseRevision: number, before: Script, after: Script): Request => ({
  params: { id },
  body: { id: randomUUID(), baseRevision, patch: patchBetween(before, after) },
});

export const pullScript = async (user: Client, id: string): Promise<Script> =>
  applyPatch(EMPTY_SCRIPT, (await user.call('GET /projects/:id', { params: { id } })).script);

export const createProject = async (owner: Client, extras: object = {}): Promise<string> =>
  (await owner.call('PUT /projects/:id', { params: { id: randomUUID() }, body: { ...DETAILS, ...extras } })).id;

export const join = async (server: { url: string }, code: string, displayName?: string): Promise<User> => {
  const user = await signUp(server, displayName);
  await user.call('POST /rooms/join', { body: { code } });
  return user;
};

/** Its owner is on the trial, and its script at revision 1. */
export const openRoom = async (server: { url: string }, memberCount = 1, script = makeScript()): Promise<Room> => {
  const owner = await signUp(server, 'Director');
  await owner.call('POST /billing/trial');
  const id = await createProject(owner);
  await owner.call('POST /projects/:id/revisions', revision(id, 0, EMPTY_SCRIPT, script));
  const { code } = await owner.call('POST /rooms', { body: { projectId: id } });
  const members = await Promise.all(
    Array.from({ length: memberCount }, (_, index) => join(server, code, `Actor ${index + 1}`)),
  );
  return { id, params: { id }, code, owner, members, script };
};

/** 16-bit mono at 22,050 Hz, as the web app records. */
export const makeWav = (durationMs = 200, fill: string = randomUUID()): Buffer => {
  const wav = Buffer.alloc(44 + 2 * Math.round((durationMs * WAV_BYTES_PER_MS) / 2), fill);
  wav.write('RIFF....WAVEfmt ');
  wav.write('data', 36);
  const fields = {
    4: wav.length - 8,
    16: 16,
    20: 0x1_0001,
    24: 22_050,
    28: 44_100,
    32: 0x10_0002,
    40: wav.length - 44,
  };
  Object.entries(fields).forEach(([offset, value]) => wav.writeUInt32LE(value, Number(offset)));
  return wav;
};

export type Take = Request & { params: { id: string }; query: Record<string, unknown>; body: Buffer };

/** The request that uploads a take. */
export const take = ({ id, script }: Pick<Room, 'id' | 'script'>, lineIndex = 0, body = makeWav()): Take => {
  const { id: lineId, characterIds, textHash } = script.lines[lineIndex];
  return {
    params: { id: randomUUID() },
    query: { projectId: id, lineId, characterId: characterIds[0], lineTextHash: textHash, durationMs: 200 },
    body,
  };
};
