import type { Instant, PlainDate } from '../common';
import type { MaybePoint } from '../geo';

export interface Contact {
  name: string;
  relationship: string;
  phone: string;
  doNotContact: boolean;
}

export interface SafetyNote {
  text: string;
  date: PlainDate;
}

/** A new address or phone that an advocate learned, waiting for a coordinator. */
export interface DetailsProposal {
  id: string;
  address?: string;
  guardianPhone?: string;
  at: Instant;
  by: string;
  byName: string;
}

export interface Student extends MaybePoint {
  id: string;
  districtId: string;
  studentNumber: string;
  firstName: string;
  lastName: string;
  grade: number;
  school: string;
  guardianName: string;
  guardianPhone: string;
  address: string;
  /** A person placed the pin, so it stays until the address changes. */
  pinPlaced: boolean;
  homeLanguage: string;
  contacts: Contact[];
  safetyNote: SafetyNote | null;
  proposals: DetailsProposal[];
  createdBy: string;
  version: number;
}

export type StudentDetails = Pick<
  Student,
  | 'studentNumber'
  | 'firstName'
  | 'lastName'
  | 'grade'
  | 'school'
  | 'guardianName'
  | 'guardianPhone'
  | 'address'
>;

/** `lat` and `lng` place the pin. Without them it comes from the address. */
export type StudentInput = StudentDetails &
  Partial<Pick<Student, 'id' | 'lat' | 'lng' | 'homeLanguage' | 'contacts' | 'safetyNote'>>;

/** Null for `lat` and `lng` takes a placed pin away. */
export type StudentChanges = Partial<Omit<StudentInput, 'id'>>;

export interface StudentEdit extends StudentChanges {
  version: number;
}

export interface StudentFilters {
  q?: string;
  school?: string;
  grade?: number;
  noLocation?: boolean;
}
