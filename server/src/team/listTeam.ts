import { byId, dateIn, field } from '@porchlight/domain';
import type { Page, PageRequest, TeamMember } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { toMember } from './rows';

const readCursor = cursorReader(field.email());

export async function listTeam(
  context: Context,
  { scope, district }: Caller,
  { cursor, limit }: PageRequest,
): Promise<Page<TeamMember>> {
  const db = context.store.scoped(scope);
  const users = await db.users.find(
    {},
    { orderBy: ['email'], after: readCursor(cursor), limit: limit + 1 },
  );
  const today = dateIn(district.timeZone, context.now());
  const caseloads = byId(await db.queries.team.caseloads(today));
  const members = users.map((user) => ({
    openCount: 0,
    overdueCount: 0,
    followUpCount: 0,
    ...caseloads.get(user.id),
    ...toMember(user),
  }));
  return pageOf(members, limit, ({ email }) => [email]);
}
