// Sessions are no part of the feed, so they are written outside `write`: a morning's sign-ins
// neither wait for the district's lock nor give every device something to fetch.
import { randomUUID } from 'node:crypto';
import { refuse, type Instant, type RefreshRequest, type SessionTokens } from '@porchlight/domain';
import type { Context } from '../context';
import { EVERY_DISTRICT, type Db } from '../store/types';
import { toUser, type UserRow } from '../team/rows';
import { auditRow } from '../writing/audit';
import { assertActive } from './authenticate';
import { after, LIFETIMES, msBetween } from './limits';
import type { SessionRow } from './rows';
import {
  familyHashOf,
  firstRefreshToken,
  hashToken,
  nextRefreshToken,
  randomToken,
} from './tokens';

export type IssuedTokens = Required<SessionTokens>;
type SessionKey = Pick<SessionRow, 'districtId' | 'id' | 'userId'>;
type Ending = 'sign_out' | 'end' | 'token_reuse';

function audit(db: Db, session: SessionKey, event: 'sign_in' | Ending, now: Instant) {
  const { districtId, userId, id } = session;
  return db.audit.save([
    auditRow(districtId, userId, now, { action: `session.${event}`, recordId: id }),
  ]);
}

async function issueAccessToken(db: Db, session: SessionRow, now: Instant): Promise<string> {
  const { districtId, id: sessionId, refreshHash } = session;
  const token = randomToken();
  const expiresAt = after(now, LIFETIMES.accessToken);
  await db.accessTokens.save([
    { id: hashToken(token), districtId, sessionId, refreshHash, expiresAt },
  ]);
  return token;
}

export async function startSession(
  db: Db,
  user: UserRow,
  device: string,
  now: Instant,
): Promise<IssuedTokens> {
  const refreshToken = firstRefreshToken();
  const session: SessionRow = {
    districtId: user.districtId,
    id: randomUUID(),
    userId: user.id,
    device,
    familyHash: familyHashOf(refreshToken),
    refreshHash: hashToken(refreshToken),
    previousHash: null,
    salt: '',
    createdAt: now,
    refreshedAt: now,
    expiresAt: after(now, LIFETIMES.idleSession),
  };
  await db.sessions.save([session]);
  await audit(db, session, 'sign_in', now);
  const accessToken = await issueAccessToken(db, session, now);
  return { accessToken, refreshToken, user: toUser(user) };
}

/** Resolves to whether there was such a session. */
export function endSession(context: Context, session: SessionKey, why: Ending): Promise<boolean> {
  const { districtId, id, userId } = session;
  return context.store.transaction(async (scoped) => {
    const db = scoped({ districtId });
    const ended = (await db.sessions.remove({ id, userId })) > 0;
    if (ended) await audit(db, session, why, context.now());
    return ended;
  });
}

export async function findSession(context: Context, { refreshToken, userId }: RefreshRequest) {
  if (!refreshToken) return undefined;
  return context.store.scoped(EVERY_DISTRICT).sessions.first({
    familyHash: familyHashOf(refreshToken),
    ...(userId && { userId }),
  });
}

/** The session with this token as its previous one. Nothing, if the token is older than that. */
async function rotate(db: Db, session: SessionRow, token: string, now: Instant) {
  const { familyHash, createdAt } = session;
  const msLeft = Math.min(LIFETIMES.idleSession, LIFETIMES.session - msBetween(createdAt, now));
  const renewal = { refreshedAt: now, expiresAt: after(now, msLeft) };
  const [presented, salt] = [hashToken(token), randomToken()];
  const refreshHash = hashToken(nextRefreshToken(token, salt));
  const [rotated] = await db.sessions.update(
    { familyHash, refreshHash: presented },
    { ...renewal, refreshHash, previousHash: presented, salt },
  );
  if (rotated) return rotated;
  const [retried] = await db.sessions.update({ familyHash, previousHash: presented }, renewal);
  return retried;
}

export async function refreshSession(
  context: Context,
  { refreshToken = '', userId }: RefreshRequest,
): Promise<IssuedTokens> {
  const session = await findSession(context, { refreshToken, userId });
  if (!session) throw refuse.noSession();
  const db = context.store.scoped({ districtId: session.districtId });
  const now = context.now();
  const user = await db.users.first({ id: session.userId });
  if (user) assertActive(user);
  if (!user || session.expiresAt <= now) throw refuse.noSession();

  const rotated = await rotate(db, session, refreshToken, now);
  if (!rotated) {
    // Two parties hold this session's tokens, and there is no telling which is its owner.
    await endSession(context, session, 'token_reuse');
    throw refuse.noSession();
  }
  return {
    accessToken: await issueAccessToken(db, rotated, now),
    refreshToken: nextRefreshToken(refreshToken, rotated.salt),
    user: toUser(user),
  };
}

/** Ends whichever sessions the request names. One that has already ended is no error. */
export async function signOut(
  context: Context,
  request: RefreshRequest,
  authorization?: string,
): Promise<void> {
  const session = await findSession(context, request);
  if (session) await endSession(context, session, 'sign_out');
  const bearer = await context.findBearer(authorization);
  if (!bearer) return;
  const { id: userId, districtId } = bearer.user;
  await endSession(context, { districtId, id: bearer.sessionId, userId }, 'sign_out');
}
