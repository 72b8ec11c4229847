import { refuse, Refusal, UUID_PATTERN, type AssignmentDetail } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Client } from '../../client';
import { useClient, useQueue, useSession, useWork } from '../useClient';

const NOT_FOUND = refuse.notFound('assignment');

export interface LoadedAssignment {
  /** With the queue applied on top. */
  assignment: AssignmentDetail | undefined;
  /** Why there is none, once that is known. */
  error: Error | null;
  refetch: () => unknown;
}

/** An advocate's arrives through the work store, so there is nothing to return. */
async function open(client: Client, id: string, fromServer: boolean) {
  if (!UUID_PATTERN.test(id)) throw NOT_FOUND;
  if (!fromServer) return client.loadAssignments([id]).then(() => null);
  const assignment = await client.services.assignments.get(id);
  client.keepOpened(assignment);
  return assignment;
}

/** An advocate's comes from their working set, and a coordinator's from the server when it can. */
export function useAssignment(id: string): LoadedAssignment {
  const client = useClient();
  const { isCoordinator } = useSession();
  const ready = useWork((work) => work.ready);
  const held = useWork((work) => work.assignments.get(id));
  const firstSyncFailure = useQueue((queue) => (ready ? null : queue.failure));

  const query = useQuery({
    queryKey: ['assignments', 'opened', id],
    enabled: isCoordinator || (ready && !held),
    staleTime: 0,
    gcTime: 0,
    queryFn: () => open(client, id, isCoordinator),
  });

  const isHeld = held !== undefined;
  useEffect(() => {
    if (isHeld) client.markOpened(id);
  }, [client, id, isHeld]);

  const { data: fetched, error } = query;
  const latest = fetched && fetched.version > (held?.version ?? 0) ? fetched : held;
  const isDeleted = isCoordinator && error instanceof Refusal && error.status === 404;
  const isMissing = !latest && query.isSuccess && !query.isFetching;
  return {
    assignment: isDeleted ? undefined : latest,
    error: isMissing ? NOT_FOUND : (error ?? firstSyncFailure),
    refetch: query.refetch,
  };
}
