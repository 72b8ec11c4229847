import type { Assignment, OutcomeEntry, Unfinished } from '@porchlight/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useClient } from '../useClient';

export interface OutcomeDraft {
  key: string;
  /** Absent when nothing has been typed. */
  entry?: Unfinished<OutcomeEntry>;
}

/** Nothing until it has been read. The key names the student, so no other child inherits it. */
export function useOutcomeDraft(
  assignment: Assignment | undefined,
  refusedId = '',
): OutcomeDraft | undefined {
  const { drafts } = useClient();
  const key = assignment && `outcome:${assignment.id}:${assignment.studentId}:${refusedId}`;
  const [draft, setDraft] = useState<OutcomeDraft>();
  useFocusEffect(
    useCallback(() => {
      if (!key) return;
      drafts.read<OutcomeDraft['entry']>(key).then(
        (entry) => setDraft({ key, entry }),
        // A draft that cannot be read must not stand between an advocate and a new note.
        () => setDraft({ key }),
      );
    }, [drafts, key]),
  );
  return draft?.key === key ? draft : undefined;
}
