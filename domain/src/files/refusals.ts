import { countOf, Refusal, refuse } from '../common';

export const MEGABYTE = 1024 * 1024;

export const SAVE_AS_CSV = 'In Excel, choose Save As, then "CSV UTF-8", and pick the new file.';

export const unreadableFile = (message: string) =>
  new Refusal(422, { code: 'unreadable_file', message });

export const noStudentColumn = () =>
  unreadableFile(
    'This file has no student number column. Put "student_id" or "Student number" in a header row above the numbers.',
  );

export const fileTooLarge = (maxBytes: number) =>
  refuse.tooLarge(
    `This file is larger than ${maxBytes / MEGABYTE} MB. Split it into smaller files.`,
  );

export const fileTooLong = (most: number, thing: string) =>
  refuse.tooLarge(`This file has more than ${countOf(most, thing)}. Split it into smaller files.`);
