import { randomUUID } from 'node:crypto';
import { unique, type District } from '@porchlight/domain';
import type { CoreContext } from '../context';
import { auditRow } from '../writing/audit';
import type { AnyWriting } from '../writing/write';
import { toDistrict } from './rows';

export async function createDistrict(
  context: CoreContext,
  { name, timeZone }: Pick<District, 'name' | 'timeZone'>,
): Promise<District> {
  const [id, createdAt] = [randomUUID(), context.now()];
  const feed = { counter: 0, token: randomUUID(), stamp: 0 };
  const district = { id, name, timeZone, years: [], schools: [], createdAt, ...feed };
  await context.store.transaction(async (scoped) => {
    const db = scoped({ districtId: id });
    await db.districts.save([district]);
    await db.cursorTokens.save([{ districtId: id, id: feed.token, counter: 0, at: createdAt }]);
    await db.audit.save([
      auditRow(id, null, createdAt, { action: 'district.create', recordId: id }),
    ]);
  });
  return toDistrict(district);
}

/** Keeps the district's lists for the pickers complete, without a scan of its records. */
export function listInDistrict(
  writing: AnyWriting,
  list: 'years' | 'schools',
  values: string[],
): void {
  const { district, stamp } = writing;
  const all = unique([...district[list], ...values]).filter(Boolean);
  if (all.length > district[list].length) Object.assign(district, { [list]: all.sort(), stamp });
}
