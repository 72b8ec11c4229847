import { check, monthField, monthOf, type Door, type RouteFilters } from '@porchlight/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { useTeamMileage, useTrips } from '../../hooks/routes/useMileage';
import { useOwnRoutes } from '../../hooks/routes/useOwnRoutes';
import { useRouteDetail, type RouteDetail } from '../../hooks/routes/useRouteDetail';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import { useClient, useQueue, useServices, useSession, useWork } from '../../hooks/useClient';
import { usePagedQuery } from '../../hooks/useServerData';
import { useToday } from '../../hooks/useToday';
import { MileageScreen } from '../../screens/private/routes/MileageScreen';
import { RouteImportScreen } from '../../screens/private/routes/RouteImportScreen';
import { RouteScreen } from '../../screens/private/routes/RouteScreen';
import { RoutesScreen } from '../../screens/private/routes/RoutesScreen';
import { TeamMileageScreen } from '../../screens/private/routes/TeamMileageScreen';
import { TeamRoutesScreen } from '../../screens/private/routes/TeamRoutesScreen';
import type { PageProps, Pages } from '../pages';
import { Waiting } from './Waiting';

const linksFrom = ({ navigation }: PageProps<'Routes'>) => ({
  onOpen: ({ id }: { id: string }) => navigation.navigate('Route', { id }),
  onOpenMileage: () => navigation.navigate('Mileage'),
});

function OwnRoutesPage(page: PageProps<'Routes'>) {
  const client = useClient();
  const routes = useOwnRoutes();
  return (
    <RoutesScreen
      routes={useWork((work) => work.ready) ? routes : undefined}
      error={useQueue((queue) => queue.failure)}
      onRefresh={() => client.syncNow()}
      {...linksFrom(page)}
    />
  );
}

function TeamRoutesPage(page: PageProps<'Routes'>) {
  const { routes } = useServices();
  const [filters, setFilters] = useState<RouteFilters>({});
  const list = usePagedQuery(['routes', filters], (cursor) => routes.list(filters, cursor));
  return (
    <TeamRoutesScreen
      routes={list.items}
      error={list.error}
      advocates={useAdvocates().advocates ?? []}
      filters={filters}
      onFiltersChange={setFilters}
      onRefresh={list.refetch}
      paging={list}
      {...linksFrom(page)}
    />
  );
}

function RoutesPage(page: PageProps<'Routes'>) {
  return useSession().isCoordinator ? <TeamRoutesPage {...page} /> : <OwnRoutesPage {...page} />;
}

function WithRoute({ id, children }: { id: string; children: (detail: RouteDetail) => ReactNode }) {
  const { detail, ...loading } = useRouteDetail(id);
  return detail ? children(detail) : <Waiting title="Route" {...loading} />;
}

function RoutePage({ navigation, route: { params } }: PageProps<'Route'>) {
  const { isCoordinator } = useSession();
  const arrive = useCallback(
    ([{ assignmentId, routeId }]: Door) =>
      navigation.navigate('Outcome', {
        id: assignmentId,
        routeId,
        arrivedAt: new Date().toISOString(),
      }),
    [navigation],
  );
  return (
    <WithRoute id={params.id}>
      {(detail) => (
        <RouteScreen
          key={params.id}
          {...detail}
          readOnly={isCoordinator}
          onArrive={arrive}
          onImport={() => navigation.navigate('RouteImport', params)}
          onOpenAssignment={(id) => navigation.navigate('Assignment', { id })}
          onDeleted={() => navigation.popTo('Tabs', { screen: 'Routes' })}
        />
      )}
    </WithRoute>
  );
}

function RouteImportPage({ navigation, route: { params } }: PageProps<'RouteImport'>) {
  return (
    <WithRoute id={params.id}>
      {(detail) => (
        <RouteImportScreen {...detail} onDone={() => navigation.popTo('Route', params)} />
      )}
    </WithRoute>
  );
}

function useMonth({ navigation, route: { params } }: PageProps<'Mileage'>) {
  const thisMonth = monthOf(useToday());
  const asked = check(monthField.required(), params?.month);
  return {
    month: asked.fields ? thisMonth : asked.value,
    onMonthChange: (month: string) => navigation.setParams({ month }),
  };
}

function TeamMileagePage(page: PageProps<'Mileage'>) {
  const { month, onMonthChange } = useMonth(page);
  return (
    <TeamMileageScreen
      month={month}
      onMonthChange={onMonthChange}
      log={useTeamMileage(month)}
      onOpen={(advocateId) => page.navigation.push('Mileage', { month, advocateId })}
    />
  );
}

function TripsPage({ advocateId, ...page }: PageProps<'Mileage'> & { advocateId?: string }) {
  const period = useMonth(page);
  const log = useTrips(period.month, advocateId);
  return (
    <MileageScreen
      {...period}
      log={log}
      title={(advocateId && log.rows?.[0]?.advocateName) || 'Mileage'}
    />
  );
}

function MileagePage(page: PageProps<'Mileage'>) {
  const advocateId = page.route.params?.advocateId;
  if (!useSession().isCoordinator) return <TripsPage {...page} />;
  return advocateId ? (
    <TripsPage {...page} advocateId={advocateId} />
  ) : (
    <TeamMileagePage {...page} />
  );
}

export const routesPages: Pages = {
  Routes: { component: RoutesPage, title: 'Routes', path: 'routes', access: 'staff' },
  Route: { component: RoutePage, title: 'Route', path: 'routes/:id', access: 'staff' },
  RouteImport: {
    component: RouteImportPage,
    title: 'Import',
    path: 'routes/:id/import',
    access: 'advocate',
  },
  Mileage: { component: MileagePage, title: 'Mileage', path: 'mileage', access: 'staff' },
};
