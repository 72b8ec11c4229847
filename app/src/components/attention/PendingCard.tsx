import { countOf, describeChange, type PendingChange } from '@porchlight/domain';
import { useHeldRecords } from '../../hooks/attention/useHeldRecords';
import { Text } from '../common';
import { ChangeLines, iconOfChange } from './ChangeLines';
import { NoticeCard } from './NoticeCard';

export function PendingCard({ change }: { change: PendingChange }) {
  const { lines, ...heading } = describeChange(change, useHeldRecords(change));
  return (
    <NoticeCard
      {...heading}
      icon={iconOfChange(change.entity)}
      at={change.createdAt}
      timePattern="MMM D"
    >
      <ChangeLines lines={lines} />
      {change.tries > 0 && (
        <Text variant="caption" color="muted">
          Not sent after {countOf(change.tries, 'try', 'tries')}. Porchlight keeps trying.
        </Text>
      )}
    </NoticeCard>
  );
}
