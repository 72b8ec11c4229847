// A wrong pin sends somebody to a stranger's door, so any doubt means no pin.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  boundsOf,
  centerOf,
  cornersOf,
  groupBy,
  haversineMeters,
  inChunks,
  roundPoint,
} from '@porchlight/domain';
import type { Point } from '@porchlight/domain';
import type { CoreContext } from '../../context';
import type { Tables } from '../../store/types';
import type { AddressPointRow } from '../rows';
import { loadGazetteer, type Gazetteer } from './gazetteer';
import { readingsOf } from './readings';

const ADDRESSES_PER_TURN = 500;
const SAME_PLACE_METERS = 100;
const GAZETTEERS_KEPT = 4;

function agreedPoint(points: Point[]): Point | null {
  if (points.length === 0) return null;
  const bounds = boundsOf(points);
  return haversineMeters(...cornersOf(bounds)) <= SAME_PLACE_METERS
    ? roundPoint(centerOf(bounds))
    : null;
}

/** In a large complex, the unit's own point comes first, and then the one for the whole of it. */
function pinAmong(candidates: AddressPointRow[], unit = ''): Point | null {
  const byUnit = groupBy(candidates, (point) => point.unit);
  const isOneComplex = (['city', 'zip'] as const).every(
    (field) => new Set(candidates.map((point) => point[field]).filter(Boolean)).size <= 1,
  );
  return agreedPoint((isOneComplex && (byUnit.get(unit) ?? byUnit.get(''))) || candidates);
}

async function locateSome(db: Tables, gazetteer: Gazetteer, addresses: string[]) {
  const readings = addresses.map((address) => readingsOf(address, gazetteer));
  const found = await db.addressPoints.find({ key: { in: readings.flat().map(({ key }) => key) } });
  const points = groupBy(found, ({ key }) => key);
  return readings.map((possible) => {
    const candidates = possible.flatMap(
      (reading) =>
        points.get(reading.key)?.filter((point) => gazetteer.localities.holds(reading, point)) ??
        [],
    );
    return pinAmong(candidates, possible[0]?.unit);
  });
}

export function createLocator({ store }: CoreContext) {
  /** By district, the least recently used first. */
  const kept = new Map<string, { version: string; gazetteer: Promise<Gazetteer> }>();

  async function gazetteerFor(districtId: string): Promise<Gazetteer | null> {
    const db = store.scoped({ districtId });
    const version = (await db.geoImports.find({}, { orderBy: ['id'] })).map(({ id }) => id).join();
    if (!version) return null;
    const known = kept.get(districtId);
    const entry = known?.version === version ? known : { version, gazetteer: loadGazetteer(db) };
    kept.delete(districtId);
    kept.set(districtId, entry);
    [...kept.keys()].slice(0, -GAZETTEERS_KEPT).forEach((unused) => kept.delete(unused));
    entry.gazetteer.catch(() => kept.delete(districtId));
    return entry.gazetteer;
  }

  return async (districtId: string, addresses: string[]): Promise<(Point | null)[]> => {
    const gazetteer = addresses.length > 0 && (await gazetteerFor(districtId));
    if (!gazetteer) return addresses.map(() => null);
    const pins: (Point | null)[] = [];
    for (const some of inChunks(addresses, ADDRESSES_PER_TURN)) {
      pins.push(...(await locateSome(store.scoped({ districtId }), gazetteer, some)));
      await nextTurn();
    }
    return pins;
  };
}
