import { randomUUID } from 'node:crypto';
import {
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
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Tables } from '../store/types';
import { toStudent } from '../students/rows';
import type { AuditEntry } from '../writing/audit';
import { write } from '../writing/write';
import { findAssignments, getAssignment } from './load';
import { deleteAssignments, saveAssignments } from './save';

async function getStudent(db: Tables, id: string) {
  const student = await db.students.first({ id });
  if (!student) throw refuse.notFound('student');
  return toStudent(student);
}

export async function getActiveAdvocate(db: Tables, id: string) {
  const advocate = await db.users.first({ id });
  if (!advocate) throw refuse.notFound('advocate');
  if (advocate.role !== 'advocate' || !advocate.active) {
    throw refuse.invalid({ advocateId: 'Choose an active advocate.' });
  }
  return advocate;
}

export function auditOfAssignment(verb: string, { id, studentId, status }: Assignment): AuditEntry {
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

export function createAssignment(
  context: Context,
  caller: Caller,
  { id = randomUUID(), ...input }: AssignmentInput,
): Promise<AssignmentDetail> {
  return write(context, caller, async (writing) => {
    const { visible, now } = writing;
    const [existing] = await findAssignments(visible, { id });
    if (existing && existing.studentId !== input.studentId) throw refuse.idTaken();
    if (existing) return existing;
    if (await visible.removals.first({ id })) throw refuse.idTaken();
    const student = await getStudent(visible, input.studentId);
    const advocate = await getActiveAdvocate(visible, input.advocateId);
    const assignment = newAssignment({ ...input, id }, { student, advocate }, now);
    await saveAssignments(writing, [{ after: assignment }]);
    writing.audit(auditOfAssignment('create', assignment));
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
    const { studentId = before.studentId, advocateId = before.advocateId } = edit;
    const student =
      studentId === before.studentId ? before.student : await getStudent(visible, studentId);
    const advocate =
      advocateId === before.advocateId
        ? { id: advocateId, name: before.advocateName }
        : await getActiveAdvocate(visible, advocateId);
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
