import { foldText, unique, type District } from '@porchlight/domain';
import type { AnyWriting } from '../writing/write';

/** Gives a school the district's spelling, so that "lantern elementary" is no second school. */
export function withListedSchool<Typed extends { school?: string }>(
  { schools }: Pick<District, 'schools'>,
  typed: Typed,
): Typed {
  const { school } = typed;
  if (!school || schools.includes(school)) return typed;
  return { ...typed, school: schools.find((one) => foldText(one) === foldText(school)) ?? school };
}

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
