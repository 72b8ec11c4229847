import { MAX_CONTACTS, type Contact } from '@porchlight/domain';
import type { StudentForm } from '../../hooks/students/useStudentForm';
import { Banner, Box, Button, Card, Section, SwitchRow, TextField } from '../common';
import { FIELD_ROW, HALF_ROW, NAME_INPUT, PHONE_INPUT } from './StudentFields';

const BLANK: Contact = { name: '', relationship: '', phone: '', doNotContact: false };

function ContactCard({
  form,
  contact,
  index,
}: {
  form: StudentForm;
  contact: Contact;
  index: number;
}) {
  const { contacts } = form.values;
  const field = <Name extends keyof Contact>(name: Name) => ({
    value: contact[name],
    error: form.errorAt(`contacts.${index}.${name}`),
    onChange: (value: Contact[Name]) =>
      form.set({
        contacts: contacts.map((one, at) => (at === index ? { ...one, [name]: value } : one)),
      }),
  });
  const remove = () => form.set({ contacts: contacts.filter((_, at) => at !== index) });
  return (
    <Box role="group" aria-label={`Contact ${index + 1}`}>
      <Card>
        <TextField
          label="Name"
          aside={
            <Button
              small
              look="link"
              label="Remove"
              spokenLabel={`Remove contact ${index + 1}`}
              className="-my-3"
              onPress={remove}
            />
          }
          {...NAME_INPUT}
          {...field('name')}
        />
        <Box className={FIELD_ROW}>
          <TextField label="Relationship" className={HALF_ROW} {...field('relationship')} />
          <TextField label="Phone" className={HALF_ROW} {...PHONE_INPUT} {...field('phone')} />
        </Box>
        <SwitchRow
          label="Do not contact"
          detail="Advocates are warned before they call or visit."
          {...field('doNotContact')}
        />
      </Card>
    </Box>
  );
}

export function ContactFields({ form }: { form: StudentForm }) {
  const { contacts } = form.values;
  return (
    <Section title="Other contacts">
      {contacts.map((contact, index) => (
        <ContactCard key={index} form={form} contact={contact} index={index} />
      ))}
      <Banner message={form.errorAt('contacts')} />
      {contacts.length < MAX_CONTACTS && (
        <Button
          small
          look="tinted"
          icon="add"
          label="Add contact"
          className="self-start"
          onPress={() => form.set({ contacts: [...contacts, BLANK] })}
        />
      )}
    </Section>
  );
}
