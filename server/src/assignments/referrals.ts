import { byId, homeOf, unique, type ReferralLookup } from '@porchlight/domain';
import type { Db } from '../store/types';
import { findStudentsByNumber } from '../students/load';

export async function lookUpReferrals(db: Db, studentNumbers: string[]): Promise<ReferralLookup> {
  const students = await findStudentsByNumber(db, studentNumbers);
  const addresses = unique(students.map(({ address }) => address)).filter(Boolean);
  const families = byId([...students, ...(await db.students.find({ address: { in: addresses } }))]);
  const open = await db.assignments.find({
    studentId: { in: [...families.keys()] },
    status: 'assigned',
  });
  const openWork = open.flatMap(({ studentId, type, advocateId }) => {
    const student = families.get(studentId);
    return student ? { studentId, home: homeOf(student), type, advocateId } : [];
  });
  return { students, openWork };
}
