import type { Instant } from '@porchlight/domain';
import { CompiledQuery } from 'kysely';
import type { DistrictRow } from '../districts/rows';
import { scopedCondition, type Sql } from '../store/postgresTable';
import type { Scope } from '../store/types';
import type { UserRow } from '../team/rows';
import type { AllowanceRow, CodeRow } from './rows';

export interface Bearer {
  user: UserRow;
  district: DistrictRow;
  sessionId: string;
  /** The session's previous refresh token, if this access token came with its successor. */
  supersededHash: string | null;
}

export interface AuthQueries {
  findBearer(accessHash: string, now: Instant): Promise<Bearer | undefined>;
  /** Reads the allowance with that id, adding it if it is new, and holds it until the commit. */
  holdAllowance(ifNew: AllowanceRow): Promise<AllowanceRow>;
  /** Atomic. Gives nothing if the user has no code, or it would be left with fewer than none. */
  addCodeTries(userId: string, tries: number): Promise<CodeRow | undefined>;
}

// In JSON, PostgreSQL writes a time with its offset.
const instant = (time: string) => new Date(time).toISOString();

export const authQueries = (db: Sql, scope: Scope): AuthQueries => ({
  async findBearer(accessHash, now) {
    const { rows } = await db.executeQuery<{ bearer: Bearer | null }>(
      CompiledQuery.raw('select find_bearer($1, $2) as bearer', [accessHash, now]),
    );
    const bearer = rows[0]?.bearer;
    if (!bearer) return undefined;
    const { user, district } = bearer;
    user.createdAt = instant(user.createdAt);
    user.lastSyncAt &&= instant(user.lastSyncAt);
    district.createdAt = instant(district.createdAt);
    return bearer;
  },

  holdAllowance: (ifNew) =>
    db
      .insertInto('allowances')
      .values(ifNew)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: ifNew.id }))
      .returningAll()
      .executeTakeFirstOrThrow(),

  addCodeTries: (id, tries) =>
    db
      .updateTable('codes')
      .set((column) => ({ triesLeft: column('triesLeft', '+', tries) }))
      .where(scopedCondition('codes', scope, { id, triesLeft: { gte: -tries } }))
      .returningAll()
      .executeTakeFirst(),
});
