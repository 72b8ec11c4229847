import type { Change } from '@porchlight/domain';
import { startSession } from '@porchlight/server/auth/sessions';
import type { UserRow } from '@porchlight/server/team/rows';
import type { Reply, Request } from './server';
import { strikes, type World } from './world';

const json = (status: number, body: object) => ({
  status,
  type: 'application/json',
  body: JSON.stringify(body),
});

const WRONG_REPLIES: Reply[] = [
  { status: 200, type: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' },
  { status: 502, type: 'text/html', body: '<h1>Bad gateway</h1>' },
  json(200, { portal: true }),
  json(429, { error: { code: 'too_often', message: 'Wait.' } }),
  json(500, { error: { code: 'fault', message: 'Try again.' } }),
];

/** Rules on each outcome from the coordinator's side alone, to hold against the server's verdict. */
function noteArrivals(world: World, user: UserRow, changes: Change[]) {
  for (const { id, entity, payload } of changes) {
    if (entity !== 'attempt' || world.arrivals.has(id)) continue;
    const held = world.desk.get(payload.assignmentId);
    const isTheirs = user.role === 'coordinator' || held?.advocateId === user.id;
    const late = !held || held.closed || !isTheirs || held.studentId !== payload.studentId;
    world.arrivals.set(id, { text: payload.notes, late });
  }
}

async function reachServer(world: World, user: UserRow, request: Request): Promise<Reply> {
  const { server, db } = world;
  // Checking a password is slow by design, and would take most of a schedule's time.
  if (request.url === '/api/auth/login') {
    return json(200, await startSession(db, user, 'Simulated', server.context.now()));
  }
  const reply = await server.send(request);
  if (reply.status > 401) world.problems.push(`${request.url} answered ${reply.body}`);
  if (request.body && JSON.parse(reply.body || '{}').results?.length > 0) {
    noteArrivals(world, user, JSON.parse(request.body).changes);
  }
  return reply;
}

/** Carries a request and its reply, each as a step of its own. No reply means that it timed out. */
export function transmit(world: World, user: UserRow, request: Request) {
  const { underWay, dice } = world;
  const arriveLater = () => underWay.push(() => reachServer(world, user, request));
  return new Promise<Reply | undefined>((answer) => {
    underWay.push(async () => {
      if (strikes(world, 'request dropped', 0.1)) return answer(undefined);
      if (strikes(world, 'request late', 0.08)) {
        arriveLater();
        return answer(undefined);
      }
      if (strikes(world, 'request repeated', 0.08)) arriveLater();
      const reply = await reachServer(world, user, request);
      if (strikes(world, 'reply dropped', 0.12)) return answer(undefined);
      if (strikes(world, 'reply replaced', 0.06)) return answer(dice.pick(WRONG_REPLIES));
      if (strikes(world, 'reply late', 0.3)) return underWay.push(() => answer(reply));
      return answer(reply);
    });
  });
}
