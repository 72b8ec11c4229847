import {
  formatDrive,
  formatInstant,
  hasDoorWarnings,
  householdVisit,
  isOnTheWay,
  isOpenVisit,
  sharedPoint,
  SKIP_REASON_LABELS,
  stopAddress,
  unique,
} from '@porchlight/domain';
import type { Door, StopState } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import type { DoorActions, DoorRow } from '../../hooks/routes/useDoors';
import { useSession } from '../../hooks/useClient';
import { Box, Button, IconButton, Pill, Text, Touchable, WaitingPill } from '../common';
import { NavigateButton } from '../door/NavigateButton';
import { doorName, doorNumber } from './wording';

/** What the user can do with the route: arrange it, work through it, or only look. */
export type RouteMode = 'planning' | 'driving' | 'reading';

const BADGE_CLASSES: Record<StopState, string> = {
  pending: 'bg-accent-solid',
  done: 'bg-success-solid',
  skipped: 'bg-fill',
};

export function DoorBadge({ door }: { door: Door }) {
  const [{ state }] = door;
  return (
    <Box
      className={clsx(
        'min-h-[32px] min-w-[32px] items-center justify-center self-start rounded-full px-[4px]',
        BADGE_CLASSES[state],
      )}
    >
      <Text
        variant={door.length > 1 ? 'badge' : 'label'}
        color={state === 'skipped' ? 'muted' : 'on-solid'}
      >
        {doorNumber(door)}
      </Text>
    </Box>
  );
}

function DoorFacts({ door, visits, drive }: DoorRow) {
  const { timeZone } = useSession().district;
  const [stop] = door;
  const isUnlocated = !sharedPoint(door) && !stop.withdrawn;
  const reasons = unique(
    door.flatMap(({ skipReason }) => (skipReason ? SKIP_REASON_LABELS[skipReason] : [])),
  );
  const when = stop.arrivedAt
    ? formatInstant(timeZone, stop.arrivedAt, 'h:mm A')
    : SKIP_REASON_LABELS.completed;
  return (
    <Box className="flex-1 basis-28 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2">
      {stop.state === 'done' && <Pill tone="success" icon="checkmark" label={`Done · ${when}`} />}
      {stop.arrivedAt && door.every(({ arrivals }) => arrivals.length === 0) && (
        <Pill label="Voided" />
      )}
      {stop.state === 'skipped' && <Pill label={['Skipped', ...reasons].join(' · ')} />}
      {isOnTheWay(stop) && !isUnlocated && (
        <Text variant="caption" color="muted">
          {formatDrive(drive)}
        </Text>
      )}
      {isUnlocated && <Pill tone="warning" icon="location-outline" label="No location" />}
      {stop.state === 'pending' && visits.some(({ student }) => hasDoorWarnings(student)) && (
        <Pill tone="warning" icon="warning" label="Caution" />
      )}
      {stop.state !== 'pending' && <WaitingPill recordId={stop.assignmentId} />}
    </Box>
  );
}

interface DoorCardProps {
  row: DoorRow;
  mode: RouteMode;
  selected: boolean;
  actions: DoorActions;
  handle: ReactNode;
}

export const DoorCard = memo(function DoorCard({
  row,
  mode,
  selected,
  actions,
  handle,
}: DoorCardProps) {
  const { door, visits } = row;
  const [stop] = door;
  const name = `stop ${doorNumber(door)}`;
  const household = mode === 'driving' && stop.state === 'pending' && householdVisit(visits);
  const mayUndoSkip = mode !== 'reading' && stop.state === 'skipped' && visits.some(isOpenVisit);
  return (
    <Box
      role="group"
      aria-label={`Stop ${doorNumber(door)}`}
      className={clsx('rounded-2xl border bg-card', selected ? 'border-accent' : 'border-line')}
    >
      <Box className="flex-row">
        <Touchable
          aria-current={selected}
          onPress={() => actions.select(door)}
          className="min-h-11 flex-1 flex-row gap-[12px] pl-[12px] pr-[4px] pt-[12px]"
        >
          <DoorBadge door={door} />
          <Box className="flex-1">
            <Text variant="title" color={stop.state === 'skipped' ? 'muted' : 'ink'}>
              {doorName(visits)}
            </Text>
            <Text variant="secondary" color="muted">
              {stopAddress(stop)}
            </Text>
          </Box>
        </Touchable>
        {handle}
      </Box>
      <Box className="flex-row flex-wrap items-center justify-end pl-[56px] pr-[4px]">
        <DoorFacts {...row} />
        {mode === 'planning' && selected && (
          <>
            <IconButton
              bare
              icon="arrow-up"
              label={`Move ${name} up`}
              onPress={() => actions.move(door, -1)}
            />
            <IconButton
              bare
              icon="arrow-down"
              label={`Move ${name} down`}
              onPress={() => actions.move(door, 1)}
            />
          </>
        )}
        {household && (
          <Button
            small
            look="link"
            label="Skip"
            spokenLabel={`Skip ${name}`}
            onPress={() => actions.mark(door, 'skipped')}
          />
        )}
        {mayUndoSkip && (
          <Button
            small
            look="link"
            label="Undo"
            spokenLabel={`Undo skipping ${name}`}
            onPress={() => actions.mark(door, 'pending')}
          />
        )}
        <IconButton
          bare
          icon="ellipsis-horizontal"
          label={`More for ${name}`}
          disabled={visits.length === 0 && (mode === 'reading' || stop.state === 'done')}
          onPress={() => actions.openMenu(door)}
        />
      </Box>
      {household && (
        <Box className="flex-row flex-wrap gap-1.5 px-2.5 pb-2.5">
          <NavigateButton small assignment={household} stop={stop} className="grow" />
          <Button
            small
            look="tinted"
            label="Arrived – mark done"
            className="grow"
            onPress={() => actions.arrive(door)}
          />
        </Box>
      )}
    </Box>
  );
});
