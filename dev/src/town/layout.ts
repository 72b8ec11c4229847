// The made-up town is a grid of blocks, bent so that its streets curve. Avenues run north along the
// columns and streets run east along the rows; a river takes one column of blocks.
import type { Point } from '@porchlight/domain';

const CENTER = { lat: 43.62, lng: -120.42 };
const BLOCK_METERS = 190;
const METERS_PER_DEGREE = 111_195;
const ROWS_BETWEEN_BRIDGES = 12;

/** Column and row. Fractions lie inside a block. */
export type GridPoint = [column: number, row: number];

export type Layout = ReturnType<typeof townLayout>;

/** `size` multiplies the area, and with it the number of houses. */
export function townLayout(size: number) {
  const columns = Math.round(24 * Math.sqrt(size));
  const rows = Math.round(20 * Math.sqrt(size));
  const riverColumn = Math.floor(columns / 2);
  // The lake covers the four blocks around this crossing.
  const lake: GridPoint = [5, 14];
  const parks: { name: string; block: GridPoint }[] = [
    { name: 'Firefly Park', block: [8, 6] },
    { name: 'Lamplighter Green', block: [16, 11] },
    { name: 'Kite Hill Park', block: [20, 2] },
    { name: 'Ferry Commons', block: [14, 17] },
  ];

  function pointAt([column, row]: GridPoint): Point {
    const east = (column - columns / 2) * BLOCK_METERS + 150 * Math.sin(row / 2.6 + column / 9);
    const north = (row - rows / 2) * BLOCK_METERS + 90 * Math.sin(column / 3.1);
    const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180);
    return {
      lat: Number((CENTER.lat + north / METERS_PER_DEGREE).toFixed(6)),
      lng: Number((CENTER.lng + east / metersPerDegreeEast).toFixed(6)),
    };
  }

  const hasBridge = (row: number) => row % ROWS_BETWEEN_BRIDGES === 4;
  const inRiver = ([column]: GridPoint) => column > riverColumn && column < riverColumn + 1;
  const byLake = ([column, row]: GridPoint) =>
    Math.abs(column - lake[0]) < 1 && Math.abs(row - lake[1]) < 1;
  const inPark = ([column, row]: GridPoint) =>
    parks.some(({ block }) => block[0] === Math.floor(column) && block[1] === Math.floor(row));

  return {
    columns,
    rows,
    riverColumn,
    lake,
    parks,
    pointAt,
    hasBridge,
    inRiver,
    isPaved: (at: GridPoint) => !byLake(at) && (!inRiver(at) || hasBridge(at[1])),
    isBuildable: (at: GridPoint) => !byLake(at) && !inRiver(at) && !inPark(at),
  };
}
