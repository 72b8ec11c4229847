// A page is found in one of two ways: sort all that match, or read in order until the page is full.
// PostgreSQL cannot tell which is quicker, and guessing wrong has it read the whole table.
import { listLength, NEVER_ATTEMPTED } from '@porchlight/domain';
import type {
  AssignmentFilters,
  AssignmentOrder,
  AssignmentSort,
  ListPosition,
} from '@porchlight/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Survey } from './tallies';

export interface ListWindow extends AssignmentOrder {
  after?: ListPosition;
  limit: number;
  /** It changes only how the page is found. */
  survey?: Survey;
}

type Fragment = RawBuilder<unknown>;
type IdQuery = RawBuilder<{ id: string }>;

const SORT_KEYS: Record<AssignmentSort, Fragment> = {
  student: sql`"searchText"`,
  grade: sql`grade`,
  school: sql`school`,
  advocate: sql`name`,
  dueDate: sql`"dueDate"`,
  lastAttempt: sql`coalesce("lastAttemptAt", ${sql.lit(NEVER_ATTEMPTED)})`,
  status: sql`status`,
};

const QUICK_TO_SORT = 4000;

export function isQuickerInOrder(filters: AssignmentFilters, { sort, survey }: ListWindow) {
  // These bunch together, so most of the order could pass before the first of them.
  if (filters.followUpDue || filters.advocateId) return false;
  if (filters.school && sort === 'advocate') return false;
  // A year has an index of its own, in order of status.
  if (filters.year) return sort === 'status';
  return survey !== undefined && listLength(survey.counts, filters.status) > QUICK_TO_SORT;
}

/** The students or advocates whose names a list is sorted by. */
export interface People {
  /** A query for `"personId"` and `name`. */
  named: Fragment;
  /** The column of `assignments` that holds that id. */
  column: Fragment;
}

function clausesFor(key: Fragment, { descending, after, limit }: ListWindow) {
  const position = [key, sql`"dueDate"`, sql`"searchText"`, sql`id`];
  const [direction, beyond] = descending ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const order = position.map((part) => sql`${part} ${direction}`);
  return {
    byKey: sql`order by ${order[0]}`,
    fromKey: after ? sql`${key} ${beyond}= ${after[0]}` : sql`true`,
    isAfter: after ? sql`(${sql.join(position)}) ${beyond} (${sql.join(after)})` : sql`true`,
    firstPage: sql`order by ${sql.join(order)} limit ${limit}`,
  };
}

export function sortingAll(condition: Fragment, window: ListWindow, people?: People): IdQuery {
  // The greatest of one is itself, but no index is known to be in that order.
  const { isAfter, firstPage } = clausesFor(sql`greatest(${SORT_KEYS[window.sort]})`, window);
  return sql`
    select id from assignments
    ${people ? sql`join (${people.named}) people on "personId" = ${people.column}` : sql``}
    where ${condition} and ${isAfter} ${firstPage}`;
}

export function readingInOrder(condition: Fragment, window: ListWindow, people?: People): IdQuery {
  const key = people ? sql`name` : SORT_KEYS[window.sort];
  const { byKey, fromKey, isAfter, firstPage } = clausesFor(key, window);
  const matching = sql`from assignments where ${condition}`;
  if (!people) return sql`select id ${matching} and ${isAfter} ${firstPage}`;
  // `offset 0` holds PostgreSQL to one person at a time.
  return sql`
    select id from (
      select name, "dueDate", "searchText", id
      from (select * from (${people.named}) named where ${fromKey} ${byKey}) people,
        lateral (select * ${matching} and ${people.column} = "personId" offset 0) theirs
      where ${isAfter} ${byKey} fetch first ${window.limit} rows with ties
    ) found ${firstPage}`;
}
