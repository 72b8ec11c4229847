import fc from 'fast-check';
import { expect, test } from 'vitest';
import { METERS_PER_MILE } from '../geo';
import { formatDrive, totalDrive, withDrives } from '.';

const sumOf = (items, name) => items.reduce((sum, item) => sum + item[name], 0);

test('the legs as shown add up to the total as shown, each within a tenth of a mile', () => {
  const leg = fc.record({ legMeters: fc.nat(9000), legSeconds: fc.nat(900) });
  fc.assert(
    fc.property(fc.array(leg, { size: 'max', maxLength: 50 }), (stops) => {
      const drives = withDrives(stops.map((stop) => [stop])).map(({ drive }) => drive);
      const total = totalDrive({
        stops,
        totalMeters: sumOf(stops, 'legMeters'),
        totalSeconds: sumOf(stops, 'legSeconds'),
      });
      expect(sumOf(drives, 'miles')).toBeCloseTo(total.miles, 6);
      expect(sumOf(drives, 'minutes')).toBe(total.minutes);
      drives.forEach(({ miles }, index) => {
        expect(Math.abs(miles - stops[index].legMeters / METERS_PER_MILE)).toBeLessThan(0.1);
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a straight line is labelled', () => {
  expect(formatDrive({ miles: 4, minutes: 9, approximate: true })).toBe('approx. 4.0 mi · 9 min');
  expect(formatDrive({ miles: 41.2, minutes: 65, approximate: false })).toBe('41.2 mi · 1 h 5 min');
});
