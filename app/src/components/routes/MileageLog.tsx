import {
  addMonths,
  countOf,
  formatDate,
  monthOf,
  sumMiles,
  type Month,
  type Trip,
} from '@porchlight/domain';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { DetailPage } from '../../layouts';
import { Box, Button, EmptyState, IconButton, List, NotLoaded, StatCard, Text } from '../common';

type Row = Pick<Trip, 'id' | 'miles' | 'doors' | 'approximate'>;

export interface MonthProps {
  month: Month;
  onMonthChange: (month: Month) => void;
}

export interface Log<Item> {
  rows: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  share: () => Promise<void>;
  cannotShare?: string;
}

function MonthStepper({ month, onMonthChange }: MonthProps) {
  const isLatest = month >= monthOf(useToday());
  const step = (months: number) => onMonthChange(addMonths(month, months));
  return (
    <Box className="flex-row items-center px-4 pb-2">
      <IconButton bare icon="chevron-back" label="Previous month" onPress={() => step(-1)} />
      <Text variant="title" heading={2} aria-live="polite" className="flex-1 text-center">
        {formatDate(`${month}-01`, 'MMMM YYYY')}
      </Text>
      <IconButton
        bare
        icon="chevron-forward"
        label="Next month"
        disabled={isLatest}
        onPress={() => step(1)}
      />
    </Box>
  );
}

function MonthTotal({ rows }: { rows: Row[] }) {
  const doors = countOf(
    rows.reduce((total, row) => total + row.doors, 0),
    'door',
  );
  const approximate = rows.some((row) => row.approximate);
  return (
    <Box className="gap-2 pb-3">
      <StatCard
        icon="car-outline"
        caption={approximate ? 'Miles driven (approx.)' : 'Miles driven'}
        figure={sumMiles(rows).toLocaleString('en-US', { minimumFractionDigits: 1 })}
        detail={`${doors} visited`}
      />
      {approximate && (
        <Text variant="caption" color="muted" className="px-1">
          An “approx.” leg is a straight line, or leads to a door with no location.
        </Text>
      )}
    </Box>
  );
}

interface MileageLogProps<Item> extends MonthProps {
  title: string;
  log: Log<Item>;
  renderRow: (row: Item) => ReactElement;
}

/** A month of mileage, by trip or by advocate. */
export function MileageLog<Item extends Row>({
  title,
  log,
  renderRow,
  ...month
}: MileageLogProps<Item>) {
  const { rows, error, refetch, share, cannotShare } = log;
  return (
    <DetailPage
      title={title}
      footer={
        rows?.[0] && (
          <Button
            icon="share-outline"
            label="Share as CSV"
            disabledBecause={cannotShare}
            onPress={share}
          />
        )
      }
    >
      <Box className="w-full max-w-2xl flex-1 self-center">
        <MonthStepper {...month} />
        {rows ? (
          <List
            data={rows}
            renderItem={({ item }) => renderRow(item)}
            onRefresh={refetch}
            ListHeaderComponent={rows[0] && <MonthTotal rows={rows} />}
            ListEmptyComponent={
              <EmptyState
                icon="car-outline"
                title="No miles this month"
                hint="Miles are counted between the stops marked done on a route. Nobody’s position is tracked."
              />
            }
          />
        ) : (
          <NotLoaded error={error} onRetry={refetch} />
        )}
      </Box>
    </DetailPage>
  );
}
