// Where a route's stops are. Siblings' records can disagree about their pin, and one serves them all.
import { compareText, groupBy, groupByHome } from '../common';
import { pointOf, type MaybePoint, type Point } from '../geo';
import type { Arrival, RouteStop } from './types';

/** A stop at its home's pin. */
export interface PlacedStop extends RouteStop {
  /** The id of the first stop at that home. */
  homeId: string;
}

export type PlacedArrival = Arrival & Pick<PlacedStop, 'lat' | 'lng' | 'withdrawn' | 'homeId'>;

/** A pin that somebody placed beats one that was looked up. */
export function sharedPoint(places: (MaybePoint & { pinPlaced?: boolean })[]): Point | null {
  const placed = places.filter(({ pinPlaced }) => pinPlaced);
  return [...placed, ...places].map(pointOf).find(Boolean) ?? null;
}

export const stopAddress = ({ address, homeAddress }: Pick<RouteStop, 'address' | 'homeAddress'>) =>
  address ?? homeAddress;

export function placedStops(stops: RouteStop[]): PlacedStop[] {
  return groupByHome(stops.entries(), ([, stop]) => stopAddress(stop))
    .flatMap((home) => {
      const place = { ...sharedPoint(home.map(([, stop]) => stop)), homeId: home[0][1].id };
      return home.map(([index, stop]) => ({ ...stop, ...place, order: index + 1 }));
    })
    .sort((a, b) => a.order - b.order);
}

/** Each time the advocate came to a door, in order, with the arrivals that one form recorded. */
export function knocksAt(stops: PlacedStop[]) {
  const arrivals = stops
    .flatMap(({ arrivals, lat, lng, withdrawn, homeId }) =>
      arrivals.map((arrival): PlacedArrival => ({ ...arrival, lat, lng, withdrawn, homeId })),
    )
    .sort((a, b) => compareText(a.at, b.at));
  return [...groupBy(arrivals, ({ doorId, id }) => doorId ?? id).values()];
}
