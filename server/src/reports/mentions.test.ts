import { expect, test } from 'vitest';
import { leavingOut, LEFT_OUT, withoutNameOf } from './mentions';

const child = (firstName, studentNumber) => ({
  firstName,
  lastName: 'Trần',
  studentNumber,
  guardianName: 'Mai Trần',
});
const lan = child('Thị Lan', '7001');
const [hong, will, mai] = [child('Thị Hồng', '7002'), child('Will', '7003'), child('Mai', '7004')];

test.each([
  ['Thị Lan Trần is ill. Mom will call.', 'Thị Lan Trần is ill. Mom will call.'],
  ['Mai answered.', 'Mai answered.'],
  ['HONG is in hospital. She has surgery Friday.', LEFT_OUT],
  ['Lan minds Hồng’s baby.\nLan is tired.', `${LEFT_OUT} Lan is tired.`],
  ['No car. Will is on probation.', `No car. ${LEFT_OUT}`],
  ['See 7002 for the rest.', LEFT_OUT],
  ['[erased] has asthma.', LEFT_OUT],
])('a printout of %j reads %j', (note, printed) => {
  expect(leavingOut([hong, will, mai], lan)(note)).toBe(printed);
});

test.each([
  [hong, 'Lan and hong miss the bus.', 'Lan and [erased] miss the bus.'],
  [
    hong,
    'Hồng Trần (7002) lives with Mrs. Trần.',
    '[erased] [erased] ([erased]) lives with Mrs. Trần.',
  ],
  [will, 'Mom will drive Will’s sister.', 'Mom will drive [erased]’s sister.'],
])('erasing a name leaves the rest of a sibling’s note: case %#', (erased, note, kept) => {
  expect(withoutNameOf(erased, lan)(note)).toBe(kept);
});
