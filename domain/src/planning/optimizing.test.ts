import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asTheCrowFlies, milesNorth } from '../../test/sampleDay';
import { shortestOrder, toMiles } from '.';

async function order(miles, origin) {
  const doors = miles.map((distance) => [{ distance, ...milesNorth(distance) }]);
  const result = await shortestOrder(doors, origin, asTheCrowFlies);
  return [result.doors.map(([{ distance }]) => distance), toMiles(result.savedMeters)];
}

test('starts from where the advocate is, and says what it saved', async () => {
  expect(await order([1, 5, 2], milesNorth(6))).toEqual([[5, 2, 1], 7]);
});

test('without a position, the first stop stays first', async () => {
  expect(await order([2, 5, 1], 'first')).toEqual([[2, 1, 5], 2]);
});

test('free to start anywhere, it starts at one end', async () => {
  const [miles] = await order([3, 5, 1, 4, 2], 'any');
  expect(['12345', '54321']).toContain(miles.join(''));
});

test('doors with no location go last', async () => {
  expect(await order([null, 1, 2], 'first')).toEqual([[1, 2, null], 0]);
  expect(await order([null, 1], milesNorth(0))).toEqual([[1, null], 0]);
});

test('on one-way roads it never lengthens the drive, and keeps an order that it cannot beat', async () => {
  const tables = fc.integer({ min: 3, max: 12 }).chain((size) => {
    const exactly = { minLength: size, maxLength: size };
    return fc.array(fc.array(fc.nat(9), exactly), exactly);
  });
  await fc.assert(
    fc.asyncProperty(tables, async (meters) => {
      const doors = meters.slice(1).map((_, index) => [{ lat: index + 1, lng: 0 }]);
      const drive = (list) =>
        list.reduce((sum, [to], index) => sum + meters[list[index - 1]?.[0].lat ?? 0][to.lat], 0);
      const result = await shortestOrder(doors, { lat: 0, lng: 0 }, async () => ({
        meters,
        approximate: false,
      }));

      expect(new Set(result.doors)).toEqual(new Set(doors));
      expect(result.savedMeters).toBe(drive(doors) - drive(result.doors));
      if (result.savedMeters === 0) expect(result.doors).toEqual(doors);
    }),
    { seed: 1, numRuns: 100 },
  );
});
