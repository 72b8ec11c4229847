import type { Route } from '@porchlight/domain';
import { useState } from 'react';
import { AddButton, Box, Button, EmptyState, NotLoaded } from '../../../components/common';
import { PlanDaySheet } from '../../../components/routes/PlanDaySheet';
import { NewRouteSheet } from '../../../components/routes/RouteFormSheet';
import { RouteList } from '../../../components/routes/RouteList';
import { TabPage } from '../../../layouts';

interface RoutesScreenProps {
  routes: Route[] | undefined;
  error: Error | null;
  onRefresh: () => Promise<unknown>;
  onOpen: (route: { id: string }) => void;
  onOpenMileage: () => void;
}

export function RoutesScreen({
  routes,
  error,
  onRefresh,
  onOpen,
  onOpenMileage,
}: RoutesScreenProps) {
  const [sheet, setSheet] = useState<'new' | 'plan'>();
  const close = () => setSheet(undefined);
  return (
    <TabPage lead="Plan your" title="Routes">
      {routes ? (
        <>
          <Box className="max-w-md flex-row flex-wrap gap-2 px-4 pb-3">
            <Button
              small
              icon="sparkles"
              label="Plan my day"
              className="grow"
              onPress={() => setSheet('plan')}
            />
            <Button
              small
              look="secondary"
              icon="car-outline"
              label="Mileage"
              className="grow"
              onPress={onOpenMileage}
            />
          </Box>
          <RouteList
            routes={routes}
            onOpen={onOpen}
            onRefresh={onRefresh}
            empty={
              <EmptyState
                icon="map-outline"
                title="Create your first route"
                hint="Let Plan my day choose your visits, or tap + and pick the stops yourself."
              />
            }
          />
          <AddButton label="New route" onPress={() => setSheet('new')} />
        </>
      ) : (
        <NotLoaded error={error} onRetry={onRefresh} />
      )}
      {sheet === 'new' && <NewRouteSheet onCreated={onOpen} onClose={close} />}
      {sheet === 'plan' && <PlanDaySheet onCreated={onOpen} onClose={close} />}
    </TabPage>
  );
}
