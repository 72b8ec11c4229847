import type { FeedPage } from '@porchlight/domain';
import type { SyncService } from '../services/syncService';
import type { Cache } from './cache';
import { joinPages } from './feedPages';

/** Loads an advocate's earlier records: from storage, or from the server once their year is shed. */
export class EarlierYears {
  private readonly fetched = new Set<string>();

  constructor(
    private readonly cache: Cache,
    private readonly service: SyncService,
    /** Keeps a sync from running meanwhile, whose news an older page would overwrite. */
    private readonly betweenSyncs: (work: () => Promise<void>) => Promise<void>,
  ) {}

  async loadYear(year: string): Promise<void> {
    await this.cache.load((shelf) => shelf.year === year);
    if (this.shedYears.includes(year) && !this.fetched.has(year)) await this.fetch(year);
  }

  async loadAssignments(ids: string[]): Promise<void> {
    await this.cache.loadAssignments(ids);
    for (const year of [...this.shedYears].reverse()) {
      if (ids.some((id) => !this.cache.records.assignments.has(id))) await this.loadYear(year);
    }
  }

  /** Another tab's sync carries no news of records that only this one holds. */
  async refetch(): Promise<void> {
    for (const year of [...this.fetched]) await this.fetch(year);
  }

  private get shedYears(): string[] {
    const { user, shedYears } = this.cache.head;
    return user.role === 'advocate' ? shedYears : [];
  }

  private fetch(year: string): Promise<void> {
    this.fetched.delete(year);
    return this.betweenSyncs(async () => {
      let feed: FeedPage | undefined;
      do feed = joinPages(feed, await this.service.pull({ year, since: feed?.cursor }));
      while (feed.more);
      const { assignments, routes } = feed;
      await this.cache.update(() => ({ assignments, routes }));
      this.fetched.add(year);
    });
  }
}
