import {
  isSameOrder,
  pendingDoors,
  pendingStops,
  shortestOrder,
  toReorder,
  toVisitNext,
  visitIdsOf,
} from '@porchlight/domain';
import type { Route, RouteStop } from '@porchlight/domain';
import { useState } from 'react';
import { currentPosition, type NoPosition } from '../../platform/location';
import { useDistanceTable } from './useDistanceTable';
import { useRouteEditor } from './useRouteEditor';

export interface Optimization {
  before: RouteStop[];
  pending: RouteStop[];
  reordered: boolean;
  savedMeters: number;
  approximate: boolean;
  /** Why it had to start from the first stop. */
  noPosition: NoPosition | null;
}

export function useOptimizer(route: Route) {
  const edit = useRouteEditor(route.id);
  const measure = useDistanceTable();
  const [last, setLast] = useState<Optimization>();

  async function optimize() {
    const position = await currentPosition();
    const isUnknown = typeof position === 'string';
    const origin = isUnknown ? 'first' : { lat: position.lat, lng: position.lng };
    const { doors, ...saving } = await shortestOrder(pendingDoors(route), origin, measure);
    const pending = doors.flat();
    const reordered = !isSameOrder(pending, pendingStops(route));
    if (reordered) await edit((latest) => toVisitNext(latest, visitIdsOf(pending)));
    setLast({
      ...saving,
      before: route.stops,
      pending,
      reordered,
      noPosition: isUnknown ? position : null,
    });
  }

  const undo = ({ before }: Optimization) =>
    edit((latest) => toReorder(latest, visitIdsOf(before)));

  // What it says, and its undo, hold only until the list changes again.
  const result = last && isSameOrder(last.pending, pendingStops(route)) ? last : undefined;
  return { optimize, undo, result };
}

export type Optimizer = ReturnType<typeof useOptimizer>;
