import { setTimeout as sleep } from 'node:timers/promises';
import { straightLeg } from '@porchlight/domain';
import type { Distance, DistanceTable, Leg, Point } from '@porchlight/domain';
import type { CoreContext } from '../context';
import { createLocator } from './addresses/locate';
import type { RoadEngine } from './roads/protocol';
import { measureRoutes } from './roads/routeLegs';
import { createRouters } from './roads/routers';

/** Enough to start the router and measure a full route. Later legs reach devices by the feed. */
const SAVE_PATIENCE_MS = 3000;
/** Less than the app waits for a reply. */
const ANSWER_PATIENCE_MS = 10_000;

/** Call these outside `write`: they can take a while. */
export interface Geo {
  /** A pin for each address, or null where there is any doubt. */
  locate(districtId: string, addresses: string[]): Promise<(Point | null)[]>;
  /** From each point to the next. Like `matrix`, it falls back on straight lines. */
  legs(districtId: string, points: Point[]): Promise<Leg[]>;
  matrix(districtId: string, points: Point[]): Promise<DistanceTable>;
  /** Swaps these routes' straight lines for roads. It never fails its caller, or keeps it long. */
  addRoadLegs(districtId: string, routeIds: string[]): Promise<void>;
  /** Waits for the work that `addRoadLegs` left running. */
  settle(): Promise<void>;
  close(): Promise<void>;
}

/** From a place to itself there is no drive, and nothing approximate about that. */
function orStraight<Road extends Distance>(road: Road | null | undefined, from: Point, to: Point) {
  const straight = straightLeg(from, to);
  return road && straight.meters > 0 ? road : straight;
}

export function createGeo(context: CoreContext): Geo {
  const routers = createRouters(context);
  const underWay = new Set<Promise<unknown>>();
  let isClosing = false;

  /** Gives nothing if there is no map, or the engine fails or is slow. Slow work still goes on. */
  function withEngine<Result>(
    districtId: string,
    patienceMs: number,
    use: (engine: RoadEngine) => Promise<Result>,
  ) {
    const work: Promise<Result | null> = routers
      .engineFor(districtId)
      .then((engine) => engine && use(engine))
      .catch((error: unknown) => {
        if (!isClosing) context.reportFault(error, 'routing');
        return null;
      })
      .finally(() => underWay.delete(work));
    underWay.add(work);
    return Promise.race([work, sleep(patienceMs, null, { ref: false })]);
  }

  const settle = async () => void (await Promise.all(underWay));

  return {
    locate: createLocator(context),
    async legs(districtId, points) {
      const trips = points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
      const legs = await withEngine(districtId, ANSWER_PATIENCE_MS, (engine) => engine.legs(trips));
      return trips.map(({ from, to }, index) => orStraight(legs?.[index], from, to));
    },
    async matrix(districtId, points) {
      const table = await withEngine(districtId, ANSWER_PATIENCE_MS, (engine) =>
        engine.matrix(points),
      );
      const distances = points.map((from, row) =>
        points.map((to, column) => {
          const meters = table?.[row]?.[column] ?? null;
          return orStraight(meters === null ? null : { meters, approximate: false }, from, to);
        }),
      );
      return {
        meters: distances.map((row) => row.map(({ meters }) => meters)),
        approximate: distances.flat().some(({ approximate }) => approximate),
      };
    },
    async addRoadLegs(districtId, routeIds) {
      if (routeIds.length === 0) return;
      await withEngine(districtId, SAVE_PATIENCE_MS, (engine) =>
        measureRoutes(context, engine, districtId, routeIds),
      );
    },
    settle,
    async close() {
      isClosing = true;
      await routers.close();
      await settle();
    },
  };
}
