import { refuse, type NewChange, type Route } from '@porchlight/domain';
import { useCallback } from 'react';
import { useClient } from '../useClient';

export type EditRoute = (changesFor: (route: Route) => NewChange[]) => Promise<void>;

/** Works changes out from the route as it is at that moment, which a sync may just have altered. */
export function useRouteEditor(routeId: string): EditRoute {
  const client = useClient();
  return useCallback(
    async (changesFor) => {
      const route = client.stores.work.getState().routes.get(routeId);
      if (!route) throw refuse.notFound('route');
      const changes = changesFor(route);
      if (changes.length > 0) await client.save(changes);
    },
    [client, routeId],
  );
}
