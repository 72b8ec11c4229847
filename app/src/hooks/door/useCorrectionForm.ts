import { correctedFields, correctionSchema, outcomeOf } from '@porchlight/domain';
import type { Attempt, Correction, RevisionInput, Unfinished } from '@porchlight/domain';
import { useState } from 'react';
import { useClient, useSession } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';

export function useCorrectionForm(attempt: Attempt, onSaved: (revision: RevisionInput) => void) {
  const client = useClient();
  const { timeZone } = useSession().district;
  const [{ id, opened }] = useState(() => ({
    id: client.newId(),
    opened: outcomeOf(attempt, timeZone),
  }));

  async function revise(revision: RevisionInput) {
    const payload = { ...revision, id, assignmentId: attempt.assignmentId, attemptId: attempt.id };
    await client.save([{ entity: 'revision', payload }]);
    onSaved(revision);
  }
  const initial: Unfinished<Correction> = { ...opened, reason: '' };
  const form = useSchemaForm(correctionSchema, initial, ({ reason, ...outcome }) =>
    revise({ reason, ...correctedFields(opened, outcome) }),
  );
  return { ...form, voidAttempt: (reason: string) => revise({ reason, voided: true }) };
}

export type CorrectionForm = ReturnType<typeof useCorrectionForm>;
