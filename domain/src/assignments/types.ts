import type { Attempt } from '../attempts';
import type { Instant, PlainDate } from '../common';
import type { Student } from '../students';

export const TYPE_LABELS = { home_visit: 'Home visit', phone_call: 'Phone call' };
export type AssignmentType = keyof typeof TYPE_LABELS;

export const STATUS_LABELS = {
  assigned: 'Assigned',
  completed: 'Completed',
  completed_closed: 'Completed & Closed',
  pending_closed: 'Pending & Closed',
};
export type AssignmentStatus = keyof typeof STATUS_LABELS;

export interface StatusChange {
  status: AssignmentStatus;
  at: Instant;
  byName: string;
  note: string | null;
}

export interface AssignmentInput {
  id?: string;
  studentId: string;
  advocateId: string;
  type: AssignmentType;
  dueDate: PlainDate;
  referralReason: string;
}

export interface AssignmentEdit extends Partial<Omit<AssignmentInput, 'id'>> {
  version: number;
  status?: AssignmentStatus;
  closeNote?: string;
}

export interface Assignment extends AssignmentInput {
  id: string;
  districtId: string;
  academicYear: string;
  status: AssignmentStatus;
  closeNote: string | null;
  statusChanges: StatusChange[];
  /** The student's grade and school while this was open. */
  grade: number;
  school: string;
  /** These four sum up the attempts that are not void. */
  attemptCount: number;
  firstContactAt: Instant | null;
  lastAttemptAt: Instant | null;
  followUpDate: PlainDate | null;
  createdAt: Instant;
  updatedAt: Instant;
  version: number;
}

export interface AssignmentWithStudent extends Assignment {
  student: Student;
}

/** An assignment travels whole. Its attempts are oldest first. */
export interface AssignmentDetail extends AssignmentWithStudent {
  attempts: Attempt[];
  advocateName: string;
}
