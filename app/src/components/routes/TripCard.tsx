import { countOf, formatInstant, formatMiles, type Trip } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { Box, Card, Icon, Text, Touchable } from '../common';
import { shortDay } from './wording';

interface TripCardProps {
  trip: Trip;
  open: boolean;
  onToggle: () => void;
}

export function TripCard({ trip, open, onToggle }: TripCardProps) {
  const { timeZone } = useSession().district;
  return (
    <Card flush>
      <Touchable
        aria-expanded={open}
        onPress={onToggle}
        className="flex-row items-center gap-3 p-4"
      >
        <Box className="flex-1">
          <Text variant="title">{shortDay(trip.date)}</Text>
          <Text variant="secondary" color="muted">
            {countOf(trip.doors, 'door')}
          </Text>
        </Box>
        <Text variant="label">{formatMiles(trip)}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <Box className="gap-2 border-t border-line px-4 py-3">
          {trip.legs.length === 0 && (
            <Text variant="secondary" color="muted">
              One door and no start point, so there is no drive to count.
            </Text>
          )}
          {trip.legs.map((leg, index) => (
            <Box key={index} className="flex-row items-center gap-3">
              <Box className="flex-1">
                <Text variant="secondary">{`${leg.from} to ${leg.to}`}</Text>
                {leg.arrivedAt && (
                  <Text
                    variant="caption"
                    color="muted"
                  >{`Arrived ${formatInstant(timeZone, leg.arrivedAt, 'h:mm A')}`}</Text>
                )}
              </Box>
              <Text variant="secondary" color="muted">
                {formatMiles(leg)}
              </Text>
            </Box>
          ))}
        </Box>
      )}
    </Card>
  );
}
