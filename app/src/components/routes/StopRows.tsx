import type { ReactElement, ReactNode } from 'react';
import { type ScrollView } from 'react-native';
import type { DoorRow } from '../../hooks/routes/useDoors';
import { Box } from '../common';

export const ROW_GAP = 8;

export interface StopRowsProps {
  rows: DoorRow[];
  renderRow: (row: DoorRow, handle?: ReactNode) => ReactElement;
  /** What the rows are in, to be scrolled when a drag nears its edge. */
  scroller: ScrollView;
  onReorder: (rows: DoorRow[]) => Promise<void>;
}

/** The rows without dragging. */
export function StopRows({ rows, renderRow }: StopRowsProps) {
  return <Box style={{ gap: ROW_GAP }}>{rows.map((row) => renderRow(row))}</Box>;
}
