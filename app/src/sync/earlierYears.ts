import type { FeedPage } from '@porchlight/domain';
import type { SyncService } from '../services/syncService';
import type { Cache } from './cache';
import { joinPages } from './feedPages';

/** Loads an advocate's earlier records: from storage, or from the server once their year is shed. */
export class EarlierYears {
  private readonly picked = new Set<string>();

  constructor(
    private readonly cache: Cache,
    private readonly service: SyncService,
    /** Keeps a sync from running meanwhile, whose news an older page would overwrite. */
    private readonly betweenSyncs: (work: () => Promise<void>) => Promise<void>,
  ) {}

  async loadYear(year: string): Promise<void> {
    this.picked.add(year);
    await this.cache.load((shelf) => shelf.year === year);
    if (this.isMissing(year)) await this.betweenSyncs(() => this.fetch(year));
  }

  async loadAssignments(ids: string[]): Promise<void> {
    await this.cache.loadAssignments(ids);
    for (const year of [...this.cache.head.shedYears].reverse()) {
      if (ids.some((id) => !this.cache.records.assignments.has(id))) await this.loadYear(year);
    }
  }

  /** Brings back the shed years that the cache let go when another tab synced. */
  async refetch(): Promise<void> {
    for (const year of this.picked) if (this.isMissing(year)) await this.loadYear(year);
  }

  private isMissing(year: string): boolean {
    const { head, fetchedYears } = this.cache;
    return (
      head.user.role === 'advocate' && head.shedYears.includes(year) && !fetchedYears.has(year)
    );
  }

  private async fetch(year: string): Promise<void> {
    if (!this.isMissing(year)) return;
    let feed: FeedPage | undefined;
    do feed = joinPages(feed, await this.service.pull({ year, since: feed?.cursor }));
    while (feed.more);
    const { assignments, routes } = feed;
    await this.cache.update(() => ({ assignments, routes, fetchedYear: year }));
  }
}
