import { countOf, dateIn, formatDate, gradeLabel, isOverdue } from '@porchlight/domain';
import type {
  AssignmentDetail,
  AssignmentSort,
  AssignmentStatus,
  PlainDate,
} from '@porchlight/domain';

export interface RowFacts {
  assignment: AssignmentDetail;
  today: PlainDate;
  timeZone: string;
}

export interface CellContent {
  text?: string;
  isMuted?: boolean;
  /** A second line. Null in a column whose other rows may have one. */
  detail?: string | null;
  isLate?: boolean;
  status?: AssignmentStatus;
}

export interface ColumnSize {
  /** The least that it needs, at the usual text size. */
  width: number;
  /** That width, and its share of the spare room. */
  className: string;
}

export interface Column {
  sort: AssignmentSort;
  size: ColumnSize;
  contentFor: (row: RowFacts) => CellContent;
}

function dueDate({ assignment, today }: RowFacts): CellContent {
  const isLate = isOverdue(assignment, today);
  return { text: formatDate(assignment.dueDate), detail: isLate ? 'Overdue' : null, isLate };
}

function lastAttempt({
  assignment: { lastAttemptAt, attemptCount },
  timeZone,
}: RowFacts): CellContent {
  if (!lastAttemptAt) return { text: 'None', isMuted: true, detail: null };
  return {
    text: formatDate(dateIn(timeZone, lastAttemptAt)),
    detail: countOf(attemptCount, 'attempt'),
  };
}

export const STUDENT_COLUMN = { width: 144, className: 'shrink grow-[4] basis-36' };

const COLUMNS: Column[] = [
  {
    sort: 'grade',
    size: { width: 104, className: 'shrink basis-26' },
    contentFor: ({ assignment }) => ({ text: gradeLabel(assignment.grade) }),
  },
  {
    sort: 'school',
    size: { width: 144, className: 'shrink grow-[2] basis-36' },
    contentFor: ({ assignment }) => ({ text: assignment.school }),
  },
  {
    sort: 'advocate',
    size: { width: 96, className: 'shrink grow-[3] basis-24' },
    contentFor: ({ assignment }) => ({ text: assignment.advocateName }),
  },
  {
    sort: 'dueDate',
    size: { width: 104, className: 'shrink grow basis-26' },
    contentFor: dueDate,
  },
  {
    sort: 'lastAttempt',
    size: { width: 112, className: 'shrink grow basis-28' },
    contentFor: lastAttempt,
  },
  {
    sort: 'status',
    size: { width: 104, className: 'shrink grow-[4] basis-26' },
    contentFor: ({ assignment }) => ({ status: assignment.status }),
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
    if (more.reduce((sum, { size }) => sum + size.width, STUDENT_COLUMN.width) > room) break;
    fitting = more;
  }
  return fitting;
}
