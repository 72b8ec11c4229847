// The records that the calls in accessRules.ts name.
import { randomUUID } from 'node:crypto';
import { flatten } from '@porchlight/domain';
import { importMap } from '@porchlight/server/geo/importMap';
import { describeMap } from '@porchlight/server/geo/maps';
import { townAddresses, writeTown } from '../town';
import { newEmail, ok } from './actor';
import { noAnswer } from './testDistrict';

/** One of every kind of record for this advocate, with `word` in all their personal values. */
export async function oneOfEverything(district, advocate, word) {
  const { coordinator } = district;
  const { cursor } = await ok(advocate.get('/sync'));
  const student = await district.addStudent({ lastName: word, address: `1 ${word} Street` });
  const assign = () =>
    district.assign({ studentId: student.id, advocateId: advocate.id, referralReason: word });
  const [visit, tried, closed] = [await assign(), await assign(), await assign()];
  const route = await district.addRoute([visit, tried], {
    by: advocate,
    started: true,
    name: word,
  });
  const draft = await district.addRoute([], { by: advocate, name: word });
  const [attempt, lateNote, proposal] = [randomUUID(), randomUUID(), randomUUID()];
  await ok(district.edit(closed, { status: 'pending_closed', closeNote: `${word} has moved` }));
  await ok(
    advocate.post('/sync', {
      changes: [
        {
          id: attempt,
          entity: 'attempt',
          payload: noAnswer({ assignmentId: tried.id, routeId: route.id, notes: word }),
        },
        {
          id: lateNote,
          entity: 'attempt',
          payload: noAnswer({ assignmentId: closed.id, notes: word }),
        },
        {
          id: proposal,
          entity: 'proposal',
          payload: { assignmentId: visit.id, address: `2 ${word} Street` },
        },
      ],
    }),
  );
  const invited = await ok(
    coordinator.post('/users', { name: word, email: newEmail('invited'), role: 'advocate' }),
  );
  const {
    items: [session],
  } = await ok(advocate.get('/auth/sessions'));
  const records = { advocate, student, visit, tried, closed, route, draft, invited, session };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  const { studentNumber, address } = student;
  return { ...ids, attempt, lateNote, proposal, cursor, studentNumber, address };
}

/** Gives the district a map, and names one of its tiles. */
export async function oneTile(context, districtId) {
  await importMap(context, districtId, await writeTown(context.settings.dataDir));
  const { id } = await describeMap(context, districtId);
  const [x, y] = Object.values(flatten(townAddresses()[0])).map((part) =>
    Math.floor(part * 2 ** 10),
  );
  return { map: id, z: 10, x, y };
}
