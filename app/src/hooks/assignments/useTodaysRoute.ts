import { pendingStops, type Route } from '@porchlight/domain';
import { useOwnRoutes } from '../routes/useOwnRoutes';
import { useToday } from '../useToday';

/** The route to get on with: one under way, else today's next, else the one finished today. */
export function useTodaysRoute(): Route | undefined {
  const today = useToday();
  const routes = useOwnRoutes();
  const todays = routes.filter(({ date }) => date === today);
  const isUnderWay = ({ state }: Route) => state === 'in_progress';
  // A route that was started and then moved whole to a later day is not today's.
  const isLeftOver = (route: Route) =>
    route.date < today || pendingStops(route).length < route.stops.length;
  return (
    todays.find(isUnderWay) ??
    todays.find(({ state }) => state === 'draft') ??
    routes.filter(isUnderWay).find(isLeftOver) ??
    todays[0]
  );
}
