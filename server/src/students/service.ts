import { randomUUID } from 'node:crypto';
import {
  addressToLocate,
  changedFields,
  changeStudent,
  field,
  newStudent,
  numberKeyOf,
  refuse,
} from '@porchlight/domain';
import type {
  Page,
  PageRequest,
  Point,
  Student,
  StudentEdit,
  StudentFilters,
  StudentInput,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import type { Tables } from '../store/types';
import { write } from '../writing/write';
import { getStudent } from './load';
import { toStudent } from './rows';
import { saveStudents } from './save';
import { unlistUnusedSchools, withListedSchool } from './schools';

// Folding can spell one character with several, so the text outgrows the names' own limits.
const readCursor = cursorReader<[string, string]>(field.text(1000).allow(''), field.id());

export async function listStudents(
  context: Context,
  caller: Caller,
  { cursor, limit, ...filters }: StudentFilters & PageRequest,
): Promise<Page<Student>> {
  const { students } = context.store.scoped(caller.scope).queries;
  const rows = await students.search(withListedSchool(caller.district, filters), {
    after: readCursor(cursor),
    limit: limit + 1,
  });
  const { items, nextCursor } = pageOf(rows, limit, ({ searchText, id }) => [searchText, id]);
  return { items: items.map(toStudent), nextCursor };
}

/** Call it before `write`, and hand its answer to `newStudent` or `changeStudent`. */
export async function locateHome(
  context: Context,
  caller: Caller,
  address: string,
): Promise<Point | null> {
  if (!address) return null;
  const [located = null] = await context.geo.locate(caller.district.id, [address]);
  return located;
}

async function assertNumberIsFree(db: Tables, { id, studentNumber }: Student): Promise<void> {
  const holder = await db.students.first({ numberKey: numberKeyOf(studentNumber) });
  if (!holder || holder.id === id) return;
  const message = 'Another student already has that student number.';
  throw refuse.conflict('duplicate_student', message, toStudent(holder));
}

export async function createStudent(
  context: Context,
  caller: Caller,
  { id = randomUUID(), ...input }: StudentInput,
): Promise<Student> {
  const isPlaced = typeof input.lat === 'number';
  const located = isPlaced ? null : await locateHome(context, caller, input.address);
  return write(context, caller, async (writing) => {
    const { visible, district, user } = writing;
    const existing = await visible.students.first({ id });
    if (existing && existing.numberKey !== numberKeyOf(input.studentNumber)) throw refuse.idTaken();
    if (existing) return toStudent(existing);
    const origin = { id, districtId: district.id, createdBy: user.id };
    const student = newStudent(withListedSchool(district, input), origin, located);
    await assertNumberIsFree(visible, student);
    await saveStudents(writing, [student]);
    writing.audit({ action: 'student.create', recordId: id, studentId: id });
    return student;
  });
}

export async function updateStudent(
  context: Context,
  caller: Caller,
  id: string,
  { version, ...changes }: StudentEdit,
): Promise<Student> {
  async function getCurrent(db: Tables) {
    const student = await getStudent(db, id);
    if (student.version !== version) throw refuse.staleVersion('student', student);
    return student;
  }
  const seen = await getCurrent(context.store.scoped(caller.scope));
  const located = await locateHome(context, caller, addressToLocate(seen, changes));
  const { after, routeIds } = await write(context, caller, async (writing) => {
    const before = await getCurrent(writing.visible);
    // Their own school is left out, so that its spelling can be corrected.
    const schools = writing.district.schools.filter((school) => school !== before.school);
    const after = changeStudent(before, withListedSchool({ schools }, changes), located);
    await assertNumberIsFree(writing.visible, after);
    const fields = changedFields(before, changes);
    writing.audit({ action: 'student.update', recordId: id, studentId: id, fields });
    const routeIds = await saveStudents(writing, [after]);
    if (after.school !== before.school) await unlistUnusedSchools(writing, [before.school]);
    return { after, routeIds };
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return after;
}
