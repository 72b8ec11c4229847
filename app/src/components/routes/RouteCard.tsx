import {
  countOf,
  formatDate,
  formatMiles,
  pendingStops,
  ROUTE_STATE_LABELS,
  totalDrive,
} from '@porchlight/domain';
import type { PlainDate, Route, RouteState } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import type { Tone } from '../../theme';
import { Box, DatedCard, Pill, ProgressBar, Text, WaitingPill } from '../common';

const STATE_TONES: Record<RouteState, Tone> = {
  draft: 'muted',
  in_progress: 'accent',
  completed: 'success',
};

export function RoutePills({ route: { id, state } }: { route: Route }) {
  return (
    <Box className="flex-row flex-wrap gap-2">
      <Pill label={ROUTE_STATE_LABELS[state]} tone={STATE_TONES[state]} />
      <WaitingPill recordId={id} />
    </Box>
  );
}

export function RouteProgress({ route }: { route: Route }) {
  if (route.state !== 'in_progress') return null;
  const total = route.stops.length;
  const finished = total - pendingStops(route).length;
  return (
    <Box className="max-w-md flex-row items-center gap-3">
      <Box className="flex-1">
        <ProgressBar label="Stops finished" done={finished} total={total} />
      </Box>
      <Text variant="badge" color="muted">{`${finished} of ${total}`}</Text>
    </Box>
  );
}

interface RouteCardProps {
  route: Route;
  today: PlainDate;
  onPress: () => void;
}

function captionFor(date: PlainDate, today: PlainDate): string | undefined {
  if (date === today) return 'Today';
  return date.startsWith(today.slice(0, 4)) ? formatDate(date, 'ddd') : undefined;
}

export function RouteCard({ route, today, onPress }: RouteCardProps) {
  const { isCoordinator } = useSession();
  return (
    <DatedCard date={route.date} caption={captionFor(route.date, today)} onPress={onPress}>
      <Text variant="title">{route.name}</Text>
      {isCoordinator && <Text variant="secondary">{route.advocateName}</Text>}
      <Text variant="secondary" color="muted">
        {`${countOf(route.stops.length, 'stop')} · ${formatMiles(totalDrive(route))}`}
      </Text>
      <RouteProgress route={route} />
      <RoutePills route={route} />
    </DatedCard>
  );
}
