import { formatDate } from '@porchlight/domain';
import type { StudentForm } from '../../hooks/students/useStudentForm';
import { useToday } from '../../hooks/useToday';
import { TextField } from '../common';

const HINT = 'Advocates see this before they call or visit.';

/** Editing the note dates it today, and emptying it takes it away. */
export function SafetyNoteField({ form }: { form: StudentForm }) {
  const today = useToday();
  const note = form.values.safetyNote;
  return (
    <TextField
      multiline
      label="Safety note"
      hint={note ? `${HINT} Dated ${formatDate(note.date)}.` : HINT}
      value={note?.text ?? ''}
      error={form.errorAt('safetyNote.text')}
      onChange={(text) => form.set({ safetyNote: text.trim() ? { text, date: today } : null })}
    />
  );
}
