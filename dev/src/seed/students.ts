import { randomUUID } from 'node:crypto';
import {
  addDays,
  newStudent,
  type PlainDate,
  type Point,
  type Student,
  type User,
} from '@porchlight/domain';
import type { Chance } from './chance';
import { FIRST_NAMES, LANGUAGES, NAME_ENDS, NAME_STARTS } from './words';

export type Home = Point & { address: string };

interface Enrollment {
  count: number;
  homes: Home[];
  /** The first words of the schools' names. */
  campuses: string[];
  coordinator: User;
  today: PlainDate;
}

const FIRST_NUMBER = 104_001;

function schoolFor(grade: number, campus: string, [main]: string[]): string {
  if (grade <= 5) return `${campus} Elementary`;
  return grade <= 8 ? `${campus} Middle` : `${main} High`;
}

function makeFamily(chance: Chance, { address, ...pin }: Home, today: PlainDate) {
  const lastName = chance.pick(NAME_STARTS) + chance.pick(NAME_ENDS);
  const adult = () => `${chance.pick(FIRST_NAMES)} ${lastName}`;
  const phone = () => `(541) 555-0${chance.between(100, 199)}`;
  const isRural = chance.percent(3);
  return {
    pin: isRural ? null : pin,
    lastName,
    guardianName: adult(),
    guardianPhone: phone(),
    address: isRural ? `${chance.between(100, 9999)} Old Quarry Track` : address,
    homeLanguage: chance.pick(LANGUAGES),
    contacts: chance.percent(25)
      ? [
          {
            name: adult(),
            relationship: 'Grandparent',
            phone: phone(),
            doNotContact: chance.percent(20),
          },
        ]
      : [],
    safetyNote: chance.percent(8)
      ? { text: 'Large dog loose in the yard. Phone from the gate.', date: addDays(today, -40) }
      : null,
  };
}

/** Families of one to three children, siblings side by side. */
export function makeStudents(
  chance: Chance,
  { count, homes, campuses, coordinator, today }: Enrollment,
): Student[] {
  const students: Student[] = [];
  let vacant: Home[] = [];
  while (students.length < count) {
    if (vacant.length === 0) vacant = [...homes];
    const [home] = vacant.splice(chance.between(0, vacant.length - 1), 1);
    if (!home) throw new Error('The map has no addresses to put students at.');
    const { pin, ...family } = makeFamily(chance, home, today);
    const campus = chance.pick(campuses);
    const eldest = chance.between(0, FIRST_NAMES.length - 3);
    for (const firstName of FIRST_NAMES.slice(
      eldest,
      eldest + chance.pick([1, 1, 1, 1, 1, 1, 2, 3]),
    )) {
      const grade = chance.between(0, 12);
      const studentNumber = String(FIRST_NUMBER + students.length);
      const input = {
        ...family,
        studentNumber,
        firstName,
        grade,
        school: schoolFor(grade, campus, campuses),
      };
      const origin = {
        id: randomUUID(),
        districtId: coordinator.districtId,
        createdBy: coordinator.id,
      };
      students.push(newStudent(input, origin, pin));
    }
  }
  return students.slice(0, count);
}
