// A drive that shortens itself by local moves. Roads are asymmetric, so the main move swaps two
// stretches without turning either round, and a reversal is priced in both directions.
// It runs on phones without a JIT, where plain arrays and loops are quickest.

// For a move's second new leg. Its first may lead anywhere, or it could never leave a village.
const NEAREST_TRIED = 16;
// Below this a gain is rounding error, and chasing it could go on for ever.
const LEAST_GAIN = 1e-3;

export class Tour {
  /** The start comes again at the end, at no cost, so that the last stop has a successor. */
  order: number[] = [];
  movesTried = 0;
  private readonly size: number;
  private readonly cost: number[][];
  /** How much longer each leg is when driven backwards. */
  private readonly turnCost: number[][];
  /** Each stop's others, the nearest first. */
  private readonly neighbours: number[][];
  private readonly position: number[];
  /** The sum of `turnCost` from the start to each position. */
  private readonly turnCostUpTo: number[];

  constructor(meters: number[][], order: number[]) {
    const cost = meters.map((row) => [0, ...row.slice(1)]);
    this.size = cost.length;
    this.cost = cost;
    this.turnCost = cost.map((row, from) => row.map((there, to) => cost[to]![from]! - there));
    this.neighbours = cost.map((row, from) =>
      [...row.keys()].filter((to) => to !== from).sort((a, b) => row[a]! - row[b]! || a - b),
    );
    this.position = cost.map(() => 0);
    this.turnCostUpTo = cost.map(() => 0);
    this.follow([...order, 0]);
  }

  length(): number {
    const { size, cost, order } = this;
    let sum = 0;
    for (let index = 1; index < size; index++) sum += cost[order[index - 1]!]![order[index]!]!;
    return sum;
  }

  /** Takes a new order, which is the same as the old one up to `unchanged`. */
  follow(order: number[], unchanged = 0): void {
    const { size, turnCost, position, turnCostUpTo } = this;
    this.order = order;
    let from = order[unchanged]!;
    let sum = turnCostUpTo[unchanged]!;
    for (let index = unchanged + 1; index < size; index++) {
      const to = order[index]!;
      position[to] = index;
      turnCostUpTo[index] = sum += turnCost[from]![to]!;
      from = to;
    }
  }

  /** Tries moves around these stops, and around every stop that a move touches. */
  shorten(stops: number[]): void {
    const waiting = new Set(stops);
    for (const stop of waiting) {
      waiting.delete(stop);
      const before = this.order;
      this.moveAt(stop)?.forEach((cut) => waiting.add(before[cut]!).add(before[cut + 1]!));
    }
  }

  /** Makes the first move found that gives `a` a nearer successor, and returns where it cut. */
  private moveAt(a: number): number[] | undefined {
    const { size, cost, position, order, neighbours } = this;
    const i = position[a]!;
    const afterA = order[i + 1]!;
    const fromA = cost[a]!;
    const nearA = neighbours[a]!;
    for (let rank = 0; rank < nearA.length; rank++) {
      const next = nearA[rank]!;
      const firstGain = fromA[afterA]! - fromA[next]!;
      if (firstGain <= 0) break;
      const j = (position[next]! || size) - 1;
      const fromB = cost[order[j]!]!;
      const nearB = neighbours[order[j]!]!;
      const openGain = firstGain + fromB[next]!;
      let other = 0;
      for (; other < NEAREST_TRIED && other < nearB.length; other++) {
        const afterC = nearB[other]!;
        const secondGain = openGain - fromB[afterC]!;
        if (secondGain <= 0) break;
        const k = (position[afterC]! || size) - 1;
        const isBetweenCuts = i < j ? i <= k && k <= j : i <= k || k <= j;
        if (isBetweenCuts) continue;
        const fromC = cost[order[k]!]!;
        if (secondGain + fromC[afterC]! - fromC[afterA]! > LEAST_GAIN) return this.swap(i, j, k);
      }
      this.movesTried += other + 2;
      if (next !== 0 && this.reverse(i, j + 1)) return [i, j + 1];
      if (i > 0 && this.reverse(i - 1, j)) return [i - 1, j];
    }
  }

  private swap(oneCut: number, secondCut: number, thirdCut: number): number[] {
    const { order } = this;
    const i = Math.min(oneCut, secondCut, thirdCut);
    const k = Math.max(oneCut, secondCut, thirdCut);
    const j = oneCut + secondCut + thirdCut - i - k;
    const head = order.slice(0, i + 1);
    this.follow(
      head.concat(order.slice(j + 1, k + 1), order.slice(i + 1, j + 1), order.slice(k + 1)),
      i,
    );
    return [i, j, k];
  }

  /** Turns round the stretch between two cuts, if that is shorter. */
  private reverse(oneCut: number, otherCut: number): boolean {
    const i = oneCut < otherCut ? oneCut : otherCut;
    const j = oneCut + otherCut - i;
    if (j - i < 2) return false;
    const { cost, order, turnCostUpTo } = this;
    const fromBefore = cost[order[i]!]!;
    const first = order[i + 1]!;
    const last = order[j]!;
    const after = order[j + 1]!;
    const now = fromBefore[first]! + cost[last]![after]!;
    const turned =
      fromBefore[last]! + cost[first]![after]! + turnCostUpTo[j]! - turnCostUpTo[i + 1]!;
    if (now - turned <= LEAST_GAIN) return false;
    this.follow(
      order.slice(0, i + 1).concat(order.slice(i + 1, j + 1).reverse(), order.slice(j + 1)),
      i,
    );
    return true;
  }
}
