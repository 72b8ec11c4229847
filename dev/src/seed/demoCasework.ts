import { academicYearOf, academicYearRange, addDays, groupBy } from '@porchlight/domain';
import type {
  AssignmentDetail,
  AssignmentStatus,
  PlainDate,
  Student,
  User,
} from '@porchlight/domain';
import { makeAssignment } from './casework';
import { createChance, type Chance } from './chance';

const YEARS = 3;
// The first families all have an open visit with the first advocate: the sample file names some,
// and the routes take others.
const FAMILIES_AWAITING_A_VISIT = 30;
const FAMILIES_REFERRED_TWICE = 30;

/** A day in an academic year, counted back from today or from an earlier year's last school day. */
export function dueDateIn(yearsAgo: number, daysAgo: number, today: PlainDate): PlainDate {
  const year = Number(academicYearOf(today).slice(0, 4)) - yearsAgo;
  const { from, to } = academicYearRange(String(year));
  const date = addDays(yearsAgo === 0 ? today : addDays(to, -25), -daysAgo);
  return date < from ? from : date > to ? to : date;
}

export function likelyStatus(chance: Chance, isRecent: boolean): AssignmentStatus {
  if (isRecent) return chance.percent(40) ? 'assigned' : 'completed';
  return chance.percent(85) ? 'completed_closed' : 'pending_closed';
}

/** Siblings' histories are made alike, so each round of their attempts is one knock. */
function atOneDoor(siblings: AssignmentDetail[]): AssignmentDetail[] {
  const [first, second] = siblings;
  if (!first || !second) return siblings;
  return siblings.map((sibling) => ({
    ...sibling,
    attempts: sibling.attempts.map((attempt, round) => ({
      ...attempt,
      doorId: first.attempts[round]?.id ?? null,
    })),
  }));
}

export function makeDemoCasework(
  chance: Chance,
  students: Student[],
  staff: { coordinator: User; advocates: User[] },
  today: PlainDate,
): AssignmentDetail[] {
  const { coordinator, advocates } = staff;
  const families = [...groupBy(students, ({ address }) => address).values()];
  return Array.from({ length: YEARS }, (_, yearsAgo) =>
    [...families, ...families.slice(-FAMILIES_REFERRED_TWICE)].flatMap((children, index) => {
      const awaitsVisit = yearsAgo === 0 && index < FAMILIES_AWAITING_A_VISIT;
      if (yearsAgo > 0 && chance.percent(15)) return [];
      const daysAgo = awaitsVisit
        ? chance.between(-16, 2)
        : chance.between(-5, yearsAgo ? 270 : 125);
      const story = {
        coordinator,
        advocate: chance.pick(awaitsVisit ? advocates.slice(0, 1) : advocates),
        type: awaitsVisit || chance.percent(50) ? ('home_visit' as const) : ('phone_call' as const),
        dueDate: dueDateIn(yearsAgo, daysAgo, today),
        status: awaitsVisit ? 'assigned' : likelyStatus(chance, yearsAgo === 0 && daysAgo < 25),
        misses: chance.pick(awaitsVisit ? [0, 0, 1] : [0, 1, 1, 2]),
      };
      const seed = chance.between(0, 1_000_000);
      const enrolled = children
        .filter(({ grade }) => grade >= yearsAgo)
        .map((child) => ({ ...child, grade: child.grade - yearsAgo }));
      return atOneDoor(
        enrolled.map((student) => makeAssignment(createChance(seed), { ...story, student }, today)),
      );
    }),
  ).flat();
}
