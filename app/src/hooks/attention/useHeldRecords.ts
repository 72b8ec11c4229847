import { recordsNamedBy, type Change } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useClient, useSession, useWork } from '../useClient';

/** The records that a change names, with any that belong to a year that is not loaded yet. */
export function useHeldRecords(change: Change) {
  const client = useClient();
  const { ready, assignments, routes } = useWork((work) => work);
  const { assignmentIds } = recordsNamedBy(change);
  useQuery({
    queryKey: ['assignments', 'named', assignmentIds],
    enabled: ready && assignmentIds.some((id) => !assignments.has(id)),
    queryFn: () => client.loadAssignments(assignmentIds).then(() => assignmentIds),
  });
  return { assignments, routes, timeZone: useSession().district.timeZone };
}
