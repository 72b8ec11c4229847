import clsx from 'clsx';
import { memo } from 'react';
import { Box, StatusPill, Text } from '../common';
import type { CellContent, ColumnSize } from './tableColumns';

export const TableCell = memo(function TableCell({
  size,
  text,
  isMuted,
  detail,
  isLate,
  status,
}: CellContent & { size: ColumnSize }) {
  const cell = { role: 'cell', className: clsx(size.className, 'min-w-0 py-1 pr-2') } as const;
  const line = { variant: 'secondary', color: isMuted ? 'muted' : 'ink', children: text } as const;
  if (!status && detail === undefined) return <Text {...cell} {...line} />;
  return (
    <Box {...cell}>
      {status ? <StatusPill status={status} /> : <Text {...line} />}
      {detail ? (
        <Text variant={isLate ? 'badge' : 'caption'} color={isLate ? 'danger' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </Box>
  );
});
