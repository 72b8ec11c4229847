import { chooseDay, plannedVisits, shortestOrder, visitsWithoutADay } from '@porchlight/domain';
import type { AssignmentDetail } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useClient } from '../useClient';
import { useToday } from '../useToday';
import { useDistanceTable } from './useDistanceTable';

const placeOf = (visit: AssignmentDetail) => ({ ...visit.student, visit });

/** A day's visits in driving order, out of those that had no day when planning began. */
export function useDayPlan(size: number) {
  const today = useToday();
  const measure = useDistanceTable();
  const { work } = useClient().stores;
  const [{ unplanned, planned }] = useState(() => {
    const { assignments, routes } = work.getState();
    return {
      unplanned: visitsWithoutADay(assignments.values(), routes.values(), today),
      planned: plannedVisits(routes.values()),
    };
  });
  const homes = useMemo(() => chooseDay(unplanned, size, today), [unplanned, size, today]);

  const { data: ordered } = useQuery({
    queryKey: ['dayPlan', homes.flat().map(({ id }) => id)],
    staleTime: 'static',
    gcTime: 0,
    async queryFn() {
      const { doors } = await shortestOrder(
        homes.map((home) => home.map(placeOf)),
        'any',
        measure,
      );
      return doors.flat().map(({ visit }) => visit);
    },
  });
  return { visits: ordered ?? homes.flat(), isOrdered: ordered !== undefined, planned };
}
