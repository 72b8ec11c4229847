import { studentName, type Student } from '@porchlight/domain';
import { Avatar, Box, Text } from '../common';

export function StudentHeading({ student, lines }: { student: Student; lines: string[] }) {
  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={studentName(student)} />
      <Box className="flex-1">
        <Text variant="name" heading={2}>
          {studentName(student)}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="secondary" color="muted" selectable>
            {line}
          </Text>
        ))}
      </Box>
    </Box>
  );
}
