import { barredContacts, formatDate, type Contact, type Student } from '@porchlight/domain';
import { Banner } from '../common';

const describeContact = ({ name, relationship, phone }: Contact) =>
  [name || phone, relationship && `(${relationship})`].filter(Boolean).join(' ');

/** What an advocate must know before knocking or dialing. Draws nothing when there is none. */
export function DoorWarnings({ student }: { student: Student }) {
  const { safetyNote } = student;
  return (
    <>
      {safetyNote && (
        <Banner
          tone="warning"
          title={`Safety note · ${formatDate(safetyNote.date)}`}
          message={safetyNote.text}
        />
      )}
      <Banner
        icon="ban"
        title="Do not contact"
        message={barredContacts(student).map(describeContact).join(', ')}
      />
    </>
  );
}
