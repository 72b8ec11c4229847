import type { Student } from '@porchlight/domain';
import { Group, GroupRow } from '../common';

const dotted = (...parts: string[]) => parts.filter(Boolean).join(' · ');

export function FamilyGroup({ student }: { student: Student }) {
  const { guardianName, guardianPhone, contacts, homeLanguage } = student;
  return (
    <Group title="Family">
      <GroupRow
        icon="person-outline"
        label={guardianName || 'No guardian named'}
        detail={dotted('Guardian', guardianPhone || 'No phone')}
      />
      {contacts.map(({ name, relationship, phone, doNotContact }, index) => (
        <GroupRow
          key={index}
          icon={doNotContact ? 'ban' : 'people-outline'}
          tone={doNotContact ? 'danger' : 'accent'}
          label={doNotContact ? `${name} (do not contact)` : name}
          detail={dotted(relationship, phone)}
        />
      ))}
      {homeLanguage !== '' && (
        <GroupRow icon="language-outline" label={homeLanguage} detail="Home language" />
      )}
    </Group>
  );
}
