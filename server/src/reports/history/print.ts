import { studentName } from '@porchlight/domain';
import { findAssignments } from '../../assignments/load';
import type { Caller, Context } from '../../context';
import { getStudent } from '../../students/load';
import { write } from '../../writing/write';
import { leavingOut } from '../mentions/names';
import { householdOf, namedInRecordOf } from '../mentions/otherChildren';
import { editAssignmentText } from '../mentions/typedText';
import { historyParagraphs } from './paragraphs';

export async function printHistory(context: Context, caller: Caller, id: string): Promise<Buffer> {
  const db = context.store.scoped(caller.scope);
  const student = await getStudent(db, id);
  const assignments = await findAssignments(db, { studentId: id });
  const others = await Promise.all([
    householdOf(db, student, assignments),
    namedInRecordOf(db, student, assignments),
  ]);
  const edit = leavingOut(others.flat(), student);
  const paragraphs = historyParagraphs({
    district: caller.district,
    student,
    assignments: assignments.map((assignment) => editAssignmentText(assignment, edit)),
    printedBy: caller.user.name,
    printedAt: context.now(),
  });
  // Loading pdfkit and its fonts would slow every start and every admin command.
  const { renderPdf } = await import('./pdf');
  const footer = `${studentName(student)} · Confidential student record`;
  const pdf = await renderPdf('Contact history', footer, paragraphs);
  await write(context, caller, async ({ audit }) =>
    audit({ action: 'export.history', recordId: id, studentId: id }),
  );
  return pdf;
}
