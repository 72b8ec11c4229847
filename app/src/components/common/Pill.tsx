import { STATUS_LABELS, type AssignmentStatus } from '@porchlight/domain';
import clsx from 'clsx';
import { memo } from 'react';
import { useQueue } from '../../hooks/useClient';
import { Box } from '../../platform/plain';
import { TINT_CLASSES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const CAPSULE = 'max-w-full shrink-0 self-start rounded-full px-3 py-1 native:overflow-hidden';

export const Pill = memo(function Pill({ label, tone = 'muted', icon }: PillProps) {
  const capsule = clsx(CAPSULE, TINT_CLASSES[tone]);
  const words = (
    <Text variant="badge" color={tone} className={icon ? 'shrink' : capsule}>
      {label}
    </Text>
  );
  if (!icon) return words;
  return (
    <Box className={clsx(capsule, 'flex-row items-center gap-1')}>
      <Icon name={icon} size={13} color={tone} />
      {words}
    </Box>
  );
});

const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  assigned: 'accent',
  completed: 'success',
  completed_closed: 'muted',
  pending_closed: 'warning',
};

export const StatusPill = memo(function StatusPill({ status }: { status: AssignmentStatus }) {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
});

/** Shows only while a queued change names this assignment or route. */
export function WaitingPill({ recordId }: { recordId: string }) {
  const isWaiting = useQueue((queue) => queue.waitingIds.has(recordId));
  return isWaiting && <Pill label="Waiting to send" tone="warning" icon="cloud-upload-outline" />;
}
