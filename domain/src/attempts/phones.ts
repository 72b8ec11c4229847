// Phone fields are free text, as rosters and people write them. Only digits reach the dialer.
import { foldText, groupBy, unique } from '../common';
import type { Contact, Student } from '../students';

const GAP = String.raw`[\s.\u2010-\u2015-]*`;
const NORTH_AMERICAN = String.raw`(?:\+?1${GAP})?(?:\(?\d{3}[)/]?${GAP})?\d{3}${GAP}\d{4}`;
const ABROAD = String.raw`(?:\+|011${GAP})[2-9](?:[\s().-]*\d){6,14}`;
const EXTENSION = String.raw`[\s,;(]*(?:x|ext(?:ension)?[.:=]?|#)\s*(\d{1,6})(?![\d-])`;
const PHONE_NUMBER = new RegExp(
  String.raw`(?<!\d)(${ABROAD}|${NORTH_AMERICAN})(?!\d)(?:${EXTENSION})?`,
  'gi',
);

export interface PhoneNumber {
  /** As it was typed. */
  shown: string;
  /** Digits, then a comma and any extension: dialers pause at a comma. */
  dialed: string;
}

export interface Callee extends PhoneNumber, Pick<Contact, 'name' | 'relationship'> {}

export function phoneNumbersIn(text: string): PhoneNumber[] {
  return [...text.matchAll(PHONE_NUMBER)].map(([, number = '', extension]) => ({
    shown: extension ? `${number} ext. ${extension}` : number,
    dialed: [number.replace(/[^\d+]/g, ''), extension].filter(Boolean).join(','),
  }));
}

const lineOf = ({ dialed }: PhoneNumber) => dialed.replace(/^\+?1/, '');

export const barredContacts = ({ contacts }: Pick<Student, 'contacts'>) =>
  contacts.filter(({ doNotContact }) => doNotContact);

export const hasDoorWarnings = (student: Pick<Student, 'contacts' | 'safetyNote'>) =>
  student.safetyNote !== null || barredContacts(student).length > 0;

type Family = Pick<Student, 'guardianName' | 'guardianPhone' | 'contacts'>;

/** The guardian first. One who is also listed as a do-not-contact is left out like any other. */
function allowedContacts(family: Family) {
  const { guardianName: name, guardianPhone: phone, contacts } = family;
  const barredNames = new Set(barredContacts(family).map((contact) => foldText(contact.name)));
  return [{ name, phone, relationship: 'Guardian' }, ...contacts].filter(
    (contact) => !barredNames.has(foldText(contact.name)),
  );
}

export const peopleToContact = (family: Family) =>
  unique(allowedContacts(family).flatMap(({ name }) => name || []));

/** Each number once, and none that a do-not-contact shares. */
export function calleesOf(family: Family): Callee[] {
  const barred = barredContacts(family).flatMap(({ phone }) => phoneNumbersIn(phone).map(lineOf));
  const callees = allowedContacts(family).flatMap(({ name, relationship, phone }) =>
    phoneNumbersIn(phone).map((number) => ({ name, relationship, ...number })),
  );
  return [...groupBy(callees, lineOf)].flatMap(([line, [first]]) =>
    barred.includes(line) ? [] : first,
  );
}
