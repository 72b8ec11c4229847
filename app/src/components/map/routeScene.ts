// What a route puts on a map.
import { decode } from '@mapbox/polyline';
import { groupBy, isOnTheWay, placedStops, pointOf, STOP_STATE_LABELS } from '@porchlight/domain';
import type { PlacedStop, Point, Route, StopState } from '@porchlight/domain';
import type { MapLine } from '../../platform/map/types';

const POLYLINE_PRECISION = 6;
/** A shared pin takes the first of these that any of its stops has. */
const STATE_PRECEDENCE: StopState[] = ['pending', 'done', 'skipped'];

type LocatedStop = PlacedStop & Point;

export interface StopPinModel {
  id: string;
  point: Point;
  assignmentIds: string[];
  state: StopState;
  text: string;
  label: string;
}

const locatedStops = ({ stops }: Route) =>
  placedStops(stops).filter((stop): stop is LocatedStop => pointOf(stop) !== null);

function pinText([first = 0, ...others]: number[]): string {
  if (others.length === 0) return `${first}`;
  return others.at(-1) === first + others.length ? `${first}–${others.at(-1)}` : `${first}+`;
}

function pinLabel(orders: number[], state: StopState): string {
  const name =
    orders.length === 1
      ? `Stop ${orders[0]}`
      : `Stops ${orders.slice(0, -1).join(', ')} and ${orders.at(-1)}`;
  return state === 'pending' ? name : `${name}, ${STOP_STATE_LABELS[state].toLowerCase()}`;
}

/** One pin for each place, so that siblings share theirs. */
export function stopPins(route: Route): StopPinModel[] {
  const places = groupBy(locatedStops(route), ({ lat, lng }) => `${lat},${lng}`);
  return Array.from(places, ([id, stops]) => {
    const orders = stops.map(({ order }) => order);
    const state =
      STATE_PRECEDENCE.find((wanted) => stops.some((stop) => stop.state === wanted)) ?? 'pending';
    return {
      id,
      point: { lat: stops[0].lat, lng: stops[0].lng },
      assignmentIds: stops.map(({ assignmentId }) => assignmentId),
      state,
      text: pinText(orders),
      label: pinLabel(orders, state),
    };
  });
}

export function routeLines(route: Route): MapLine[] {
  const stops = locatedStops(route).filter(isOnTheWay);
  return stops.flatMap((stop, index): MapLine[] => {
    const line = {
      id: stop.id,
      dashed: !stop.polyline,
      faded: stop.state === 'done' && route.state !== 'completed',
    };
    if (stop.polyline) {
      const points = decode(stop.polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
      return [{ ...line, points }];
    }
    const previous = stops[index - 1] ?? route.start;
    return previous && stop.legMeters > 0 ? [{ ...line, points: [previous, stop] }] : [];
  });
}
