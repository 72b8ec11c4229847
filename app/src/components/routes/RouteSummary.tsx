import { countOf, formatDrive, totalDrive, type Route } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { Box, Text } from '../common';
import { RoutePills, RouteProgress } from './RouteCard';
import { shortDay } from './wording';

export function RouteSummary({ route }: { route: Route }) {
  const { isCoordinator } = useSession();
  const facts = [
    isCoordinator && route.advocateName,
    shortDay(route.date),
    countOf(route.stops.length, 'stop'),
  ];
  return (
    <Box className="gap-2">
      <Box>
        <Text variant="section" heading={2}>{`Total ${formatDrive(totalDrive(route))}`}</Text>
        <Text variant="secondary" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      <RoutePills route={route} />
      <RouteProgress route={route} />
    </Box>
  );
}
