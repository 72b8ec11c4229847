// A drive that shortens itself by local moves. Roads are asymmetric, so the main move swaps two
// stretches without turning either round, and a reversal is priced in both directions.
// It runs on phones without a JIT, which is why it keeps to flat arrays and plain loops.

const NEIGHBOURS = 8;
// Below this a gain is rounding error, and chasing it could go on for ever.
const LEAST_GAIN = 1e-3;

export class Tour {
  /** The start comes again at the end, at no cost, so that the last stop has a successor. */
  order: number[] = [];
  private readonly size: number;
  private readonly cost: Float64Array;
  private readonly neighbours: number[][];
  private readonly position: Int32Array;
  /** Distance from the start to each position, and the same stretch driven backwards. */
  private readonly forward: Float64Array;
  private readonly backward: Float64Array;

  constructor(meters: number[][], order: number[]) {
    const rows = meters.map((row) => [0, ...row.slice(1)]);
    this.size = rows.length;
    this.cost = Float64Array.from(rows.flat());
    this.neighbours = rows.map((row, from) =>
      [...row.keys()]
        .filter((to) => to !== from)
        .sort((a, b) => row[a]! - row[b]! || a - b)
        .slice(0, NEIGHBOURS),
    );
    this.position = new Int32Array(this.size);
    this.forward = new Float64Array(this.size);
    this.backward = new Float64Array(this.size);
    this.follow([...order, 0]);
  }

  get length(): number {
    return this.forward[this.size - 1]!;
  }

  /** Takes a new order, which is the same as the old one up to `unchanged`. */
  follow(order: number[], unchanged = 0): void {
    const { size, cost, position, forward, backward } = this;
    this.order = order;
    let from = order[unchanged]!;
    let there = forward[unchanged]!;
    let back = backward[unchanged]!;
    for (let index = unchanged + 1; index < size; index++) {
      const to = order[index]!;
      position[to] = index;
      forward[index] = there += cost[from * size + to]!;
      backward[index] = back += cost[to * size + from]!;
      from = to;
    }
  }

  /** Tries moves around these stops, and around every stop that a move touches. */
  shorten(stops: number[]): void {
    const waiting = new Set(stops);
    for (const stop of waiting) {
      waiting.delete(stop);
      const before = this.order;
      for (const cut of this.moveAt(stop)) waiting.add(before[cut]!).add(before[cut + 1]!);
    }
  }

  /** Makes the first move found that gives `a` a nearer successor, and returns where it cut. */
  private moveAt(a: number): number[] {
    const { size, cost, position, order } = this;
    const i = position[a]!;
    const afterA = order[i + 1]!;
    const nearA = this.neighbours[a]!;
    for (let rank = 0; rank < nearA.length; rank++) {
      const next = nearA[rank]!;
      const firstGain = cost[a * size + afterA]! - cost[a * size + next]!;
      if (firstGain <= 0) break;
      const j = (position[next]! || size) - 1;
      const b = order[j]!;
      const openGain = firstGain + cost[b * size + next]!;
      const nearB = this.neighbours[b]!;
      for (let other = 0; other < nearB.length; other++) {
        const afterC = nearB[other]!;
        const secondGain = openGain - cost[b * size + afterC]!;
        if (secondGain <= 0) break;
        const k = (position[afterC]! || size) - 1;
        if ((k - i + size) % size <= (j - i + size) % size) continue;
        const c = order[k]!;
        if (secondGain + cost[c * size + afterC]! - cost[c * size + afterA]! > LEAST_GAIN) {
          return this.swap([i, j, k]);
        }
      }
      if (next !== 0 && this.reverse(i, j + 1)) return [i, j + 1];
      if (i > 0 && this.reverse(i - 1, j)) return [i - 1, j];
    }
    return [];
  }

  private swap(cuts: [number, number, number]): number[] {
    const { order } = this;
    const [i, j, k] = cuts.sort((a, b) => a - b);
    const head = order.slice(0, i + 1);
    this.follow(
      head.concat(order.slice(j + 1, k + 1), order.slice(i + 1, j + 1), order.slice(k + 1)),
      i,
    );
    return cuts;
  }

  /** Turns round the stretch between two cuts, if that is shorter. */
  private reverse(oneCut: number, otherCut: number): boolean {
    const { size, cost, order, forward, backward } = this;
    const i = Math.min(oneCut, otherCut);
    const j = Math.max(oneCut, otherCut);
    if (j - i < 2) return false;
    const after = order[j + 1]!;
    const now = forward[j]! - forward[i]! + cost[order[j]! * size + after]!;
    const turned =
      cost[order[i]! * size + order[j]!]! +
      backward[j]! -
      backward[i + 1]! +
      cost[order[i + 1]! * size + after]!;
    if (now - turned <= LEAST_GAIN) return false;
    this.follow(
      order.slice(0, i + 1).concat(order.slice(i + 1, j + 1).reverse(), order.slice(j + 1)),
      i,
    );
    return true;
  }
}
