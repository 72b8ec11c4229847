import { pendingStops, type Route } from '@porchlight/domain';
import { useState } from 'react';
import { useClient } from '../../hooks/useClient';
import { IconButton, toast } from '../common';
import { ActionSheet, Dialog } from '../modals';
import { MoveRestSheet } from './MoveRestSheet';
import { EditRouteSheet } from './RouteFormSheet';

export function RouteMenu({ route, onDeleted }: { route: Route; onDeleted: () => void }) {
  const client = useClient();
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'move' | 'delete'>();
  const close = () => setSheet(undefined);

  async function remove() {
    await client.save([{ entity: 'routeDeletion', payload: { routeId: route.id } }]);
    toast.success('Route deleted');
    onDeleted();
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Route options"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={route.name}
          onClose={close}
          actions={[
            {
              icon: 'create-outline',
              label: 'Rename or change date',
              onPress: () => setSheet('edit'),
            },
            route.state === 'in_progress' &&
              pendingStops(route).length > 0 && {
                icon: 'calendar-outline',
                label: 'Move the rest to another day',
                onPress: () => setSheet('move'),
              },
            route.state === 'draft' && {
              icon: 'trash-outline',
              label: 'Delete route',
              destructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'edit' && <EditRouteSheet route={route} onClose={close} />}
      {sheet === 'move' && <MoveRestSheet route={route} onClose={close} />}
      {sheet === 'delete' && (
        <Dialog
          title="Delete this route?"
          message="Its visits stay assigned to you."
          confirmLabel="Delete"
          destructive
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
