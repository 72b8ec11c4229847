import { spellings, STUDENT_NUMBER_HEADINGS } from '../files/columns';
import { ofTheHome, PLACE_HEADINGS } from '../files/writtenAddresses';

const of = (owners: string) => (parts: string) =>
  spellings(owners).flatMap((owner) => spellings(parts).map((part) => owner + part));

const ofTheStudent = of('student, stu, , legal, student legal');
const ofTheGuardian = of(
  `guardian, parent/guardian, parent, primary guardian, guardian 1, parent/guardian 1, parent 1,
   f1/g1, primary contact, contact, contact 1`,
);
const ofTheSecondGuardian = of(
  'guardian 2, parent/guardian 2, parent 2, second guardian, f1/g2, contact 2',
);
const FIRST_NAME = 'first name, frst name, first, fn';
const LAST_NAME = 'last name, last, ln';
const PHONE = 'phone, phone number, pri phone, primary phone, cell phone, cell, mobile, home phone';
const STREET_HEADINGS = ofTheHome(
  'street address, address, street, address line 1, address 1, street 1, street name, full address, addr',
);

export const isMailingHeading = (heading = '') => heading.startsWith('mailing');

const column = (label: string, ...headings: string[][]) => ({ label, headings: headings.flat() });

/** What a roster's columns can hold, each with its headings from likeliest to least. */
export const ROSTER_FIELDS = {
  studentNumber: column('Student number', STUDENT_NUMBER_HEADINGS),
  firstName: column('First name', ofTheStudent('first name, given name, first, fname, forename')),
  lastName: column('Last name', ofTheStudent('last name, family name, surname, last, lname')),
  fullName: column('Full name', ofTheStudent('lastfirst, full name, name'), ['student']),
  grade: column('Grade', ofTheStudent('grade level, grade, grades, current grade, gr, grd')),
  school: column(
    'School',
    spellings(`school name, school, current school, campus name, campus, building name, building,
      entity name, site name, site, school code, school number, school id, entity, org sourced ids,
      primary org sourced id`),
  ),
  address: column(
    'Street address',
    STREET_HEADINGS.filter((heading) => !isMailingHeading(heading)),
    ['residence'],
    STREET_HEADINGS.filter(isMailingHeading),
  ),
  houseNumber: column('House number', ofTheHome('street number, streetnum, house number')),
  streetDirection: column('Street direction', ofTheHome('street dir, street direction')),
  unit: column('Apartment or unit', PLACE_HEADINGS.unit),
  city: column('City', PLACE_HEADINGS.city),
  state: column('State', PLACE_HEADINGS.state),
  zip: column('ZIP code', PLACE_HEADINGS.zip),
  guardianName: column('Guardian name', ofTheGuardian('name, full name, ')),
  guardianFirstName: column('Guardian first name', ofTheGuardian(FIRST_NAME)),
  guardianLastName: column('Guardian last name', ofTheGuardian(LAST_NAME)),
  guardianPhone: column(
    'Guardian phone',
    ofTheGuardian(PHONE),
    spellings('household phone, home phone, primary phone, phone, phone number, telephone'),
  ),
  otherPhone: column(
    'Other phone',
    spellings('cell phone, mobile phone, cell, mobile, other phone, phone 2'),
  ),
  relationship: column('Guardian relationship', ofTheGuardian('relationship, relation'), [
    'relationship',
  ]),
  contactType: column('Guardian or emergency contact', spellings('contact type')),
  doNotContact: column('Do not contact', spellings('do not contact, no contact, no contact order')),
  secondGuardianName: column('Second guardian name', ofTheSecondGuardian('name, full name, ')),
  secondGuardianFirstName: column('Second guardian first name', ofTheSecondGuardian(FIRST_NAME)),
  secondGuardianLastName: column('Second guardian last name', ofTheSecondGuardian(LAST_NAME)),
  secondGuardianPhone: column('Second guardian phone', ofTheSecondGuardian(PHONE)),
  mother: column('Mother', spellings("mother, mother name, mother's name")),
  father: column('Father', spellings("father, father name, father's name")),
  homeLanguage: column(
    'Home language',
    ofTheStudent('home language, home primary language, primary language, language'),
  ),
  role: column('Role (student or staff)', spellings('role')),
};

export type RosterField = keyof typeof ROSTER_FIELDS;

/** The name of the column that each field is read from. An empty name leaves the field out. */
export type ColumnMapping = Partial<Record<RosterField, string>>;
