// Taking an erased student's name out of what was typed on other records.
import { isDeepStrictEqual } from 'node:util';
import { studentName, type AssignmentDetail, type Student } from '@porchlight/domain';
import { findAssignments } from '../../assignments/load';
import { storeAssignments } from '../../assignments/save';
import type { RouteRow } from '../../routes/rows';
import type { Db, Where } from '../../store/types';
import { saveStudents } from '../../students/save';
import type { Writing } from '../../writing/write';
import {
  adultsOf,
  erasingFullName,
  erasingName,
  namesOnRecord,
  patternFor,
  spellingsIn,
} from './names';
import { householdOf } from './otherChildren';
import { editAssignmentText, editAttemptText, type Edit } from './typedText';

interface Naming {
  /** The students and routes whose text may give the name. */
  ids: string[];
  /** Others whom it could mean. */
  namesakes: string[];
}

/** It takes seconds in a large district, so call it before `write`. */
export async function findNaming(db: Db, student: Student): Promise<Naming> {
  const { reports } = db.queries;
  const alike = await reports.studentsSpelledBy(spellingsIn(studentName(student)));
  const staff = await db.users.find({});
  const namesakes = [
    ...alike.filter(({ id }) => id !== student.id).map(studentName),
    ...staff.map(({ name }) => name),
    ...adultsOf(student),
  ];
  return { namesakes, ids: await reports.idsWithText(patternFor(student)) };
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
  { ids, namesakes }: Naming,
): Promise<void> {
  const { db, stamp } = writing;
  const household = await householdOf(db, erased, assignments);
  const inFamily = erasingName(erased, household);
  for (const sibling of household) await editRecordOf(writing, sibling, inFamily);

  for (const other of await db.students.find({ id: { in: ids, not: erased.id } })) {
    const edit = erasingFullName(erased, [...namesakes, ...namesOnRecord(other)]);
    await editRecordOf(writing, other, edit);
  }

  async function renameRoutes(where: Where<RouteRow>, edit: Edit) {
    for (const { id, name } of await db.routes.find(where)) {
      if (edit(name) !== name) await db.routes.update({ id }, { name: edit(name), stamp });
    }
  }
  await renameRoutes({ assignmentIds: { overlaps: assignments.map(({ id }) => id) } }, inFamily);
  await renameRoutes({ id: { in: ids } }, erasingFullName(erased, namesakes));
}
