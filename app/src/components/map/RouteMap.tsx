import { boundsOf, cornersOf, type Point, type Route } from '@porchlight/domain';
import { useMemo } from 'react';
import { useTileSource } from '../../hooks/map/useTileSource';
import { USES_OWN_TILES } from '../../platform/map/StreetMap';
import type { MapMarker } from '../../platform/map/types';
import { MapCard } from './MapCard';
import { PlacePin, StopPin } from './Pins';
import { routeLines, stopPins } from './routeScene';

interface RouteMapProps {
  route: Route;
  /** The chosen stop's assignment. */
  selectedId?: string | null;
  onSelect: (assignmentId: string) => void;
  /** Must give it a height. */
  className?: string;
}

/** The same array while the points span the same area, so a reordering leaves the view alone. */
function useFrame(points: Point[]): Point[] {
  const { west, south, east, north } = boundsOf(points);
  return useMemo(
    () => (west > east ? [] : cornersOf({ west, south, east, north })),
    [west, south, east, north],
  );
}

export function RouteMap({ route, selectedId, onSelect, className = 'h-72' }: RouteMapProps) {
  const markers = stopPins(route).map(({ assignmentIds, text, state, ...pin }): MapMarker => {
    const position = assignmentIds.indexOf(selectedId ?? '');
    // Tapping a shared pin again moves on to its next stop.
    const next = assignmentIds[(position + 1) % assignmentIds.length];
    return {
      ...pin,
      selected: position >= 0,
      faded: state !== 'pending',
      face: <StopPin text={text} state={state} selected={position >= 0} />,
      onPress: () => next && onSelect(next),
    };
  });
  if (route.start) {
    const face = <PlacePin icon="flag" />;
    markers.push({ id: 'start', point: route.start, label: 'Start point', face });
  }
  return (
    <MapCard
      label="Route map"
      emptyHint="Stops that have a location show here."
      frame={useFrame(markers.map(({ point }) => point))}
      focus={markers.find(({ selected }) => selected)?.point}
      markers={markers}
      lines={useMemo(() => routeLines(route), [route])}
      tiles={useTileSource(USES_OWN_TILES)}
      className={className}
    />
  );
}
