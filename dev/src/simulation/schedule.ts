// A schedule is a storm and then a calm. In the storm the dice pick each step: someone acts, a
// mishap strikes, or one of the things under way finishes. In the calm everything must add up.
import { setImmediate as devicesIdle } from 'node:timers/promises';
import type { Client } from '@porchlight/app/client';
import { academicYearOf } from '@porchlight/domain';
import { checkAtRest } from './checks';
import { browse, doDeskwork } from './deskwork';
import { Device } from './device';
import { diceFor, type Odds } from './dice';
import { doFieldwork } from './fieldwork';
import type { SimulatedServer } from './server';
import { count, createWorld, DUE_DATES, type World } from './world';

const STORM_STEPS = 60;
const SCHEDULES_AT_ONCE = 8;
const DAY_MS = 24 * 60 * 60_000;

const MISHAPS: Record<string, (device: Device, client: Client) => unknown> = {
  restarted: (device) => device.restart(),
  'signed out': (_, client) => void client.signOut(),
  'clock wrong': ({ clock, world }) => (clock.aheadMs = (world.dice.below(7) - 3) * DAY_MS),
  'tokens expired': ({ world }) => world.db.accessTokens.remove({}),
  'session ended': ({ world, user }) => world.db.sessions.remove({ userId: user.id }),
  'cursors pruned': ({ world }) => world.db.cursorTokens.remove({}),
};

function mishap(device: Device, client: Client) {
  const [name = '', strike] = device.world.dice.pick(Object.entries(MISHAPS)) ?? [];
  count(device.world, name);
  return strike?.(device, client);
}

function finishOne({ underWay, dice }: World) {
  return underWay.length > 0 && underWay.splice(dice.below(underWay.length), 1)[0]?.();
}

const STEPS: Odds<(device: Device, client: Client) => unknown> = [
  [42, ({ world }) => finishOne(world)],
  [40, doFieldwork],
  [8, ({ world }) => doDeskwork(world)],
  [5, ({ clock }) => void clock.fireTimers()],
  [5, mishap],
];

async function storm(world: World, devices: Device[]) {
  world.stormy = true;
  for (let step = 0; step < STORM_STEPS; step++) {
    const device = world.dice.pick(devices);
    const client = device && world.dice.pick(device.signedInClients);
    if (device && client) await world.dice.weighted(STEPS)?.(device, client);
    else await finishOne(world);
    device?.signInIfOut();
    await devicesIdle();
  }
  world.stormy = false;
}

async function finishAll(world: World) {
  for (await devicesIdle(); world.underWay.length > 0; await devicesIdle()) await finishOne(world);
}

async function signEveryoneIn(world: World, devices: Device[]) {
  // The second round reopens the other tab of a browser that has just signed in.
  for (let round = 0; round < 2; round++) {
    await finishAll(world);
    for (const device of devices) device.signInIfOut();
  }
  await finishAll(world);
}

async function calm(world: World, devices: Device[]) {
  const clients = () => devices.flatMap((device) => device.signedInClients);
  await signEveryoneIn(world, devices);
  // One round empties every queue, and the next spreads the news.
  for (let round = 0; round < 2; round++) {
    for (const device of devices) {
      if (world.dice.chance(0.25)) device.restart();
      else void device.clients[round % device.clients.length]?.syncNow();
    }
    await signEveryoneIn(world, devices);
  }
  const years = DUE_DATES.map(academicYearOf);
  const loading = clients().flatMap((client) => years.map((year) => client.loadYear(year)));
  await Promise.all([...loading, finishAll(world)]);
}

async function runSchedule(server: SimulatedServer, seed: number): Promise<World> {
  const world = await createWorld(server, diceFor(seed));
  const [avery, blake] = world.advocates;
  const tablet = new Device(world, 'the coordinator’s tablet', world.coordinator);
  const devices = [
    new Device(world, 'Avery’s phone', avery),
    new Device(world, 'Avery’s browser', avery, 2),
    new Device(world, 'Blake’s phone', blake),
    tablet,
  ];
  for (const device of devices) device.restart();
  await signEveryoneIn(world, devices);
  for (const weather of [storm, calm]) {
    await browse(tablet);
    await weather(world, devices);
  }
  await browse(tablet);
  await checkAtRest(world, devices);
  return world;
}

/** Runs the schedules of `total` seeds, each in a district of its own. */
export async function simulate(
  server: SimulatedServer,
  { first, total, stop }: { first: number; total: number; stop?: AbortSignal },
  onProgress?: (done: number, failures: string[]) => void,
) {
  const failures: string[] = [];
  const tally: World['tally'] = {};
  const seeds = Array.from({ length: total }, (_, index) => first + index).values();
  let done = 0;
  async function takeSeeds() {
    for (const seed of seeds) {
      if (stop?.aborted) return;
      const world = await runSchedule(server, seed).catch((error: Error) => ({
        problems: [error.stack],
        tally: {},
      }));
      failures.push(...new Set(world.problems.map((problem) => `Seed ${seed}: ${problem}`)));
      for (const [event, times] of Object.entries<number>(world.tally)) {
        tally[event] = (tally[event] ?? 0) + times;
      }
      onProgress?.(++done, failures);
    }
  }
  await Promise.all(Array.from({ length: SCHEDULES_AT_ONCE }, takeSeeds));
  return { done, failures, tally };
}
