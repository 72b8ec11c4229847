import { gradeLabel, studentName } from '@porchlight/domain';
import type { AssignmentDetail, SiblingEntry } from '@porchlight/domain';
import { useState } from 'react';
import { View } from 'react-native';
import type { OutcomeForm } from '../../hooks/door/useOutcomeForm';
import { Button, CheckRow, Group } from '../common';
import { NotesField, ReasonField } from './OutcomeFields';

interface SiblingRowProps {
  form: OutcomeForm;
  sibling: AssignmentDetail;
  index: number;
}

function SiblingRow({ form, sibling, index }: SiblingRowProps) {
  const { siblings, contactMade, notes } = form.values;
  const entry = siblings[index];
  const [isNoting, setNoting] = useState(Boolean(entry?.notes));
  if (!entry) return null;

  const child = studentName(sibling.student);
  const bind = <Name extends keyof SiblingEntry>(name: Name) => ({
    value: entry[name],
    error: form.errorAt(`siblings.${index}.${name}`),
    onChange: (value: SiblingEntry[Name]) =>
      form.set({
        siblings: siblings.map((other) => (other === entry ? { ...entry, [name]: value } : other)),
      }),
  });
  return (
    <View className="gap-3 py-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CheckRow label={child} detail={gradeLabel(sibling.grade)} {...bind('ticked')} />
        </View>
        {entry.ticked && !isNoting && (
          <Button
            small
            look="link"
            label="Add notes"
            spokenLabel={`Add notes about ${child}`}
            onPress={() => setNoting(true)}
          />
        )}
      </View>
      {entry.ticked && (contactMade || isNoting) && (
        <View className="gap-3 pb-2">
          {contactMade && <ReasonField child={child} {...bind('absenceReason')} />}
          {isNoting && <NotesField child={child} {...bind('notes')} />}
          {isNoting && notes !== '' && entry.notes === '' && (
            <Button
              small
              look="tinted"
              label="Use the same notes"
              spokenLabel={`Use the same notes for ${child}`}
              onPress={() => bind('notes').onChange(notes)}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Each ticked child gets an attempt. No reason or note is shared unless the advocate copies it. */
export function SiblingFields({
  form,
  siblings,
}: {
  form: OutcomeForm;
  siblings: AssignmentDetail[];
}) {
  return (
    <Group title="Also at this door">
      {siblings.map((sibling, index) => (
        <SiblingRow key={sibling.id} form={form} sibling={sibling} index={index} />
      ))}
    </Group>
  );
}
