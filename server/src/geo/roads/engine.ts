// Runs only in the router's process, since loading Valhalla fails where it has no binary.
import { existsSync } from 'node:fs';
import type { Leg, Point } from '@porchlight/domain';
import { Actor } from '@valhallajs/valhallajs';
import { Semaphore } from 'async-mutex';
import { graphFolder, valhallaConfig } from './graph';
import { ROUTER_THREADS, type RoadEngine, type Trip } from './protocol';

const ROWS_AT_A_TIME = 7;
/** After this long, the rest of a table is straight lines. */
const TABLE_PATIENCE_MS = 8000;
const DRIVING = { costing: 'auto', directions_type: 'none' };

interface Cell {
  distance: number;
  time: number | null;
}

// A point at the pole makes Valhalla fail the whole question, where it should find no road.
const toLocation = ({ lat, lng }: Point) => ({ lat: Math.min(lat, 89), lon: lng });
const toMeters = (kilometers: number) => Math.round(kilometers * 1000);

/** Valhalla's own refusals have a number: no road nearby, no way through, too far apart. */
function noRoad(error: unknown): null {
  if (typeof (error as { code?: unknown }).code !== 'number') throw error;
  return null;
}

export function openEngine(mapFolder: string): RoadEngine {
  // With no graph Valhalla would answer "no road" to everything, and be believed.
  if (!existsSync(graphFolder(mapFolder))) {
    throw new Error(`There is no map in ${mapFolder}. Check DATA_DIR, or run import-map again.`);
  }
  const actor = new Actor(valhallaConfig(mapFolder));
  // Tables leave a thread free, so that nobody's legs wait for one.
  const tableThreads = new Semaphore(ROUTER_THREADS - 1);

  async function legOf({ from, to }: Trip): Promise<Leg | null> {
    const route = await actor
      .route({ ...DRIVING, locations: [from, to].map(toLocation) })
      .catch(noRoad);
    if (!route) return null;
    const [{ summary, shape }] = route.trip.legs;
    const seconds = Math.round(summary.time);
    return { meters: toMeters(summary.length), seconds, approximate: false, polyline: shape };
  }

  // One bad stop would fail a whole route, and going one by one lets other people's legs in between.
  async function legs(trips: Trip[]) {
    const found = [];
    for (const trip of trips) found.push(await legOf(trip));
    return found;
  }

  async function nearRoads(points: Point[]): Promise<Point[]> {
    const found = await actor
      .locate({ ...DRIVING, locations: points.map(toLocation) })
      .catch(noRoad);
    return points.filter((_, index) => found?.[index].edges?.length > 0);
  }

  async function roadRows(points: Point[]): Promise<Cell[][]> {
    const deadline = performance.now() + TABLE_PATIENCE_MS;
    const targets = points.map(toLocation);
    const parts = Array.from({ length: Math.ceil(points.length / ROWS_AT_A_TIME) }, (_, index) =>
      tableThreads.runExclusive(async (): Promise<Cell[][]> => {
        const sources = targets.slice(index * ROWS_AT_A_TIME, (index + 1) * ROWS_AT_A_TIME);
        const isLate = performance.now() > deadline;
        const part = isLate
          ? null
          : await actor.matrix({ ...DRIVING, sources, targets }).catch(noRoad);
        return part?.sources_to_targets ?? sources.map(() => []);
      }),
    );
    return (await Promise.all(parts)).flat();
  }

  async function matrix(points: Point[]) {
    const reachable = await nearRoads(points);
    const rows = await roadRows(reachable);
    return points.map((from) =>
      points.map((to) => {
        const cell = rows[reachable.indexOf(from)]?.[reachable.indexOf(to)];
        // A pair with no way between them has a distance of 0, but no time.
        return cell && cell.time !== null ? toMeters(cell.distance) : null;
      }),
    );
  }

  return { legs, matrix };
}
