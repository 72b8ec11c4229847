import { inLineOrder } from '../files/cells';
import { readTable } from '../files/readTable';
import { MEGABYTE, unreadableFile } from '../files/refusals';
import type { FileLimits, Problem, Table } from '../files/types';
import type { StudentInput } from '../students';
import { readRoster } from './entries';
import { ROSTER_FIELDS, type ColumnMapping } from './fields';
import { guessMapping, mappingFault } from './mapping';
import { missingDetails, studentInputOf } from './merging';

export const ROSTER_FILE_LIMITS: FileLimits = { maxBytes: 50 * MEGABYTE, maxRows: 1_000_000 };

export function readRosterTable(bytes: Uint8Array): Promise<Table> {
  const { studentNumber, ...others } = ROSTER_FIELDS;
  return readTable(bytes, {
    ...ROSTER_FILE_LIMITS,
    studentHeadings: studentNumber.headings,
    otherHeadings: Object.values(others).flatMap(({ headings }) => headings),
  });
}

/** The whole students in a file, in one step. `corrections` override the guessed columns. */
export async function readRosterFile(
  bytes: Uint8Array,
  corrections?: ColumnMapping,
): Promise<{ students: StudentInput[]; problems: Problem[]; mapping: ColumnMapping }> {
  const table = await readRosterTable(bytes);
  const mapping = { ...guessMapping(table), ...corrections };
  const needed = mapping.fullName
    ? (['grade'] as const)
    : (['firstName', 'lastName', 'grade'] as const);
  const unmapped = needed.find((field) => !mapping[field]);
  const fault =
    mappingFault(table, mapping) ??
    (unmapped && `This file has no ${ROSTER_FIELDS[unmapped].label.toLowerCase()} column.`);
  if (fault) throw unreadableFile(fault);

  const { entries, problems } = await readRoster(table, mapping);
  const students = entries.flatMap((entry) => {
    const student = studentInputOf(entry);
    if (student && (student.school || !mapping.school)) return [student];
    problems.push({ line: entry.line, message: missingDetails(entry) });
    return [];
  });
  return { students, problems: inLineOrder(problems), mapping };
}
