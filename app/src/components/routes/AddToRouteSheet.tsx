import {
  countOf,
  isUnfinished,
  MAX_STOPS,
  ROUTE_STATE_LABELS,
  stopFor,
  toAddStops,
} from '@porchlight/domain';
import type { AssignmentWithStudent, Route } from '@porchlight/domain';
import { useState } from 'react';
import { useOwnRoutes, usePlannedVisits } from '../../hooks/routes/useOwnRoutes';
import { useClient, useWork } from '../../hooks/useClient';
import { messageOf } from '../../hooks/useSchemaForm';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Banner, Box, Button, GroupRow, InlineEmpty, toast } from '../common';
import { Sheet } from '../modals';
import { NewRouteSheet } from './RouteFormSheet';
import { alreadyOn, shortDay } from './wording';

interface AddToRouteSheetProps {
  assignment: AssignmentWithStudent;
  onClose: () => void;
}

function obstacleOn(route: Route, assignmentId: string): string | null {
  if (stopFor(route, assignmentId)) return 'Has this visit';
  return route.stops.length >= MAX_STOPS ? `Full, at ${MAX_STOPS} stops` : null;
}

export function AddToRouteSheet({ assignment, onClose }: AddToRouteSheetProps) {
  const client = useClient();
  const visits = useWork((work) => work.assignments);
  const routes = useOwnRoutes().filter(isUnfinished);
  const plannedOn = usePlannedVisits().get(assignment.id);
  const [creating, setCreating] = useState(false);
  const [failure, setFailure] = useState<string>();
  const stops = [{ assignmentId: assignment.id }];

  function finish({ name }: { name: string }) {
    onClose();
    toast.success('Added to route', name);
  }
  const add = useSingleFlight((route: Route) =>
    client.save(toAddStops(route, stops, visits)).then(
      () => finish(route),
      (error) => setFailure(messageOf(error)),
    ),
  );

  if (creating) {
    return <NewRouteSheet stops={stops} onCreated={finish} onClose={() => setCreating(false)} />;
  }
  return (
    <Sheet
      title="Add to route"
      onClose={onClose}
      footer={
        <Button look="tinted" icon="add" label="New route" onPress={() => setCreating(true)} />
      }
    >
      <Banner message={failure} />
      {plannedOn && !add.busy && (
        <Banner
          tone="warning"
          message={`${alreadyOn(plannedOn)}. Adding it again plans it twice.`}
        />
      )}
      {routes.length === 0 && (
        <InlineEmpty message="You have no open routes. Make one for this visit." />
      )}
      <Box>
        {routes.map((route) => {
          const obstacle = obstacleOn(route, assignment.id);
          const summary = `${countOf(route.stops.length, 'stop')} · ${ROUTE_STATE_LABELS[route.state]}`;
          return (
            <GroupRow
              key={route.id}
              icon="map-outline"
              tone={obstacle ? 'muted' : 'accent'}
              label={route.name}
              detail={`${shortDay(route.date)} · ${obstacle ?? summary}`}
              onPress={obstacle ? undefined : () => add.run(route)}
            />
          );
        })}
      </Box>
    </Sheet>
  );
}
