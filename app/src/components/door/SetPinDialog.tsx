import { doorAddress, siblingsAtDoor } from '@porchlight/domain';
import type { AssignmentWithStudent, Point, RouteStop } from '@porchlight/domain';
import { useClient } from '../../hooks/useClient';
import { useIsMounted } from '../../hooks/useIsMounted';
import { currentPosition } from '../../platform/location';
import { toast } from '../common';
import { Dialog } from '../modals';

// A phone outdoors manages this. Any rougher, and the pin could be on the next block.
const ROUGHEST_FIX_METERS = 50;

async function doorstepPosition(): Promise<Point> {
  const fix = await currentPosition();
  if (fix === 'denied') {
    throw new Error('Location is off for Porchlight. Allow it in Settings and try again.');
  }
  if (fix === 'unavailable' || fix.accuracy === null || fix.accuracy > ROUGHEST_FIX_METERS) {
    throw new Error(
      'Your position is not exact enough for a pin. Turn on precise location, step into the open and try again.',
    );
  }
  return { lat: fix.lat, lng: fix.lng };
}

interface SetPinDialogProps {
  assignment: AssignmentWithStudent;
  stop?: RouteStop;
  onClose: () => void;
}

export function SetPinDialog({ assignment, stop, onClose }: SetPinDialogProps) {
  const client = useClient();
  const isMounted = useIsMounted();
  const address = stop?.address ?? assignment.student.address;

  async function setPin() {
    const position = await doorstepPosition();
    if (!isMounted()) return;
    const { assignments, routes } = client.stores.work.getState();
    const route = stop && routes.get(stop.routeId);
    const visits = [assignment, ...siblingsAtDoor(assignment, assignments.values(), route)];
    await client.save(
      visits.map((visit) => ({
        entity: 'pin',
        payload: {
          ...position,
          assignmentId: visit.id,
          routeId: route?.id,
          address: doorAddress(visit, route),
        },
      })),
    );
    toast.success('Pin set');
  }
  return (
    <Dialog
      title="Are you at the door?"
      message={`The pin for ${address || 'this home'} will be set to where you are standing.`}
      confirmLabel="Set pin here"
      stoppable
      onConfirm={setPin}
      onClose={onClose}
    />
  );
}
