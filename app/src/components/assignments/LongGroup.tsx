import { formatCount } from '@porchlight/domain';
import type { ReactNode } from 'react';
import { Box, Group, Icon, RowText } from '../common';
import { useShowMore } from './useShowMore';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' } as const;

interface LongGroupProps {
  title?: string;
  /** Above the rows, inside the card. */
  header?: ReactNode;
  rows: { label: string; detail?: string }[];
  tone?: keyof typeof ICONS;
  shownAtFirst?: number;
}

/** A Group that may have thousands of rows, or none: it shows a few, and more when asked. */
export function LongGroup({ title, header, rows, tone, shownAtFirst = 5 }: LongGroupProps) {
  const { shown, moreButton } = useShowMore(rows, shownAtFirst);
  if (rows.length === 0) return null;
  return (
    <Group title={title && `${title} (${formatCount(rows.length)})`}>
      {header}
      {shown.map((row, index) => (
        <Box key={index} className="flex-row items-center gap-3 py-2.5">
          {tone && <Icon name={ICONS[tone]} color={tone} />}
          <RowText {...row} />
        </Box>
      ))}
      {moreButton}
    </Group>
  );
}
