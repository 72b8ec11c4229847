import { randomUUID } from 'node:crypto';
import {
  changedFields,
  changeStudent,
  field,
  proposedDetails,
  withoutProposal,
} from '@porchlight/domain';
import type { Page, PageRequest, ProposedDetails, Student } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import type { Tables } from '../store/types';
import { getStudent } from '../students/load';
import { toStudent } from '../students/rows';
import { saveStudents } from '../students/save';
import { locateHome } from '../students/service';
import { write } from '../writing/write';

const readCursor = cursorReader(field.id());

export async function listStudentsWithProposals(
  db: Tables,
  { cursor, limit }: PageRequest,
): Promise<Page<Student>> {
  const rows = await db.students.find(
    { hasProposals: true },
    { orderBy: ['id'], after: readCursor(cursor), limit: limit + 1 },
  );
  return pageOf(rows.map(toStudent), limit, ({ id }) => [id]);
}

/** Notes the values that give way, and forgets any that are now right again. */
async function rememberReplaced(db: Tables, student: Student, details: ProposedDetails) {
  const { districtId, id: studentId } = student;
  const fields = changedFields<ProposedDetails>(student, details);
  for (const field of fields) {
    await db.replacedDetails.remove({ studentId, field, value: details[field] });
    const value = student[field];
    if (value)
      await db.replacedDetails.save([{ districtId, id: randomUUID(), studentId, field, value }]);
  }
  return fields;
}

export async function decideProposal(
  context: Context,
  caller: Caller,
  { id, proposalId, accepted }: { id: string; proposalId: string; accepted: boolean },
): Promise<Student> {
  async function read(db: Tables) {
    const student = await getStudent(db, id);
    return { student, details: proposedDetails(student, proposalId) };
  }
  const seen = await read(context.store.scoped(caller.scope));
  const located = accepted ? await locateHome(context, caller, seen.details.address ?? '') : null;

  const { after, routeIds } = await write(context, caller, async (writing) => {
    const { student, details } = await read(writing.visible);
    const fields = accepted ? await rememberReplaced(writing.db, student, details) : [];
    const decided = accepted ? changeStudent(student, details, located) : student;
    const after = withoutProposal(decided, proposalId);
    const action = accepted ? 'student.acceptProposal' : 'student.declineProposal';
    writing.audit({ action, recordId: id, studentId: id, fields });
    return { after, routeIds: await saveStudents(writing, [after]) };
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return after;
}
