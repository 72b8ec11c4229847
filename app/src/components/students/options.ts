import { gradeLabel, GRADES } from '@porchlight/domain';

export const GRADE_OPTIONS = GRADES.map((grade) => ({ value: grade, label: gradeLabel(grade) }));

export const schoolOptions = (schools: string[]) =>
  schools.map((school) => ({ value: school, label: school }));
