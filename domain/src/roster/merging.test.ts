import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeStudent, newStudent } from '../students';
import { rosterChanges } from './merging';

const orBlank = (...values) => fc.constantFrom('', ...values);
const name = fc.constantFrom('Dana Peña', 'PENA, DANA', 'Ray Peña', 'Lee Sample');
const phone = orBlank('202-555-0100', '(202) 555-0100', '202-555-0111', '202-555-0122');
const details = {
  studentNumber: fc.constant('11'),
  guardianName: fc.oneof(orBlank(), name),
  guardianPhone: phone,
  address: orBlank('9 Oak Ave', '9 Oak Avenue, Salem', '4 Elm Rd'),
  homeLanguage: orBlank('Spanish'),
  contacts: fc.array(
    fc.record({ name, phone, relationship: orBlank('Aunt'), doNotContact: fc.boolean() }),
    { maxLength: 4 },
  ),
};
const students = fc
  .record(details)
  .map((input) =>
    newStudent(
      { firstName: 'Sam', lastName: 'Sample', grade: 3, school: 'Lantern', ...input },
      {},
      null,
    ),
  );
const entries = fc.record({
  ...details,
  firstName: orBlank('Sammy'),
  lastName: orBlank('Sample'),
  grade: fc.constantFrom(null, 0, 4),
  school: orBlank('Beacon'),
});

const forAnyImport = (check) =>
  fc.assert(
    fc.property(students, entries, (before, entry) => {
      check({
        before,
        entry,
        after: changeStudent(before, rosterChanges(before, entry, []), null),
      });
    }),
    { seed: 5, numRuns: 2000 },
  );

test('importing an entry a second time changes nothing', () =>
  forAnyImport(({ after, entry }) => expect(rosterChanges(after, entry, [])).toEqual({})));

test('an import empties nothing, and drops no contact or mark', () =>
  forAnyImport(({ before, after }) => {
    const filled = (record) =>
      Object.keys(record).filter((key) => !['', null, false].includes(record[key]));
    expect(filled(after)).toEqual(expect.arrayContaining(filled(before)));
    before.contacts.forEach((contact, at) => {
      expect(after.contacts[at].name).toBe(contact.name);
      expect(filled(after.contacts[at])).toEqual(expect.arrayContaining(filled(contact)));
      if (contact.doNotContact && contact.phone)
        expect(after.contacts[at].phone).toBe(contact.phone);
    });
  }));
