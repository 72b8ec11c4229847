import { placeSearchSchema, refuse, sharedPoint, type Place, type Route } from '@porchlight/domain';
import { useState } from 'react';
import { useOwnRoutes } from '../../hooks/routes/useOwnRoutes';
import { useClient, useOfflineReason } from '../../hooks/useClient';
import { useIsMounted } from '../../hooks/useIsMounted';
import { messageOf, useSchemaForm } from '../../hooks/useSchemaForm';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { currentPosition } from '../../platform/location';
import { Banner, Box, GroupRow, TextField } from '../common';
import { PinSheet } from '../map/PinSheet';
import { FormSheet } from '../modals';

export const END_LABELS = { start: 'Start point', end: 'Return point' };
export type RouteEnd = keyof typeof END_LABELS;

const NO_POSITION = {
  denied: 'Location is off for Porchlight. Allow it in Settings, or choose on the map.',
  unavailable: 'Your location could not be found. Try again, or choose on the map.',
};

export const placeName = ({ label }: Place) => label ?? 'A point on the map';

async function here(): Promise<Place> {
  const position = await currentPosition();
  if (typeof position === 'string') throw new Error(NO_POSITION[position]);
  return { lat: position.lat, lng: position.lng };
}

interface PlaceSheetProps {
  route: Route;
  end: RouteEnd;
  onClose: () => void;
}

export function PlaceSheet({ route, end, onClose }: PlaceSheetProps) {
  const client = useClient();
  const isMounted = useIsMounted();
  const [onMap, setOnMap] = useState(false);
  const [failure, setFailure] = useState<string>();
  const lastUsed = useOwnRoutes().find((other) => other.id !== route.id && other[end])?.[end];
  const start = end === 'end' && route.start;

  async function save(place: Place | null) {
    if (!isMounted()) return;
    await client.save([{ entity: 'routeDetails', payload: { routeId: route.id, [end]: place } }]);
    onClose();
  }
  const choice = useSingleFlight((place: Place | Promise<Place> | null) =>
    Promise.resolve(place)
      .then(save)
      .catch((error) => setFailure(messageOf(error))),
  );
  const form = useSchemaForm(
    placeSearchSchema,
    { address: route[end]?.label ?? '' },
    async ({ address }) => {
      const { location } = await client.services.geo.geocode(address);
      if (!location) {
        throw refuse.invalid({
          address: 'That address was not found. Check it, or choose on the map.',
        });
      }
      await save({ ...location, label: address });
    },
  );

  return (
    <FormSheet
      title={END_LABELS[end]}
      form={form}
      submitLabel="Use this address"
      disabledBecause={useOfflineReason()}
      onClose={onClose}
    >
      <Banner message={failure} />
      <Box>
        {start && (
          <GroupRow
            icon="repeat"
            label="Same as the start"
            detail={placeName(start)}
            onPress={() => choice.run(start)}
          />
        )}
        {lastUsed && (
          <GroupRow
            icon="time-outline"
            label="Same as last time"
            detail={placeName(lastUsed)}
            onPress={() => choice.run(lastUsed)}
          />
        )}
        <GroupRow
          icon="locate-outline"
          label="Where I am now"
          detail={choice.busy ? 'One moment…' : undefined}
          onPress={() => choice.busy || choice.run(here())}
        />
        <GroupRow icon="map-outline" label="Choose on the map" onPress={() => setOnMap(true)} />
        {route[end] && (
          <GroupRow
            icon="trash-outline"
            tone="danger"
            label="Remove"
            onPress={() => choice.run(null)}
          />
        )}
      </Box>
      <TextField
        label="Address"
        hint="Your coordinators can see this point."
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      {onMap && (
        <PinSheet
          title={END_LABELS[end]}
          initial={route[end]}
          near={sharedPoint(route.stops) ?? undefined}
          onSave={save}
          onClose={() => setOnMap(false)}
        />
      )}
    </FormSheet>
  );
}
