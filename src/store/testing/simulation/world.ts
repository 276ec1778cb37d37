import { diceOf, type Dice } from '../../../../core/script/testing/seeded';
import { makeScript } from '../../../../server/testing/rooms';
import { updateAccount } from '../../engine/accountActions';
import { shareProject } from '../../engine/roomActions';
import { setSharesTakes } from '../../engine/takeActions';
import { syncAll } from '../company';
import { TestDevice } from '../testDevice';
import type { Fate } from '../testNetwork';

const FAULTS: Fate[] = ['loseRequest', 'loseReply', 'loseReply', 'duplicate', 'duplicate'];

export interface Person {
  username: string;
  userId: string;
  devices: TestDevice[];
  /** The audio that they saved and never gave up, by the id that its take first had. */
  takes: Map<string, string>;
  noteIds: string[];
}

/** One room, and a ledger of what its people were told had been saved. */
export interface World {
  seed: number;
  dice: Dice;
  server: { url: string };
  id: string;
  code: string;
  owner: Person;
  members: Person[];
  /** Each edit writes a word of its own into the script. */
  savedWords: Set<string>;
  saveCount: number;
}

const arrive = async (url: string, deviceCount: number, dice: Dice): Promise<Person> => {
  const devices = await Promise.all(Array.from({ length: deviceCount }, () => new TestDevice(url).start()));
  devices.forEach(({ network }) => (network.hasSocket = dice.below(3) === 0));
  const username = await devices[0].signUp();
  await Promise.all(devices.slice(1).map((device) => device.signIn(username)));
  return { username, userId: devices[0].userId, devices, takes: new Map(), noteIds: [] };
};

export const peopleOf = ({ owner, members }: World): Person[] => [owner, ...members];

export const devicesOf = (world: World): TestDevice[] => peopleOf(world).flatMap(({ devices }) => devices);

export const hasRoom = ({ id }: World, device: TestDevice): boolean =>
  device.projects.some((project) => project.id === id);

export const createWorld = async (server: { url: string }, seed: number): Promise<World> => {
  const dice = diceOf(seed, 'w');
  const owner = await arrive(server.url, 2, dice);
  const members = [
    await arrive(server.url, 2, dice),
    await arrive(server.url, 1, dice),
    await arrive(server.url, 1, dice),
  ];
  const [phone, tablet] = owner.devices;
  await updateAccount(phone.store, 'POST /billing/trial');
  const id = await phone.create(makeScript(6));
  await shareProject(phone.store, id);
  await setSharesTakes(phone.store, id, true);
  await syncAll(tablet);
  const code = phone.project(id).roomCode ?? '';
  return { seed, dice, server, id, code, owner, members, savedWords: new Set(), saveCount: 1 };
};

/** From here on, up to half of all requests meet a fault. */
export const spoilNetwork = (world: World): void => {
  const faultsInTen = 1 + world.dice.below(5);
  devicesOf(world).forEach(({ network }, index) => {
    const dice = diceOf(world.seed * 10 + index);
    network.fateOf = () => {
      if (dice.below(10) >= faultsInTen) {
        return 'deliver';
      }
      return dice.below(8) === 0 ? Response.json({ error: 'server_error' }, { status: 500 }) : dice.pick(FAULTS);
    };
  });
};
