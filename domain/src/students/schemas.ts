import Joi from 'joi';
import { field, pageFields, queryField, type PageRequest } from '../common';
import { latitude, longitude } from '../geo/schemas';
import type { Contact, StudentEdit, StudentFilters, StudentInput } from './types';

export const MAX_CONTACTS = 12;
const MAX_SAFETY_NOTE_LENGTH = 500;

/** The most characters that each kind of text may have. */
export const STUDENT_LIMITS = {
  studentNumber: 40,
  name: 100,
  school: 120,
  phone: 40,
  address: 300,
  homeLanguage: 60,
  relationship: 60,
};

export const addressField = field.text(STUDENT_LIMITS.address).label('Address');
export const phoneField = field.text(STUDENT_LIMITS.phone).label('Phone');
export const studentNumberField = field.text(STUDENT_LIMITS.studentNumber).label('Student number');

const nameField = field.text(STUDENT_LIMITS.name);
const mayBeBlank = (text: Joi.StringSchema) => text.allow('').empty(null);

const kIsZero: Joi.Root = Joi.extend({
  type: 'number',
  base: Joi.number(),
  prepare: (value: unknown) =>
    typeof value === 'string' && /^(k|kg|kindergarten)$/i.test(value) ? { value: 0 } : undefined,
});

const contactSchema = Joi.object<Contact>({
  name: nameField.label('Name').required(),
  relationship: mayBeBlank(field.text(STUDENT_LIMITS.relationship))
    .label('Relationship')
    .default(''),
  phone: mayBeBlank(phoneField).default(''),
  doNotContact: Joi.boolean().default(false),
});

export const studentFields = {
  studentNumber: studentNumberField,
  firstName: nameField.label('First name'),
  lastName: nameField.label('Last name'),
  grade: kIsZero.number().integer().min(0).max(12).empty(Joi.valid('', null)).label('Grade'),
  school: field.text(STUDENT_LIMITS.school).label('School'),
  guardianName: mayBeBlank(nameField).label('Guardian name'),
  guardianPhone: mayBeBlank(phoneField),
  address: mayBeBlank(addressField),
  lat: latitude.allow(null),
  lng: longitude.allow(null),
  homeLanguage: mayBeBlank(field.text(STUDENT_LIMITS.homeLanguage)).label('Home language'),
  contacts: field.list(contactSchema, MAX_CONTACTS).label('Contacts'),
  safetyNote: Joi.object({
    text: field.text(MAX_SAFETY_NOTE_LENGTH).label('Safety note').required(),
    date: field.date().label('Date').required(),
  }).allow(null),
};

const wholePin: Joi.CustomValidator<StudentInput> = (student, helpers) =>
  typeof student.lat === typeof student.lng
    ? student
    : helpers.message({ custom: 'Give lat and lng together, or neither.' });

export const studentSchema = Joi.object<StudentInput>({
  id: field.id().empty(null),
  ...studentFields,
})
  .fork(['studentNumber', 'firstName', 'lastName', 'grade', 'school'], (one) => one.required())
  .fork(['guardianName', 'guardianPhone', 'address'], (one) => one.default(''))
  .custom(wholePin);

export const studentEditSchema = Joi.object<StudentEdit>({
  ...studentFields,
  version: field.version().required(),
}).custom(wholePin);

export const studentFilterFields = {
  q: field.text(200).empty('').label('Search'),
  school: studentFields.school.empty(''),
  grade: studentFields.grade,
};

export const studentQuerySchema = Joi.object<StudentFilters & PageRequest>({
  ...pageFields,
  ...studentFilterFields,
  noLocation: queryField.flag(),
});
