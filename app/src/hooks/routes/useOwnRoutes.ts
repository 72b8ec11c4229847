import { compareText, plannedVisits, type Route } from '@porchlight/domain';
import { useMemo } from 'react';
import { useWork } from '../useClient';

/** The advocate's routes, latest date first. */
export function useOwnRoutes(): Route[] {
  const routes = useWork((work) => work.routes);
  return useMemo(
    () =>
      [...routes.values()].sort(
        (a, b) => compareText(b.date, a.date) || compareText(a.name, b.name),
      ),
    [routes],
  );
}

/** For each visit that is waiting on an unfinished route, that route. */
export function usePlannedVisits(exceptRouteId?: string): ReadonlyMap<string, Route> {
  const routes = useWork((work) => work.routes);
  return useMemo(() => plannedVisits(routes.values(), exceptRouteId), [routes, exceptRouteId]);
}
