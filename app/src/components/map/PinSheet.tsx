import {
  cornersOf,
  placeSearchSchema,
  readCoordinates,
  refuse,
  roundPoint,
} from '@porchlight/domain';
import type { Point } from '@porchlight/domain';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useTileSource } from '../../hooks/map/useTileSource';
import { useServices } from '../../hooks/useClient';
import { useIsMounted } from '../../hooks/useIsMounted';
import { messageOf, useSchemaForm } from '../../hooks/useSchemaForm';
import type { MapLine } from '../../platform/map/types';
import { Banner, Box, Button, Text, TextField } from '../common';
import { Sheet } from '../modals';
import { MapCard } from './MapCard';
import { PlacePin } from './Pins';

const NO_LINES: MapLine[] = [];
const HOW_TO = Platform.select({
  web: 'Tap the map to place the pin, or move the map with the arrow keys and press Enter.',
  default: 'Tap the map to place the pin.',
});

interface PinSheetProps {
  title: string;
  initial: Point | null;
  /** Where to look when there is no pin yet. Without it, the whole district. */
  near?: Point;
  onSave: (point: Point) => unknown;
  onClose: () => void;
}

export function PinSheet({ title, initial, near, onSave, onClose }: PinSheetProps) {
  const { geo } = useServices();
  const isMounted = useIsMounted();
  const tiles = useTileSource(true);
  const [pin, setPin] = useState(initial);
  const [lookingAt, lookAt] = useState(initial ?? near);
  const [failure, setFailure] = useState<string>();
  const frame = useMemo(() => {
    if (lookingAt) return [lookingAt];
    return tiles ? cornersOf(tiles.bounds) : [];
  }, [lookingAt, tiles]);

  async function find(address: string): Promise<Point> {
    setFailure(undefined);
    const found = readCoordinates(address) ?? (await geo.geocode(address)).location;
    if (!found) {
      throw refuse.invalid({
        address: 'That address is not on the map. Try a neighbor’s, or coordinates.',
      });
    }
    place(found);
    lookAt(found);
    return found;
  }
  const search = useSchemaForm(placeSearchSchema, { address: '' }, ({ address }) => find(address));
  const typed = search.values.address.trim();
  const [typedForPin, setTypedForPin] = useState('');
  const isTypedSince = typed !== '' && typed !== typedForPin;

  function place(point: Point) {
    setPin(point);
    setTypedForPin(typed);
    setFailure(undefined);
    search.clearErrors();
  }

  async function save() {
    search.clearErrors();
    try {
      const point = isTypedSince ? await find(typed) : pin;
      if (point && isMounted()) await onSave(point);
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Banner message={failure ?? search.failure} />
          <Button label="Save pin" disabled={!pin && !isTypedSince} onPress={save} />
        </>
      }
    >
      <TextField
        label="Address or coordinates"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={search.submit}
        aside={<Button small look="link" icon="search" label="Find" onPress={search.submit} />}
        {...search.field('address')}
      />
      <MapCard
        label="Map for placing the pin"
        emptyHint="Find an address, or paste coordinates such as 41.8781, -87.6298."
        frame={frame}
        focus={pin ?? undefined}
        markers={
          pin ? [{ id: 'pin', point: pin, label: 'Pin', face: <PlacePin icon="home" /> }] : []
        }
        lines={NO_LINES}
        tiles={tiles}
        onPick={(point) => place(roundPoint(point))}
        className="h-[304px]"
      />
      <Box>
        <Text role="status" variant="secondary">
          {pin ? `The pin is at ${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : 'No pin yet'}
        </Text>
        {frame.length > 0 && (
          <Text variant="caption" color="muted">
            {HOW_TO}
          </Text>
        )}
      </Box>
    </Sheet>
  );
}
