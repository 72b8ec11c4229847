import { useQuery } from '@tanstack/react-query';
import { useQueue, useServices, useSession } from '../useClient';

const RECOUNT_MS = 60_000;

/** An advocate's count is read from the device. A coordinator's costs one small request a minute. */
export function useAttentionCount(): number {
  const own = useQueue((queue) => queue.refused.length + Number(queue.hasUnreadable));
  const { data: toReview = 0 } = useQuery({
    queryKey: ['review', 'counts'],
    queryFn: useServices().review.counts,
    select: ({ lateNotes, studentsWithProposals }) => lateNotes + studentsWithProposals,
    enabled: useSession().isCoordinator,
    staleTime: RECOUNT_MS,
    refetchInterval: RECOUNT_MS,
  });
  return own + toReview;
}
