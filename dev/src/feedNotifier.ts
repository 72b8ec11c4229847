import type { Notice, Notifier } from '@porchlight/app';
import type { Client, WorkState } from '@porchlight/app/client';
import { countOf, isClosed } from '@porchlight/domain';

// A real push shows on a locked screen, so these name no student either.
function noticesBetween(before: WorkState, after: WorkState): Notice[] {
  const assigned = [...after.unopenedIds].filter((id) => !before.unopenedIds.has(id));
  const closed = [...after.assignments.values()].filter((assignment) => {
    const earlier = before.assignments.get(assignment.id);
    return earlier && !isClosed(earlier) && isClosed(assignment);
  });
  return [
    assigned.length > 0 && { title: `You have ${countOf(assigned.length, 'new assignment')}` },
    closed.length > 0 && { title: `A coordinator closed ${countOf(closed.length, 'assignment')}` },
  ].filter((notice) => notice !== false);
}

/** Stands in for a push vendor, by watching what the sync feed brings an advocate. */
export function feedNotifier({ stores }: Pick<Client, 'stores'>): Notifier {
  let isRegistered = false;
  return {
    async register() {
      const session = stores.session.getState();
      isRegistered = session.phase === 'signedIn' && session.user.role === 'advocate';
    },
    onMessage: (notify) =>
      stores.work.subscribe((after, before) => {
        if (!isRegistered || !before.ready) return;
        for (const notice of noticesBetween(before, after)) notify(notice);
      }),
  };
}
