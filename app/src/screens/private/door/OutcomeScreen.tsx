import {
  asksForAddress,
  asksForPhone,
  doorAddress,
  resultsFor,
  studentName,
} from '@porchlight/domain';
import { View } from 'react-native';
import { Banner, Button, Text } from '../../../components/common';
import { DraftBanner } from '../../../components/door/DraftBanner';
import {
  ContactFields,
  DateFields,
  NotesField,
  PersonField,
  ReasonField,
} from '../../../components/door/OutcomeFields';
import { NewAddressField, NewPhoneField } from '../../../components/door/ProposalSheet';
import { SiblingFields } from '../../../components/door/SiblingFields';
import type { OutcomeForm } from '../../../hooks/door/useOutcomeForm';
import type { OutcomeSubject } from '../../../hooks/door/useOutcomeSubject';
import { DetailPage, PageScroll } from '../../../layouts';

const PROPOSAL_HINT = 'If you learned it. A coordinator will review it.';

interface OutcomeScreenProps {
  subject: OutcomeSubject;
  form: OutcomeForm;
  isLate: boolean;
}

function Footer({ subject: { assignment, siblings }, form, isLate }: OutcomeScreenProps) {
  const ticked = siblings.filter((_, index) => form.values.siblings[index]?.ticked);
  return (
    <>
      {isLate && (
        <Banner
          tone="warning"
          message="This assignment was closed or changed. Save, and your note goes to a coordinator."
        />
      )}
      <Banner message={form.failure} />
      {ticked.length > 0 && (
        <Text variant="secondary" color="muted" className="text-center">
          For {[assignment, ...ticked].map(({ student }) => student.firstName).join(', ')}
        </Text>
      )}
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function OutcomeScreen(props: OutcomeScreenProps) {
  const { assignment, siblings, route } = props.subject;
  const { student, type } = assignment;
  const { form } = props;
  const { contactMade, byPhone } = form.values;
  const isAtDoor = type === 'home_visit' && !byPhone;
  const hasSiblings = siblings.length > 0;
  return (
    <DetailPage title="Outcome" footer={<Footer {...props} />}>
      <PageScroll>
        <View>
          <Text variant="dialog" heading={2}>
            {studentName(student)}
          </Text>
          <Text variant="secondary" color="muted">
            {isAtDoor ? doorAddress(assignment, route) : 'By phone'}
          </Text>
        </View>
        <DraftBanner form={form} />
        <ContactFields form={form} results={resultsFor(type, byPhone)} />
        {contactMade && <PersonField form={form} student={student} />}
        {contactMade && <ReasonField {...form.field('absenceReason')} />}
        {asksForAddress(form.values) && (
          <NewAddressField hint={PROPOSAL_HINT} {...form.field('newAddress')} />
        )}
        {asksForPhone(form.values) && (
          <NewPhoneField hint={PROPOSAL_HINT} {...form.field('newPhone')} />
        )}
        <NotesField
          hint={hasSiblings ? `These go on ${student.firstName}’s record only.` : undefined}
          {...form.field('notes')}
        />
        {hasSiblings && <SiblingFields form={form} siblings={siblings} />}
        <DateFields form={form} />
      </PageScroll>
    </DetailPage>
  );
}
