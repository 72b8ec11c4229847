import { randomUUID } from 'node:crypto';
import {
  byId,
  changedFields,
  editAssignment,
  isClosed,
  mayDelete,
  newAssignment,
  refuse,
} from '@porchlight/domain';
import type {
  Assignment,
  AssignmentDetail,
  AssignmentEdit,
  AssignmentInput,
  User,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Tables } from '../store/types';
import { getStudent } from '../students/load';
import { toStudent } from '../students/rows';
import type { AuditEntry } from '../writing/audit';
import { write, type Writing } from '../writing/write';
import { findAssignments, getAssignment } from './load';
import { deleteAssignments, saveAssignments, type AssignmentUpdate } from './save';

function asActiveAdvocate(user: User | undefined): User {
  if (!user) throw refuse.notFound('advocate');
  if (user.role !== 'advocate' || !user.active) {
    throw refuse.invalid({ advocateId: 'Choose an active advocate.' });
  }
  return user;
}

export const getActiveAdvocate = async (db: Tables, id: string) =>
  asActiveAdvocate(await db.users.first({ id }));

export function auditOfAssignment(
  verb: 'create' | 'update' | 'close' | 'reopen' | 'delete',
  { id, studentId, status }: Assignment,
): AuditEntry {
  return { action: `assignment.${verb}`, recordId: id, studentId, status };
}

export function auditOfEdit(before: Assignment, after: Assignment): AuditEntry {
  const { studentId, advocateId, type, dueDate, referralReason, status, closeNote } = after;
  const fields = changedFields(before, {
    studentId,
    advocateId,
    type,
    dueDate,
    referralReason,
    status,
    closeNote,
  });
  const move = isClosed(after) ? 'close' : 'reopen';
  return { ...auditOfAssignment(fields.includes('status') ? move : 'update', after), fields };
}

/**
 * Reads all that the inputs name at once. `add` then takes them one by one, and gives back the
 * existing assignment for a repeat; `save` stores those that were new.
 */
export async function startCreating(writing: Writing, inputs: Required<AssignmentInput>[]) {
  const { visible, now } = writing;
  const named = (key: 'id' | 'studentId' | 'advocateId') => ({
    id: { in: inputs.map((input) => input[key]) },
  });
  const existing = byId(await findAssignments(visible, named('id')));
  const removed = byId(await visible.removals.find(named('id')));
  const students = byId((await visible.students.find(named('studentId'))).map(toStudent));
  const users = byId(await visible.users.find(named('advocateId')));
  const updates: AssignmentUpdate[] = [];

  function add(input: Required<AssignmentInput>): AssignmentDetail {
    const repeated = existing.get(input.id);
    if (repeated?.studentId === input.studentId) return repeated;
    if (repeated || removed.has(input.id)) throw refuse.idTaken();
    const student = students.get(input.studentId);
    if (!student) throw refuse.notFound('student');
    const advocate = asActiveAdvocate(users.get(input.advocateId));
    const assignment = newAssignment(input, { student, advocate }, now);
    existing.set(assignment.id, assignment);
    updates.push({ after: assignment });
    writing.audit(auditOfAssignment('create', assignment));
    return assignment;
  }
  return { students, add, save: () => saveAssignments(writing, updates) };
}

export function createAssignment(
  context: Context,
  caller: Caller,
  { id = randomUUID(), ...fields }: AssignmentInput,
): Promise<AssignmentDetail> {
  const input = { ...fields, id };
  return write(context, caller, async (writing) => {
    const creating = await startCreating(writing, [input]);
    const assignment = creating.add(input);
    await creating.save();
    return assignment;
  });
}

export async function updateAssignment(
  context: Context,
  caller: Caller,
  id: string,
  edit: AssignmentEdit,
): Promise<AssignmentDetail> {
  const { after, routeIds } = await write(context, caller, async (writing) => {
    const { visible } = writing;
    const before = await getAssignment(visible, id);
    const { studentId, advocateId = before.advocateId } = edit;
    const student = studentId ? await getStudent(visible, studentId) : undefined;
    // Work can stay with an advocate who has been deactivated; it only cannot be given to one.
    const advocate =
      advocateId === before.advocateId ? undefined : await getActiveAdvocate(visible, advocateId);
    const after = editAssignment(before, edit, { student, advocate }, writing);
    writing.audit(auditOfEdit(before, after));
    return { after, routeIds: await saveAssignments(writing, [{ before, after }]) };
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return after;
}

export async function deleteAssignment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const routeIds = await write(context, caller, async (writing) => {
    const assignment = await getAssignment(writing.visible, id);
    if (!mayDelete(assignment)) {
      const message = 'Only an assignment that is Assigned and has no attempts can be deleted.';
      throw refuse.conflict('not_deletable', message, assignment);
    }
    writing.audit(auditOfAssignment('delete', assignment));
    return deleteAssignments(writing, [assignment]);
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
}
