import { unique } from '@porchlight/domain';
import type { AnyWriting } from '../writing/write';

/** Takes these schools off the district's pickers, unless a student or an assignment still has one. */
export async function unlistUnusedSchools(
  { db, district, stamp }: AnyWriting,
  schools: string[],
): Promise<void> {
  for (const school of unique(schools)) {
    if ((await db.students.first({ school })) ?? (await db.assignments.first({ school }))) continue;
    Object.assign(district, { schools: district.schools.filter((one) => one !== school), stamp });
  }
}
