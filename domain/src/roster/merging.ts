// How an entry becomes a student, or changes one. A roster only ever adds and replaces.
import { changedFields } from '../common';
import { MAX_CONTACTS } from '../students';
import type { Contact, Student, StudentChanges, StudentInput } from '../students';
import { repeatsAddress, samePerson, samePhone } from './sameness';
import type { RosterEntry } from './types';

/** A value that was found to be wrong and corrected, though the roster may still have it. */
export interface ReplacedDetail {
  field: 'address' | 'guardianPhone';
  value: string;
}

export function studentInputOf({
  line,
  zerosMatter,
  grade,
  ...details
}: RosterEntry): StudentInput | undefined {
  if (details.firstName && details.lastName && grade !== null)
    return Object.assign(details, { grade });
}

export function missingDetails({ firstName, lastName, grade, school }: RosterEntry): string {
  const missing = [
    !firstName && 'first name',
    !lastName && 'last name',
    grade === null && 'grade',
    !school && 'school',
  ];
  return `A new student needs a ${missing.filter(Boolean).join(' and a ')}, which this row is missing.`;
}

function mergeContacts(known: Contact[], listed: Contact[]): Contact[] {
  const contacts = known.map((contact) => ({ ...contact }));
  const isListed = ({ name, phone }: Contact) =>
    listed.some((one) => samePerson(one.name, name) && samePhone(one.phone, phone));
  for (const contact of listed) {
    const namesakes = contacts.filter(({ name }) => samePerson(name, contact.name));
    const doNotContact = contact.doNotContact || namesakes.some((one) => one.doNotContact);
    const same = namesakes.find(({ phone }) => !contact.phone || samePhone(phone, contact.phone));
    // A barred number stays on record beside the new one.
    const outdated = namesakes.find((one) => !one.phone || (!isListed(one) && !one.doNotContact));
    const kept = same ?? outdated;
    if (kept) {
      if (!same) kept.phone = contact.phone;
      kept.relationship ||= contact.relationship;
    } else if (contact.doNotContact || contacts.length < MAX_CONTACTS) {
      contacts.push({ ...contact, doNotContact });
    }
    if (contact.doNotContact) for (const namesake of namesakes) namesake.doNotContact = true;
  }
  return contacts;
}

/** Only what really differs: an empty cell, or another spelling of the same thing, is no change. */
export function rosterChanges(
  student: Student,
  entry: RosterEntry,
  replaced: ReplacedDetail[],
): StudentChanges {
  const alreadyHad = (field: ReplacedDetail['field'], repeats: typeof samePhone) =>
    repeats(entry[field], student[field]) ||
    replaced.some((old) => old.field === field && repeats(entry[field], old.value));
  const barred = student.contacts.filter(({ doNotContact }) => doNotContact);
  const isBarred = barred.some(({ name }) => samePerson(name, entry.guardianName));
  const isBarredPhone =
    isBarred || barred.some(({ phone }) => samePhone(phone, entry.guardianPhone));

  const offered = {
    studentNumber:
      entry.studentNumber.length > student.studentNumber.length ? entry.studentNumber : '',
    firstName: entry.firstName,
    lastName: entry.lastName,
    grade: entry.grade ?? student.grade,
    school: entry.school,
    guardianName: isBarred ? '' : entry.guardianName,
    guardianPhone:
      isBarredPhone || alreadyHad('guardianPhone', samePhone) ? '' : entry.guardianPhone,
    address: alreadyHad('address', repeatsAddress) ? '' : entry.address,
    homeLanguage: entry.homeLanguage,
    contacts: mergeContacts(student.contacts, entry.contacts),
  };
  const changed = changedFields<typeof offered>(student, offered).filter(
    (name) => offered[name] !== '',
  );
  return Object.fromEntries(changed.map((name) => [name, offered[name]]));
}
