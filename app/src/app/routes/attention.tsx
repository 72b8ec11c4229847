import type { LateNoteFilters } from '@porchlight/domain';
import { useState } from 'react';
import { useAttention } from '../../hooks/attention/useAttention';
import { useClient, useQueue, useSession } from '../../hooks/useClient';
import { useToday } from '../../hooks/useToday';
import { NeedsAttentionScreen } from '../../screens/private/attention/NeedsAttentionScreen';
import { PendingChangesScreen } from '../../screens/private/attention/PendingChangesScreen';
import type { PageProps, Pages } from '../pages';

function NeedsAttentionPage({ navigation }: PageProps<'NeedsAttention'>) {
  const [state, setState] = useState<LateNoteFilters['state']>('waiting');
  return (
    <NeedsAttentionScreen
      {...useAttention(state)}
      state={state}
      today={useToday()}
      isCoordinator={useSession().isCoordinator}
      onStateChange={setState}
      onReenter={(id, refusedId) => navigation.navigate('Outcome', { id, refusedId })}
      onAssign={(studentId) => navigation.navigate('NewAssignment', { studentId })}
    />
  );
}

function PendingChangesPage() {
  const client = useClient();
  return (
    <PendingChangesScreen
      pending={useQueue((queue) => queue.pending)}
      failure={useQueue((queue) => queue.failure)}
      onSync={() => client.syncNow()}
    />
  );
}

export const attentionPages: Pages = {
  NeedsAttention: {
    component: NeedsAttentionPage,
    title: 'Needs attention',
    path: 'attention',
    access: 'staff',
  },
  PendingChanges: {
    component: PendingChangesPage,
    title: 'Pending changes',
    path: 'pending',
    access: 'staff',
  },
};
