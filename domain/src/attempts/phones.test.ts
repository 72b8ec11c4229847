import { expect, test } from 'vitest';
import { calleesOf, peopleToContact, phoneNumbersIn } from '..';

test.each([
  ['(202) 555-0100', ['2025550100']],
  ['202.555.0100', ['2025550100']],
  ['202/555–0100', ['2025550100']],
  ['2025550100', ['2025550100']],
  ['12025550100', ['12025550100']],
  ['+1 (202) 555-0100', ['+12025550100']],
  ['555-0100', ['5550100']],
  ['202-555-0100 x12', ['2025550100,12']],
  ['202-555-0100, Ext. 204', ['2025550100,204']],
  ['202-555-0100 / 202-555-0199', ['2025550100', '2025550199']],
  ['2025550100,2025550199', ['2025550100', '2025550199']],
  ['555-0100 555-0199', ['5550100', '5550199']],
  ['mom 202 555 0100 or work #202-555-0199', ['2025550100', '2025550199']],
  ['202-555-0100 #202-555-0199', ['2025550100', '2025550199']],
  ['+44 20 7946 0123', ['+442079460123']],
  ['*21*2025550100#', ['2025550100']],
  ['none', []],
  ['2.02556E+09', []],
  ['202-555-01000', []],
  ['202-55-0100', []],
])('%s dials %j', (typed, numbers) => {
  expect(phoneNumbersIn(typed).map(({ dialed }) => dialed)).toEqual(numbers);
});

const family = (...contacts) => ({
  guardianName: 'Pat Example',
  guardianPhone: '202-555-0100',
  contacts: contacts.map(([name, phone, doNotContact]) => ({ name, phone, doNotContact })),
});
const namesOf = (callees) => callees.map(({ name }) => name);

test('a number that two people share is offered once', () => {
  const shared = family(['Lee', '+1 (202) 555-0100'], ['Kim', '202-555-0111']);
  expect(namesOf(calleesOf(shared))).toEqual(['Pat Example', 'Kim']);
});

test('do-not-contact bars the guardian too, by name or by number', () => {
  const byName = family(['PAT  EXAMPLE', '', true], ['Kim', '202-555-0111']);
  expect(namesOf(calleesOf(byName))).toEqual(['Kim']);
  expect(peopleToContact(byName)).toEqual(['Kim']);
  expect(calleesOf(family(['Lee', '1 202 555 0100', true]))).toEqual([]);
});
