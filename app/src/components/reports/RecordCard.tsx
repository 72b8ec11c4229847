import {
  ABSENCE_REASON_LABELS,
  countOf,
  dateIn,
  describeAttempt,
  formatInstant,
  gradeLabel,
  happenedAt,
  methodOf,
  studentName,
  TYPE_LABELS,
  unique,
} from '@porchlight/domain';
import type {
  AbsenceReason,
  AssignmentLine,
  AttemptLine,
  CountedRecord,
  RecordUnit,
} from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { Box, DatedCard, PersonCard, Pill, StatusPill, Text } from '../common';

interface LineProps<Line> {
  line: Line;
  /** Several, for a door. */
  names: string;
  timeZone: string;
  onPress: () => void;
}

const Muted = ({ children }: { children: string }) => (
  <Text variant="secondary" color="muted">
    {children}
  </Text>
);

function AttemptRecord({
  line,
  names,
  reasons,
  timeZone,
  onPress,
}: LineProps<AttemptLine> & { reasons: AbsenceReason[] }) {
  const at = happenedAt(line);
  const outcome = describeAttempt({ ...line, personContacted: null, absenceReason: null });
  const time = formatInstant(timeZone, at, 'h:mm A');
  return (
    <DatedCard date={dateIn(timeZone, at)} onPress={onPress}>
      <Text variant="title">{names}</Text>
      <Muted>{`${TYPE_LABELS[methodOf(line, line.type)]} at ${time}`}</Muted>
      <Muted>{line.createdByName}</Muted>
      <Box className="flex-row flex-wrap gap-2">
        <Pill label={outcome} tone={line.contactMade ? 'success' : 'muted'} />
        {reasons.map((reason) => (
          <Pill key={reason} label={ABSENCE_REASON_LABELS[reason]} />
        ))}
        {line.clockSuspect && <Pill label="Clock was off" tone="warning" icon="time-outline" />}
      </Box>
    </DatedCard>
  );
}

function AssignmentRecord({ line, names, timeZone, onPress }: LineProps<AssignmentLine>) {
  const day = (at: string) => formatInstant(timeZone, at, 'MMM\u00a0D');
  const contact = line.firstContactAt ? `reached ${day(line.firstContactAt)}` : 'not reached';
  return (
    <DatedCard date={line.dueDate} caption="Due" onPress={onPress}>
      <Text variant="title">{names}</Text>
      <Muted>{`${TYPE_LABELS[line.type]} · ${line.advocateName}`}</Muted>
      <Muted>{`Referred ${day(line.createdAt)}, ${contact}`}</Muted>
      <StatusPill status={line.status} />
    </DatedCard>
  );
}

interface RecordCardProps {
  record: CountedRecord;
  unit: RecordUnit;
  onOpen: (line: CountedRecord['lines'][number]) => void;
}

export function RecordCard({ record: { lines }, unit, onOpen }: RecordCardProps) {
  const { timeZone } = useSession().district;
  const [line] = lines;
  if (!line) return null;
  const names = unique(lines.map(studentName)).join(', ');
  const shared = { names, timeZone, onPress: () => onOpen(line) };
  if ('at' in line) {
    const reasons = unique(lines.flatMap((one) => ('at' in one && one.absenceReason) || []));
    return <AttemptRecord line={line} reasons={reasons} {...shared} />;
  }
  if (unit === 'assignment') return <AssignmentRecord line={line} {...shared} />;
  return (
    <PersonCard
      name={names}
      detail={`${gradeLabel(line.grade)} · ${line.school}`}
      onPress={shared.onPress}
    >
      <Pill label={countOf(lines.length, 'assignment')} />
      {lines.some((one) => one.firstContactAt) && <Pill label="Reached" tone="success" />}
    </PersonCard>
  );
}
