import type { Route } from '@porchlight/domain';
import { useOwnRoutes } from '../routes/useOwnRoutes';
import { useToday } from '../useToday';

/** The route to get on with: one under way, else today's next, else the one finished today. */
export function useTodaysRoute(): Route | undefined {
  const today = useToday();
  const routes = useOwnRoutes();
  const todays = routes.filter(({ date }) => date === today);
  const isUnderWay = ({ state }: Route) => state === 'in_progress';
  return (
    todays.find(isUnderWay) ??
    todays.find(({ state }) => state === 'draft') ??
    routes.find(isUnderWay) ??
    todays[0]
  );
}
