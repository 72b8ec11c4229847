import type { Point } from '@porchlight/domain';
import type { CoreContext } from '../context';

/** Call these outside `write`: they can take a while. */
export interface Geo {
  /** A pin for each address, or null where there is any doubt. */
  locate(districtId: string, addresses: string[]): Promise<(Point | null)[]>;
  /** Swaps these routes' straight lines for roads, where it can. It never fails its caller. */
  addRoadLegs(districtId: string, routeIds: string[]): Promise<void>;
  close(): Promise<void>;
}

export function createGeo(_context: CoreContext): Geo {
  return {
    locate: async (_districtId, addresses) => addresses.map(() => null),
    addRoadLegs: async () => {},
    close: async () => {},
  };
}
