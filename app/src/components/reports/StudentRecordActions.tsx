import type { Student } from '@porchlight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useExports } from '../../hooks/reports/useExports';
import { useServices } from '../../hooks/useClient';
import { useRefreshServerData } from '../../hooks/useServerData';
import { Group, GroupRow, toast } from '../common';
import { EraseStudentDialog } from './EraseStudentDialog';
import { ServerActionRow } from './ServerActionRow';

interface StudentRecordActionsProps {
  student: Student;
  onErased: () => void;
}

export function StudentRecordActions({ student, onErased }: StudentRecordActionsProps) {
  const navigation = useNavigation();
  const { reports } = useServices();
  const files = useExports();
  const refresh = useRefreshServerData();
  const [erasing, setErasing] = useState(false);

  async function erase() {
    await reports.eraseStudent(student.id);
    toast.success('Student erased');
    onErased();
    refresh();
  }
  return (
    <>
      <Group title="Record">
        <ServerActionRow
          icon="document-text-outline"
          label="Contact history"
          detail="A PDF of every year. Read it before you share it."
          onPress={() => files.history(student.id).catch(toast.failure)}
        />
        <GroupRow
          icon="shield-checkmark-outline"
          label="Audit log"
          detail="Who changed, exported or printed this record."
          onPress={() => navigation.navigate('AuditLog', { studentId: student.id })}
        />
        <ServerActionRow
          icon="trash-outline"
          tone="danger"
          label="Erase student"
          detail="Removes everything about them, for good."
          onPress={() => setErasing(true)}
        />
      </Group>
      {erasing && (
        <EraseStudentDialog student={student} onErase={erase} onClose={() => setErasing(false)} />
      )}
    </>
  );
}
