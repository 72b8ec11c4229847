import { assignmentSchema, currentIn, differences, suggestedDueDate } from '@porchlight/domain';
import type { AssignmentDetail, AssignmentInput, PlainDate, Student } from '@porchlight/domain';
import { useState } from 'react';
import { useClient, useServices } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';
import { useRefreshServerData } from '../useServerData';
import { useToday } from '../useToday';

type Fields = Omit<AssignmentInput, 'id'>;
type Unchosen = 'studentId' | 'advocateId';
type Values = Omit<Fields, Unchosen> & Record<Unchosen, string | null>;

function fieldsOf({ studentId, advocateId, type, dueDate, referralReason }: Fields): Fields {
  return { studentId, advocateId, type, dueDate, referralReason };
}

function useFields(
  initial: Values,
  initialStudent: Student | null,
  save: (fields: Fields) => Promise<void>,
) {
  const form = useSchemaForm(assignmentSchema, initial, save);
  const [student, setStudent] = useState(initialStudent);
  function chooseStudent(chosen: Student | null) {
    setStudent(chosen);
    form.set({ studentId: chosen?.id ?? null });
  }
  return { ...form, student, chooseStudent };
}

export type AssignmentForm = ReturnType<typeof useFields>;

export interface Prefill {
  student?: Student;
  /** The assignment whose outstanding follow-up this carries on. */
  followUpOf?: AssignmentDetail;
  dueDate?: PlainDate;
}

export function useNewAssignmentForm(
  { followUpOf, student = followUpOf?.student, dueDate }: Prefill,
  onSaved: (saved: AssignmentDetail) => void,
) {
  const client = useClient();
  const { assignments } = client.services;
  const refresh = useRefreshServerData();
  const today = useToday();
  const [id] = useState(() => client.newId());

  async function save(fields: Fields) {
    const created = await assignments.create({ ...fields, id });
    // A try whose reply was lost has made it already, perhaps before a field was changed here.
    const late = differences(created, fields);
    const isCurrent = Object.keys(late).length === 0;
    onSaved(
      isCurrent ? created : await assignments.update(id, { ...late, version: created.version }),
    );
    refresh();
  }
  const initial: Values = {
    studentId: student?.id ?? null,
    advocateId: followUpOf?.advocateId ?? null,
    type: followUpOf?.type ?? 'home_visit',
    dueDate: dueDate ?? suggestedDueDate(today),
    referralReason: followUpOf?.referralReason.replace(/^(Follow-up: )?/, 'Follow-up: ') ?? '',
  };
  return useFields(initial, student ?? null, save);
}

/** After a conflict the form keeps what was typed, and takes the rest from the latest copy. */
export function useEditAssignmentForm(opened: AssignmentDetail, onSaved: () => void) {
  const { assignments } = useServices();
  const refresh = useRefreshServerData();
  const [base, setBase] = useState(opened);
  const [superseded, setSuperseded] = useState<AssignmentDetail>();
  const form: AssignmentForm = useFields(fieldsOf(opened), opened.student, save);

  function carryOnFrom(latest: AssignmentDetail, typed: Partial<Fields>) {
    form.set({ ...fieldsOf(latest), ...typed });
    if (!typed.studentId) form.chooseStudent(latest.student);
    setSuperseded(base);
    setBase(latest);
  }

  async function save(fields: Fields) {
    const typed = differences(base, fields);
    try {
      await assignments.update(base.id, { ...typed, version: base.version });
      onSaved();
    } catch (error) {
      const latest = currentIn<AssignmentDetail>(error, 'version_conflict');
      if (!latest) throw error;
      carryOnFrom(latest, typed);
    }
    refresh();
  }
  return { form, conflict: superseded && { before: superseded, latest: base } };
}
