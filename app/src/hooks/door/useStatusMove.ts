import type { Assignment, AssignmentStatus } from '@porchlight/domain';
import { useClient } from '../useClient';
import { useRefreshServerData } from '../useServerData';

/** Closes or reopens. After a conflict the page shows the latest copy, ready for another try. */
export function useStatusMove({ id, version }: Assignment) {
  const client = useClient();
  const refresh = useRefreshServerData();
  return (status: AssignmentStatus, closeNote?: string) =>
    client.services.assignments
      .update(id, { version, status, closeNote })
      .then((moved) => client.keepOpened(moved))
      .finally(refresh);
}
