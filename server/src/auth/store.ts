import type { Instant } from '@porchlight/domain';
import { CompiledQuery } from 'kysely';
import type { DistrictRow } from '../districts/rows';
import type { Sql } from '../store/postgresTable';
import type { UserRow } from '../team/rows';
import type { AllowanceRow } from './rows';

export interface Bearer {
  user: UserRow;
  district: DistrictRow;
  sessionId: string;
  /** The session's previous refresh token, if this access token came with its successor. */
  supersededHash: string | null;
}

export interface AuthQueries {
  /** One answer for each hash, in their order. */
  findBearers(accessHashes: readonly string[], now: Instant): Promise<(Bearer | undefined)[]>;
  /** Reads the allowance with that id, adding it if it is new, and holds it until the commit. */
  holdAllowance(ifNew: AllowanceRow): Promise<AllowanceRow>;
}

// In JSON, PostgreSQL writes a time with its offset.
const instant = (time: string) => new Date(time).toISOString();

const FIND_BEARERS = `
  select find_bearer(hash, $2) as bearer
  from unnest($1::text[]) with ordinality wanted (hash, place)
  order by place`;

export const authQueries = (db: Sql): AuthQueries => ({
  async findBearers(accessHashes, now) {
    const { rows } = await db.executeQuery<{ bearer: Bearer | null }>(
      CompiledQuery.raw(FIND_BEARERS, [accessHashes, now]),
    );
    return rows.map(({ bearer }) => {
      if (!bearer) return undefined;
      const { user, district } = bearer;
      user.createdAt = instant(user.createdAt);
      user.lastSyncAt &&= instant(user.lastSyncAt);
      district.createdAt = instant(district.createdAt);
      return bearer;
    });
  },

  holdAllowance: (ifNew) =>
    db
      .insertInto('allowances')
      .values(ifNew)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: ifNew.id }))
      .returningAll()
      .executeTakeFirstOrThrow(),
});
