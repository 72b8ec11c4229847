import { studentName, toRemoveStops, toVisitNext, visitIdsOf } from '@porchlight/domain';
import type { DoorActions, DoorRow, DoorSheet } from '../../hooks/routes/useDoors';
import { useRouteEditor } from '../../hooks/routes/useRouteEditor';
import { toast } from '../common';
import { SetPinDialog } from '../door/SetPinDialog';
import { ActionSheet, type Action } from '../modals';
import type { RouteMode } from './DoorCard';
import { StopAddressSheet } from './StopAddressSheet';
import { doorNumber } from './wording';

interface DoorMenuProps {
  row: DoorRow;
  rows: DoorRow[];
  mode: RouteMode;
  actions: DoorActions;
  sheet: DoorSheet;
  onSheet: (sheet: DoorSheet | undefined) => void;
  onOpenAssignment: (id: string) => void;
}

export function DoorMenu({
  row,
  rows,
  mode,
  actions,
  sheet,
  onSheet,
  onOpenAssignment,
}: DoorMenuProps) {
  const { door, visits } = row;
  const [stop] = door;
  const edit = useRouteEditor(stop.routeId);
  const close = () => onSheet(undefined);
  if (sheet === 'address') return <StopAddressSheet door={door} onClose={close} />;
  if (sheet === 'pin' && visits[0])
    return <SetPinDialog assignment={visits[0]} stop={stop} onClose={close} />;

  const isMovable = mode !== 'reading' && stop.state === 'pending';
  const isNext = row === rows.find((other) => other.door[0].state === 'pending');

  const details = visits.map(({ id, student }): Action => ({
    icon: 'clipboard-outline',
    label: studentName(student),
    detail: 'Open the assignment',
    onPress: () => onOpenAssignment(id),
  }));
  const removals = door.map(({ assignmentId, order }): Action => ({
    icon: 'trash-outline',
    label: door.length > 1 ? `Remove stop ${order}` : 'Remove stop',
    detail:
      door.length > 1 ? visits.find(({ id }) => id === assignmentId)?.student.firstName : undefined,
    destructive: true,
    async onPress() {
      await edit((route) => toRemoveStops(route, [assignmentId]));
      toast.success('Stop removed');
    },
  }));
  return (
    <ActionSheet
      title={`Stop ${doorNumber(door)}`}
      onClose={close}
      actions={[
        ...details,
        isMovable &&
          !isNext && {
            icon: 'flag-outline',
            label: mode === 'driving' ? 'Go here next' : 'Go here first',
            onPress: () => edit((route) => toVisitNext(route, visitIdsOf(door))),
          },
        isMovable &&
          row !== rows[0] && {
            icon: 'arrow-up',
            label: 'Move up',
            onPress: () => actions.move(door, -1),
          },
        isMovable &&
          row !== rows.at(-1) && {
            icon: 'arrow-down',
            label: 'Move down',
            onPress: () => actions.move(door, 1),
          },
        isMovable && {
          icon: 'home-outline',
          label: 'Use another address',
          detail: 'For this stop only',
          onPress: () => onSheet('address'),
        },
        isMovable &&
          mode === 'driving' && {
            icon: 'locate-outline',
            label: 'Set the pin where I am',
            onPress: () => onSheet('pin'),
          },
        ...(mode !== 'reading' && stop.state !== 'done' ? removals : []),
      ]}
    />
  );
}
