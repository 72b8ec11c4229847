import { groupBy } from '@porchlight/domain';
import type { Position } from './nodePlaces';

export const isRing = (refs: number[]) => refs.length > 3 && refs[0] === refs.at(-1);

/** Joins ways end to end, whichever way each runs. A ring that the extract cut short stays open. */
export function joinWays(ways: number[][]): number[][] {
  const ends = ways.flatMap((way) => [way[0], way.at(-1)].map((node) => ({ node, way })));
  const meeting = groupBy(ends, ({ node }) => node);
  const unused = new Set(ways);

  function extend(ring: number[]): number[] {
    while (!isRing(ring)) {
      const next = meeting.get(ring.at(-1))?.find(({ way }) => unused.has(way))?.way;
      if (!next) break;
      unused.delete(next);
      ring.push(...(next[0] === ring.at(-1) ? next : next.toReversed()).slice(1));
    }
    return ring;
  }
  return ways.flatMap((way) => (unused.delete(way) ? [extend(extend([...way]).reverse())] : []));
}

function encloses(ring: Position[], [x, y]: Position): boolean {
  const crossed = ring.filter(([fromX, fromY], index) => {
    const [toX, toY] = ring.at(index - 1) ?? [fromX, fromY];
    return fromY > y !== toY > y && x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY);
  });
  return crossed.length % 2 === 1;
}

/** Each outline, followed by the holes that lie in it. */
export function polygonsOf(outlines: Position[][], holes: Position[][]): Position[][][] {
  return outlines.map((outline) => [
    outline,
    ...holes.filter(([corner]) => corner && encloses(outline, corner)),
  ]);
}
