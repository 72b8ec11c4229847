import type { AuthQueries } from '@porchlight/server/auth/store';
import type { Tables } from '@porchlight/server/store/types';

async function findBearer(db: Tables, accessHash: string, now: string) {
  const token = await db.accessTokens.first({ id: accessHash, expiresAt: { gt: now } });
  if (!token) return undefined;
  const { districtId, sessionId } = token;
  const session = await db.sessions.first({ districtId, id: sessionId });
  const user = session && (await db.users.first({ districtId, id: session.userId }));
  const district = await db.districts.first({ id: districtId });
  if (!session || !user || !district) return undefined;
  const supersededHash = token.refreshHash === session.refreshHash ? session.previousHash : null;
  return { user, district, sessionId, supersededHash };
}

export const authQueries = (db: Tables): AuthQueries => ({
  findBearers: (hashes, now) => Promise.all(hashes.map((hash) => findBearer(db, hash, now))),

  holdAllowance: async (ifNew) => (await db.allowances.first({ id: ifNew.id })) ?? ifNew,
});
