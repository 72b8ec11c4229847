// Everything that a signed-in user has on this device, wired together and shown in the stores.
import { academicYearOf, dateIn, recordsNamedBy } from '@porchlight/domain';
import type { NewChange } from '@porchlight/domain';
import type { Device } from '../platform/device.types';
import type { SyncService } from '../services/syncService';
import { showSignedIn, type Stores } from '../stores';
import { Cache } from '../sync/cache';
import type { CacheHead } from '../sync/cacheHead';
import { EarlierYears } from '../sync/earlierYears';
import { Exchange } from '../sync/exchange';
import { KeptAssignments } from '../sync/keptAssignments';
import { toPendingChanges, type View } from '../sync/newChanges';
import { Outbox } from '../sync/outbox';
import { createOverlay } from '../sync/overlay';
import { noteRecentWork } from '../sync/recovery';
import type { Vault } from '../sync/vault';
import type { SaveOptions } from './types';

interface WorkspaceParts {
  device: Device;
  vault: Vault;
  service: SyncService;
  stores: Stores;
  closed: AbortSignal;
}

const assignmentsNamedBy = (changes: NewChange[]) =>
  changes.flatMap((change) => recordsNamedBy({ id: '', ...change }).assignmentIds);

export class Workspace {
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly earlier: EarlierYears;
  readonly kept: KeptAssignments;
  private readonly exchange: Exchange;
  private readonly overlay = createOverlay();
  private isOpen = false;

  constructor(
    private readonly parts: WorkspaceParts,
    head: CacheHead,
  ) {
    const { device, vault, service } = parts;
    const { newId } = device.crypto;
    const cache = (this.cache = new Cache(device, vault, head, () => this.show()));
    const outbox = (this.outbox = new Outbox({
      vault,
      newId,
      loadRecordsFor: async (pending) => {
        await this.loadCurrentWork();
        await cache.loadAssignments(assignmentsNamedBy(pending));
      },
      makeRoom: () => cache.makeRoom(),
      onWritten: () => {
        this.show();
        device.tabs.announce();
      },
    }));
    const kept = (this.kept = new KeptAssignments(cache, outbox));
    this.exchange = new Exchange({ service, cache, outbox, kept, newId, now: () => this.now() });
    this.earlier = new EarlierYears(cache, service, (work) => this.holdingSyncLock(work));
  }

  async open(): Promise<void> {
    await this.catchUp();
    this.isOpen = true;
    this.show();
  }

  /** What a launch leaves until the first screen is up. */
  async finishOpening(): Promise<void> {
    await this.cache.load(({ kind }) => kind === 'routes');
    await this.cache.sweep();
  }

  /** Takes up what is stored, which another tab may have changed. */
  async catchUp(): Promise<void> {
    await this.outbox.reload();
    await this.loadCurrentWork();
    this.earlier.refetch().catch(() => {});
  }

  sync(): Promise<void> {
    return this.holdingSyncLock(async () => {
      await this.catchUp();
      await this.outbox.salvage();
      await this.exchange.run();
      await this.outbox.removeFinishedDrafts();
    });
  }

  async save(changes: NewChange[], { draftKey, replaces }: SaveOptions = {}): Promise<void> {
    const seen = this.view();
    await this.cache.loadAssignments(assignmentsNamedBy(changes));
    await this.outbox.edit(({ pending, refused, finishedDrafts }) => ({
      pending: pending.concat(
        toPendingChanges(changes, {
          seen,
          current: this.view(),
          profile: this.cache.head,
          now: this.now(),
          newId: this.parts.device.crypto.newId,
          isReentry: replaces !== undefined,
        }),
      ),
      refused: refused.filter(({ change }) => change.id !== replaces),
      finishedDrafts: finishedDrafts.concat(draftKey ?? []),
    }));
  }

  /** A restored server forgets sessions too, so a refused one may mean that outcomes were lost. */
  noteRecentWork(): Promise<void> {
    return noteRecentWork(this.cache, this.outbox, this.now());
  }

  discardRefused(changeId: string): Promise<void> {
    return this.outbox.edit(({ refused }) => ({
      refused: refused.filter(({ change }) => change.id !== changeId),
    }));
  }

  markOpened(assignmentId: string): void {
    const { cache } = this;
    if (!cache.head.unopenedIds.includes(assignmentId)) return;
    const others = () => cache.head.unopenedIds.filter((id) => id !== assignmentId);
    // At worst the mark comes back.
    cache.update(() => ({ head: { unopenedIds: others() } })).catch(() => {});
  }

  private holdingSyncLock(work: () => Promise<void>): Promise<void> {
    return this.parts.vault.exclusive(`sync/${this.cache.head.user.id}`, work);
  }

  private loadCurrentWork(): Promise<void> {
    const thisYear = academicYearOf(dateIn(this.cache.head.district.timeZone, this.now()));
    return this.cache.load(({ year, live }) => live || year === thisYear);
  }

  private view(): View {
    const { pending } = this.outbox.contents;
    return { ...this.overlay(this.cache.records, pending, this.cache.head), pending };
  }

  private show(): void {
    if (!this.isOpen || this.parts.closed.aborted) return;
    showSignedIn(this.parts.stores, this.cache.head, this.outbox.contents, this.view());
  }

  private now(): string {
    return new Date(this.parts.device.clock.now()).toISOString();
  }
}
