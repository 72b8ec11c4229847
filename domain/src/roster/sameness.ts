import { foldText, householdKey } from '../common';

const phoneKey = (phone: string) => phone.replace(/\D/g, '').replace(/^1(?=\d{10})/, '') || phone;

export const samePhone = (a: string, b: string) => a === b || phoneKey(a) === phoneKey(b);

export const sameName = (a: string, b: string) => a === b || foldText(a) === foldText(b);

const inAnyOrder = (name: string) => foldText(name).split(' ').sort().join();

/** Systems write "Rivera, Dana" where a coordinator types "Dana Rivera". */
export const samePerson = (a: string, b: string) => a === b || inAnyOrder(a) === inAnyOrder(b);

/** Whether `written` is the known address, perhaps without its unit, city or ZIP code. */
export function repeatsAddress(written: string, known: string): boolean {
  if (written === known) return true;
  const [words, knownWords] = [householdKey(written).split(' '), householdKey(known).split(' ')];
  let next = 0;
  return (
    words[0] === knownWords[0] &&
    words.every((word) => (next = knownWords.indexOf(word, next) + 1) > 0)
  );
}
