import { byId, unique, type ReferralLookup } from '@porchlight/domain';
import type { Db } from '../store/types';
import { findStudentsByNumber } from '../students/load';

export async function lookUpReferrals(db: Db, studentNumbers: string[]): Promise<ReferralLookup> {
  const students = await findStudentsByNumber(db, studentNumbers);
  const addresses = unique(students.map(({ address }) => address)).filter(Boolean);
  // A sibling's address may be written another way, and then it still has the same pin.
  const anyOf = (axis: 'lat' | 'lng') => ({ in: students.flatMap((one) => one[axis] ?? []) });
  const housemates = await Promise.all([
    db.students.find({ address: { in: addresses } }),
    db.students.find({ lat: anyOf('lat'), lng: anyOf('lng') }),
  ]);
  const families = byId([...students, ...housemates.flat()]);
  const open = await db.assignments.find({
    studentId: { in: [...families.keys()] },
    status: 'assigned',
  });
  const openWork = open.map(({ studentId: id, type, advocateId }) => ({
    student: { id, address: families.get(id)?.address ?? '' },
    type,
    advocateId,
  }));
  return { students, openWork };
}
