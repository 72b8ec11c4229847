import Joi from 'joi';
import { field, UUID_PATTERN, withoutUndefined } from '../common';
import { addressField, studentNumberField } from '../students';
import { inLineOrder, readRow, studentNumberIn, validRow, valueIn } from './cells';
import { columnUnder, spellings, STUDENT_NUMBER_HEADINGS } from './columns';
import { readTextTable } from './readTable';
import { MEGABYTE, noStudentColumn } from './refusals';
import { studentNumberHeadings } from './systems';
import type { FileLimits, Problem, Row } from './types';
import { addressIn, PLACE_HEADINGS } from './writtenAddresses';

export const ROUTE_FILE_LIMITS: FileLimits = { maxBytes: 2 * MEGABYTE, maxRows: 500 };

export interface RouteFileRow {
  line: number;
  studentNumber: string;
  visitId?: string;
  address?: string;
}

const VISIT_HEADINGS = spellings('visit id, assignment id, visit number');
const ADDRESS_HEADINGS = spellings(
  `address, stop address, visit address, home address, street address, student address,
   full address, address line 1, address 1, addr, street`,
);

const rowSchema = Joi.object<RouteFileRow>({
  line: Joi.number(),
  studentNumber: studentNumberField.required(),
  visitId: field.text(100).label('Visit ID'),
  address: addressField,
});

export function readRouteFile(bytes: Uint8Array): { rows: RouteFileRow[]; problems: Problem[] } {
  const table = readTextTable(bytes, {
    ...ROUTE_FILE_LIMITS,
    studentHeadings: STUDENT_NUMBER_HEADINGS,
    otherHeadings: [...VISIT_HEADINGS, ...ADDRESS_HEADINGS],
  });
  const student = columnUnder(table, studentNumberHeadings(table));
  if (!student) throw noStudentColumn();
  const visit = columnUnder(table, VISIT_HEADINGS);
  const address = {
    address: columnUnder(table, ADDRESS_HEADINGS),
    unit: columnUnder(table, PLACE_HEADINGS.unit),
    city: columnUnder(table, PLACE_HEADINGS.city),
    state: columnUnder(table, PLACE_HEADINGS.state),
    zip: columnUnder(table, PLACE_HEADINGS.zip),
  };

  function readStop(row: Row): RouteFileRow {
    const visitId = valueIn(row, visit);
    const stop = {
      line: row.line,
      studentNumber: studentNumberIn(row, student),
      visitId: UUID_PATTERN.test(visitId) ? visitId.toLowerCase() : visitId || undefined,
      address: addressIn(row, address) || undefined,
    };
    return validRow(rowSchema, withoutUndefined(stop));
  }
  const rows = table.rows.flatMap((row) => readRow(row, table.problems, readStop));
  return { rows, problems: inLineOrder(table.problems) };
}
