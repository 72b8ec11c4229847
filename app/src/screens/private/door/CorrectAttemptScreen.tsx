import { isOnlyContact, resultsFor, studentName } from '@porchlight/domain';
import type { AssignmentDetail, Attempt } from '@porchlight/domain';
import { useState } from 'react';
import { Banner, Box, Button, Text, TextField } from '../../../components/common';
import {
  ContactFields,
  DateFields,
  NotesField,
  PersonField,
  ReasonField,
} from '../../../components/door/OutcomeFields';
import { VoidSheet } from '../../../components/door/VoidSheet';
import { LeaveGuard } from '../../../components/modals';
import type { CorrectionForm } from '../../../hooks/door/useCorrectionForm';
import { DetailPage, PageScroll } from '../../../layouts';

interface CorrectAttemptScreenProps {
  assignment: AssignmentDetail;
  attempt: Attempt;
  form: CorrectionForm;
  isInMileage: boolean;
}

export function CorrectAttemptScreen({
  assignment,
  attempt,
  form,
  isInMileage,
}: CorrectAttemptScreenProps) {
  const [voiding, setVoiding] = useState(false);
  const { student, type } = assignment;
  const { contactMade, reason } = form.values;
  const footer = (
    <>
      <Banner message={form.failure} />
      <Box className="flex-row gap-3">
        <Button look="danger" label="Void" onPress={() => setVoiding(true)} />
        <Button
          label="Save"
          spokenLabel="Save correction"
          className="flex-1"
          busy={form.busy}
          onPress={form.submit}
        />
      </Box>
    </>
  );
  return (
    <DetailPage title="Correct attempt" footer={footer}>
      <PageScroll>
        <Box>
          <Text variant="dialog" heading={2}>
            {studentName(student)}
          </Text>
          <Text variant="secondary" color="muted">
            The earlier version stays in the history.
          </Text>
        </Box>
        <TextField label="Reason for the correction" {...form.field('reason')} />
        <ContactFields form={form} results={resultsFor(type, attempt.byPhone)} />
        {contactMade && <PersonField form={form} student={student} />}
        {contactMade && <ReasonField {...form.field('absenceReason')} />}
        <NotesField {...form.field('notes')} />
        <DateFields form={form} />
      </PageScroll>
      {!voiding && <LeaveGuard form={form} />}
      {voiding && !attempt.voided && (
        <VoidSheet
          reason={reason}
          reopensAssignment={
            assignment.status === 'completed' && isOnlyContact(assignment, attempt)
          }
          isInMileage={isInMileage}
          onVoid={form.voidAttempt}
          onClose={() => setVoiding(false)}
        />
      )}
    </DetailPage>
  );
}
