import { expect, test } from 'vitest';
import { readReferralFile } from './readReferralFile';

const readColumn = (heading, cells, order?) =>
  readReferralFile(
    Buffer.from([`Student #,${heading}`, ...cells.map((cell) => `11,"${cell}"`)].join('\n')),
    order,
  );
const datesIn = async (cells, order?) =>
  (await readColumn('Due', cells, order)).rows.map((row) => row.dueDate);

test('reads whatever each row gives', async () => {
  const text =
    'Student Number;Type;Assigned To;Due Date;Reason\n11;Call;Avery Sample;2027-01-15;Late, often\n12;;;;';
  expect(await readReferralFile(Buffer.from(text))).toStrictEqual({
    rows: [
      {
        line: 2,
        studentNumber: '11',
        type: 'phone_call',
        advocate: 'Avery Sample',
        dueDate: '2027-01-15',
        reason: 'Late, often',
      },
      { line: 3, studentNumber: '12' },
    ],
    problems: [],
  });
});

test('knows the types as people spell them', async () => {
  const { rows, problems } = await readColumn('Type', [
    'HOME VISIT',
    'visit',
    'phone_call',
    'Telephone',
    'letter',
  ]);
  expect(rows.map((row) => row.type)).toEqual([
    'home_visit',
    'home_visit',
    'phone_call',
    'phone_call',
  ]);
  expect(problems).toEqual([
    { line: 6, message: expect.stringContaining('"letter" is not a type') },
  ]);
});

test.each([
  '2027-01-15',
  '2027/1/15',
  '20270115',
  '1/15/2027',
  '01-15-27',
  '15.01.2027',
  '15-Jan-27',
  'Jan. 15, 2027',
  'Friday, January 15th, 2027',
  '1/15/2027 12:00 AM',
  '2027-01-15T00:00:00',
  '46402',
])('reads the date %s', async (date) => expect(await datesIn([date])).toEqual(['2027-01-15']));

test.each(['2/30/2027', 'next week', '1/15', 'Janvier 15 2027'])(
  'refuses the date %s',
  async (date) => {
    expect((await readColumn('Due', [date])).problems).toEqual([
      { line: 2, message: expect.stringContaining('is not a date') },
    ]);
  },
);

test('other dates in the column settle which of month and day comes first', async () => {
  expect(await datesIn(['1/2/2027', '1/15/2027'])).toEqual(['2027-01-02', '2027-01-15']);
  expect(await datesIn(['1/2/2027', '15/1/2027'])).toEqual(['2027-02-01', '2027-01-15']);
});

test('a date that could be read two ways is not guessed', async () => {
  expect(await readColumn('Due', ['1/2/2027', '3/3/2027'])).toMatchObject({
    rows: [{ dueDate: '2027-03-03' }],
    problems: [{ line: 2, message: expect.stringContaining('ambiguous') }],
    ambiguousDate: '1/2/2027',
  });
  expect(await datesIn(['1/2/2027'], 'monthFirst')).toEqual(['2027-01-02']);
});
