import { straightTable, type DistanceTable, type Point } from '@porchlight/domain';
import { within } from '../../platform/within';
import { useOnline, useServices } from '../useClient';

// A full route's table takes about a second, so longer than this means one bar of signal.
const PATIENCE_MS = 4000;

/** Measures along roads, or in straight lines when the server is out of reach or slow. */
export function useDistanceTable() {
  const { geo } = useServices();
  const online = useOnline();
  return async (points: Point[]): Promise<DistanceTable> => {
    const straight = () => ({ meters: straightTable(points), approximate: true });
    return online ? within(PATIENCE_MS, geo.matrix(points)).catch(straight) : straight();
  };
}
