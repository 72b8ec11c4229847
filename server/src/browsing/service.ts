import {
  assignmentFilterFields,
  byId,
  dateIn,
  field,
  listPosition,
  MAX_SELECTION,
} from '@porchlight/domain';
import type {
  AssignmentPage,
  AssignmentQuery,
  AssignmentSort,
  AssignmentView,
  ListPosition,
  WorkSummary,
} from '@porchlight/domain';
import type Joi from 'joi';
import { findAssignments } from '../assignments/load';
import type { Caller, Context } from '../context';
import { cursorReader, encodeCursor } from '../http/paging';
import { withListedSchool } from '../students/schools';

const anyText = field.text(8000).trim(false).allow('');

const readerWith = (key: Joi.Schema) =>
  cursorReader<ListPosition>(key, field.date(), anyText, field.id());

const CURSOR_READERS: Record<AssignmentSort, ReturnType<typeof readerWith>> = {
  student: readerWith(anyText),
  grade: readerWith(assignmentFilterFields.grade),
  school: readerWith(anyText),
  advocate: readerWith(anyText),
  dueDate: readerWith(field.date()),
  lastAttempt: readerWith(field.instant()),
  status: readerWith(anyText),
};

export async function listAssignments(
  context: Context,
  { scope, district }: Caller,
  { sort, descending, cursor, limit, ...typed }: AssignmentQuery,
): Promise<AssignmentPage> {
  const db = context.store.scoped(scope);
  const today = dateIn(district.timeZone, context.now());
  const filters = withListedSchool(district, typed);
  const window = { sort, descending, after: CURSOR_READERS[sort](cursor), limit: limit + 1 };
  const surveying = db.queries.browsing.survey(filters, today);

  async function readPage() {
    // Over all years, the quickest way to a page depends on the length of the list.
    const survey = filters.year ? undefined : await surveying;
    const ids = await db.queries.browsing.ids(filters, today, { ...window, survey });
    const found = byId(await findAssignments(db, { id: { in: ids } }));
    // One may have been deleted between the two reads, so it is the ids that say if more follow.
    const items = ids.flatMap((id) => found.get(id) ?? []).slice(0, limit);
    const last = ids.length > limit && items.at(-1);
    return { items, nextCursor: last ? encodeCursor(listPosition(last, sort)) : null };
  }
  const [page, { counts }] = await Promise.all([readPage(), surveying]);
  return { ...page, counts };
}

export async function listAssignmentIds(
  context: Context,
  { scope, district }: Caller,
  { sort, descending, ...typed }: AssignmentView,
): Promise<string[]> {
  const today = dateIn(district.timeZone, context.now());
  const filters = withListedSchool(district, typed);
  const window = { sort, descending, limit: MAX_SELECTION };
  return context.store.scoped(scope).queries.browsing.ids(filters, today, window);
}

/** The domain's `summarizeWork`, counted by the store. */
export async function getWorkSummary(
  context: Context,
  { scope, district }: Caller,
): Promise<WorkSummary> {
  const { assignments } = context.store.scoped(scope);
  const today = dateIn(district.timeZone, context.now());
  const openByYear: WorkSummary['openByYear'] = {};
  for (const academicYear of district.years) {
    const open = await assignments.count({ academicYear, status: 'assigned' });
    if (open > 0) openByYear[academicYear] = open;
  }
  return {
    isEmpty: !(await assignments.first({})),
    openByYear,
    overdue: await assignments.count({ status: 'assigned', dueDate: { lt: today } }),
    followUpsDue: await assignments.count({ followUpDate: { lte: today } }),
  };
}
