import type { Instant, LateNote } from '@porchlight/domain';

export interface LateNoteRow extends LateNote {
  districtId: string;
  receivedAt: Instant;
}

/** A value that an accepted proposal replaced. A roster that still has it must not bring it back. */
export interface ReplacedDetailRow {
  districtId: string;
  id: string;
  studentId: string;
  field: 'address' | 'guardianPhone';
  value: string;
}

export interface ReviewRows {
  lateNotes: LateNoteRow;
  replacedDetails: ReplacedDetailRow;
}

export const toLateNote = ({ districtId, receivedAt, ...note }: LateNoteRow): LateNote => note;
