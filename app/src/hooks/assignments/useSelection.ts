import type { AssignmentView, BulkTarget } from '@porchlight/domain';
import { useCallback, useState } from 'react';
import { useServices } from '../useClient';

/** The assignments ticked for a bulk change. It never holds one that the filters now hide. */
export function useSelection(view: AssignmentView, listed: Required<BulkTarget>[] = []) {
  const { assignments } = useServices();
  const [isPicking, setPicking] = useState(false);
  const { sort, descending, ...filters } = view;
  const under = JSON.stringify(filters);
  const [ticked, setTicked] = useState({ under, ids: new Set<string>() });
  if (ticked.under !== under) setTicked({ under, ids: new Set() });
  const { ids } = ticked;
  const replace = (next: string[]) => setTicked({ under, ids: new Set(next) });

  const toggle = useCallback(({ id }: { id: string }) => {
    setTicked((before) => {
      const next = new Set(before.ids);
      if (!next.delete(id)) next.add(id);
      return { ...before, ids: next };
    });
  }, []);

  const hasAllListed = listed.length > 0 && listed.every(({ id }) => ids.has(id));
  return {
    ids: ids as ReadonlySet<string>,
    /** A tap on a card ticks it in place of opening it. */
    isActive: isPicking || ids.size > 0,
    hasAllListed,
    toggle,
    start: () => setPicking(true),
    toggleListed: () => replace(hasAllListed ? [] : listed.map(({ id }) => id)),
    selectMatching: async () => replace((await assignments.ids(view)).ids),
    /** Each with the version on the screen, if it has been listed. */
    targets(): BulkTarget[] {
      const versions = new Map(listed.map(({ id, version }) => [id, version]));
      return [...ids].map((id) => ({ id, version: versions.get(id) }));
    },
    end() {
      setPicking(false);
      replace([]);
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
