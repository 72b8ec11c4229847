// The device's copy of the server's records. Storage has no transactions, so the head goes without
// its cursor while shelves are being written: after a crash among them, the next sync loads all.
import { compareText, refuse, unique, type FeedPage, type WorkingSet } from '@porchlight/domain';
import type { Device } from '../platform/device.types';
import { readHead, writeHead, type CacheHead } from './cacheHead';
import { isLive, KINDS, labelOf, Shelves, type Kind, type Shelved } from './shelves';
import { CACHE, isStorageFull, type Vault } from './vault';

export interface CacheUpdate extends Partial<Pick<FeedPage, Kind | 'removed'>> {
  head?: Partial<CacheHead>;
  /** These records are the whole of that shed year. */
  fetchedYear?: string;
  /** Every shelf is stored anew, since a crash may have left the head wrong about any of them. */
  isFullLoad?: boolean;
}

type ShelfTest = (shelf: ReturnType<typeof labelOf> & { live: boolean }) => boolean;

export class Cache {
  /** The shed years that are whole in memory. */
  readonly fetchedYears = new Set<string>();
  private readonly shelves = new Shelves();

  constructor(
    private readonly device: Device,
    private readonly vault: Vault,
    public head: CacheHead,
    private readonly onChange: () => void,
  ) {}

  get records(): WorkingSet {
    return this.shelves.records;
  }

  /** The assignments on unfinished routes. */
  get routedIds(): string[] {
    return [...this.records.routes.values()]
      .filter(isLive)
      .flatMap(({ stops }) => stops.flatMap((stop) => (stop.withdrawn ? [] : stop.assignmentId)));
  }

  /** Brings into memory the stored shelves that pass the test, and what other tabs have written. */
  load(isWanted: ShelfTest): Promise<void> {
    return this.locked(async () => {
      const wanted = Object.entries(this.head.shelves).flatMap(([shelf, { live }]) =>
        isWanted({ ...labelOf(shelf), live }) ? shelf : [],
      );
      await this.readMissing(wanted);
      await this.readFor('assignments', [], this.routedIds);
    });
  }

  async loadAssignments(ids: string[]): Promise<void> {
    // Without the lock when it can, so that a save never waits for a sync to finish writing.
    if (ids.every((id) => this.records.assignments.has(id))) return;
    await this.locked(() => this.readFor('assignments', [], ids));
  }

  /** Shows the update at once, and resolves when it is stored. */
  update(plan: () => CacheUpdate): Promise<void> {
    return this.locked(async () => {
      const { head, removed, fetchedYear, isFullLoad, ...records } = plan();
      const { cursor } = this.head;
      for (const kind of KINDS) await this.readFor(kind, records[kind], removed?.[kind]);
      const metDamage = this.head.cursor !== cursor;
      for (const kind of KINDS)
        this.shelves.update(kind, records[kind] ?? [], removed?.[kind] ?? []);
      this.head = { ...this.head, ...head, ...(metDamage && { cursor: '' }) };
      if (isFullLoad) this.shelves.markUnsaved(this.shelves.names);
      if (fetchedYear) this.fetchedYears.add(fetchedYear);
      await this.readFor('assignments', [], this.routedIds);
      this.onChange();
      await this.store();
    });
  }

  /** Drops the oldest year's finished work. False when there is nothing left to drop. */
  makeRoom(): Promise<boolean> {
    return this.locked(async () => {
      if (!(await this.shedOldestYear())) return false;
      await this.store();
      return true;
    });
  }

  /** Removes shelves that the head does not list, left by a crash or by an earlier format. */
  sweep(): Promise<void> {
    return this.locked(async () => {
      for (const name of await this.vault.namesUnder(CACHE)) {
        const isStray = KINDS.includes(labelOf(name).kind) && !this.head.shelves[name];
        if (isStray) await this.vault.remove(CACHE + name);
      }
    });
  }

  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.vault.exclusive(CACHE, () => this.catchUp().then(work)).finally(this.onChange);
  }

  private async catchUp(): Promise<void> {
    const [known, stored] = [this.head, await readHead(this.vault)];
    // It was wiped at sign-out, and a late reply must not bring any of it back.
    if (!stored) throw refuse.noSession();
    if (stored.revision === known.revision) return;
    // Another tab's sync leaves no news of records that only this one holds, so they must go.
    const hasSynced = known.cursor !== stored.cursor || stored.cursor === '';
    if (hasSynced) this.fetchedYears.clear();
    const isStale = (shelf: string) =>
      stored.shedYears.includes(labelOf(shelf).year)
        ? hasSynced
        : this.shelves.unsaved.has(shelf) ||
          known.shelves[shelf]?.revision !== stored.shelves[shelf]?.revision;
    const names = unique([...this.shelves.names, ...Object.keys(stored.shelves)]);
    await this.read(stored.cursor === '' ? names : names.filter(isStale), stored);
  }

  private readFor(kind: Kind, records: Shelved[] = [], ids: string[] = []): Promise<void> {
    const stored = Object.keys(this.head.shelves);
    return this.readMissing(this.shelves.neededFor(stored, kind, records, ids));
  }

  private readMissing(names: string[]): Promise<void> {
    const missing = names.filter((shelf) => !this.shelves.has(shelf));
    return this.read(missing, this.head);
  }

  private async read(names: string[], head: CacheHead): Promise<void> {
    const contents = await Promise.all(
      names.map((shelf) => (head.shelves[shelf] ? this.vault.read<Shelved[]>(CACHE + shelf) : [])),
    );
    names.forEach((shelf, index) => this.shelves.fill(shelf, contents[index] ?? []));
    const damaged = names.filter((_, index) => !contents[index]);
    this.shelves.markUnsaved(damaged);
    this.head = damaged.length > 0 ? { ...head, cursor: '' } : head;
  }

  private async store(): Promise<void> {
    const revision = this.device.crypto.newId();
    try {
      // Oldest first, so that a year being shed makes its room before the rest need it.
      const unsaved = [...this.shelves.unsaved].sort((a, b) =>
        compareText(labelOf(a).year, labelOf(b).year),
      );
      if (unsaved.length > 0) await this.withdrawCursor(revision);
      for (const shelf of unsaved) await this.storeShelf(shelf, revision);
      await writeHead(this.vault, { ...this.head, revision });
    } catch (error) {
      if (isStorageFull(error) && (await this.shedOldestYear())) return this.store();
      throw error;
    }
    this.head = { ...this.head, revision };
    this.device.tabs.announce();
  }

  private async withdrawCursor(nextRevision: string): Promise<void> {
    // Shorter than the cursor that it drops, so that this write fits even in full storage.
    const revision = nextRevision.slice(0, 8);
    const stored = (await readHead(this.vault)) ?? this.head;
    await writeHead(this.vault, { ...stored, cursor: '', revision });
    this.head = { ...this.head, revision };
  }

  private async storeShelf(shelf: string, revision: string): Promise<void> {
    let records = this.shelves.contentsOf(shelf);
    if (this.head.shedYears.includes(labelOf(shelf).year)) {
      const routed = new Set(this.routedIds);
      records = records.filter((record) => isLive(record) || routed.has(record.id));
    }
    await this.vault.write(CACHE + shelf, records);
    const shelves = { ...this.head.shelves, [shelf]: { revision, live: records.some(isLive) } };
    this.head = { ...this.head, shelves };
    this.shelves.unsaved.delete(shelf);
  }

  private async shedOldestYear(): Promise<boolean> {
    const names = unique([...this.shelves.names, ...Object.keys(this.head.shelves)]);
    const years = names.map((shelf) => labelOf(shelf).year);
    const [year] = years.filter((one) => !this.head.shedYears.includes(one)).sort();
    if (!year) return false;
    const shed = names.filter((shelf) => labelOf(shelf).year === year);
    await this.readMissing(shed);
    this.shelves.markUnsaved(shed);
    this.head = { ...this.head, shedYears: [...this.head.shedYears, year] };
    return true;
  }
}
