// The user's unsent work: the queue, Needs attention and drafts. The first two share one entry, so
// a change moves between them in a single write. Every edit starts from the stored copy, under a
// lock, because another tab may have written since.
import {
  Refusal,
  type ErrorBody,
  type Instant,
  type NewChange,
  type PendingChange,
} from '@porchlight/domain';
import { dequal } from 'dequal';
import { isStorageFull, type Vault } from './vault';

const OUTBOX = 'outbox';
const DRAFT = 'draft/';
const UNREADABLE = 'unreadable/';

export interface RefusedChange {
  change: PendingChange;
  error: ErrorBody;
  refusedAt: Instant;
}

/** Its payload has the id of the attempt or revision that it made. */
export type SentChange = NewChange<'attempt' | 'revision'>;

export interface OutboxContents {
  pending: PendingChange[];
  refused: RefusedChange[];
  /** Sent work that the next full load must look for, since the cache that held it is gone. */
  unconfirmed: SentChange[];
  lastSentAt: Instant | null;
  /** Drafts that became changes. Noted with the change, so that no crash can bring one back. */
  finishedDrafts: string[];
  /** Earlier copies of this entry that would not decrypt. Each sync tries them again. */
  unreadable: string[];
}

const EMPTY: OutboxContents = {
  pending: [],
  refused: [],
  unconfirmed: [],
  lastSentAt: null,
  finishedDrafts: [],
  unreadable: [],
};

interface OutboxParts {
  vault: Vault;
  newId: () => string;
  /** Runs before a stored queue is taken up, so that what has left it never flickers back. */
  loadRecordsFor: (pending: PendingChange[]) => Promise<void>;
  makeRoom: () => Promise<boolean>;
  onWritten: () => void;
}

const notStored = () =>
  new Refusal(507, {
    code: 'not_stored',
    message: 'This device couldn’t save that. Free up some space and try again.',
  });

export class Outbox {
  contents = EMPTY;

  constructor(private readonly parts: OutboxParts) {}

  reload(): Promise<void> {
    return this.locked(async () => {});
  }

  edit(change: (contents: OutboxContents) => Partial<OutboxContents>): Promise<void> {
    return this.locked(() => this.store(change(this.contents)));
  }

  readDraft<Draft>(key: string): Promise<Draft | undefined> {
    return this.locked(async () =>
      this.contents.finishedDrafts.includes(key)
        ? undefined
        : this.parts.vault.read<Draft>(DRAFT + key),
    );
  }

  writeDraft(key: string, draft: unknown): Promise<void> {
    return this.locked(async () => {
      await this.removeFinished();
      await this.write(DRAFT + key, draft);
    });
  }

  removeDraft(key: string): Promise<void> {
    return this.locked(() => this.parts.vault.remove(DRAFT + key));
  }

  /** Undefined removes a draft. */
  rewriteDrafts<Draft>(rewrite: (key: string, draft?: Draft) => Draft | undefined): Promise<void> {
    const { vault } = this.parts;
    return this.locked(async () => {
      for (const key of await vault.namesUnder(DRAFT)) {
        const before = await vault.read<Draft>(DRAFT + key);
        const after = rewrite(key, before);
        if (dequal(before, after)) continue;
        await (after ? this.write(DRAFT + key, after) : vault.remove(DRAFT + key));
      }
    });
  }

  /** Takes back the work in any copy that has become readable. */
  salvage(): Promise<void> {
    return this.locked(async () => {
      for (const name of this.contents.unreadable) {
        const found = await this.parts.vault.read<OutboxContents>(name);
        if (!found) continue;
        const { pending, refused, unconfirmed, unreadable } = this.contents;
        await this.store({
          pending: [...found.pending, ...pending],
          refused: [...found.refused, ...refused],
          unconfirmed: [...found.unconfirmed, ...unconfirmed],
          unreadable: [...found.unreadable, ...unreadable.filter((other) => other !== name)],
        });
        await this.parts.vault.remove(name);
      }
    });
  }

  discardUnreadable(): Promise<void> {
    const { vault } = this.parts;
    return this.locked(async () => {
      for (const name of await vault.namesUnder(UNREADABLE)) await vault.remove(UNREADABLE + name);
      await this.store({ unreadable: [] });
    });
  }

  removeFinishedDrafts(): Promise<void> {
    return this.locked(() => this.removeFinished());
  }

  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    const { vault } = this.parts;
    return vault.exclusive(OUTBOX, async () => {
      const stored = (await vault.reread<OutboxContents>(OUTBOX)) ?? (await this.startAfresh());
      if (!dequal(stored, this.contents)) {
        await this.parts.loadRecordsFor(stored.pending);
        this.contents = stored;
      }
      return work();
    });
  }

  /** An entry that is there but cannot be read is never written over: the fault may pass. */
  private async startAfresh(): Promise<OutboxContents> {
    const { vault, newId } = this.parts;
    const name = UNREADABLE + newId();
    if (!(await vault.copy(OUTBOX, name))) return EMPTY;
    const contents = { ...EMPTY, unreadable: [name] };
    await vault.write(OUTBOX, contents);
    return contents;
  }

  private async removeFinished(): Promise<void> {
    for (const key of this.contents.finishedDrafts) await this.parts.vault.remove(DRAFT + key);
    await this.store({ finishedDrafts: [] });
  }

  private async store(changes: Partial<OutboxContents>): Promise<void> {
    const contents = { ...this.contents, ...changes };
    if (dequal(contents, this.contents)) return;
    await this.write(OUTBOX, contents);
    this.contents = contents;
    this.parts.onWritten();
  }

  private async write(name: string, value: unknown): Promise<void> {
    try {
      await this.parts.vault.write(name, value);
    } catch (error) {
      const hasRoom = isStorageFull(error) && (await this.parts.makeRoom().catch(() => false));
      if (!hasRoom) throw notStored();
      await this.write(name, value);
    }
  }
}
