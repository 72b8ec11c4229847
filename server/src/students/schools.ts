import { foldText, remembering, unique, type District } from '@porchlight/domain';
import type { AnyWriting } from '../writing/write';

/** Keeps to a school's first spelling, so that "lantern elementary" is no second school. */
export function schoolSpeller({ schools }: Pick<District, 'schools'>) {
  const known = [...schools];
  return remembering((school: string) => {
    if (!school || known.includes(school)) return school;
    const first = known.find((one) => foldText(one) === foldText(school));
    if (!first) known.push(school);
    return first ?? school;
  });
}

export function withListedSchool<Typed extends { school?: string }>(
  district: Pick<District, 'schools'>,
  typed: Typed,
): Typed {
  return typed.school ? { ...typed, school: schoolSpeller(district)(typed.school) } : typed;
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
