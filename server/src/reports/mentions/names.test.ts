import { expect, test } from 'vitest';
import { erasingFullName, erasingName, leavingOut, LEFT_OUT } from './names';

const child = (firstName, studentNumber = '7009', lastName = 'Trần') => ({
  firstName,
  lastName,
  studentNumber,
  guardianName: 'Mai Trần',
  contacts: [],
});
const lan = child('Thị Lan', '7001');
const [hong, will, mai] = [child('Thị Hồng', '7002'), child('Will', '7003'), child('Mai', '7004')];
const cousin = child('Lan', '7005', 'Phạm');

test.each([
  ['May', 'Out since May. Back on May 3rd, or by the end of May.'],
  ['May', 'May need a bus pass. MOM MAY BE MOVING.'],
  ['April', 'Missed 12 April and most days in april.'],
  ['Will', 'No car. Will call back Friday.\n- Will also need a pass, which mom will fetch.'],
  ['Will', 'mrs tran will call back.'],
  ['Hope', 'Hope to see her Monday. They are staying at Hope Center.'],
  ['Thế An', 'The bus never comes. An aunt drives.'],
  ['María de la Luz', 'Cortaron la luz de la casa.'],
  ['Lincoln', 'Moving to Lincoln Elementary, says Mrs. Lincoln.'],
  ['José', 'Dad works in San Jose.'],
  ['Mai', 'Mai Trần'],
  ['Hồng', 'Older sister'],
  ['Hồng', 'Sister answered. Lan minds her brother. Mom’s sister drives.'],
  ['Mai', 'Mai answered. Spoke with Mai about the bus. Her mother, Mai, works nights.'],
  ['Thị Hồng', 'Thị Lan Trần has been ill since 2024.'],
])('with a sibling named %s, neither printing nor erasing alters %j', (name, note) => {
  const sibling = child(name, '2024-0153');
  expect(leavingOut([sibling], lan)(note)).toBe(note);
  expect(erasingName(sibling, [lan])(note)).toBe(note);
});

test.each([
  ['May', 'May has asthma.', '[erased] has asthma.'],
  ['May', 'She looks after May.', 'She looks after [erased].'],
  ['Will', 'Will broke his arm.', '[erased] broke his arm.'],
  ['Will', 'Mom will drive Will’s sister.', 'Mom will drive [erased]’s sister.'],
  ['Will', 'will tran is ill.', '[erased] is ill.'],
  ['Hope', 'Mom takes Hope to therapy.', 'Mom takes [erased] to therapy.'],
  ['Thế An', 'An is ill.', '[erased] is ill.'],
  ['Thị Hồng', 'Trần Thị Hồng is ill.', '[erased] is ill.'],
  ['Hồng', 'Met Mrs. Trần, Hồng’s aunt.', 'Met Mrs. Trần, [erased]’s aunt.'],
  ['Hồng', 'hong tran, hong', '[erased], [erased]'],
  ['Mai', 'Mai Jr. is ill.', '[erased] Jr. is ill.'],
  ['Thị Hồng', 'Lan and hong miss the bus.', 'Lan and [erased] miss the bus.'],
  ['Thị Hồng', 'Hồng Trần (7009) is with Mrs. Trần.', '[erased] ([erased]) is with Mrs. Trần.'],
])('a sibling named %s is found in %j', (name, note, erased) => {
  expect(leavingOut([child(name)], lan)(note)).toBe(LEFT_OUT);
  expect(erasingName(child(name), [lan])(note)).toBe(erased);
});

test.each([
  ['HONG is in hospital. She has surgery Friday.', LEFT_OUT],
  ['Lan minds Hồng’s baby.\nLan is tired.', `${LEFT_OUT} Lan is tired.`],
  ['No car. Will is on probation.', `No car. ${LEFT_OUT}`],
  ['A fever of 103.5 put Will in hospital.', LEFT_OUT],
  ['Lan Phạm was expelled.', LEFT_OUT],
  ['See 7002 for the rest.', LEFT_OUT],
  ['[erased] has asthma.', LEFT_OUT],
  ['On probation with Mr. Diaz until 3 p.m. daily is Will.', LEFT_OUT],
  ['No car. Her twin brother was expelled.', `No car. ${LEFT_OUT}`],
  ['Su hermana está en el hospital.', LEFT_OUT],
])('a printout of %j reads %j', (note, printed) => {
  expect(leavingOut([hong, will, mai, cousin], lan)(note)).toBe(printed);
});

test('a name that may be the mother’s or the sister’s is not printed, and not erased either', () => {
  const note = 'Mai is in hospital.';
  expect(leavingOut([mai], lan)(note)).toBe(LEFT_OUT);
  expect(erasingName(mai, [lan])(note)).toBe(note);
});

test('erasing one of two children of one first name takes only the full name', () => {
  const note = 'Will walks with Will Ortiz.';
  const neighbor = child('Will', '8001', 'Ortiz');
  expect(erasingName(neighbor, [lan, will])(note)).toBe('Will walks with [erased].');
  expect(erasingFullName(neighbor, [])(note)).toBe('Will walks with [erased].');
});
