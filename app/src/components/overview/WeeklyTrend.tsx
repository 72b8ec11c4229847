import {
  addDays,
  formatCount,
  formatDate,
  type Overview,
  type WeekTally,
} from '@porchlight/domain';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { usePalette } from '../../theme';
import { Box, Button, Text } from '../common';
import { formatRange } from '../reports/wording';
import { TREND_AXIS_WIDTH, TrendChart } from './charts';
import { ColumnHeading, FigureCell } from './FigureCell';
import { Dot, Panel } from './Panel';
import type { OverviewPartProps } from './types';

const contactsIn = ({ contacts }: WeekTally) => contacts;
const total = (counts: number[]) => formatCount(counts.reduce((sum, count) => sum + count, 0));

/** Evenly spaced, from the first week's point to the last's. */
function axisLabels(weeks: WeekTally[]): string[] {
  if (weeks.length <= 5) return weeks.map((week) => formatDate(week.from, 'MMM D'));
  return [0, 0.25, 0.5, 0.75, 1].map((share) => {
    const along = share * (weeks.length - 1);
    const { from } = weeks[Math.floor(along)] as WeekTally;
    const date = addDays(from, Math.floor((along % 1) * 7));
    return formatDate(date, weeks.length > 54 ? 'MMM ’YY' : 'MMM D');
  });
}

function Key({ color, label }: { color: string; label: string }) {
  return (
    <Box className="shrink flex-row items-center gap-2">
      <Dot color={color} />
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </Box>
  );
}

function WeekTable({ weeks, onOpen }: Pick<Overview, 'weeks'> & Pick<OverviewPartProps, 'onOpen'>) {
  const cellFor = ({ from, to, contacts }: WeekTally) => (
    <FigureCell
      figure={formatCount(contacts)}
      meaning={`Contacts, ${formatRange({ from, to })}`}
      onPress={() => onOpen({ unit: 'attempt', contactMade: true, from, to })}
    />
  );
  return (
    <Box>
      <Box className="flex-row pb-2">
        <Box className="flex-[2]" />
        <ColumnHeading label="Contacts" />
        <ColumnHeading label="Year before" />
      </Box>
      {[...weeks].reverse().map((week) => (
        <Box key={week.from} className="flex-row items-center border-t border-line">
          <Text variant="secondary" className="flex-[2]">
            {formatRange(week)}
          </Text>
          {cellFor(week)}
          {cellFor(week.lastYear)}
        </Box>
      ))}
    </Box>
  );
}

export function WeeklyTrend({ overview, onOpen }: OverviewPartProps) {
  const { accent, outline } = usePalette();
  const today = useToday();
  const [showsTable, setShowsTable] = useState(false);
  const weeks = overview.weeks.filter(({ from }) => from <= today);
  const current = weeks.map(contactsIn);
  const earlier = weeks.map(({ lastYear }) => contactsIn(lastYear));
  return (
    <Panel title="Weekly trend" caption="Contacts made each week">
      {weeks.length > 1 && (
        <Box>
          <TrendChart current={current} earlier={earlier} />
          <Box
            aria-hidden
            className="flex-row justify-between"
            style={{ marginLeft: TREND_AXIS_WIDTH }}
          >
            {axisLabels(weeks).map((label) => (
              <Text key={label} variant="caption" color="muted" className="shrink">
                {label}
              </Text>
            ))}
          </Box>
        </Box>
      )}
      <Box className="flex-row flex-wrap items-center gap-x-5 gap-y-1">
        <Key color={accent} label={`This period: ${total(current)}`} />
        <Key color={outline} label={`Same weeks a year before: ${total(earlier)}`} />
        <Button
          small
          look="link"
          label={showsTable ? 'Hide the weeks' : 'Show each week'}
          className="ml-auto"
          onPress={() => setShowsTable(!showsTable)}
        />
      </Box>
      {showsTable && <WeekTable weeks={weeks} onOpen={onOpen} />}
    </Panel>
  );
}
