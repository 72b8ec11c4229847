import Joi from 'joi';
import { assignmentFields, isFollowUpDue, isOverdue, statusField } from '../assignments';
import type { Assignment, AssignmentStatus, AssignmentType } from '../assignments';
import { field, queryField, searchWords, type PlainDate } from '../common';
import { studentFilterFields, studentSearchText, type Student } from '../students';

export interface AssignmentFilters {
  year?: string;
  type?: AssignmentType;
  status?: AssignmentStatus;
  school?: string;
  grade?: number;
  dueFrom?: PlainDate;
  dueTo?: PlainDate;
  q?: string;
  overdue?: boolean;
  followUpDue?: boolean;
  advocateId?: string;
  studentId?: string;
}

export const assignmentFilterFields = {
  year: queryField.academicYear(),
  type: queryField.choice(assignmentFields.type),
  status: queryField.choice(statusField),
  ...studentFilterFields,
  dueFrom: field.date().empty('').label('Due from'),
  dueTo: field.date().empty('').label('Due to'),
  overdue: queryField.flag(),
  followUpDue: queryField.flag(),
  advocateId: field.id().empty(''),
  studentId: field.id().empty(''),
};

export const assignmentFiltersSchema = Joi.object<AssignmentFilters>(assignmentFilterFields);

// Folding thousands of names again on each keystroke would be most of a search's cost.
const searchTexts = new WeakMap<Student, string>();

export function searchTextOf({ student }: { student: Student }): string {
  const known = searchTexts.get(student);
  if (known !== undefined) return known;
  const searchText = studentSearchText(student);
  searchTexts.set(student, searchText);
  return searchText;
}

const allows = <Value>(wanted: Value | undefined, actual: Value) =>
  wanted === undefined || wanted === actual;

export function textMatcher(q?: string) {
  const words = searchWords(q);
  return (searchText: string) => words.every((word) => searchText.includes(word));
}

/** A test for every filter but the search, which is `textMatcher`'s. */
export function assignmentMatcher(filters: Omit<AssignmentFilters, 'q'>, today: PlainDate) {
  return (assignment: Assignment): boolean =>
    allows(filters.year, assignment.academicYear) &&
    allows(filters.type, assignment.type) &&
    allows(filters.status, assignment.status) &&
    allows(filters.school, assignment.school) &&
    allows(filters.grade, assignment.grade) &&
    allows(filters.advocateId, assignment.advocateId) &&
    allows(filters.studentId, assignment.studentId) &&
    (!filters.dueFrom || assignment.dueDate >= filters.dueFrom) &&
    (!filters.dueTo || assignment.dueDate <= filters.dueTo) &&
    (!filters.overdue || isOverdue(assignment, today)) &&
    (!filters.followUpDue || isFollowUpDue(assignment, today));
}
