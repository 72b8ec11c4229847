import { obstacleTo, type Route } from '@porchlight/domain';
import { useClient } from '../../hooks/useClient';
import { Button, toast } from '../common';

/** Start for a draft, and Complete route for one in progress. */
export function RouteStateButton({ route }: { route: Route }) {
  const client = useClient();
  const state = route.state === 'draft' ? 'in_progress' : 'completed';

  async function move() {
    const at = new Date().toISOString();
    await client.save([{ entity: 'routeState', payload: { routeId: route.id, state, at } }]);
    if (state === 'completed') toast.success('Route completed');
  }
  return (
    <Button
      label={state === 'completed' ? 'Complete route' : 'Start'}
      icon={state === 'completed' ? 'checkmark-done' : 'play'}
      disabledBecause={obstacleTo(route, state)}
      onPress={move}
    />
  );
}
