import { isSchoolCode, schoolNameFor, STUDENT_LIMITS } from '@porchlight/domain';
import type { RosterFile, RosterFileChooser } from '../../hooks/roster/useRosterFile';
import { Box, Section, Text, TextField } from '../common';

interface SchoolNameFieldsProps {
  file: RosterFile;
  onName: RosterFileChooser['nameSchool'];
}

export function SchoolNameFields({
  file: { schools, schoolNames },
  onName,
}: SchoolNameFieldsProps) {
  const codes = schools.filter((school) => !school || isSchoolCode(school));
  if (codes.length === 0) return null;
  return (
    <Section title="School names">
      {codes.some(Boolean) && (
        <Text variant="secondary" color="muted">
          This file has codes for its schools. Name them once, and Porchlight remembers. A school
          left blank keeps its code.
        </Text>
      )}
      <Box className="flex-row flex-wrap gap-x-3 gap-y-4">
        {codes.map((code) => (
          <TextField
            key={code}
            label={code ? `School ${code}` : 'School for new students who have none'}
            placeholder="School name"
            autoCapitalize="words"
            maxLength={STUDENT_LIMITS.school}
            value={schoolNameFor(code, schoolNames)}
            onChange={(name) => onName(code, name)}
            className="flex-1 basis-64"
          />
        ))}
      </Box>
    </Section>
  );
}
