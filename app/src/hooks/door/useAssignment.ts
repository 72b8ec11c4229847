import { refuse, Refusal, UUID_PATTERN, type AssignmentDetail } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient, useSession, useWork } from '../useClient';

const NOT_FOUND = refuse.notFound('assignment');

export interface LoadedAssignment {
  /** With the queue applied on top. */
  assignment: AssignmentDetail | undefined;
  /** Why there is none, once that is known. */
  error: Error | null;
  refetch: () => unknown;
}

/** An advocate's comes from their working set, and a coordinator's from the server when it can. */
export function useAssignment(id: string): LoadedAssignment {
  const client = useClient();
  const { isCoordinator } = useSession();
  const ready = useWork((work) => work.ready);
  const held = useWork((work) => work.assignments.get(id));

  const query = useQuery({
    queryKey: ['assignments', 'opened', id],
    enabled: isCoordinator || (ready && !held),
    staleTime: 0,
    gcTime: 0,
    async queryFn() {
      if (!UUID_PATTERN.test(id)) throw NOT_FOUND;
      if (isCoordinator) client.keepOpened(await client.services.assignments.get(id));
      else await client.loadAssignments([id]);
      return id;
    },
  });

  const isHeld = held !== undefined;
  useEffect(() => {
    if (isHeld) client.markOpened(id);
  }, [client, id, isHeld]);

  const isDeleted = isCoordinator && query.error instanceof Refusal && query.error.status === 404;
  return {
    assignment: isDeleted ? undefined : held,
    error: query.error ?? (query.isSuccess && !query.isFetching && !held ? NOT_FOUND : null),
    refetch: query.refetch,
  };
}
