import { refuse, type User } from '@porchlight/domain';
import { scopeOf, type Caller, type Context } from '../context';
import { toUser } from '../team/rows';

/** Its code tells a device to wipe the records that it holds. */
export function assertActive(user: User): void {
  if (user.active) return;
  throw refuse.noSession('Your account was deactivated. Ask a coordinator.', 'deactivated');
}

export async function authenticate(context: Context, authorization?: string): Promise<Caller> {
  const bearer = await context.findBearer(authorization);
  if (!bearer) throw refuse.noSession();
  const { user, district, sessionId, supersededHash } = bearer;
  assertActive(user);
  const scope = scopeOf(user);
  if (supersededHash) {
    // The reply to the last refresh arrived, so asking for it again is no longer a retry.
    await context.store
      .scoped(scope)
      .sessions.update({ id: sessionId, previousHash: supersededHash }, { previousHash: null });
  }
  return { user: toUser(user), district, scope, sessionId, lastSyncAt: user.lastSyncAt };
}
