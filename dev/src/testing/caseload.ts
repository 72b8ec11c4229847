import { saveAssignments } from '@porchlight/server/assignments/save';
import type { CoreContext } from '@porchlight/server/context';
import { saveStudents } from '@porchlight/server/students/save';
import { write } from '@porchlight/server/writing/write';
import { makeAssignment } from '../seed/casework';
import { createChance } from '../seed/chance';
import { dueDateIn } from '../seed/demoCasework';
import { makeStudents } from '../seed/students';
import { NAME_STARTS } from '../seed/words';
import { townAddresses } from '../town';
import { today } from './actor';
import type { TestDistrict } from './testDistrict';

/**
 * Gives the district's advocate `count` assignments in one write, each for a student of its own.
 * This year's are open and earlier years' are closed.
 */
export async function seedCaseload(
  context: CoreContext,
  district: TestDistrict,
  { count = 1000, years = 1, attemptsEach = 0 },
) {
  const [chance, now, coordinator] = [createChance(4), today(), district.coordinator.user];
  const homes = townAddresses();
  const students = makeStudents(chance, {
    count,
    homes,
    campuses: NAME_STARTS,
    coordinator,
    today: now,
  });
  const assignments = students.map((student, index) => {
    const yearsAgo = index % years;
    const story = {
      student,
      coordinator,
      advocate: district.advocate.user,
      type: 'home_visit',
      dueDate: dueDateIn(yearsAgo, chance.between(0, 130), now),
      status: yearsAgo === 0 ? 'assigned' : 'pending_closed',
      misses: attemptsEach,
    } as const;
    return makeAssignment(chance, story, now);
  });
  await write(context, { user: null, scope: { districtId: district.id } }, async (writing) => {
    await saveStudents(writing, students);
    await saveAssignments(
      writing,
      assignments.map((after) => ({ after })),
    );
  });
  return assignments;
}
