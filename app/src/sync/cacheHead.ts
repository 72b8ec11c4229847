import type { District, Instant, User } from '@porchlight/domain';
import { CACHE, type Vault } from './vault';

/** Raise it when a cached record changes shape: devices then drop their cache and reload. */
const CACHE_FORMAT = 1;
const HEAD = `${CACHE}head`;

/** What every format keeps, so that an upgrade signs nobody out. */
export interface Profile {
  user: User;
  district: District;
  /** When the server last answered, by the device's clock. */
  reachedAt: Instant;
}

export interface CacheHead extends Profile {
  format: number;
  /** New with each write, so that a tab can tell that another has written. */
  revision: string;
  /** Empty when everything must be loaded afresh. */
  cursor: string;
  shelves: Record<string, { revision: string; live: boolean }>;
  /** Years whose finished work was dropped for lack of space. */
  shedYears: string[];
  unopenedIds: string[];
}

export const emptyHead = ({ user, district, reachedAt }: Profile): CacheHead => ({
  user,
  district,
  reachedAt,
  format: CACHE_FORMAT,
  revision: '',
  cursor: '',
  shelves: {},
  shedYears: [],
  unopenedIds: [],
});

export async function readHead(vault: Vault): Promise<CacheHead | undefined> {
  const head = await vault.reread<CacheHead>(HEAD);
  return head && head.format !== CACHE_FORMAT ? emptyHead(head) : head;
}

export const writeHead = (vault: Vault, head: CacheHead) => vault.write(HEAD, head);
