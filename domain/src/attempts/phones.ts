// Phone fields are free text, as rosters and people write them. Only digits reach the dialer.
import { foldText } from '../common';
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

/** Each number once, the guardian's first. Do-not-contact bars the person and their number alike. */
export function calleesOf(
  student: Pick<Student, 'guardianName' | 'guardianPhone' | 'contacts'>,
): Callee[] {
  const barred = barredContacts(student);
  const barredNames = new Set(barred.map(({ name }) => foldText(name)).filter(Boolean));
  const taken = new Set(barred.flatMap(({ phone }) => phoneNumbersIn(phone)).map(lineOf));
  const guardian = {
    name: student.guardianName,
    relationship: 'Guardian',
    phone: student.guardianPhone,
  };
  return [guardian, ...student.contacts]
    .filter(({ name }) => !barredNames.has(foldText(name)))
    .flatMap(({ name, relationship, phone }) =>
      phoneNumbersIn(phone).map((number) => ({ name, relationship, ...number })),
    )
    .filter((callee) => !taken.has(lineOf(callee)) && taken.add(lineOf(callee)));
}
