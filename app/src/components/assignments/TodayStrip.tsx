import {
  countOf,
  formatCount,
  pendingStops,
  type Route,
  type WorkSummary,
} from '@porchlight/domain';
import clsx from 'clsx';
import { memo } from 'react';
import { ALL, NO_SHEET_FILTERS, type ListSettings } from '../../hooks/assignments/useListView';
import { TINT_CLASSES, type Tone } from '../../theme';
import { Box, Icon, ProgressBar, Text, Touchable } from '../common';

export interface RouteLink {
  /** Without one the tile offers to plan the day. */
  route?: Route;
  onPress: () => void;
}

interface TodayStripProps {
  summary?: WorkSummary;
  settings: ListSettings;
  /** Only advocates have routes of their own. */
  routeLink?: RouteLink;
  className?: string;
}

const TILE = 'min-h-12 justify-center rounded-[14px] border px-3 py-1';

const DUE_WORK = [
  { filter: 'overdue', count: 'overdue', label: 'Overdue', tone: 'danger', icon: 'alarm-outline' },
  {
    filter: 'followUpDue',
    count: 'followUpsDue',
    label: 'Follow-ups',
    tone: 'warning',
    icon: 'flag-outline',
  },
] as const;

function progressOf(route: Route) {
  const total = route.stops.length;
  const done = total - pendingStops(route).length;
  const words = {
    draft: countOf(total, 'stop'),
    in_progress: `${done} of ${total}`,
    completed: 'Completed',
  };
  return { done, total, text: words[route.state] };
}

function RouteTile({ route, onPress }: RouteLink) {
  const progress = route && progressOf(route);
  return (
    <Touchable
      aria-label={`Today’s route, ${progress?.text ?? 'Not planned'}`}
      onPress={onPress}
      className={clsx(TILE, 'grow-[6] border-transparent bg-accent-tint')}
    >
      <Box className="flex-row items-center gap-2">
        <Text variant="title" color="accent">
          {progress?.text ?? 'Not planned'}
        </Text>
        {progress && route.state === 'in_progress' && (
          <Box className="flex-1">
            <ProgressBar label="Stops finished" done={progress.done} total={progress.total} />
          </Box>
        )}
      </Box>
      <Text variant="caption">Today’s route</Text>
    </Touchable>
  );
}

/** What needs doing today, from every year and of both types. Each tile leads to its list. */
export const TodayStrip = memo(function TodayStrip({
  summary,
  settings,
  routeLink,
  className,
}: TodayStripProps) {
  if (!summary || summary.isEmpty) return null;
  const { chosen, change, clear } = settings;
  const everything = { ...NO_SHEET_FILTERS, status: undefined, year: ALL, type: ALL } as const;
  return (
    <Box
      role="group"
      aria-label="Today"
      className={clsx('flex-row flex-wrap content-stretch gap-2', className)}
    >
      {routeLink && <RouteTile {...routeLink} />}
      {DUE_WORK.map(({ filter, label, icon, ...work }) => {
        const count = summary[work.count];
        const tone: Tone = count > 0 ? work.tone : 'muted';
        const isShown = Boolean(chosen[filter] && !chosen.year && !chosen.type);
        return (
          <Touchable
            key={filter}
            role="checkbox"
            aria-checked={isShown}
            aria-label={`${label}, ${count}`}
            onPress={isShown ? clear : () => change({ ...everything, [filter]: true }, '')}
            className={clsx(
              TILE,
              'grow',
              TINT_CLASSES[tone],
              isShown ? 'border-ink' : 'border-transparent',
            )}
          >
            <Box className="flex-row items-center justify-between gap-2">
              <Text variant="title" color={tone}>
                {formatCount(count)}
              </Text>
              <Icon name={icon} size={16} color={tone} />
            </Box>
            <Text variant="caption">{label}</Text>
          </Touchable>
        );
      })}
    </Box>
  );
});
