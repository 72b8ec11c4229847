import { refuse, type NewChange, type Route, type Visits } from '@porchlight/domain';
import { useCallback } from 'react';
import { useClient } from '../useClient';

export type EditRoute = (
  changesFor: (route: Route, visits: Visits) => NewChange[],
) => Promise<void>;

/** Works changes out from the route as it is at that moment, which a sync may just have altered. */
export function useRouteEditor(routeId: string): EditRoute {
  const client = useClient();
  return useCallback(
    async (changesFor) => {
      const { routes, assignments } = client.stores.work.getState();
      const route = routes.get(routeId);
      if (!route) throw refuse.notFound('route');
      const changes = changesFor(route, assignments);
      if (changes.length > 0) await client.save(changes);
    },
    [client, routeId],
  );
}
