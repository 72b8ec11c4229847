import {
  formatCount,
  STATUS_LABELS,
  type AssignmentStatus,
  type StatusCounts,
} from '@porchlight/domain';
import clsx from 'clsx';
import { memo } from 'react';
import type { ListSettings, ListView } from '../../hooks/assignments/useListView';
import { Box, Text, Touchable } from '../common';

interface StatusChipProps {
  status: AssignmentStatus;
  count?: number;
  isChosen: boolean;
  change: ListSettings['change'];
}

/** The count sits above its label, so that all four fit across the smallest phone. */
const StatusChip = memo(function StatusChip({ status, count, isChosen, change }: StatusChipProps) {
  const label = STATUS_LABELS[status];
  const figure = count === undefined ? undefined : formatCount(count);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={figure ? `${label}, ${figure}` : label}
      onPress={() => change({ status: isChosen ? undefined : status })}
      className={clsx(
        'min-h-12 grow basis-18 items-center rounded-[14px] border px-0.5 py-1',
        isChosen ? 'border-accent-solid bg-accent-solid' : 'border-line bg-fill',
      )}
    >
      <Text variant="title" color={isChosen ? 'on-solid' : 'ink'}>
        {figure ?? '–'}
      </Text>
      <Text
        variant="caption"
        color={isChosen ? 'on-solid' : 'muted'}
        className="my-auto text-center leading-[0.875rem]"
      >
        {label.replace('& ', '&\u00a0')}
      </Text>
    </Touchable>
  );
});

interface StatusChipsProps {
  counts?: StatusCounts;
  listView: ListView;
  className?: string;
}

/** With none chosen the list shows every status. */
export function StatusChips({ counts, listView: { view, settings }, className }: StatusChipsProps) {
  return (
    <Box
      role="group"
      aria-label="Status"
      className={clsx('flex-row flex-wrap content-stretch gap-2', className)}
    >
      {(Object.keys(STATUS_LABELS) as AssignmentStatus[]).map((status) => (
        <StatusChip
          key={status}
          status={status}
          count={counts?.[status]}
          isChosen={status === view.status}
          change={settings.change}
        />
      ))}
    </Box>
  );
}
