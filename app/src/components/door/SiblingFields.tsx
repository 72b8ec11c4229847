// Each ticked child gets an attempt. No reason or note is shared unless the advocate copies it.
import { studentName } from '@porchlight/domain';
import type { AssignmentDetail, SiblingEntry } from '@porchlight/domain';
import { useState } from 'react';
import type { OutcomeForm } from '../../hooks/door/useOutcomeForm';
import { Box, Button, Card, CheckRow, Text } from '../common';
import { NotesField, ReasonField } from './OutcomeFields';

function setSibling(form: OutcomeForm, index: number, changes: Partial<SiblingEntry>) {
  const { siblings } = form.values;
  form.set({ siblings: siblings.map((one, at) => (at === index ? { ...one, ...changes } : one)) });
}

export function SiblingTicks({
  form,
  siblings,
}: {
  form: OutcomeForm;
  siblings: AssignmentDetail[];
}) {
  return (
    <Box role="group" aria-label="Also record this for" className="-mb-2">
      <Text variant="label">Also record this for</Text>
      {siblings.map(({ id, student }, index) => (
        <CheckRow
          key={id}
          label={studentName(student)}
          value={form.values.siblings[index]?.ticked ?? false}
          onChange={(ticked) => setSibling(form, index, { ticked })}
        />
      ))}
    </Box>
  );
}

interface SiblingFieldsProps {
  form: OutcomeForm;
  sibling: AssignmentDetail;
  index: number;
}

export function SiblingFields({ form, sibling, index }: SiblingFieldsProps) {
  const { siblings, contactMade, notes } = form.values;
  const entry = siblings[index];
  const [isNoting, setNoting] = useState(Boolean(entry?.notes));
  if (!entry?.ticked) return null;

  const child = studentName(sibling.student);
  const bind = <Name extends keyof SiblingEntry>(name: Name) => ({
    child,
    value: entry[name],
    error: form.errorAt(`siblings.${index}.${name}`),
    onChange: (value: SiblingEntry[Name]) => setSibling(form, index, { [name]: value }),
  });
  return (
    <Card>
      {contactMade && <ReasonField {...bind('absenceReason')} />}
      {isNoting ? (
        <NotesField {...bind('notes')} />
      ) : (
        <Button
          small
          look="tinted"
          label={`Add notes about ${sibling.student.firstName}`}
          onPress={() => setNoting(true)}
        />
      )}
      {isNoting && notes !== '' && entry.notes === '' && (
        <Button
          small
          look="tinted"
          label="Use the same notes"
          spokenLabel={`Use the same notes for ${child}`}
          onPress={() => setSibling(form, index, { notes })}
        />
      )}
    </Card>
  );
}
