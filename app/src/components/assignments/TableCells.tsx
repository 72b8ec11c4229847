// Each takes plain values, so that a refilled row redraws only the cells that differ.
import type { AssignmentStatus } from '@porchlight/domain';
import { memo } from 'react';
import { Box, StatusPill, Text } from '../common';
import type { TextColor } from '../common/Text';

interface CellProps {
  /** The classes that give its column's width. */
  size: string;
}

const cell = (size: string) => ({ role: 'cell', className: `${size} min-w-0 py-1 pr-2` }) as const;

export const TextCell = memo(function TextCell({ size, text }: CellProps & { text: string }) {
  return (
    <Text {...cell(size)} variant="secondary">
      {text}
    </Text>
  );
});

interface NotedCellProps extends CellProps {
  text: string;
  color?: TextColor;
  /** A second line. */
  note?: string;
  noteIsUrgent?: boolean;
}

export const NotedCell = memo(function NotedCell({
  size,
  text,
  color,
  note,
  noteIsUrgent,
}: NotedCellProps) {
  return (
    <Box {...cell(size)}>
      <Text variant="secondary" color={color}>
        {text}
      </Text>
      {note ? (
        <Text
          variant={noteIsUrgent ? 'badge' : 'caption'}
          color={noteIsUrgent ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Box>
  );
});

export const StatusCell = memo(function StatusCell({
  size,
  status,
}: CellProps & { status: AssignmentStatus }) {
  return (
    <Box {...cell(size)}>
      <StatusPill status={status} />
    </Box>
  );
});
