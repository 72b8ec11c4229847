import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitCamera, isInTheOpen, projection } from './camera';
import { spread } from './spread';

const degrees = (from) => fc.integer({ min: 0, max: 5000 }).map((step) => from + step / 1e5);
const routes = fc.array(fc.record({ lat: degrees(43), lng: degrees(-120) }), {
  minLength: 1,
  maxLength: 50,
  size: 'max',
});
const sizes = fc.record({
  width: fc.integer({ min: 300, max: 900 }),
  height: fc.integer({ min: 150, max: 800 }),
});

test('a fitted route is clear of the buttons, and no pin hides another', () => {
  const property = fc.property(routes, sizes, (points, size) => {
    const places = points.map(projection(fitCamera(points, size), size).toScreen);
    const hasRoom = (spot) => isInTheOpen(spot, size);
    const spots = [...spread(places, hasRoom).values()];
    expect([...places, ...spots].every(hasRoom)).toBe(true);
    expect(spots.length).toBeGreaterThanOrEqual(Math.min(places.length, 4));
    const gaps = spots.flatMap((a, index) =>
      spots.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(30);
  });
  fc.assert(property, { seed: 1 });
});
