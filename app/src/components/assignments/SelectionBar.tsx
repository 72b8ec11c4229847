import { formatCount, isOpen, listLength, MAX_SELECTION } from '@porchlight/domain';
import type { AssignmentStatus, BulkTarget } from '@porchlight/domain';
import { useState } from 'react';
import type { AssignmentList } from '../../hooks/assignments/useAssignmentList';
import type { Selection } from '../../hooks/assignments/useSelection';
import { useOfflineReason } from '../../hooks/useClient';
import { Box, Button, IconButton, Text } from '../common';
import { BULK_ACTIONS, BulkEditSheet, type BulkAction } from './BulkEditSheet';

interface SelectionBarProps {
  selection: Selection;
  list: AssignmentList;
  status?: AssignmentStatus;
}

export function SelectionBar({
  selection,
  list: { items = [], counts },
  status,
}: SelectionBarProps) {
  const offlineReason = useOfflineReason();
  // Taken when the sheet opens, so that the change is made to what was on the screen then.
  const [asked, setAsked] = useState<{
    action: BulkAction;
    targets: BulkTarget[];
    needsNote: boolean;
  }>();
  const { size } = selection.ids;
  const matching = counts ? listLength(counts, status) : 0;

  function ask(action: BulkAction) {
    const listed = items.filter(({ id }) => selection.ids.has(id));
    const mayHoldOpen =
      listed.length < size && (status ?? 'assigned') === 'assigned' && counts?.assigned !== 0;
    setAsked({
      action,
      targets: selection.targets(),
      needsNote: mayHoldOpen || listed.some(isOpen),
    });
  }
  return (
    <Box
      role="toolbar"
      aria-label="Selection"
      className="flex-row flex-wrap items-center gap-x-4 border-t border-line bg-card px-2 py-1"
    >
      <Box className="shrink grow-[20] flex-row flex-wrap items-center gap-x-2">
        <IconButton bare icon="close" label="Stop selecting" onPress={selection.end} />
        <Text variant="label" role="status" aria-live="polite">
          {offlineReason ?? `${formatCount(size)} selected`}
        </Text>
        {!offlineReason && size < Math.min(matching, MAX_SELECTION) && (
          <Button
            small
            look="link"
            label={
              matching > MAX_SELECTION
                ? `Select the first ${formatCount(MAX_SELECTION)}`
                : `Select all ${formatCount(matching)}`
            }
            onPress={selection.selectMatching}
          />
        )}
      </Box>
      <Box className="shrink grow flex-row flex-wrap gap-1.5 py-1">
        {(Object.keys(BULK_ACTIONS) as BulkAction[]).map((action) => (
          <Button
            key={action}
            small
            look="tinted"
            label={BULK_ACTIONS[action].label}
            disabled={size === 0 || Boolean(offlineReason)}
            onPress={() => ask(action)}
            className="grow"
          />
        ))}
      </Box>
      {asked && (
        <BulkEditSheet
          {...asked}
          onClose={(didRun) => (didRun ? selection.end() : setAsked(undefined))}
        />
      )}
    </Box>
  );
}
