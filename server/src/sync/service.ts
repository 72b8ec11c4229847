import type { BatchReply, BatchRequest, FeedPage, FeedRequest } from '@porchlight/domain';
import { findAssignments } from '../assignments/load';
import type { Caller, Context } from '../context';
import { applyQueued } from './batch';
import { knownCursor, readFeed } from './feed';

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
  const db = context.store.scoped(caller.scope);
  if (batch.unlessReset && batch.since && !(await knownCursor(db, caller.district, batch.since))) {
    return { results: [], ...(await pull(context, caller, batch)) };
  }
  const { results, district, assignmentIds } = await applyQueued(context, caller, batch);
  await noteSync(context, caller);
  if (batch.since === undefined) return { results };
  const page = await readFeed(context, { ...caller, district }, batch);
  if (batch.records !== false) return { results, ...page };
  return {
    results,
    ...page,
    assignments: await findAssignments(db, { id: { in: assignmentIds } }),
  };
}
