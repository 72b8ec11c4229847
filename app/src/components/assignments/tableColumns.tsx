import { countOf, formatDate, formatInstant, gradeLabel, isOverdue } from '@porchlight/domain';
import type { AssignmentDetail, AssignmentSort, PlainDate } from '@porchlight/domain';
import type { ReactNode } from 'react';
import { StatusPill, Text } from '../common';

export interface CellProps {
  assignment: AssignmentDetail;
  today: PlainDate;
  timeZone: string;
}

export interface ColumnSize {
  /** The least that it needs. */
  width: number;
  /** Its share of the spare room. */
  grow: number;
}

export interface Column extends ColumnSize {
  sort: AssignmentSort;
  Cell: (props: CellProps) => ReactNode;
}

function Lines({ text, detail, late }: { text: string; detail?: string; late?: boolean }) {
  return (
    <>
      <Text variant="secondary">{text}</Text>
      {detail ? (
        <Text variant={late ? 'badge' : 'caption'} color={late ? 'danger' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

function DueDate({ assignment, today }: CellProps) {
  const late = isOverdue(assignment, today);
  return (
    <Lines
      text={formatDate(assignment.dueDate)}
      detail={late ? 'Overdue' : undefined}
      late={late}
    />
  );
}

function LastAttempt({ assignment: { lastAttemptAt, attemptCount }, timeZone }: CellProps) {
  if (!lastAttemptAt) {
    return (
      <Text variant="secondary" color="muted">
        None
      </Text>
    );
  }
  return (
    <Lines
      text={formatInstant(timeZone, lastAttemptAt, 'MMM D, YYYY')}
      detail={countOf(attemptCount, 'attempt')}
    />
  );
}

export const STUDENT_COLUMN: ColumnSize = { width: 150, grow: 4 };

const COLUMNS: Column[] = [
  {
    sort: 'grade',
    width: 100,
    grow: 0,
    Cell: ({ assignment }) => <Lines text={gradeLabel(assignment.grade)} />,
  },
  {
    sort: 'school',
    width: 150,
    grow: 2,
    Cell: ({ assignment }) => <Lines text={assignment.school} />,
  },
  {
    sort: 'advocate',
    width: 96,
    grow: 3,
    Cell: ({ assignment }) => <Lines text={assignment.advocateName} />,
  },
  { sort: 'dueDate', width: 104, grow: 1, Cell: DueDate },
  { sort: 'lastAttempt', width: 108, grow: 1, Cell: LastAttempt },
  {
    sort: 'status',
    width: 104,
    grow: 4,
    Cell: ({ assignment }) => <StatusPill status={assignment.status} />,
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
    if (more.reduce((sum, { width }) => sum + width, STUDENT_COLUMN.width) > room) break;
    fitting = more;
  }
  return fitting;
}

export const cellStyle = ({ width, grow }: ColumnSize) => ({
  flexBasis: width,
  flexGrow: grow,
  flexShrink: 1,
});
