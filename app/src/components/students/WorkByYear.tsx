import { compareText, groupBy, type AssignmentDetail } from '@porchlight/domain';
import type { StudentWork } from '../../hooks/students/useStudentWork';
import { AssignmentCard } from '../assignments/AssignmentCard';
import { Box, Button, InlineEmpty, NotLoaded, Section, Text } from '../common';

interface WorkByYearProps {
  work: StudentWork;
  onOpen: (assignment: AssignmentDetail) => void;
}

export function WorkByYear({
  work: { items, error, hasMore, loadMore, refetch },
  onOpen,
}: WorkByYearProps) {
  const years = [...groupBy(items ?? [], ({ academicYear }) => academicYear)].sort(([a], [b]) =>
    compareText(b, a),
  );
  return (
    <Section title="Visits and calls">
      {!items && <NotLoaded error={error} onRetry={refetch} />}
      {items?.length === 0 && (
        <InlineEmpty message="Nothing has been assigned for this student yet." />
      )}
      {years.map(([year, assignments]) => (
        <Box key={year} className="gap-2">
          <Text variant="overline" color="muted" heading={3} className="ml-1">
            {year}
          </Text>
          {assignments.map((assignment) => (
            <AssignmentCard
              key={assignment.id}
              heading="type"
              assignment={assignment}
              onPress={onOpen}
            />
          ))}
        </Box>
      ))}
      {hasMore && <Button small look="link" label="Show earlier" onPress={loadMore} />}
    </Section>
  );
}
