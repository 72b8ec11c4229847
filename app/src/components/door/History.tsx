import { countOf, formatInstant, mayRevise, STATUS_LABELS, timelineOf } from '@porchlight/domain';
import type { AssignmentDetail, StatusChange } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { Box, Icon, InlineEmpty, Section, Text } from '../common';
import { AttemptCard } from './AttemptCard';

function StatusChangeRow({ change: { status, at, byName, note } }: { change: StatusChange }) {
  const { timeZone } = useSession().district;
  return (
    <Box className="flex-row gap-3 px-4">
      <Icon name="swap-horizontal" />
      <Box className="flex-1 gap-1">
        <Text variant="label">
          {status === 'assigned' ? 'Back to' : 'Marked'} {STATUS_LABELS[status]}
        </Text>
        <Text variant="caption" color="muted">
          {formatInstant(timeZone, at)} · {byName}
        </Text>
        {note ? (
          <Text variant="secondary" selectable>
            {note}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
}

interface HistoryProps {
  assignment: AssignmentDetail;
  onCorrect: (attemptId: string) => void;
}

export function History({ assignment, onCorrect }: HistoryProps) {
  const { user } = useSession();
  const count = (
    <Text variant="secondary" color="muted">
      {countOf(assignment.attemptCount, 'attempt')}
    </Text>
  );
  return (
    <Section title="History" aside={assignment.attempts.length > 0 && count}>
      {timelineOf(assignment).map((event, index) =>
        'status' in event ? (
          <StatusChangeRow key={index} change={event} />
        ) : (
          <AttemptCard
            key={event.id}
            attempt={event}
            onCorrect={mayRevise(assignment, event, user) ? () => onCorrect(event.id) : undefined}
          />
        ),
      )}
      {assignment.attempts.length === 0 && <InlineEmpty message="No attempts yet." />}
    </Section>
  );
}
