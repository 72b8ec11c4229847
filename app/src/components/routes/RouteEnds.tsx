import type { Route } from '@porchlight/domain';
import { useState } from 'react';
import { Group, GroupRow } from '../common';
import { END_LABELS, placeName, PlaceSheet, type RouteEnd } from './PlaceSheet';

const ICONS = { start: 'car-outline', end: 'home-outline' } as const;

/** Where the day's driving begins and ends. Both are optional, and count toward mileage. */
export function RouteEnds({ route, editable }: { route: Route; editable: boolean }) {
  const [editing, setEditing] = useState<RouteEnd>();
  const ends = (['start', 'end'] as const).filter((end) => editable || route[end]);
  if (ends.length === 0) return null;
  return (
    <>
      <Group title="For mileage">
        {ends.map((end) => (
          <GroupRow
            key={end}
            icon={ICONS[end]}
            label={END_LABELS[end]}
            detail={route[end] ? placeName(route[end]) : 'Not set'}
            onPress={editable ? () => setEditing(end) : undefined}
          />
        ))}
      </Group>
      {editing && <PlaceSheet route={route} end={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
