import { asksForAddress, asksForPhone, resultsFor } from '@porchlight/domain';
import { Banner, Button, Text } from '../../../components/common';
import { DraftBanner } from '../../../components/door/DraftBanner';
import {
  ContactFields,
  DateFields,
  NotesField,
  PersonField,
  ReasonField,
} from '../../../components/door/OutcomeFields';
import { OutcomeHeading } from '../../../components/door/OutcomeHeading';
import { NewAddressField, NewPhoneField } from '../../../components/door/ProposalSheet';
import { SiblingFields, SiblingTicks } from '../../../components/door/SiblingFields';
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
  const { assignment, siblings } = props.subject;
  const { student, type } = assignment;
  const { form } = props;
  const { contactMade, byPhone } = form.values;
  const hasSiblings = siblings.length > 0;
  return (
    <DetailPage title="Outcome" footer={<Footer {...props} />}>
      <PageScroll>
        <OutcomeHeading subject={props.subject} form={form} />
        <DraftBanner form={form} />
        {hasSiblings && <SiblingTicks form={form} siblings={siblings} />}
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
        {siblings.map((sibling, index) => (
          <SiblingFields key={sibling.id} form={form} sibling={sibling} index={index} />
        ))}
        <DateFields form={form} />
      </PageScroll>
    </DetailPage>
  );
}
