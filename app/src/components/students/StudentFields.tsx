import type { StudentForm } from '../../hooks/students/useStudentForm';
import { Box, SelectField, TextField } from '../common';
import { GRADE_OPTIONS } from './options';
import { SchoolField } from './SchoolField';

// These are somebody else's details, so the device must not offer the coordinator's own.
export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
} as const;
export const PHONE_INPUT = { inputMode: 'tel', autoComplete: 'off' } as const;
export const FIELD_ROW = 'flex-row flex-wrap gap-x-3 gap-y-4';
export const HALF_ROW = 'flex-1 basis-32';

export function StudentFields({ form: { field } }: { form: StudentForm }) {
  return (
    <Box className="gap-4">
      <Box className={FIELD_ROW}>
        <TextField
          label="First name"
          className={HALF_ROW}
          {...NAME_INPUT}
          {...field('firstName')}
        />
        <TextField label="Last name" className={HALF_ROW} {...NAME_INPUT} {...field('lastName')} />
      </Box>
      <Box className={FIELD_ROW}>
        <TextField
          label="Student number"
          className={HALF_ROW}
          {...NAME_INPUT}
          autoCapitalize="characters"
          {...field('studentNumber')}
        />
        <SelectField
          label="Grade"
          className={HALF_ROW}
          options={GRADE_OPTIONS}
          {...field('grade')}
        />
      </Box>
      <SchoolField {...field('school')} />
      <Box className={FIELD_ROW}>
        <TextField
          label="Guardian name"
          className={HALF_ROW}
          {...NAME_INPUT}
          {...field('guardianName')}
        />
        <TextField
          label="Guardian phone"
          className={HALF_ROW}
          {...PHONE_INPUT}
          {...field('guardianPhone')}
        />
      </Box>
      <TextField
        label="Address"
        hint="House number, street and ZIP code put the home on the map."
        {...NAME_INPUT}
        {...field('address')}
      />
      <TextField label="Home language" {...NAME_INPUT} {...field('homeLanguage')} />
    </Box>
  );
}
