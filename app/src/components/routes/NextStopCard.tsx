import {
  compareAttempts,
  describeAttempt,
  formatDrive,
  formatInstant,
  sharedPoint,
  stopAddress,
  unique,
} from '@porchlight/domain';
import { useHousehold } from '../../hooks/door/useHousehold';
import type { DoorActions, DoorRow } from '../../hooks/routes/useDoors';
import { useSession } from '../../hooks/useClient';
import { confirmFirst } from '../../hooks/useStoreSlice';
import { Box, Button, Card, Icon, IconButton, Pill, Text, toast, type IconName } from '../common';
import { CallButton } from '../door/CallButton';
import { DoorWarnings } from '../door/DoorWarnings';
import { NavigateButton } from '../door/NavigateButton';
import { DoorBadge } from './DoorCard';
import { doorNumber, shortDoorName } from './wording';

function Fact({ icon, label, values }: { icon: IconName; label: string; values: string[] }) {
  const text = unique(values).filter(Boolean).join(', ');
  if (!text) return null;
  return (
    <Box className="flex-row gap-2">
      <Box className="pt-0.5">
        <Icon name={icon} size={16} />
      </Box>
      <Text variant="secondary" color="muted" className="flex-1">
        {label} <Text variant="secondary">{text}</Text>
      </Text>
    </Box>
  );
}

export function NextStopCard({ row, actions }: { row: DoorRow; actions: DoorActions }) {
  const { timeZone } = useSession().district;
  const { door, visits, drive } = row;
  const household = useHousehold(visits, door[0].routeId);
  if (!household) return null;
  const students = visits.map(({ student }) => student);
  const attempts = visits.flatMap((visit) => visit.attempts).filter(({ voided }) => !voided);
  const last = attempts.sort(compareAttempts).at(-1);

  const skip = () =>
    confirmFirst(async () => {
      await actions.mark(door, 'skipped');
      toast.success(`Stop ${doorNumber(door)} skipped`, 'You can undo that in the list.');
    });
  return (
    <Box role="group" aria-label="Next stop">
      <Card selected>
        <Box className="-my-2 -mr-3 flex-row flex-wrap items-center justify-end gap-x-1">
          <Box className="mr-2">
            <DoorBadge door={door} />
          </Box>
          <Box className="flex-1 basis-20">
            <Text variant="overline" color="accent" heading={2}>
              Next stop
            </Text>
            {drive.miles > 0 && (
              <Text variant="caption" color="muted">
                {formatDrive(drive)}
              </Text>
            )}
          </Box>
          <Button small look="link" label="Skip" onPress={skip} />
          <IconButton
            bare
            icon="ellipsis-horizontal"
            label="More for the next stop"
            onPress={() => actions.openMenu(door)}
          />
        </Box>
        <Box className="gap-1">
          <Text variant="dialog">{stopAddress(door[0]) || 'No address'}</Text>
          {!sharedPoint(door) && (
            <Pill tone="warning" icon="location-outline" label="No location" />
          )}
          <Text numberOfLines={2}>{shortDoorName(visits)}</Text>
          <Fact
            icon="person-outline"
            label="Guardian:"
            values={students.map(({ guardianName }) => guardianName)}
          />
          <Fact
            icon="language-outline"
            label="Home language:"
            values={students.map(({ homeLanguage }) => homeLanguage)}
          />
          <Fact
            icon="time-outline"
            label="Last attempt:"
            values={[
              last
                ? `${formatInstant(timeZone, last.at, 'MMM D')} · ${describeAttempt(last)}`
                : 'None yet',
            ]}
          />
        </Box>
        <DoorWarnings student={household.student} />
        <Box className="gap-2">
          {/* A sheet that is open for one door must not pass to the next. */}
          <Box key={household.id} className="flex-row flex-wrap gap-2">
            <NavigateButton assignment={household} stop={door[0]} className="grow" />
            <CallButton assignment={household} className="grow" />
          </Box>
          <Button label="Arrived – mark done" onPress={() => actions.arrive(door)} />
        </Box>
      </Card>
    </Box>
  );
}
