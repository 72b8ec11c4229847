import { byId, refuse, visitIdsOf, type AssignmentDetail, type Route } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useClient, useQueue, useSession, useWork } from '../useClient';

export interface RouteDetail {
  route: Route;
  visits: ReadonlyMap<string, AssignmentDetail>;
}

interface Loading {
  detail: RouteDetail | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function useOwnRoute(id: string): Loading {
  const client = useClient();
  const ready = useWork((work) => work.ready);
  const firstSyncFailure = useQueue((queue) => (ready ? null : queue.failure));
  const route = useWork((work) => work.routes.get(id));
  const visits = useWork((work) => work.assignments);
  const named = visitIdsOf(route?.stops.filter(({ withdrawn }) => !withdrawn) ?? []);
  const unloaded = named.filter((visitId) => !visits.has(visitId));
  // A completed route can hold visits of a year that is not loaded.
  const earlier = useQuery({
    queryKey: ['routes', id, 'earlier', unloaded],
    queryFn: () => client.loadAssignments(unloaded).then(() => true),
    enabled: unloaded.length > 0,
  });
  return {
    detail: route && { route, visits },
    error: ready && !route ? refuse.notFound('route') : (firstSyncFailure ?? earlier.error),
    refetch: () => client.syncNow(),
  };
}

/** An advocate's route comes from the device, and a coordinator's view of one from the server. */
export function useRouteDetail(id: string): Loading {
  const { routes } = useClient().services;
  const { isCoordinator } = useSession();
  const own = useOwnRoute(id);
  const { data, error, refetch } = useQuery({
    queryKey: ['routes', id],
    enabled: isCoordinator,
    async queryFn(): Promise<RouteDetail> {
      const [route, { items }] = await Promise.all([routes.get(id), routes.assignments(id)]);
      return { route, visits: byId(items) };
    },
  });
  return isCoordinator ? { detail: data, error, refetch } : own;
}
