import { dateIn, isOpenVisit, pointOf, type Role } from '@porchlight/domain';
import { saveAssignments } from '@porchlight/server/assignments/save';
import type { Context } from '@porchlight/server/context';
import { createDistrict } from '@porchlight/server/districts/service';
import { saveStudents } from '@porchlight/server/students/save';
import { createUser } from '@porchlight/server/team/createUser';
import { write } from '@porchlight/server/writing/write';
import { SEED_TIME_ZONE } from './casework';
import { createChance } from './chance';
import { makeDemoCasework } from './demoCasework';
import { DEMO_DISTRICTS, DEMO_PASSWORD, type DemoDistrict } from './demoDistricts';
import { seedMap } from './map';
import { seedRoutes } from './routes';
import { makeStudents } from './students';

// The students that sample-route.csv names are kept off the seeded routes.
const STUDENTS_IN_SAMPLE_FILE = 6;

async function seedDistrict(context: Context, demo: DemoDistrict, mapFile?: string) {
  const chance = createChance(demo.students);
  const today = dateIn(SEED_TIME_ZONE, context.now());
  const { id: districtId } = await createDistrict(context, {
    name: demo.name,
    timeZone: SEED_TIME_ZONE,
  });
  const hire = (role: Role) => (person: { name: string; email: string }) =>
    createUser(context, { ...person, districtId, role, password: DEMO_PASSWORD });
  const [first, ...others] = demo.advocates;
  const coordinator = await hire('coordinator')(demo.coordinator);
  const advocate = await hire('advocate')(first);
  const advocates = [advocate, ...(await Promise.all(others.map(hire('advocate'))))];
  await Promise.all(demo.newAdvocates.map(hire('advocate')));

  const homes = await seedMap(context, districtId, mapFile);
  const students = makeStudents(chance, {
    count: demo.students,
    homes,
    campuses: [...demo.campuses],
    coordinator,
    today,
  });
  const assignments = makeDemoCasework(chance, students, { coordinator, advocates }, today);
  await write(context, { user: coordinator, scope: { districtId } }, async (writing) => {
    await saveStudents(writing, students);
    await saveAssignments(
      writing,
      assignments.map((after) => ({ after })),
    );
  });

  const visits = assignments
    .slice(STUDENTS_IN_SAMPLE_FILE)
    .filter(
      (visit) => visit.advocateId === advocate.id && isOpenVisit(visit) && pointOf(visit.student),
    );
  await seedRoutes(context, chance, { advocate, visits, office: chance.pick(homes), today });
}

/** Two made-up districts, on the generated town unless given a real extract. */
export async function seedDemo(context: Context, mapFile?: string): Promise<void> {
  await Promise.all(DEMO_DISTRICTS.map((demo) => seedDistrict(context, demo, mapFile)));
  await context.geo.settle();
}
