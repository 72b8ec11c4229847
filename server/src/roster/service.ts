import { randomUUID } from 'node:crypto';
import { addressToLocate, changeStudent, newStudent, planRoster, unique } from '@porchlight/domain';
import type {
  District,
  Point,
  RosterChunk,
  RosterResult,
  RosterSettings,
  RosterStep,
  Student,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Db } from '../store/types';
import { findStudentsByNumber } from '../students/load';
import { saveStudents } from '../students/save';
import { schoolSpeller, unlistUnusedSchools } from '../students/schools';
import { write, type Writing } from '../writing/write';

const MANY_STUDENTS = 100;

async function plan(db: Db, district: Pick<District, 'schools'>, chunk: RosterChunk) {
  const known = await findStudentsByNumber(
    db,
    chunk.students.map(({ studentNumber }) => studentNumber),
  );
  const replaced = await db.replacedDetails.find({ studentId: { in: known.map(({ id }) => id) } });
  const spell = schoolSpeller(district);
  const students = chunk.students.map((entry) => ({ ...entry, school: spell(entry.school) }));
  return planRoster({ students, defaultSchool: spell(chunk.defaultSchool) }, known, replaced);
}

function addressToLocateFor(step: RosterStep): string {
  if (step.action === 'none') return '';
  return step.action === 'create'
    ? step.input.address
    : addressToLocate(step.student, step.changes);
}

function takeStep(
  { district, user, audit }: Writing,
  step: RosterStep,
  located: Point | null,
): Student[] {
  if (step.action === 'none') return [];
  if (step.action === 'update') {
    const { id } = step.student;
    audit({
      action: 'student.update',
      recordId: id,
      studentId: id,
      fields: Object.keys(step.changes),
    });
    return [changeStudent(step.student, step.changes, located)];
  }
  const id = randomUUID();
  audit({ action: 'student.create', recordId: id, studentId: id });
  return [newStudent(step.input, { id, districtId: district.id, createdBy: user.id }, located)];
}

export async function previewRoster(
  context: Context,
  caller: Caller,
  chunk: RosterChunk,
): Promise<RosterResult[]> {
  return (await plan(context.store.scoped(caller.scope), caller.district, chunk)).map(
    ({ result }) => result,
  );
}

export async function importRoster(
  context: Context,
  caller: Caller,
  chunk: RosterChunk,
): Promise<RosterResult[]> {
  // Planned twice: first to learn which addresses to look up before the district is held.
  const expected = await plan(context.store.scoped(caller.scope), caller.district, chunk);
  const addresses = unique(expected.map(addressToLocateFor)).filter(Boolean);
  const located = await context.geo.locate(caller.district.id, addresses);
  const pins = new Map(addresses.map((address, index) => [address, located[index]]));

  const { steps, routeIds } = await write(context, caller, async (writing) => {
    const steps = await plan(writing.visible, writing.district, chunk);
    const students = steps.flatMap((step) =>
      takeStep(writing, step, pins.get(addressToLocateFor(step)) ?? null),
    );
    const routeIds = await saveStudents(writing, students);
    await unlistUnusedSchools(
      writing,
      steps.flatMap((step) =>
        step.action === 'update' && step.changes.school ? [step.student.school] : [],
      ),
    );
    return { steps, routeIds };
  });
  if (steps.filter(({ action }) => action === 'create').length >= MANY_STUDENTS) {
    await context.store.scoped(caller.scope).queries.students.refreshStatistics();
  }
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return steps.map(({ result }) => result);
}

export async function getRosterSettings(context: Context, caller: Caller): Promise<RosterSettings> {
  const saved = await context.store.scoped(caller.scope).rosterSettings.first({});
  return { corrections: saved?.corrections ?? [], schoolNames: saved?.schoolNames ?? [] };
}

export function saveRosterSettings(
  context: Context,
  caller: Caller,
  settings: RosterSettings,
): Promise<RosterSettings> {
  return write(context, caller, async ({ db, district, audit }) => {
    await db.rosterSettings.save([{ districtId: district.id, id: district.id, ...settings }]);
    audit({ action: 'roster.settings', fields: Object.keys(settings) });
    return settings;
  });
}
