import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { Tour } from './tour';

// Fixed counts and a seed, not a time limit, so that every device gives the same order.
const SHAKE_UPS = 700;
const MOST_MOVES_TRIED = 350_000;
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
function shake(tour: Tour, meters: number[][], below: (limit: number) => number): void {
  const { order } = tour;
  const end = order.length - 1;
  const legInto = (at: number) => (at === end ? Infinity : meters[order[at - 1]!]![order[at]!]!);
  // The longer of two legs: those between neighbourhoods decide the shape of the drive.
  function cut() {
    const one = 1 + below(end);
    const other = 1 + below(end);
    return legInto(one) > legInto(other) ? one : other;
  }
  const cuts = [cut(), cut(), cut(), cut()].sort((a, b) => a - b);
  const [a = 1, b, c, d] = cuts;
  const stretches = [order.slice(c, d), order.slice(b, c), order.slice(a, b)];
  stretches[below(4)]?.reverse();
  tour.follow(order.slice(0, a).concat(...stretches, order.slice(d)), a - 1);
  tour.shorten(cuts.map((at) => order[at - 1]!).concat(cuts.map((at) => order[at]!)));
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
  const below = (limit: number) => (random.next() >>> 8) % limit;
  let best = { order: tour.order, length: tour.length() };
  let kept = tour.order;
  for (let round = 0; round < SHAKE_UPS && tour.movesTried < MOST_MOVES_TRIED; round++) {
    shake(tour, table, below);
    const length = tour.length();
    if (length < best.length) best = { order: tour.order, length };
    if (length <= best.length * DETOUR_ALLOWED) kept = tour.order;
    else tour.follow(kept);
  }
  return best.order.slice(0, -1);
}
