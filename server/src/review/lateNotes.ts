import { byId, field, fileLateNote, groupBy, refuse, unique } from '@porchlight/domain';
import type {
  LateNote,
  LateNoteDecision,
  LateNoteDetail,
  LateNoteFilters,
  Page,
  PageRequest,
} from '@porchlight/domain';
import { getAssignment } from '../assignments/load';
import { saveAssignments } from '../assignments/save';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import type { Tables } from '../store/types';
import { toStudent } from '../students/rows';
import { write, type Writing } from '../writing/write';
import { toLateNote, type LateNoteRow } from './rows';

const readCursor = cursorReader(field.instant(), field.id());

async function withStudents(db: Tables, rows: LateNoteRow[]): Promise<LateNoteDetail[]> {
  const ids = { in: unique(rows.map(({ studentId }) => studentId)) };
  const students = byId((await db.students.find({ id: ids })).map(toStudent));
  const work = groupBy(
    await db.assignments.find({ studentId: ids }, { orderBy: ['dueDate', 'id'], descending: true }),
    ({ studentId }) => studentId,
  );
  return rows.flatMap((row) => {
    const student = students.get(row.studentId);
    const assignments = (work.get(row.studentId) ?? []).map(({ id, type, dueDate, status }) => ({
      id,
      type,
      dueDate,
      status,
    }));
    return student ? { ...toLateNote(row), student, assignments } : [];
  });
}

export async function listLateNotes(
  db: Tables,
  { state, cursor, limit }: LateNoteFilters & PageRequest,
): Promise<Page<LateNoteDetail>> {
  const rows = await db.lateNotes.find(
    { state },
    {
      orderBy: ['receivedAt', 'id'],
      descending: true,
      after: readCursor(cursor),
      limit: limit + 1,
    },
  );
  const { items, nextCursor } = pageOf(rows, limit, ({ receivedAt, id }) => [receivedAt, id]);
  return { items: await withStudents(db, items), nextCursor };
}

async function putInHistory(writing: Writing, note: LateNote, assignmentId: string) {
  const { visible } = writing;
  if (
    assignmentId === note.assignmentId &&
    !(await visible.assignments.first({ id: assignmentId }))
  ) {
    const message = 'Its assignment was deleted. Choose another of this student’s.';
    throw refuse.conflict('assignment_deleted', message);
  }
  const before = await getAssignment(visible, assignmentId);
  return saveAssignments(writing, [{ before, after: fileLateNote(note, before, writing) }]);
}

/** Safe to repeat. A dismissed note is kept and can still be filed; a filed one is history. */
export async function decideLateNote(
  context: Context,
  caller: Caller,
  id: string,
  { state, assignmentId: chosenId }: LateNoteDecision,
): Promise<LateNote> {
  const { decided, routeIds } = await write(context, caller, async (writing) => {
    const note = await writing.visible.lateNotes.first({ id });
    if (!note) throw refuse.notFound('late note');
    const assignmentId = (state === 'filed' && chosenId) || note.assignmentId;
    const decided = { ...note, state, assignmentId };
    if (note.state === state && note.assignmentId === assignmentId)
      return { decided, routeIds: [] };
    if (note.state === 'filed') {
      throw refuse.conflict(
        'already_filed',
        'This note is already in the history.',
        toLateNote(note),
      );
    }
    const routeIds = state === 'filed' ? await putInHistory(writing, note, assignmentId) : [];
    await writing.db.lateNotes.save([decided]);
    const action = state === 'filed' ? 'lateNote.file' : 'lateNote.dismiss';
    writing.audit({ action, recordId: assignmentId, studentId: note.studentId });
    return { decided, routeIds };
  });
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return toLateNote(decided);
}
