import type { Student } from '@porchlight/domain';
import { useState } from 'react';
import { useStudents } from '../../hooks/students/useStudents';
import { messageOf } from '../../hooks/useSchemaForm';
import { Banner, Button, Field, InlineEmpty, SearchField } from '../common';
import { NewStudentSheet } from './NewStudentSheet';
import { StudentCard } from './StudentCard';

const MATCHES_SHOWN = 5;

function Matches({ q, onChoose }: { q: string; onChoose: (student: Student) => void }) {
  const { items, error, hasMore, loadMore } = useStudents({ q }, MATCHES_SHOWN);
  if (error) return <Banner message={messageOf(error)} />;
  if (items?.length === 0)
    return <InlineEmpty message="No students match. Check the spelling, or add a new student." />;
  return (
    <>
      {items?.map((student) => (
        <StudentCard key={student.id} student={student} onPress={onChoose} />
      ))}
      {hasMore && <Button small look="link" label="Show more matches" onPress={loadMore} />}
    </>
  );
}

interface StudentFieldProps {
  value: Student | null;
  onChange: (student: Student | null) => void;
  error?: string;
}

/** Picks a student by searching, or creates one without leaving the form. */
export function StudentField({ value, onChange, error }: StudentFieldProps) {
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const q = search.trim();
  function choose(student: Student) {
    setCreating(false);
    setSearch('');
    onChange(student);
  }
  const action = value
    ? { label: 'Change', spokenLabel: 'Change student', onPress: () => onChange(null) }
    : { label: 'New student', onPress: () => setCreating(true) };
  return (
    <Field
      label="Student"
      error={error}
      aside={<Button small look="link" className="-my-2" {...action} />}
    >
      {value ? (
        <StudentCard student={value} />
      ) : (
        <SearchField
          label="Find a student"
          placeholder="Name or student number"
          value={search}
          onChange={setSearch}
        />
      )}
      {q !== '' && <Matches q={q} onChoose={choose} />}
      {creating && (
        <NewStudentSheet searched={q} onChosen={choose} onClose={() => setCreating(false)} />
      )}
    </Field>
  );
}
