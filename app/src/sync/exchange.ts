// One sync: send the queue in batches, read the feed to its end, store it, and only then let the
// answered changes leave the queue. Stopping between any two steps costs only a repeat.
import { byId } from '@porchlight/domain';
import type { ChangeResult, FeedPage, Instant, PendingChange, Role } from '@porchlight/domain';
import { unreachable } from '../api/http';
import type { SyncService } from '../services/syncService';
import { Batching } from './batching';
import type { Cache } from './cache';
import { erasedIds, forgetErased } from './erasure';
import { cacheUpdateFor, joinPages } from './feedPages';
import type { KeptAssignments } from './keptAssignments';
import type { Outbox } from './outbox';
import { requeueLostWork } from './recovery';
import { undeliverable, withVerdicts } from './verdicts';

interface ExchangeParts {
  service: SyncService;
  cache: Cache;
  outbox: Outbox;
  kept: KeptAssignments;
  now: () => Instant;
  newId: () => string;
}

/** Pages gathered so far. They outlast a failure, so a long load on a weak signal still ends. */
interface Reading {
  cacheCursor: string;
  since: string;
  role: Role;
  feed?: FeedPage;
}

export class Exchange {
  private reading?: Reading;
  private batching = new Batching();

  constructor(private readonly parts: ExchangeParts) {}

  async run(): Promise<void> {
    const { outbox } = this.parts;
    do {
      const { pending, unconfirmed } = outbox.contents;
      // Whatever the server turns out to have lost must go first.
      const isReloading = unconfirmed.length > 0 || this.reading?.feed?.reset;
      if (isReloading || pending.length === 0) await this.trade([]);
      else await this.send(this.batching.next(pending));
    } while (outbox.contents.pending.length > 0);
    this.batching = new Batching();
  }

  private async send(batch: PendingChange[]): Promise<void> {
    const { outbox, now } = this.parts;
    try {
      const results = await this.trade(batch);
      await outbox.edit((held) => ({ ...withVerdicts(held, results, now()), lastSentAt: now() }));
    } catch (error) {
      await this.countTry(batch).catch(() => {});
      // News must arrive even while the queue is stuck. If it does, the signal is not to blame.
      await this.trade([]);
      const hopeless = this.batching.noteFailure(batch);
      if (!hopeless) throw error;
      await outbox.edit((held) => withVerdicts(held, [undeliverable(hopeless)], now()));
    }
  }

  private async trade(batch: PendingChange[]): Promise<ChangeResult[]> {
    const { feed, isFullLoad, results } = await this.converse(batch);
    await this.receive(feed, isFullLoad, erasedIds(feed, batch, results));
    return results;
  }

  private async converse(batch: PendingChange[]) {
    const { cache, outbox } = this.parts;
    const { cursor, user } = cache.head;
    if (this.reading?.cacheCursor !== cursor) {
      const since = outbox.contents.unconfirmed.length > 0 ? '' : cursor;
      this.reading = { cacheCursor: cursor, since, role: user.role };
    }
    const { reading } = this;
    const { results, ...first } = await this.request(reading, batch);
    for (let page: FeedPage = first; ; page = await this.request(reading, [])) {
      if (page.user.role !== reading.role) {
        // Another role sees other records, so nothing read so far counts.
        Object.assign(reading, { since: '', role: page.user.role, feed: undefined });
        continue;
      }
      const feed = (reading.feed = joinPages(reading.feed, page));
      if (page.more) continue;
      this.reading = undefined;
      return { feed, results, isFullLoad: feed.reset || reading.since === '' };
    }
  }

  private async request({ feed, since, role }: Reading, batch: PendingChange[]) {
    const { service, now } = this.parts;
    const request = { since: feed?.cursor ?? since, records: role === 'advocate' };
    if (batch.length === 0) return { ...(await service.pull(request)), results: [] };
    const changes = batch.map(({ id, entity, payload }) => ({ id, entity, payload }));
    const reply = await service.push({ ...request, changes, sentAt: now(), unlessReset: true });
    const isAnswered = batch.every(({ id }, index) => reply.results[index]?.id === id);
    if (!isAnswered && !reply.reset) throw unreachable();
    return reply;
  }

  private async receive(feed: FeedPage, isFullLoad: boolean, erased: string[]): Promise<void> {
    const { cache, outbox, kept, now } = this.parts;
    if (feed.user.role === 'coordinator') kept.noteDeleted(feed.removed.assignments);
    // Both come before the cursor moves, after which nothing would call for them again.
    if (isFullLoad) await requeueLostWork(this.parts, feed.assignments, now());
    if (erased.length > 0) await forgetErased(outbox, erased);
    await cache.update(() => cacheUpdateFor(cache, feed, { isFullLoad, now: now() }));
  }

  private countTry(batch: PendingChange[]): Promise<void> {
    const tried = byId(batch);
    return this.parts.outbox.edit(({ pending }) => ({
      pending: pending.map((one) => (tried.has(one.id) ? { ...one, tries: one.tries + 1 } : one)),
    }));
  }
}
