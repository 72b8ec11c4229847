import { ok } from '@porchlight/dev/testing';
import { ACCESS_RULES, PUBLIC_ROUTES } from '@porchlight/dev/testing/accessRules';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { oneOfEverything, oneTile } from '@porchlight/dev/testing/oneOfEverything';
import { expect, test } from 'vitest';
import { endpoints } from '../features';

const SECRET = 'Hushhush';
// Shared by design: the feed's position, and the hours at which families answer.
const DISTRICT_WIDE = ['cursor', 'answerTimes'];

async function storedState({ context }, districtId, ids) {
  const db = context.store.scoped({ districtId });
  const inOrder = { orderBy: ['id'] };
  return Promise.all([
    db.students.find({ id: ids.student }),
    db.assignments.find({ advocateId: ids.advocate }, inOrder),
    db.attempts.find({ assignmentId: { in: [ids.visit, ids.tried, ids.closed] } }, inOrder),
    db.routes.find({ advocateId: ids.advocate }, inOrder),
    db.lateNotes.find({ studentId: ids.student }, inOrder),
    db.users.find({ id: { in: [ids.advocate, ids.invited] } }, inOrder),
    db.sessions.find({ userId: ids.advocate }, inOrder),
  ]);
}

test('every route has a rule, and declares the access that its rule states', () => {
  const declared = endpoints.map(({ method, url, access }) => `${method} ${url} ${access}`);
  const ruled = [
    ...PUBLIC_ROUTES.map((route) => `${route} public`),
    ...ACCESS_RULES.map(({ route, access }) => `${route} ${access}`),
  ];
  expect(declared.toSorted()).toEqual(ruled.toSorted());
});

onBothStores('access', (server) => {
  async function buildWorld() {
    const [home, away] = await Promise.all([server.addDistrict(), server.addDistrict()]);
    const colleague = await home.addUser('advocate');
    const [target, theirs] = await Promise.all([
      oneOfEverything(home, home.advocate, SECRET),
      oneOfEverything(away, away.advocate, 'Away'),
    ]);
    const outsiders = [
      [colleague, await oneOfEverything(home, colleague, 'Nextdoor')],
      [away.advocate, theirs],
      [away.coordinator, theirs],
    ];
    return { home, target, outsiders };
  }

  async function withMap(world) {
    world.target.tile = await oneTile(server.context, world.home.id);
    return world;
  }
  let worldForReading;

  // A count or a total holds no name to look for.
  test('nothing that an outsider can read moves when someone else is given work', async () => {
    const { home, target, outsiders } = await buildWorld();
    const reads = outsiders.flatMap(([outsider, own]) =>
      ACCESS_RULES.filter(({ access }) => ['staff', outsider.user.role].includes(access))
        // The outsider's own exports add to their audit log.
        .filter(({ route }) => route.startsWith('GET') && route !== 'GET /audit')
        .flatMap(({ callsFor }) => callsFor(target, own))
        .map(([path]) => async () => {
          const { body } = await outsider.get(path);
          return JSON.stringify([path, body], (key, value) =>
            DISTRICT_WIDE.includes(key) ? undefined : value,
          );
        }),
    );
    const readAll = () => Promise.all(reads.map((read) => read()));
    const before = await readAll();
    await oneOfEverything(home, await home.addUser('advocate'), SECRET);
    expect(await readAll()).toEqual(before);
  });

  test.each(ACCESS_RULES)(
    '$route is for its own $access alone',
    async ({ route, access, callsFor }) => {
      const verb = route.split(' ')[0].toLowerCase();
      const { home, target, outsiders } = await (verb === 'get'
        ? (worldForReading ??= buildWorld().then(withMap))
        : buildWorld());
      const mayCall = ({ user }) => access === 'staff' || access === user.role;
      const before = await storedState(server, home.id, target);

      for (const call of callsFor(target, target)) {
        expect((await server.nobody[verb](...call)).status).toBe(401);
        for (const actor of [home.advocate, home.coordinator].filter((one) => !mayCall(one))) {
          expect((await actor[verb](...call)).status).toBe(403);
        }
      }
      for (const [outsider, own] of outsiders.filter(([actor]) => mayCall(actor))) {
        for (const [path, body] of callsFor(target, own)) {
          const { status, bytes } = await outsider[verb](path, body);
          const asked = path + JSON.stringify(body);
          const unasked = [target.student, target.visit, target.tried, target.route].filter(
            (id) => !asked.includes(id),
          );
          for (const secret of [SECRET, ...unasked])
            expect(bytes.toString(), asked).not.toContain(secret);
          expect(status, asked).toBeLessThan(500);
          if (Object.values(target).some((id) => path.split(/[/?]/).includes(id)))
            expect(status, asked).toBe(404);
        }
      }
      expect(await storedState(server, home.id, target)).toEqual(before);

      // The same calls work for the rightful caller, so the refusals above were about access.
      const owner = [home.advocate, home.coordinator].find(mayCall);
      for (const call of callsFor(target, target)) {
        const { results = [] } = await ok(owner[verb](...call));
        expect(results.filter(({ error }) => error)).toEqual([]);
      }
    },
  );
});
