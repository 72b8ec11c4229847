import {
  refuse,
  type BatchReply,
  type BatchRequest,
  type FeedPage,
  type FeedRequest,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { applyQueued } from './batch';
import { readFeed } from './feed';

// Coordinators need only a rough "last sync", and an idle sync should cost no write.
const LAST_SYNC_PRECISION_MS = 5 * 60_000;

async function noteSync(context: Context, { user, scope, lastSyncAt }: Caller): Promise<void> {
  const now = context.now();
  if (lastSyncAt && Date.parse(now) - Date.parse(lastSyncAt) < LAST_SYNC_PRECISION_MS) return;
  await context.store.scoped(scope).users.update({ id: user.id }, { lastSyncAt: now });
}

export async function pull(
  context: Context,
  caller: Caller,
  request: FeedRequest,
): Promise<FeedPage> {
  await noteSync(context, caller);
  return readFeed(context, caller, request);
}

export async function push(
  context: Context,
  caller: Caller,
  batch: BatchRequest,
): Promise<BatchReply> {
  const results = await applyQueued(context, caller, batch);
  await noteSync(context, caller);
  if (batch.since === undefined) return { results };
  // Read again, so that the page reaches the changes just made.
  const district =
    results.length > 0
      ? await context.store.scoped(caller.scope).districts.first({})
      : caller.district;
  if (!district) throw refuse.notFound('district');
  return { results, ...(await readFeed(context, { ...caller, district }, batch)) };
}
