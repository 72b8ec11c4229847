import type { Contact, StudentDetails } from '../students';
import type { ColumnMapping } from './fields';

/** What a file says of one student. Whatever it leaves out is empty, or null for the grade. */
export interface RosterEntry extends Omit<StudentDetails, 'grade'> {
  line: number;
  grade: number | null;
  homeLanguage: string;
  contacts: Contact[];
  /** The file has another student whose number differs only in its leading zeros. */
  zerosMatter?: boolean;
}

export interface RosterChunk {
  students: RosterEntry[];
  /** For new students whose rows name no school. */
  defaultSchool: string;
}

/** What became of an entry, or would. */
export type RosterResult =
  | { status: 'new' }
  | { status: 'changed' | 'unchanged'; fields: string[]; zerosRestored: boolean }
  | { status: 'problem'; message: string };

export interface SchoolName {
  code: string;
  name: string;
}

export interface RosterSettings {
  /** Newest first. What was guessed tells one kind of export from another. */
  corrections: { guessed: ColumnMapping; corrected: ColumnMapping }[];
  schoolNames: SchoolName[];
}
