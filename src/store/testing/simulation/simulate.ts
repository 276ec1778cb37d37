import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { Problem } from '../../../../core/contract/problems';
import { startTestServer } from '../../../../server/testing/testServer';
import { OfflineError } from '../../../api/offlineError';
import type { TestDevice } from '../testDevice';
import { checkWorld } from './checks';
import { chooseMove } from './moves';
import { createWorld, devicesOf, peopleOf, spoilNetwork, type World } from './world';

const MOVES = 45;
const MOST_ROUNDS = 8;

const play = async (world: World): Promise<void> => {
  const { dice } = world;
  spoilNetwork(world);
  for (let count = 0; count < MOVES; count += 1) {
    const person = dice.pick([world.owner, world.owner, world.members[0], ...world.members]);
    const device = dice.pick(person.devices);
    // Sync goes on between the moves, so each of them meets requests that are under way.
    await (dice.below(4) === 0 ? pause(2) : nextTurn());
    await chooseMove(world, device, person)(world, device, person).catch((error: unknown) => {
      if (!(error instanceof Problem || error instanceof OfflineError)) {
        throw error;
      }
    });
  }
};

const isAtRest = ({ state, network }: TestDevice): boolean =>
  state.isOnline && network.requests.every((request) => request.startsWith('GET'));

/** Mends every fault, and syncs until a whole round has had nothing to send. */
const settle = async (world: World): Promise<void> => {
  for (const { devices, username } of peopleOf(world)) {
    for (const device of devices) {
      device.failWrite(Infinity);
      device.network.fateOf = () => 'deliver';
      device.network.setOnline(true);
      if (device.state.status !== 'ready') {
        await device.start();
      }
      if (!device.store.connection) {
        await device.signIn(username);
      }
    }
  }
  const devices = devicesOf(world);
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    devices.forEach(({ network }) => (network.requests = []));
    await Promise.all(devices.map((device) => device.sync()));
    if (round > 0 && devices.every(isAtRest)) {
      return;
    }
  }
  throw new Error('The devices never came to rest.');
};

/**
 * Plays one room for each seed, all at once on one server, which restarts in their midst. A seed fixes the moves and
 * the faults; how the requests interleave is up to the machine. Gives what went wrong.
 */
export const simulate = async (seeds: number[]): Promise<string[]> => {
  const server = await startTestServer();
  const worlds = await Promise.all(seeds.map((seed) => createWorld(server, seed)));
  const failures: string[] = [];
  const forAll = (step: (world: World) => Promise<void>): Promise<unknown> =>
    Promise.all(
      worlds.map((world) =>
        step(world).catch((error: Error & { actual?: unknown; expected?: unknown }) =>
          failures.push(`Seed ${world.seed}: ${error.stack}\n${JSON.stringify([error.actual, error.expected])}`),
        ),
      ),
    );
  await Promise.all([forAll(play), pause(300).then(server.restart)]);
  await forAll(settle);
  await forAll(checkWorld);
  await Promise.all(worlds.flatMap(devicesOf).map((device) => device.stop().then(() => device.sqlite.close())));
  await server.close();
  return failures;
};
