// The fields that a new outcome and a correction share.
import {
  ABSENCE_REASON_LABELS,
  addDays,
  MAX_NOTES_LENGTH,
  NO_CONTACT_RESULT_LABELS,
  peopleToContact,
} from '@porchlight/domain';
import type {
  AbsenceReason,
  NoContactResult,
  Outcome,
  Student,
  Unfinished,
} from '@porchlight/domain';
import type { FieldBinding, SchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import {
  Box,
  Chips,
  DateField,
  DateTimeField,
  Field,
  optionsOf,
  Segments,
  SelectField,
  Text,
  TextField,
  YES_OR_NO,
} from '../common';

const REASONS = optionsOf(ABSENCE_REASON_LABELS);
const USUAL_FOLLOW_UP_DAYS = 7;

interface FieldsProps {
  form: Pick<SchemaForm<Unfinished<Outcome>>, 'values' | 'set' | 'errorAt'>;
}

/** The results are offered straight away, and choosing one answers "Contact made". */
export function ContactFields({ form, results }: FieldsProps & { results: NoContactResult[] }) {
  const { contactMade, result } = form.values;
  return (
    <>
      <Field label="Contact made" error={form.errorAt('contactMade')}>
        <Segments
          label="Contact made"
          options={YES_OR_NO}
          value={contactMade}
          onChange={(answer) => form.set({ contactMade: answer, result: null })}
        />
      </Field>
      {!contactMade && (
        <Field label="If not, what happened?">
          <Chips
            label="What happened"
            options={results.map((value) => ({ value, label: NO_CONTACT_RESULT_LABELS[value] }))}
            value={result}
            onChange={(chosen) => form.set({ contactMade: false, result: chosen })}
          />
        </Field>
      )}
    </>
  );
}

export function PersonField({ form, student }: FieldsProps & { student: Student }) {
  const known = peopleToContact(student).map((name) => ({ value: name, label: name }));
  const person = {
    value: form.values.personContacted ?? '',
    onChange: (personContacted: string) => form.set({ personContacted }),
  };
  return (
    <Box className="gap-2">
      <TextField
        {...person}
        label="Person contacted"
        autoComplete="off"
        autoCapitalize="words"
        maxLength={120}
        error={form.errorAt('personContacted')}
      />
      {known.length > 0 && <Chips {...person} scroll label="People on file" options={known} />}
    </Box>
  );
}

/** The child's name, when one form covers several. */
type Whose = { child?: string };

export function ReasonField({ child, ...field }: FieldBinding<AbsenceReason | null> & Whose) {
  const label = child ? `Absence reason for ${child}` : 'Absence reason';
  return <SelectField {...field} label={label} options={REASONS} />;
}

/** It has no `maxLength`, which would cut pasted text short without a word. */
export function NotesField({ child, ...field }: FieldBinding<string> & Whose & { hint?: string }) {
  const { length } = field.value;
  const count = (
    <Text variant="caption" color={length > MAX_NOTES_LENGTH ? 'danger' : 'muted'}>
      {length} / {MAX_NOTES_LENGTH}
    </Text>
  );
  return (
    <TextField
      {...field}
      label={child ? `Notes about ${child}` : 'Notes'}
      multiline
      aside={count}
    />
  );
}

export function DateFields({ form }: FieldsProps) {
  const { followUp, followUpDate, at } = form.values;
  const usualDate = addDays(useToday(), USUAL_FOLLOW_UP_DAYS);
  return (
    <>
      <Field label="Follow-up needed">
        <Segments
          label="Follow-up needed"
          options={YES_OR_NO}
          value={followUp}
          onChange={(needed) =>
            form.set({ followUp: needed, followUpDate: needed ? followUpDate || usualDate : null })
          }
        />
      </Field>
      {followUp && (
        <DateField
          label="Follow-up date"
          value={followUpDate ?? ''}
          error={form.errorAt('followUpDate')}
          onChange={(date) => form.set({ followUpDate: date })}
        />
      )}
      <DateTimeField
        label="Attempt date and time"
        value={at}
        error={form.errorAt('at')}
        onChange={(instant) => form.set({ at: instant })}
      />
    </>
  );
}
