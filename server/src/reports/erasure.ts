import { isDeepStrictEqual } from 'node:util';
import type { Student } from '@porchlight/domain';
import { findAssignments } from '../assignments/load';
import { deleteAssignments, storeAssignments } from '../assignments/save';
import type { Caller, Context } from '../context';
import { getStudent } from '../students/load';
import { unlistUnusedSchools } from '../students/schools';
import { write, type Writing } from '../writing/write';
import { householdOf } from './household';
import { editAssignmentText, editAttemptText, withoutNameOf } from './mentions';

async function removeMentions(writing: Writing, erased: Student, sibling: Student): Promise<void> {
  const { db } = writing;
  const studentId = sibling.id;
  const edit = withoutNameOf(erased, sibling);

  const updates = (await findAssignments(db, { studentId }))
    .map((before) => ({ before, after: editAssignmentText(before, edit) }))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  await storeAssignments(writing, updates);
  for (const { after } of updates) {
    writing.audit({ action: 'assignment.redact', recordId: after.id, studentId });
  }

  const lateNotes = await db.lateNotes.find({ studentId });
  await db.lateNotes.save(
    lateNotes.map((note) => ({ ...note, attempt: editAttemptText(note.attempt, edit) })),
  );
}

/** Devices hear of it as deleted assignments, which take the student with them. */
export async function eraseStudent(context: Context, caller: Caller, id: string): Promise<void> {
  const routeIds = await write(context, caller, async (writing) => {
    const { db } = writing;
    const theirs = { studentId: id };
    const student = await getStudent(writing.visible, id);
    const assignments = await findAssignments(db, theirs);
    for (const sibling of await householdOf(db, student, assignments)) {
      await removeMentions(writing, student, sibling);
    }

    const changedRouteIds = await deleteAssignments(writing, assignments);
    // With a new stamp, past holders' devices hear of it too, and drop their drafts.
    await db.removals.update(theirs, { studentId: null, stamp: writing.stamp });
    await db.lateNotes.remove(theirs);
    await db.replacedDetails.remove(theirs);
    await db.students.remove({ id });
    const schools = [student, ...assignments].map(({ school }) => school);
    await unlistUnusedSchools(writing, schools);
    writing.audit({ action: 'student.erase', recordId: id, ...theirs });
    return changedRouteIds;
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
}
