import fc from 'fast-check';
import Joi from 'joi';
import { expect, test } from 'vitest';
import {
  academicYearOf,
  addDays,
  check,
  dateIn,
  field,
  foldText,
  householdKey,
  instantAt,
  searchWords,
  wallTimeIn,
} from '.';

test.each([
  ['2025-06-30', '2024-25'],
  ['2025-07-01', '2025-26'],
  ['2100-01-01', '2099-00'],
])('%s is in the academic year %s', (date, year) => {
  expect(academicYearOf(date)).toBe(year);
});

test('the evening of June 30 in Los Angeles is still June 30', () => {
  expect(dateIn('America/Los_Angeles', '2025-07-01T01:30:00Z')).toBe('2025-06-30');
  expect(wallTimeIn('America/Los_Angeles', '2025-07-01T07:00:00Z')).toBe('2025-07-01T00:00');
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('a wall time comes back unchanged, through daylight-saving changes too', () => {
  const zones = fc.constantFrom(
    'America/Los_Angeles',
    'America/New_York',
    'Pacific/Guam',
    'Asia/Kolkata',
  );
  const changes = fc.constantFrom(Date.parse('2025-03-08'), Date.parse('2025-11-01'));
  fc.assert(
    fc.property(zones, changes, fc.nat(3 * 24 * 60), (zone, from, minutes) => {
      const wallTime = wallTimeIn(zone, from + minutes * 60_000);
      expect(wallTimeIn(zone, instantAt(zone, wallTime))).toBe(wallTime);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a wall time is the one that Intl gives, in any zone and on the days that clocks change', () => {
  const zones = fc.oneof(
    fc.constantFrom('America/Los_Angeles', 'America/St_Johns', 'Australia/Lord_Howe'),
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  );
  const days = fc.constantFrom(
    '2025-03-08',
    '2025-04-05',
    '2025-07-01',
    '2025-10-04',
    '2025-11-01',
  );
  const later = fc.noBias(fc.nat(2 * 24 * 3_600_000));
  fc.assert(
    fc.property(zones, days, later, (timeZone, day, milliseconds) => {
      const at = new Date(Date.parse(day) + milliseconds);
      const shown = at.toLocaleString('sv-SE', { timeZone }).slice(0, 16).replace(' ', 'T');
      expect(wallTimeIn(timeZone, at)).toBe(shown);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('search text loses case, accents and punctuation', () => {
  expect(foldText('  Đặng O’Neil-PEÑA, 100%_ ')).toBe('dang oneil pena 100');
});

test('a search for punctuation alone is not an empty search', () => {
  expect(searchWords('  ')).toEqual([]);
  expect(searchWords('%')).toEqual(['?']);
});

test('two spellings of a home are one household, and two units are not', () => {
  expect(householdKey('12 N.E. Oak Street, Apt. 4')).toBe(householdKey('12 ne oak st #4'));
  expect(householdKey('12 Oak St Apt 4')).not.toBe(householdKey('12 Oak St Apt 5'));
});

test('each wrong field gets a sentence of its own', () => {
  const schema = Joi.object({
    name: field.text(5).label('Name').required(),
    due: field.date().label('Due date'),
    at: field.instant().label('Time'),
  });
  expect(check(schema, { name: ' \0 ', due: '2025-02-29', at: '2025-01-01T10:00' }).fields).toEqual(
    {
      name: 'Name is required.',
      due: 'Due date must be a real date, written YYYY-MM-DD.',
      at: 'Time must be a date and time with its time zone.',
    },
  );
  expect(check(schema, { name: '😀\ud83d', at: '2025-01-01T10:00-08:00', extra: 1 })).toEqual({
    value: { name: '😀', at: '2025-01-01T18:00:00.000Z' },
  });
});
