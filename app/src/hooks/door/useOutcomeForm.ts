import {
  blankEntry,
  changesForEntry,
  outcomeEntrySchema,
  outcomeOf,
  resumedEntry,
} from '@porchlight/domain';
import type { OutcomeEntry, Unfinished } from '@porchlight/domain';
import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useClient, useSession } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';
import { confirmFirst } from '../useStoreSlice';
import { useDraftWriter } from './useDraftWriter';
import type { OutcomeSubject } from './useOutcomeSubject';

function startingEntry(subject: OutcomeSubject, timeZone: string): Unfinished<OutcomeEntry> {
  const { refused, siblings, route, byPhone, openedAt, arrivedAt = openedAt } = subject;
  const blank = blankEntry({ at: arrivedAt, byPhone }, siblings, route);
  if (!refused) return blank;
  const { payload } = refused;
  return { ...blank, ...outcomeOf(payload, timeZone), byPhone: payload.byPhone ?? false };
}

export function useOutcomeForm(subject: OutcomeSubject, announce: () => void, leave: () => void) {
  const client = useClient();
  const { assignment, draft, attemptId, route, arrivedAt, refused } = subject;
  const blank = startingEntry(subject, useSession().district.timeZone);
  const [isRestored, setRestored] = useState(draft.entry !== undefined);
  const writer = useDraftWriter(draft);

  const initial = draft.entry ? resumedEntry(blank, draft.entry, arrivedAt) : blank;
  const form = useSchemaForm(outcomeEntrySchema, initial, async (entry) => {
    const changes = changesForEntry(assignment, entry, {
      attemptId,
      now: new Date().toISOString(),
      routeId: refused?.payload.routeId ?? route?.id,
      doorId: refused?.payload.doorId,
    });
    await writer.finish(() =>
      confirmFirst(async () => {
        await client.save(changes, { draftKey: draft.key, replaces: refused?.id });
        announce();
      }, leave),
    );
  });

  const typed = dequal(form.values, blank) ? undefined : form.values;
  useEffect(() => writer.keep(typed));

  function startOver() {
    form.set(blank);
    setRestored(false);
  }
  return { ...form, isRestored, isDraftLost: writer.hasFailed, startOver };
}

export type OutcomeForm = ReturnType<typeof useOutcomeForm>;
