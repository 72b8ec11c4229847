import type { Instant, User } from '@porchlight/domain';
import { bearerFinder, type FindBearer } from './auth/bearers';
import type { DistrictRow } from './districts/rows';
import { createGeo, type Geo } from './geo/createGeo';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { DistrictScope, Store } from './store/types';

/** The outside world. An entry point hands it in. */
export interface OutsideParts {
  store: Store;
  mailer: Mailer;
  settings: Settings;
  clock?: () => number;
  /** Hears of faults in work that no request waits for. */
  reportFault: (error: unknown, during: string) => void;
}

export interface CoreContext extends OutsideParts {
  now: () => Instant;
}

export interface Context extends CoreContext {
  findBearer: FindBearer;
  geo: Geo;
}

export interface Caller {
  user: User;
  /** As it stood when the request arrived. */
  district: DistrictRow;
  scope: DistrictScope;
  sessionId: string;
  lastSyncAt: Instant | null;
}

export function createContext(parts: OutsideParts): Context {
  const { clock = Date.now } = parts;
  const core = { ...parts, now: () => new Date(clock()).toISOString() };
  return { ...core, findBearer: bearerFinder(core), geo: createGeo(core) };
}

export function scopeOf({ id, districtId, role }: User): DistrictScope {
  return role === 'coordinator' ? { districtId } : { districtId, advocateId: id };
}
