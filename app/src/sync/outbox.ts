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
}

const EMPTY: OutboxContents = {
  pending: [],
  refused: [],
  unconfirmed: [],
  lastSentAt: null,
  finishedDrafts: [],
};

interface OutboxParts {
  vault: Vault;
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

  removeDrafts(matches: (key: string) => boolean): Promise<void> {
    const isMatch = (name: string) => name.startsWith(DRAFT) && matches(name.slice(DRAFT.length));
    return this.locked(() => this.parts.vault.removeWhere(isMatch));
  }

  removeFinishedDrafts(): Promise<void> {
    return this.locked(() => this.removeFinished());
  }

  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    const { vault } = this.parts;
    return vault.exclusive(OUTBOX, async () => {
      const stored = (await vault.reread<OutboxContents>(OUTBOX)) ?? EMPTY;
      if (!dequal(stored, this.contents)) {
        await this.parts.loadRecordsFor(stored.pending);
        this.contents = stored;
      }
      return work();
    });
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
