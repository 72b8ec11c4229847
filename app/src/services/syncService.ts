import type { BatchRequest, ChangeResult, FeedPage, FeedRequest } from '@porchlight/domain';
import { unreachable } from '../api/http';
import type { Api } from '../api/types';

/** Changes leave the queue on the strength of these replies, so a stranger's 200 must not pass. */
function fromOurServer<Reply extends FeedPage>(reply: Reply | null): Reply {
  if (!reply?.cursor || !reply.user) throw unreachable();
  return reply;
}

export const syncService = (api: Api) => ({
  pull: async (request: FeedRequest) => fromOurServer(await api.get<FeedPage>('/sync', request)),
  push: async (batch: BatchRequest & { since: string }) =>
    fromOurServer(await api.post<FeedPage & { results: ChangeResult[] }>('/sync', batch)),
});

export type SyncService = ReturnType<typeof syncService>;
