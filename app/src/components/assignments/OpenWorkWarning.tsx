import { formatDate, TYPE_LABELS, type AssignmentType, type Student } from '@porchlight/domain';
import { useOpenWork } from '../../hooks/assignments/useOpenWork';
import { Banner } from '../common';

export function OpenWorkWarning({ student, type }: { student: Student; type: AssignmentType }) {
  const open = useOpenWork(student.id, type);
  if (!open) return null;
  const work = TYPE_LABELS[type].toLowerCase();
  return (
    <Banner
      tone="warning"
      message={`${student.firstName} already has an open ${work} with ${open.advocateName}, due ${formatDate(open.dueDate)}.`}
    />
  );
}
