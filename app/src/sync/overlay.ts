// What a screen shows: the server's copy with the queue applied on top, by the server's own rules.
import { applyChange, editsAssignments, Refusal } from '@porchlight/domain';
import type { ChangeContext, NewChange, PendingChange, WorkingSet } from '@porchlight/domain';
import type { Profile } from './cacheHead';

/** A working set that these changes may be applied to. */
export const copyFor = (changes: NewChange[], { assignments, routes }: WorkingSet): WorkingSet => ({
  assignments: changes.some(editsAssignments) ? new Map(assignments) : assignments,
  routes: new Map(routes),
});

/** Edits `work` in place, or throws a Refusal. Only the server can tell a stale route edit. */
export function applyLocally(
  work: WorkingSet,
  change: PendingChange,
  { user, district }: Profile,
  { queued }: { queued: boolean },
): void {
  const context: ChangeContext = {
    ...work,
    user,
    now: change.createdAt,
    timeZone: district.timeZone,
    queued,
    departureOf: () => (queued ? 'moved' : null),
    locate: () => null,
    isCurrent: () => true,
  };
  applyChange(context, change);
}

function keptIfSame<Item>(before: Map<string, Item>, after: Map<string, Item>) {
  if (before === after || before.size !== after.size) return after;
  for (const [id, item] of after) if (before.get(id) !== item) return after;
  return before;
}

/** Remembers its last answer, so that a save applies only the changes that it added. */
export function createOverlay() {
  let last: { base: WorkingSet; ids: string[]; view: WorkingSet } | undefined;

  return (base: WorkingSet, pending: PendingChange[], profile: Profile): WorkingSet => {
    const ids = pending.map(({ id }) => id);
    const start =
      last?.base.assignments === base.assignments &&
      last.base.routes === base.routes &&
      last.ids.every((id, index) => id === ids[index])
        ? last
        : { ids: [], view: base };
    let { view } = start;
    const added = pending.slice(start.ids.length);
    if (added.length > 0) {
      const work = copyFor(added, view);
      for (const change of added) {
        try {
          applyLocally(work, change, profile, { queued: true });
        } catch (error) {
          // The server's copy stands, and its verdict will say why.
          if (!(error instanceof Refusal)) throw error;
        }
      }
      view = {
        assignments: keptIfSame(view.assignments, work.assignments),
        routes: keptIfSame(view.routes, work.routes),
      };
    }
    last = { base, ids, view };
    return view;
  };
}
