import { recordsNamedBy, unique, type AssignmentDetail } from '@porchlight/domain';
import type { Cache, CacheUpdate } from './cache';
import type { Outbox } from './outbox';

const MAX_LISTED = 1000;
const MAX_OPENED = 50;

/** What a coordinator's device keeps for offline reading: the last list, and what they opened. */
export class KeptAssignments {
  private openedIds: string[] = [];
  private readonly deletedIds = new Set<string>();

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
  ) {}

  keepListed(assignments: AssignmentDetail[]): void {
    const listed = assignments.slice(0, MAX_LISTED);
    this.store(() => {
      const wanted = new Set([
        ...listed.map(({ id }) => id),
        ...this.openedIds,
        ...this.outbox.contents.pending.flatMap((change) => recordsNamedBy(change).assignmentIds),
      ]);
      const unwanted = [...this.cache.records.assignments.keys()].filter((id) => !wanted.has(id));
      return { assignments: this.notOlder(listed), removed: { assignments: unwanted, routes: [] } };
    });
  }

  keepOpened(assignment: AssignmentDetail): void {
    this.openedIds = unique([assignment.id, ...this.openedIds]).slice(0, MAX_OPENED);
    this.store(() => ({ assignments: this.notOlder([assignment]) }));
  }

  noteDeleted(ids: string[]): void {
    for (const id of ids) this.deletedIds.add(id);
  }

  /** A page that was read before a change or an erasure must not undo it. */
  private notOlder(assignments: AssignmentDetail[]): AssignmentDetail[] {
    const held = this.cache.records.assignments;
    return assignments.filter(
      ({ id, version }) => !this.deletedIds.has(id) && version >= (held.get(id)?.version ?? 0),
    );
  }

  private store(plan: () => CacheUpdate): void {
    // These are only copies: if they cannot be stored, the server still has them.
    if (this.cache.head.user.role === 'coordinator') this.cache.update(plan).catch(() => {});
  }
}
