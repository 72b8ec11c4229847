// What people do on a device, going only by what its screen shows.
import type { Client, SaveOptions } from '@porchlight/app/client';
import {
  isClosed,
  isOpenVisit,
  isUnfinished,
  mayRevise,
  pendingStops,
  stopFor,
} from '@porchlight/domain';
import type { AssignmentDetail, NewChange, Refusal, Route } from '@porchlight/domain';
import type { Device } from './device';
import type { Dice, Odds } from './dice';
import { count, someDueDate, type Entry } from './world';

interface Screen {
  device: Device;
  client: Client;
  dice: Dice;
  /** Never used before. */
  text: string;
  assignments: AssignmentDetail[];
  assignment?: AssignmentDetail;
  route?: Route;
}

interface Deed extends SaveOptions {
  changes: NewChange[];
  words?: { kind: Entry['kind']; about: AssignmentDetail };
}

type Action = (screen: Screen) => Deed | undefined;

const only = (change: NewChange): Deed => ({ changes: [change] });

const someStops = ({ dice, assignments }: Screen) =>
  dice.some(assignments.filter(isOpenVisit)).map(({ id }) => ({ assignmentId: id }));

const recordOutcome: Action = ({ device, dice, text, assignment, route }) => {
  if (!assignment) return undefined;
  const contactMade = dice.chance(0.3);
  const isAtStop = route?.state === 'in_progress' && stopFor(route, assignment.id);
  const payload = {
    id: dice.id(),
    assignmentId: assignment.id,
    studentId: assignment.studentId,
    routeId: isAtStop ? route.id : undefined,
    byPhone: !isAtStop && dice.chance(0.2),
    at: new Date(device.clock.now()).toISOString(),
    contactMade,
    personContacted: contactMade ? 'Mother' : null,
    absenceReason: contactMade ? ('illness' as const) : null,
    result: null,
    notes: text,
    followUp: dice.chance(0.2),
    followUpDate: null,
  };
  return { ...only({ entity: 'attempt', payload }), words: { kind: 'outcome', about: assignment } };
};

const correctOrVoid: Action = ({ device, dice, text, assignments }) => {
  const chosen = dice.pick(
    assignments.flatMap((about) =>
      about.attempts
        .filter((attempt) => mayRevise(about, attempt, device.user))
        .map(({ id }) => ({ about, attemptId: id })),
    ),
  );
  if (!chosen) return undefined;
  const { about, attemptId } = chosen;
  const change = dice.chance(0.3) ? { voided: true } : { personContacted: text };
  const payload = { assignmentId: about.id, attemptId, reason: text, ...change };
  return { ...only({ entity: 'revision', payload }), words: { kind: 'correction', about } };
};

const reenter: Action = ({ client, dice }) => {
  const change = dice.pick(client.stores.queue.getState().refused)?.change;
  return change?.entity === 'attempt' ? { ...only(change), replaces: change.id } : undefined;
};

const proposeAddress: Action = ({ assignment: about, text }) =>
  about && {
    ...only({
      entity: 'proposal',
      payload: { assignmentId: about.id, studentId: about.studentId, address: text },
    }),
    words: { kind: 'proposal', about },
  };

const setPin: Action = ({ assignment, dice }) => {
  if (!assignment) return undefined;
  const { id: assignmentId, student } = assignment;
  const point = { lat: 41 + dice.below(100) / 1000, lng: -90 };
  return only({ entity: 'pin', payload: { assignmentId, address: student.address, ...point } });
};

const planRoute: Action = (screen) => {
  const id = screen.dice.id();
  return {
    changes: [
      { entity: 'route', payload: { id, name: screen.text, date: someDueDate(screen.dice) } },
      { entity: 'addedStops', payload: { routeId: id, stops: someStops(screen) } },
    ],
  };
};

const editRoute: Action = (screen) => {
  const { route, dice, text } = screen;
  if (!route) return planRoute(screen);
  const routeId = route.id;
  const change = dice.weighted<NewChange>([
    [3, { entity: 'routeDetails', payload: { routeId, name: text, date: someDueDate(dice) } }],
    [3, { entity: 'stopList', payload: { routeId, stops: someStops(screen) } }],
    [3, { entity: 'addedStops', payload: { routeId, stops: someStops(screen) } }],
    [1, { entity: 'routeDeletion', payload: { routeId } }],
  ]);
  return change && only(change);
};

const driveRoute: Action = (screen) => {
  const { route, dice } = screen;
  if (!route) return planRoute(screen);
  const routeId = route.id;
  const stop = dice.pick(route.stops);
  if (!stop || route.state === 'draft' || pendingStops(route).length === 0) {
    const state = route.state === 'draft' ? 'in_progress' : 'completed';
    return only({ entity: 'routeState', payload: { routeId, state } });
  }
  const state = stop.state === 'skipped' ? 'pending' : 'skipped';
  return only({ entity: 'stop', payload: { routeId, assignmentId: stop.assignmentId, state } });
};

const ANYONE: Odds<Action> = [
  [8, recordOutcome],
  [3, correctOrVoid],
  [2, reenter],
];
const ADVOCATES: Odds<Action> = [
  ...ANYONE,
  [1, proposeAddress],
  [1, setPin],
  [5, editRoute],
  [5, driveRoute],
];

function screenOf(device: Device, client: Client): Screen {
  const { dice } = device.world;
  const work = client.stores.work.getState();
  const assignments = [...work.assignments.values()];
  return {
    device,
    client,
    dice,
    text: `Note ${dice.id()}`,
    assignments,
    assignment: dice.pick(assignments.filter((assignment) => !isClosed(assignment))),
    route: dice.pick([...work.routes.values()].filter(isUnfinished)),
  };
}

export function doFieldwork(device: Device, client: Client): void {
  const { world, user } = device;
  const screen = screenOf(device, client);
  const deed = world.dice.weighted(user.role === 'advocate' ? ADVOCATES : ANYONE)?.(screen);
  if (!deed) return;
  const { changes, words, replaces } = deed;
  const entry: Entry | undefined = words && {
    kind: words.kind,
    text: screen.text,
    assignmentId: words.about.id,
    studentId: words.about.studentId,
    device,
  };
  if (entry) world.entries.push(entry);
  client.save(changes, { replaces }).then(
    () => {
      if (entry) entry.answer = 'saved';
      for (const { entity } of changes) count(world, `saved ${replaces ? 'again' : entity}`);
    },
    (error: Partial<Refusal>) => {
      if (entry) entry.answer = 'failed';
      if (!error.status) world.problems.push(`A save threw ${String(error)}`);
    },
  );
}
