import { formatCount, formatShare, type NamedTally, type RecordFilters } from '@porchlight/domain';
import { useState } from 'react';
import { useShowMore } from '../assignments/useShowMore';
import { Box, Text, Touchable } from '../common';
import { FigureCell } from './FigureCell';
import { Panel } from './Panel';

interface Column {
  label: string;
  size: (row: NamedTally) => number;
  format?: (row: NamedTally) => string;
  records: RecordFilters;
}

const COLUMNS: Column[] = [
  { label: 'Referred', size: (row) => row.referred, records: { unit: 'student' } },
  { label: 'Reached', size: (row) => row.reached, records: { unit: 'student', reached: true } },
  { label: 'Overdue', size: (row) => row.overdue, records: { unit: 'assignment', overdue: true } },
  { label: 'Attempts', size: (row) => row.attempts, records: { unit: 'attempt' } },
  {
    label: 'Contact rate',
    size: (row) => (row.attempts > 0 ? row.contacts / row.attempts : -1),
    format: (row) => formatShare(row.contacts, row.attempts),
    records: { unit: 'attempt', contactMade: true },
  },
];

const FIRST_ROWS = 8;

// Where the figures have no room beside the name, they wrap under it.
const NAME = 'shrink grow basis-48';
const FIGURES = 'shrink grow-[2] basis-96 flex-row flex-wrap';

interface TallyTableProps {
  title: string;
  rows: NamedTally[];
  /** The students referred in all, each counted once. */
  referred: number;
  onOpen: (records: RecordFilters, row: NamedTally) => void;
}

export function TallyTable({ title, rows, referred, onOpen }: TallyTableProps) {
  const [order, setOrder] = useState<Column>();
  const sorted = order ? [...rows].sort((a, b) => order.size(b) - order.size(a)) : rows;
  const { shown, moreButton } = useShowMore(sorted, FIRST_ROWS);
  return (
    <Panel
      title={title}
      caption={order ? `${order.label}, highest first` : 'Tap a heading to sort'}
    >
      <Box>
        <Box className="flex-row flex-wrap">
          <Box className={NAME} />
          <Box className={FIGURES}>
            {COLUMNS.map((column) => (
              <Touchable
                key={column.label}
                aria-label={`Sort by ${column === order ? 'name, not ' : ''}${column.label}`}
                onPress={() => setOrder(column === order ? undefined : column)}
                className="min-h-11 grow basis-14 justify-center"
              >
                <Text
                  variant="caption"
                  color={column === order ? 'accent' : 'muted'}
                  className="text-center"
                >
                  {column.label}
                </Text>
              </Touchable>
            ))}
          </Box>
        </Box>
        {shown.map((row) => (
          <Box key={row.id} className="flex-row flex-wrap border-t border-line">
            <Text variant="label" className={`${NAME} pt-3`}>
              {row.name}
            </Text>
            <Box className={FIGURES}>
              {COLUMNS.map(({ label, size, format, records }) => (
                <FigureCell
                  key={label}
                  figure={format?.(row) ?? formatCount(size(row))}
                  className="grow basis-14"
                  meaning={`${row.name}, ${label}`}
                  onPress={() => onOpen(records, row)}
                />
              ))}
            </Box>
          </Box>
        ))}
      </Box>
      {rows.reduce((sum, row) => sum + row.referred, 0) > referred && (
        <Text variant="caption" color="muted">
          Some students are in more than one row, so the rows add up to more than the total.
        </Text>
      )}
      {moreButton}
    </Panel>
  );
}
