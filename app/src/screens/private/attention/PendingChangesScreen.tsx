import type { PendingChange } from '@porchlight/domain';
import { PendingCard } from '../../../components/attention/PendingCard';
import { Banner, Button, EmptyState, List } from '../../../components/common';
import { DetailPage } from '../../../layouts';

interface PendingChangesScreenProps {
  pending: PendingChange[];
  failure: Error | null;
  onSync: () => Promise<void>;
}

export function PendingChangesScreen({ pending, failure, onSync }: PendingChangesScreenProps) {
  const footer = pending.length > 0 && (
    <>
      <Banner tone="warning" message={failure?.message} />
      <Button icon="sync" label="Sync now" onPress={onSync} />
    </>
  );
  return (
    <DetailPage title="Pending changes" footer={footer}>
      <List
        data={pending}
        renderItem={({ item }) => <PendingCard change={item} />}
        onRefresh={onSync}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is sent"
            hint="What you save without signal waits here until it can be sent."
          />
        }
      />
    </DetailPage>
  );
}
