// One schedule's district, and the books that the simulation keeps on it apart from the server's.
import { addDays, dateIn, newAssignment } from '@porchlight/domain';
import type { Role, Student, User } from '@porchlight/domain';
import { saveAssignments } from '@porchlight/server/assignments/save';
import { auditOfAssignment } from '@porchlight/server/assignments/service';
import { createDistrict } from '@porchlight/server/districts/service';
import type { Db } from '@porchlight/server/store/types';
import { saveStudents } from '@porchlight/server/students/save';
import type { UserRow } from '@porchlight/server/team/rows';
import { write } from '@porchlight/server/writing/write';
import type { Device } from './device';
import type { Dice } from './dice';
import type { SimulatedServer } from './server';

const TIME_ZONE = 'America/Chicago';
// So few that the devices keep running into each other.
const STUDENTS = 5;
const ASSIGNMENTS = 7;

/** Words that a user tried to save. Each text is unique, so that a second copy can be counted. */
export interface Entry {
  kind: 'outcome' | 'correction' | 'proposal';
  text: string;
  assignmentId: string;
  studentId: string;
  device: Device;
  /** It stays unanswered when the app dies first. */
  answer?: 'saved' | 'failed';
}

export interface World {
  server: SimulatedServer;
  db: Db;
  dice: Dice;
  coordinator: UserRow;
  advocates: [UserRow, UserRow];
  students: Student[];
  /** Each assignment as the coordinator left it. A deleted one is absent. */
  desk: Map<string, { advocateId: string; studentId: string; closed: boolean }>;
  entries: Entry[];
  /** For each change that carried an outcome, whether it first arrived too late. */
  arrivals: Map<string, { text: string; late: boolean }>;
  filedTexts: Set<string>;
  /** Requests, replies and storage writes that are under way. Any can be the next to finish. */
  underWay: (() => unknown)[];
  /** While true, things go wrong. */
  stormy: boolean;
  problems: string[];
  /** How often each thing happened. */
  tally: Record<string, number>;
}

export function count({ tally }: World, event: string): void {
  tally[event] = (tally[event] ?? 0) + 1;
}

/** Whether this fault strikes now. */
export function strikes(world: World, fault: string, odds: number): boolean {
  const doesStrike = world.stormy && world.dice.chance(odds);
  if (doesStrike) count(world, fault);
  return doesStrike;
}

const TODAY = dateIn(TIME_ZONE, Date.now());
export const DUE_DATES = [TODAY, addDays(TODAY, -400)] as const;

export const someDueDate = (dice: Dice) => DUE_DATES[dice.chance(0.3) ? 1 : 0];

const sampleStudent = (id: string, number: number, { districtId, ...author }: User): Student => ({
  id,
  districtId,
  studentNumber: String(number),
  firstName: 'Sam',
  lastName: `Example${number}`,
  grade: 5,
  school: 'Lantern Elementary',
  guardianName: 'Pat Example',
  guardianPhone: '202-555-0100',
  address: `${number} Sample Street`,
  lat: 40 + number / 100,
  lng: -90,
  pinPlaced: false,
  homeLanguage: '',
  contacts: [],
  safetyNote: null,
  proposals: [],
  createdBy: author.id,
  version: 1,
});

export async function createWorld(server: SimulatedServer, dice: Dice): Promise<World> {
  const { context } = server;
  const { id: districtId } = await createDistrict(context, { name: 'Sample', timeZone: TIME_ZONE });
  const person = (name: string, role: Role): UserRow => ({
    districtId,
    id: dice.id(),
    email: `${name}@${districtId}.example.org`,
    name,
    role,
    active: true,
    createdAt: context.now(),
    passwordHash: null,
    lastSyncAt: context.now(),
  });
  const coordinator = person('casey', 'coordinator');
  const advocates: World['advocates'] = [person('avery', 'advocate'), person('blake', 'advocate')];
  const students = Array.from({ length: STUDENTS }, (_, index) =>
    sampleStudent(dice.id(), index + 1, coordinator),
  );
  const assignments = [...students, ...students]
    .slice(0, ASSIGNMENTS)
    .map((student, index) =>
      newAssignment(
        { id: dice.id(), type: 'home_visit', dueDate: someDueDate(dice), referralReason: 'Absent' },
        { student, advocate: advocates[index % 2 ? 1 : 0] },
        context.now(),
      ),
    );
  await write(context, { user: null, scope: { districtId } }, async (writing) => {
    await writing.db.users.save([coordinator, ...advocates]);
    await saveStudents(writing, students);
    await saveAssignments(
      writing,
      assignments.map((after) => ({ after })),
    );
    for (const assignment of assignments) writing.audit(auditOfAssignment('create', assignment));
  });
  return {
    server,
    db: context.store.scoped({ districtId }),
    dice,
    coordinator,
    advocates,
    students,
    desk: new Map(assignments.map((one) => [one.id, { ...one, closed: false }])),
    entries: [],
    arrivals: new Map(),
    filedTexts: new Set(),
    underWay: [],
    stormy: false,
    problems: [],
    tally: {},
  };
}
