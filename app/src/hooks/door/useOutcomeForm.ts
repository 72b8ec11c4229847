import {
  blankEntry,
  changesForEntry,
  outcomeEntrySchema,
  outcomeOf,
  resumedEntry,
} from '@porchlight/domain';
import type { OutcomeEntry, Unfinished } from '@porchlight/domain';
import { useEffect, useRef, useState } from 'react';
import { useClient, useSession } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';
import type { OutcomeSubject } from './useOutcomeSubject';

function startingEntry(subject: OutcomeSubject, timeZone: string): Unfinished<OutcomeEntry> {
  const { refused, siblings, route, byPhone, openedAt, arrivedAt = openedAt } = subject;
  const blank = blankEntry({ at: arrivedAt, byPhone }, siblings, route);
  if (!refused) return blank;
  const { payload } = refused;
  return { ...blank, ...outcomeOf(payload, timeZone), byPhone: payload.byPhone ?? false };
}

export function useOutcomeForm(subject: OutcomeSubject, onSaved: () => void) {
  const client = useClient();
  const { assignment, draft, attemptId, route, arrivedAt, refused } = subject;
  const blank = startingEntry(subject, useSession().district.timeZone);
  const [draftState, setDraftState] = useState<'restored' | 'unstored' | null>(
    draft.entry ? 'restored' : null,
  );
  const isSaved = useRef(false);

  const initial = draft.entry ? resumedEntry(blank, draft.entry, arrivedAt) : blank;
  const form = useSchemaForm(outcomeEntrySchema, initial, async (entry) => {
    // A phone still takes taps while the page slides away.
    if (isSaved.current) return;
    const changes = changesForEntry(assignment, entry, {
      attemptId,
      now: new Date().toISOString(),
      routeId: refused?.payload.routeId ?? route?.id,
      arrivedAt: refused?.payload.arrivedAt ?? arrivedAt,
      doorId: refused?.payload.doorId,
    });
    await client.save(changes, { draftKey: draft.key, replaces: refused?.id });
    isSaved.current = true;
    onSaved();
  });

  const typed = JSON.stringify(form.values);
  const isBlank = typed === JSON.stringify(blank);
  const stored = useRef(typed);
  useEffect(() => {
    if (typed === stored.current || isSaved.current) return;
    stored.current = typed;
    const { drafts } = client;
    (isBlank ? drafts.clear(draft.key) : drafts.write(draft.key, JSON.parse(typed))).catch(() =>
      setDraftState('unstored'),
    );
  }, [client, draft.key, typed, isBlank]);

  function startOver() {
    form.set(blank);
    setDraftState(null);
  }
  return { ...form, draftState, startOver };
}

export type OutcomeForm = ReturnType<typeof useOutcomeForm>;
