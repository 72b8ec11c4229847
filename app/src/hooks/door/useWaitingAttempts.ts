import { useMemo } from 'react';
import { useQueue } from '../useClient';

/** The ids of the attempts and corrections that the server has not yet received. */
export function useWaitingAttempts(): ReadonlySet<string> {
  const pending = useQueue((queue) => queue.pending);
  return useMemo(
    () => new Set(pending.map(({ id, payload }) => ('id' in payload && payload.id) || id)),
    [pending],
  );
}
