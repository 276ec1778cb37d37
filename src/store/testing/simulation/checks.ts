import { expect } from 'vitest';
import type { ProjectChanges } from '../../../../core/contract/projects';
import { applyPatch, EMPTY_SCRIPT } from '../../../../core/script/patch';
import { apiOf } from '../company';
import type { TestDevice } from '../testDevice';
import { wordsIn } from './moves';
import { devicesOf, hasRoom, peopleOf, type Person, type World } from './world';

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id).sort();

const serverView = (world: World, device: TestDevice): Promise<ProjectChanges> =>
  apiOf(world.server, device).call('GET /projects/:id', { params: { id: world.id } });

/** Every device, read back from its database, holds what the server shows its user. */
const expectConverged = async (world: World, person: Person, isInRoom: boolean): Promise<void> => {
  const view = isInRoom ? await serverView(world, person.devices[0]) : null;
  for (const device of person.devices) {
    expect([device.unsent, hasRoom(world, device)]).toEqual([[], isInRoom]);
    if (view) {
      const { script, members, takes, voices, notes } = await device.content(world.id);
      expect(script).toEqual(applyPatch(EMPTY_SCRIPT, view.script));
      expect([members, voices, idsOf(notes)]).toEqual([view.members, view.voices, idsOf(view.notes)]);
      expect(idsOf(takes.filter(({ syncState }) => syncState === 'uploaded'))).toEqual(idsOf(view.recordings));
      expect(takes.filter(({ isMine, downloadState }) => isMine && downloadState !== 'ready')).toEqual([]);
      expect(new Set(await device.audioOf(world.id)).size).toBe((await device.audioOf(world.id)).length);
    }
  }
};

/** In the room or in a private copy, and with no audio on a device that nothing points to. */
const expectOwnWorkKept = async (person: Person): Promise<void> => {
  const kept: string[] = [];
  for (const device of person.devices) {
    const audio = (await Promise.all(device.projects.map(({ id }) => device.audioOf(id)))).flat();
    const contents = await Promise.all(device.projects.map(({ id }) => device.content(id)));
    expect(device.files.size).toBe(audio.length);
    kept.push(...audio, ...contents.flatMap(({ notes }) => idsOf(notes)));
  }
  expect([...person.takes.values(), ...person.noteIds].filter((label) => !kept.includes(label))).toEqual([]);
};

/** An edit is in the script, in a cut, in a working copy or in a conflict that the owner has yet to settle. */
const expectEditsKeptOnce = async (world: World, view: ProjectChanges): Promise<void> => {
  const contents = await Promise.all(world.owner.devices.map((device) => device.content(world.id)));
  const kept = new Set(wordsIn([view.script, contents.map(({ conflicts, workingCopy }) => [conflicts, workingCopy])]));
  expect([...world.savedWords].filter((word) => !kept.has(word))).toEqual([]);
  const spoken = wordsIn(view.script.lines.put.map(({ text }) => text));
  expect(new Set(spoken).size).toBe(spoken.length);
  expect(view.project.revision).toBeLessThanOrEqual(world.saveCount);
};

export const checkWorld = async (world: World): Promise<void> => {
  for (const device of devicesOf(world)) {
    device.network.setOnline(false);
    await device.start();
  }
  const view = await serverView(world, world.owner.devices[0]);
  await expectEditsKeptOnce(world, view);
  for (const person of peopleOf(world)) {
    await expectConverged(world, person, view.members?.some(({ userId }) => userId === person.userId) ?? false);
    await expectOwnWorkKept(person);
  }
};
