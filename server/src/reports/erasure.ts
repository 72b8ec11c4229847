import { findAssignments } from '../assignments/load';
import { deleteAssignments } from '../assignments/save';
import type { Caller, Context } from '../context';
import { getStudent } from '../students/load';
import { unlistUnusedSchools } from '../students/schools';
import { write } from '../writing/write';
import { eraseMentions, findNaming } from './mentions/erase';

/** Devices hear of it as deleted assignments, which take the student with them. */
export async function eraseStudent(context: Context, caller: Caller, id: string): Promise<void> {
  const visible = context.store.scoped(caller.scope);
  const naming = await findNaming(visible, await getStudent(visible, id));
  const routeIds = await write(context, caller, async (writing) => {
    const { db } = writing;
    const theirs = { studentId: id };
    const student = await getStudent(writing.visible, id);
    const assignments = await findAssignments(db, theirs);
    await eraseMentions(writing, student, assignments, naming);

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
