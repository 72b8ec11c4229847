import { countOf, dateIn, formatDate, gradeLabel, isOverdue } from '@porchlight/domain';
import type { AssignmentDetail, AssignmentSort, PlainDate } from '@porchlight/domain';
import type { ReactElement } from 'react';
import { NotedCell, StatusCell, TextCell } from './TableCells';

export interface RowFacts {
  assignment: AssignmentDetail;
  today: PlainDate;
  timeZone: string;
}

/** Classes for its share of the spare room, and for the least width that it needs. */
type ColumnSize = `${string} basis-${number}`;

export interface Column {
  sort: AssignmentSort;
  size: ColumnSize;
  cellFor: (size: string, row: RowFacts) => ReactElement;
}

const POINTS_IN_STEP = 4;

/** At the usual text size. */
const leastWidthOf = (size: ColumnSize) => POINTS_IN_STEP * Number(size.match(/basis-(\d+)/)?.[1]);

function dueDateCell(size: string, { assignment, today }: RowFacts) {
  const note = isOverdue(assignment, today) ? 'Overdue' : undefined;
  return <NotedCell size={size} text={formatDate(assignment.dueDate)} note={note} noteIsUrgent />;
}

function lastAttemptCell(size: string, { assignment, timeZone }: RowFacts) {
  const { lastAttemptAt, attemptCount } = assignment;
  if (!lastAttemptAt) return <NotedCell size={size} text="None" color="muted" />;
  const date = formatDate(dateIn(timeZone, lastAttemptAt));
  return <NotedCell size={size} text={date} note={countOf(attemptCount, 'attempt')} />;
}

export const STUDENT_COLUMN_SIZE = 'shrink grow-[4] basis-36';

const COLUMNS: Column[] = [
  {
    sort: 'grade',
    size: 'shrink basis-26',
    cellFor: (size, { assignment }) => <TextCell size={size} text={gradeLabel(assignment.grade)} />,
  },
  {
    sort: 'school',
    size: 'shrink grow-[2] basis-36',
    cellFor: (size, { assignment }) => <TextCell size={size} text={assignment.school} />,
  },
  {
    sort: 'advocate',
    size: 'shrink grow-[3] basis-24',
    cellFor: (size, { assignment }) => <TextCell size={size} text={assignment.advocateName} />,
  },
  { sort: 'dueDate', size: 'shrink grow basis-26', cellFor: dueDateCell },
  { sort: 'lastAttempt', size: 'shrink grow basis-28', cellFor: lastAttemptCell },
  {
    sort: 'status',
    size: 'shrink grow-[4] basis-26',
    cellFor: (size, { assignment }) => <StatusCell size={size} status={assignment.status} />,
  },
];

// Most wanted first. Grade and school go under the student's name until both have room.
const BY_IMPORTANCE: AssignmentSort[][] = [
  ['dueDate'],
  ['status'],
  ['advocate'],
  ['lastAttempt'],
  ['grade', 'school'],
];

/** The columns that fit beside the student's. */
export function columnsFor(room: number, withAdvocate: boolean): Column[] {
  const offered = COLUMNS.filter(({ sort }) => withAdvocate || sort !== 'advocate');
  let fitting: Column[] = [];
  for (const group of BY_IMPORTANCE) {
    const more = offered.filter(
      (column) => fitting.includes(column) || group.includes(column.sort),
    );
    const needed = more.reduce((sum, { size }) => sum + leastWidthOf(size), 0);
    if (leastWidthOf(STUDENT_COLUMN_SIZE) + needed > room) break;
    fitting = more;
  }
  return fitting;
}
