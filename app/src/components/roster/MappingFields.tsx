import { ROSTER_FIELD_NAMES, ROSTER_FIELDS, sampleOfColumn } from '@porchlight/domain';
import type { ColumnMapping, RosterField } from '@porchlight/domain';
import { useState } from 'react';
import type { RosterFile, RosterFileChooser } from '../../hooks/roster/useRosterFile';
import { Box, Button, Section, SelectField, Text } from '../common';

/** The mapped fields, and those that every roster should have unless another stands in. */
function mainFields(mapping: ColumnMapping): RosterField[] {
  const expected: RosterField[] = ['studentNumber', 'grade', 'school', 'address', 'guardianPhone'];
  if (!mapping.fullName) expected.push('firstName', 'lastName');
  if (!mapping.guardianLastName && !mapping.mother) expected.push('guardianName');
  return ROSTER_FIELD_NAMES.filter((field) => mapping[field] || expected.includes(field));
}

interface MappingFieldsProps {
  file: RosterFile;
  onMap: RosterFileChooser['mapColumn'];
}

export function MappingFields({ file: { table, mapping, fault }, onMap }: MappingFieldsProps) {
  // Settled once, so that a field does not vanish when its column is cleared.
  const [fields, setFields] = useState(() =>
    fault && mapping.studentNumber ? ROSTER_FIELD_NAMES : mainFields(mapping),
  );
  const options = table.columns.map(({ name }) => ({ value: name, label: name }));
  return (
    <Section title="Columns">
      <Text variant="secondary" color="muted">
        Check where each detail comes from. Only these columns leave this device.
      </Text>
      <Box className="flex-row flex-wrap gap-x-3 gap-y-4">
        {fields.map((field) => (
          <SelectField
            key={field}
            label={ROSTER_FIELDS[field].label}
            placeholder="Leave out"
            hint={sampleOfColumn(table, mapping[field])}
            options={options}
            value={mapping[field]}
            onChange={(column) => onMap(field, column ?? '')}
            className="flex-1 basis-64"
          />
        ))}
      </Box>
      {fields.length < ROSTER_FIELD_NAMES.length && (
        <Button
          small
          look="link"
          icon="add"
          label="Map more columns"
          className="self-start"
          onPress={() => setFields(ROSTER_FIELD_NAMES)}
        />
      )}
    </Section>
  );
}
