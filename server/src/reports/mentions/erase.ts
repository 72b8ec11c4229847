// Taking an erased student's name out of what was typed on other records.
import { isDeepStrictEqual } from 'node:util';
import { foldText, studentName, type AssignmentDetail, type Student } from '@porchlight/domain';
import { findAssignments } from '../../assignments/load';
import { storeAssignments } from '../../assignments/save';
import type { Db } from '../../store/types';
import { saveStudents } from '../../students/save';
import type { Writing } from '../../writing/write';
import { householdOf } from './household';
import { erasingFullName, erasingName, patternFor } from './names';
import { editAssignmentText, editAttemptText, type Edit } from './typedText';

/**
 * The students whose records give this one's full name; none if somebody else here bears it too.
 * It takes seconds in a large district, so call it before `write`.
 */
export async function findNaming(db: Db, student: Student): Promise<string[]> {
  const name = studentName(student);
  const students = await db.queries.students.search({ q: name }, { limit: 1000 });
  const staff = await db.users.find({});
  const names = [
    ...students.map(studentName),
    ...staff.map((one) => one.name),
    student.guardianName,
  ];
  const isShared = names.filter((other) => foldText(other) === foldText(name)).length > 1;
  const pattern = patternFor(name);
  return isShared || !pattern ? [] : db.queries.reports.studentIdsWithText(pattern);
}

async function editRecordOf(writing: Writing, owner: Student, edit: Edit): Promise<void> {
  const { db } = writing;
  const { id: studentId, safetyNote, version } = owner;
  const redacted = (recordId: string) =>
    writing.audit({ action: 'assignment.redact', recordId, studentId });

  const updates = (await findAssignments(db, { studentId }))
    .map((before) => ({ before, after: editAssignmentText(before, edit) }))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  for (const { after } of updates) {
    // Or a form that was opened earlier could save the name back.
    after.version += 1;
    redacted(after.id);
  }
  await storeAssignments(writing, updates);

  const lateNotes = await db.lateNotes.find({ studentId });
  await db.lateNotes.save(
    lateNotes.map((note) => ({ ...note, attempt: editAttemptText(note.attempt, edit) })),
  );

  const text = edit(safetyNote?.text ?? '');
  if (safetyNote && text !== safetyNote.text) {
    await saveStudents(writing, [
      { ...owner, safetyNote: { ...safetyNote, text }, version: version + 1 },
    ]);
    redacted(studentId);
  }
}

export async function eraseMentions(
  writing: Writing,
  erased: Student,
  assignments: AssignmentDetail[],
  namingIds: string[],
): Promise<void> {
  const { db, stamp } = writing;
  const household = await householdOf(db, erased, assignments);
  const edit = erasingName(erased, household);
  for (const sibling of household) await editRecordOf(writing, sibling, edit);

  for (const other of await db.students.find({ id: { in: namingIds, not: erased.id } })) {
    await editRecordOf(writing, other, erasingFullName(erased, other));
  }

  const assignmentIds = { overlaps: assignments.map(({ id }) => id) };
  for (const { id, name } of await db.routes.find({ assignmentIds })) {
    if (edit(name) !== name) await db.routes.update({ id }, { name: edit(name), stamp });
  }
}
