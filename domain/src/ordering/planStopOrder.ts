import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { Tour } from './tour';

// A fixed count and seed, not a time limit, so that every device gives the same order.
const SHAKE_UPS = 550;
const SEED = 1;
// The way to a shorter order often leads through slightly longer ones.
const DETOUR_ALLOWED = 1.03;
// Stands for a pair with no road: longer than any drive, yet small enough to add up exactly.
const UNREACHABLE_METERS = 1e9;

export function tourLength(meters: number[][], order: number[]): number {
  return order.slice(1).reduce((sum, to, index) => sum + meters[order[index]!]![to]!, 0);
}

function nearestNeighbourOrder(meters: number[][]): number[] {
  const order = [0];
  const left = new Set([...meters.keys()].slice(1));
  while (left.size > 0) {
    const row = meters[order.at(-1)!]!;
    const nearest = [...left].reduce((best, stop) => (row[stop]! < row[best]! ? stop : best));
    left.delete(nearest);
    order.push(nearest);
  }
  return order;
}

/** Less the shortest way into each stop, which every order pays. So remote stops get tried too. */
function avoidableMeters(meters: number[][]): number[][] {
  const least = meters.map((_, to) =>
    Math.min(...meters.map((row, from) => (from === to ? Infinity : row[to]!))),
  );
  return meters.map((row) => row.map((distance, to) => distance - least[to]!));
}

/** Puts three neighbouring stretches in the opposite order, which no single move undoes. */
function shake(tour: Tour, draw: (from: number, to: number) => number): void {
  const { order } = tour;
  const cut = () => draw(1, order.length - 1);
  const cuts = [cut(), cut(), cut(), cut()].sort((a, b) => a - b);
  const [a = 1, b, c, d] = cuts;
  const stretches = [order.slice(c, d), order.slice(b, c), order.slice(a, b)];
  stretches[draw(0, 5)]?.reverse();
  tour.follow(order.slice(0, a).concat(...stretches, order.slice(d)), a - 1);
  tour.shorten(cuts.flatMap((at) => order.slice(at - 1, at + 1)));
}

/** `meters[i][j]` is the distance from i to j. Returns every index once, 0 (the start) first. */
export function planStopOrder(meters: number[][]): number[] {
  if (meters.length <= 2) return [...meters.keys()];
  const table = meters.map((row) =>
    row.map((distance) =>
      Number.isFinite(distance) ? Math.min(distance, UNREACHABLE_METERS) : UNREACHABLE_METERS,
    ),
  );
  const tour = new Tour(avoidableMeters(table), nearestNeighbourOrder(table));
  tour.shorten(tour.order);

  const random = xoroshiro128plus(SEED);
  let best = { order: tour.order, length: tour.length };
  let kept = tour.order;
  for (let round = 0; round < SHAKE_UPS; round++) {
    shake(tour, (from, to) => uniformInt(random, from, to));
    if (tour.length < best.length) best = { order: tour.order, length: tour.length };
    if (tour.length <= best.length * DETOUR_ALLOWED) kept = tour.order;
    else tour.follow(kept);
  }
  return best.order.slice(0, -1);
}
