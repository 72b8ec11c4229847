import { daysBetween, formatDate, type LateNoteFilters, type PlainDate } from '@porchlight/domain';
import clsx from 'clsx';
import { LateNoteCard } from '../../../components/attention/LateNoteCard';
import { NOTICE_COLUMN } from '../../../components/attention/NoticeCard';
import { ProposalCard } from '../../../components/attention/ProposalCard';
import { RefusedCard } from '../../../components/attention/RefusedCard';
import { UnreadableWork } from '../../../components/attention/UnreadableWork';
import {
  Banner,
  Box,
  Button,
  Chips,
  EmptyState,
  List,
  NotLoaded,
  optionsOf,
  Text,
} from '../../../components/common';
import type { Attention, AttentionRow } from '../../../hooks/attention/useAttention';
import { DetailPage } from '../../../layouts';

const STATES = optionsOf({ waiting: 'To review', dismissed: 'Dismissed notes' });

const dayName = (day: PlainDate, today: PlainDate) =>
  ['Today', 'Yesterday'][daysBetween(day, today)] ?? formatDate(day, 'dddd, MMM D, YYYY');

interface NeedsAttentionScreenProps extends Attention, LateNoteFilters {
  today: PlainDate;
  isCoordinator: boolean;
  onStateChange: (state: LateNoteFilters['state']) => void;
  onReenter: (assignmentId: string, refusedId: string) => void;
  onAssign: (studentId: string) => void;
}

function Row({
  row,
  today,
  onReenter,
  onAssign,
}: NeedsAttentionScreenProps & { row: AttentionRow }) {
  if (row.kind === 'unreadable') return <UnreadableWork />;
  if (row.kind === 'refused') return <RefusedCard refused={row.refused} onReenter={onReenter} />;
  if (row.kind === 'lateNote') return <LateNoteCard note={row.note} onAssign={onAssign} />;
  if (row.kind === 'proposals') return <ProposalCard student={row.student} at={row.at} />;
  return (
    <Text variant="label" color="muted" heading={2} className={clsx(NOTICE_COLUMN, 'px-1 pt-2')}>
      {dayName(row.id, today)}
    </Text>
  );
}

function Nothing({ isLoaded, error, refresh, state, isCoordinator }: NeedsAttentionScreenProps) {
  if (!isLoaded || error) return <NotLoaded error={error} onRetry={refresh} />;
  if (state === 'dismissed') {
    const hint = 'A late note that you dismiss is kept here, and can still be filed.';
    return <EmptyState icon="archive-outline" title="No dismissed notes" hint={hint} />;
  }
  const hint = isCoordinator
    ? 'Late notes and proposed details will wait here for your decision.'
    : 'If one of your changes is not accepted, it will wait here with all that you wrote.';
  return <EmptyState icon="checkmark-done" title="Nothing needs attention" hint={hint} />;
}

export function NeedsAttentionScreen(props: NeedsAttentionScreenProps) {
  const { rows, error, refresh, isCoordinator, state, onStateChange } = props;
  return (
    <DetailPage title="Needs attention">
      {isCoordinator && (
        <Box className="px-4 pb-2">
          <Box className={clsx(NOTICE_COLUMN, 'gap-3')}>
            <Chips label="Show" options={STATES} value={state} onChange={onStateChange} />
            {error !== null && rows.length > 0 && (
              <Banner
                tone="warning"
                message="The latest late notes and proposals did not load."
                action={<Button small look="link" label="Try again" onPress={refresh} />}
              />
            )}
          </Box>
        </Box>
      )}
      <List
        data={rows}
        getItemType={({ kind }) => kind}
        // The list reuses its cells, and an open dialog must not pass to another card.
        renderItem={({ item }) => <Row key={item.id} {...props} row={item} />}
        ListEmptyComponent={<Nothing {...props} />}
        paging={props}
        onRefresh={refresh}
      />
    </DetailPage>
  );
}
