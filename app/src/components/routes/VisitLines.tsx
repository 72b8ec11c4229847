import { formatDate, isOverdue, pointOf, studentName } from '@porchlight/domain';
import type { AssignmentWithStudent, PlainDate, Route } from '@porchlight/domain';
import { Box, Text } from '../common';
import { alreadyOn } from './wording';

interface VisitLinesProps {
  visit: AssignmentWithStudent;
  today: PlainDate;
  plannedOn?: Route;
}

/** What an advocate weighs when putting a visit on a route. */
export function VisitLines({ visit, today, plannedOn }: VisitLinesProps) {
  const { student, dueDate } = visit;
  const isLate = isOverdue(visit, today);
  const notes = [
    isLate && 'Overdue',
    `Due ${formatDate(dueDate, 'MMM D')}`,
    !pointOf(student) && 'No location',
  ];
  return (
    <Box className="flex-1">
      <Text variant="title">{studentName(student)}</Text>
      <Text variant="secondary" color="muted">
        {student.address || 'No address'}
      </Text>
      <Text variant="caption" color={isLate ? 'danger' : 'muted'}>
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {plannedOn && (
        <Text variant="badge" color="warning">
          {alreadyOn(plannedOn)}
        </Text>
      )}
    </Box>
  );
}
