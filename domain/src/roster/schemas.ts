import Joi from 'joi';
import { field } from '../common';
import { MAX_HEADING_LENGTH } from '../files/columns';
import { studentFields } from '../students';
import { MAX_ROSTER_SCHOOLS, ROSTER_FIELD_NAMES } from './mapping';
import { MAX_REMEMBERED_CORRECTIONS } from './settings';
import type { RosterChunk, RosterEntry, RosterSettings } from './types';

/** Few enough that an advocate's save, which waits its turn behind a chunk, is not held up. */
export const ROSTER_CHUNK_SIZE = 500;

const orBlank = (text: Joi.StringSchema) => text.allow('').default('');

const entrySchema = Joi.object<RosterEntry>({
  line: Joi.number().integer().min(0).default(0),
  studentNumber: studentFields.studentNumber.required(),
  firstName: orBlank(studentFields.firstName),
  lastName: orBlank(studentFields.lastName),
  grade: studentFields.grade.default(null),
  school: orBlank(studentFields.school),
  guardianName: orBlank(studentFields.guardianName),
  guardianPhone: orBlank(studentFields.guardianPhone),
  address: orBlank(studentFields.address),
  homeLanguage: orBlank(studentFields.homeLanguage),
  contacts: studentFields.contacts.default([]),
  zerosMatter: Joi.boolean(),
});

export const rosterChunkSchema = Joi.object<RosterChunk>({
  students: field.list(entrySchema, ROSTER_CHUNK_SIZE).label('Students').required(),
  defaultSchool: orBlank(studentFields.school),
});

const columnName = field.text(2 * MAX_HEADING_LENGTH).allow('');
const mappingSchema = Joi.object(
  Object.fromEntries(ROSTER_FIELD_NAMES.map((name) => [name, columnName])),
).required();
const schoolName = studentFields.school.required();

export const rosterSettingsSchema = Joi.object<RosterSettings>({
  corrections: field
    .list(
      Joi.object({ guessed: mappingSchema, corrected: mappingSchema }),
      MAX_REMEMBERED_CORRECTIONS,
    )
    .required(),
  schoolNames: field
    .list(Joi.object({ code: schoolName, name: schoolName }), MAX_ROSTER_SCHOOLS)
    .required(),
});
