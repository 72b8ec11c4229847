import { countOf, dateIn, formatDate, gradeLabel, isOverdue } from '@porchlight/domain';
import type { AssignmentDetail, AssignmentSort, PlainDate } from '@porchlight/domain';
import { memo, type ReactNode } from 'react';
import { StatusPill, Text, type TextColor } from '../common';

export interface CellProps {
  assignment: AssignmentDetail;
  today: PlainDate;
  timeZone: string;
}

/** From the least width that a column needs, and its share of the spare room. */
const sized = (flexBasis: number, flexGrow: number) => ({ flexBasis, flexGrow, flexShrink: 1 });

export type ColumnSize = ReturnType<typeof sized>;

export interface Column {
  sort: AssignmentSort;
  size: ColumnSize;
  render: (cell: CellProps) => ReactNode;
}

interface LinesProps {
  text: string;
  color?: TextColor;
  detail?: string;
  late?: boolean;
}

const Lines = memo(function Lines({ text, color, detail, late }: LinesProps) {
  return (
    <>
      <Text variant="secondary" color={color}>
        {text}
      </Text>
      {detail ? (
        <Text variant={late ? 'badge' : 'caption'} color={late ? 'danger' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </>
  );
});

function dueDate({ assignment, today }: CellProps) {
  const late = isOverdue(assignment, today);
  return (
    <Lines
      text={formatDate(assignment.dueDate)}
      detail={late ? 'Overdue' : undefined}
      late={late}
    />
  );
}

function lastAttempt({ assignment: { lastAttemptAt, attemptCount }, timeZone }: CellProps) {
  if (!lastAttemptAt) return <Lines text="None" color="muted" />;
  return (
    <Lines
      text={formatDate(dateIn(timeZone, lastAttemptAt))}
      detail={countOf(attemptCount, 'attempt')}
    />
  );
}

export const STUDENT_COLUMN = sized(150, 4);

const COLUMNS: Column[] = [
  {
    sort: 'grade',
    size: sized(100, 0),
    render: ({ assignment }) => <Lines text={gradeLabel(assignment.grade)} />,
  },
  {
    sort: 'school',
    size: sized(150, 2),
    render: ({ assignment }) => <Lines text={assignment.school} />,
  },
  {
    sort: 'advocate',
    size: sized(96, 3),
    render: ({ assignment }) => <Lines text={assignment.advocateName} />,
  },
  { sort: 'dueDate', size: sized(104, 1), render: dueDate },
  { sort: 'lastAttempt', size: sized(108, 1), render: lastAttempt },
  {
    sort: 'status',
    size: sized(104, 4),
    render: ({ assignment }) => <StatusPill status={assignment.status} />,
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
    if (more.reduce((sum, { size }) => sum + size.flexBasis, STUDENT_COLUMN.flexBasis) > room)
      break;
    fitting = more;
  }
  return fitting;
}
