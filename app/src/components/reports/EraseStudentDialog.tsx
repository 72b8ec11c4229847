import { studentName, type Student } from '@porchlight/domain';
import { useState } from 'react';
import { TextField } from '../common';
import { Dialog } from '../modals';

interface EraseStudentDialogProps {
  student: Student;
  onErase: () => Promise<void>;
  onClose: () => void;
}

export function EraseStudentDialog({ student, onErase, onClose }: EraseStudentDialogProps) {
  const [typed, setTyped] = useState('');
  function confirm() {
    if (typed.trim().toUpperCase() === student.studentNumber.toUpperCase()) return onErase();
    throw new Error('That is not this student’s number. Check it and try again.');
  }
  return (
    <Dialog
      title={`Erase ${studentName(student)}?`}
      message="Their details, assignments and notes from every year leave the server, your reports and your team’s devices. This cannot be undone."
      confirmLabel="Erase"
      destructive
      onConfirm={confirm}
      onClose={onClose}
    >
      <TextField
        label="Student number"
        hint={`Type ${student.studentNumber} to confirm.`}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
    </Dialog>
  );
}
