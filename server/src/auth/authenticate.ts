import { createHash } from 'node:crypto';
import { refuse } from '@porchlight/domain';
import { scopeOf, type Caller, type Context } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import { toUser } from '../team/rows';

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function authenticate(context: Context, authorization = ''): Promise<Caller> {
  const db = context.store.scoped(EVERY_DISTRICT);
  const accessHash = hashToken(authorization.replace(/^Bearer /i, ''));
  const session = await db.sessions.first({ accessHash, accessExpiresAt: { gt: context.now() } });
  const user = session && (await db.users.first({ id: session.userId, active: true }));
  const district = user && (await db.districts.first({ id: user.districtId }));
  if (!district) throw refuse.noSession();
  return {
    user: toUser(user),
    district,
    scope: scopeOf(user),
    sessionId: session.id,
    lastSyncAt: user.lastSyncAt,
  };
}
