import {
  countOf,
  DAY_PARTS,
  FEWEST_ATTEMPTS_FOR_A_RATE,
  formatCount,
  formatShare,
  groupBy,
  WEEKDAYS,
} from '@porchlight/domain';
import type { AnswerTime, AssignmentType } from '@porchlight/domain';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../hooks/useClient';
import { Box, InlineEmpty, optionsOf, Segments, Text, Touchable } from '../common';
import { ColumnHeading } from './FigureCell';
import { Panel } from './Panel';
import type { OverviewPartProps } from './types';

const METHODS = optionsOf<AssignmentType>({ home_visit: 'Visits', phone_call: 'Calls' });

// A time this close to the best is as good, for choosing when to go.
const NEARLY_BEST = 0.85;

const dayName = (weekday = -1) => WEEKDAYS[weekday] ?? 'Any day';
const rateOf = ({ attempts, contacts }: AnswerTime) => (contacts ? contacts / attempts : 0);

interface CellProps {
  time: AnswerTime;
  bestRate: number;
  onPress?: () => void;
}

function Cell({ time, bestRate, onPress }: CellProps) {
  const { weekday, dayPart, attempts, contacts } = time;
  const isBest = bestRate > 0 && rateOf(time) === bestRate;
  const ground = rateOf(time) > NEARLY_BEST * bestRate ? 'bg-accent-tint' : 'bg-fill';
  const rate = contacts === null ? null : formatShare(contacts, attempts);
  const tried = countOf(attempts, 'attempt');
  const said = rate ? `${rate} of ${tried}` : `${tried}, too few for a rate`;
  const Tile = onPress ? Touchable : Box;
  return (
    <Tile
      {...(onPress ? { onPress } : { accessible: true, role: 'img' })}
      aria-label={`${dayName(weekday)}, ${DAY_PARTS[dayPart]?.label}: ${said}`}
      className={clsx(
        'min-h-12 flex-1 items-center justify-center rounded-lg',
        isBest ? 'bg-accent-solid' : rate && ground,
      )}
    >
      <Text variant="label" color={isBest ? 'on-solid' : rate ? 'ink' : 'muted'}>
        {rate ?? '–'}
      </Text>
      {attempts > 0 && (
        <Text variant="caption" color={isBest ? 'on-solid' : 'muted'} className="text-center">
          {rate ? `of ${formatCount(attempts)}` : `only ${attempts}`}
        </Text>
      )}
    </Tile>
  );
}

/** With large text the day goes above its cells, which then have the whole width. */
function DayRow({ day, children }: { day?: string; children: ReactNode }) {
  return (
    <Box className="flex-row flex-wrap items-center gap-x-1">
      <Box className="basis-9">{day && <Text variant="label">{day}</Text>}</Box>
      <Box className="shrink grow basis-52 flex-row gap-1">{children}</Box>
    </Box>
  );
}

export function AnswerTimes({ overview, onOpen }: OverviewPartProps) {
  const { isCoordinator } = useSession();
  const [method, setMethod] = useState<AssignmentType>('home_visit');
  const times = overview.answerTimes[method];
  const bestRate = Math.max(...times.map(rateOf));
  const daysTried = [...groupBy(times, ({ weekday }) => weekday)].filter(([, parts]) =>
    parts.some(({ attempts }) => attempts > 0),
  );
  // An advocate sees the whole team's rates, but not the records behind them.
  const opener = ({ weekday, dayPart, attempts }: AnswerTime) =>
    isCoordinator && attempts > 0
      ? () => onOpen({ unit: 'attempt', method, weekday, dayPart })
      : undefined;
  const whose = isCoordinator ? 'Contact rate' : 'The whole team’s contact rate';
  return (
    <Panel
      title="When families answer"
      caption={`${whose}, shown from ${FEWEST_ATTEMPTS_FOR_A_RATE} attempts up`}
    >
      <Segments label="Visits or calls" options={METHODS} value={method} onChange={setMethod} />
      {daysTried.length === 0 ? (
        <InlineEmpty message="None were made in this period." />
      ) : (
        <Box className="gap-1">
          <DayRow>
            {DAY_PARTS.map(({ label }) => (
              <ColumnHeading key={label} label={label} />
            ))}
          </DayRow>
          {daysTried.map(([weekday, parts]) => (
            <DayRow key={dayName(weekday)} day={dayName(weekday).slice(0, 3)}>
              {parts.map((time) => (
                <Cell key={time.dayPart} time={time} bestRate={bestRate} onPress={opener(time)} />
              ))}
            </DayRow>
          ))}
        </Box>
      )}
    </Panel>
  );
}
