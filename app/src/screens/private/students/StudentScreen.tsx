import type { AssignmentDetail, Student } from '@porchlight/domain';
import { Box, Button, IconButton } from '../../../components/common';
import { DoorWarnings } from '../../../components/door/DoorWarnings';
import { StudentRecordActions } from '../../../components/reports/StudentRecordActions';
import { FamilyGroup } from '../../../components/students/FamilyGroup';
import { HomeGroup } from '../../../components/students/HomeGroup';
import { studentSummary } from '../../../components/students/StudentCard';
import { StudentHeading } from '../../../components/students/StudentHeading';
import { WorkByYear } from '../../../components/students/WorkByYear';
import type { StudentWork } from '../../../hooks/students/useStudentWork';
import { useOfflineReason } from '../../../hooks/useClient';
import { DetailPage, PageScroll } from '../../../layouts';

interface StudentScreenProps {
  student: Student;
  work: StudentWork;
  onEdit: () => void;
  onAssign: () => void;
  onOpenAssignment: (assignment: AssignmentDetail) => void;
  onErased: () => void;
}

export function StudentScreen({
  student,
  work,
  onEdit,
  onAssign,
  onOpenAssignment,
  onErased,
}: StudentScreenProps) {
  return (
    <DetailPage
      title="Student"
      action={<IconButton icon="create-outline" label="Edit student" onPress={onEdit} />}
      footer={
        <Button
          icon="add"
          label="New assignment"
          disabledBecause={useOfflineReason()}
          onPress={onAssign}
        />
      }
    >
      <PageScroll full>
        <StudentHeading student={student} lines={[studentSummary(student)]} />
        <Box className="flex-row flex-wrap gap-x-6 gap-y-5">
          <Box className="flex-1 basis-80 gap-4">
            <DoorWarnings student={student} />
            <FamilyGroup student={student} />
            <HomeGroup student={student} />
          </Box>
          <Box className="flex-1 basis-80 gap-5">
            <WorkByYear work={work} onOpen={onOpenAssignment} />
            <StudentRecordActions student={student} onErased={onErased} />
          </Box>
        </Box>
      </PageScroll>
    </DetailPage>
  );
}
