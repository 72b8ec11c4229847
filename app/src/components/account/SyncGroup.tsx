import { countOf } from '@porchlight/domain';
import type { QueueState } from '../../client';
import { useWhen } from '../../hooks/account/useWhen';
import { messageOf } from '../../hooks/useSchemaForm';
import type { Tone } from '../../theme';
import { Box, Button, Group, GroupRow, Text, type IconName } from '../common';

interface Status {
  icon: IconName;
  tone: Tone;
  label: string;
  detail?: string;
}

function statusOf({ online, failure, syncing, pending }: QueueState): Status {
  if (!online) {
    const detail = 'Your work is safe on this device.';
    return { icon: 'cloud-offline-outline', tone: 'warning', label: 'Offline', detail };
  }
  if (failure) {
    const detail = messageOf(failure);
    return { icon: 'alert-circle-outline', tone: 'danger', label: 'Could not sync', detail };
  }
  if (syncing) return { icon: 'sync-outline', tone: 'accent', label: 'Syncing…' };
  if (pending.length > 0) return { icon: 'time-outline', tone: 'warning', label: 'Not sent yet' };
  return { icon: 'cloud-done-outline', tone: 'success', label: 'Up to date' };
}

export interface SyncGroupProps {
  queue: QueueState;
  attentionCount: number;
  onSync: () => Promise<void>;
  onOpen: (page: 'PendingChanges' | 'NeedsAttention') => void;
}

export function SyncGroup({ queue, attentionCount, onSync, onOpen }: SyncGroupProps) {
  const when = useWhen();
  const { pending, lastSentAt, lastReceivedAt } = queue;
  const times = { 'Last sent': lastSentAt, 'Last received': lastReceivedAt };
  return (
    <Group title="Sync">
      <Box className="gap-1 pb-3">
        <GroupRow
          {...statusOf(queue)}
          trailing={
            <Button small look="tinted" label="Sync now" className="max-w-[45%]" onPress={onSync} />
          }
        />
        {Object.entries(times).map(([label, at]) => (
          <Box key={label} className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text variant="secondary">{at ? when(at) : 'nothing yet'}</Text>
          </Box>
        ))}
      </Box>
      <GroupRow
        icon="cloud-upload-outline"
        tone={pending.length > 0 ? 'warning' : 'accent'}
        label={countOf(pending.length, 'pending change')}
        onPress={() => onOpen('PendingChanges')}
      />
      <GroupRow
        icon="notifications-outline"
        tone={attentionCount > 0 ? 'danger' : 'accent'}
        label="Needs attention"
        detail={attentionCount > 0 ? countOf(attentionCount, 'item') : 'Nothing right now'}
        onPress={() => onOpen('NeedsAttention')}
      />
    </Group>
  );
}
