import DataLoader from 'dataloader';
import type { CoreContext } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import type { Bearer } from './store';
import { hashToken } from './tokens';

export type FindBearer = (authorization?: string) => Promise<Bearer | undefined>;

/** Requests that arrive together share one query. Nothing is kept, so a sign-out holds at once. */
export function bearerFinder({ store, now }: CoreContext): FindBearer {
  const bearers = new DataLoader(
    (hashes: readonly string[]) =>
      store.scoped(EVERY_DISTRICT).queries.auth.findBearers(hashes, now()),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return async (authorization = '') => {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    return token ? bearers.load(hashToken(token)) : undefined;
  };
}
