import { chooseDay, shortestOrder, type AssignmentDetail } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWork } from '../useClient';
import { useToday } from '../useToday';
import { useDistanceTable } from './useDistanceTable';
import { usePlannedVisits } from './useOwnRoutes';

const placeOf = (visit: AssignmentDetail) => ({
  visit,
  lat: visit.student.lat,
  lng: visit.student.lng,
});

/** A day's visits in driving order, out of those that were on no route when planning began. */
export function useDayPlan(size: number) {
  const today = useToday();
  const measure = useDistanceTable();
  const assignments = useWork((work) => work.assignments);
  const planned = usePlannedVisits();
  const [unplanned] = useState(() =>
    [...assignments.values()].filter(({ id }) => !planned.has(id)),
  );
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
  return { visits: ordered ?? homes.flat(), isOrdered: ordered !== undefined };
}
